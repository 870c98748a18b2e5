import type { KeyboardEvent as KeyEvent } from 'react';

import type * as Phone from './hardwareKeys';

const isWithin = (target: EventTarget | null, selector: string): boolean =>
  target instanceof Element && target.closest(selector) !== null;

export const listenToKeyboard: typeof Phone.listenToKeyboard = ({ onKey, onPaste }) => {
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  const elsewhere = 'input, [aria-modal]';
  function onKeyDown(event: KeyboardEvent): void {
    // The Escape that closes a screen must not go on to clear the sum under it.
    if (event.defaultPrevented || isWithin(event.target, elsewhere)) return;
    // AltGr and Option type signs such as ², € and ÷. Windows reports AltGr as Ctrl with Alt.
    const typesSign = event.altKey && /^[^a-z\d ]$/i.test(event.key);
    const modified = event.metaKey || ((event.ctrlKey || event.altKey) && !typesSign);
    // On a German keyboard ^ is a dead key.
    const key = event.key === 'Dead' && event.code === 'Backquote' ? '^' : event.key;
    const onControl = isWithin(event.target, 'button, [role=tab], [role=radio]');
    if (onKey(modified ? `Mod+${key}` : key, onControl)) event.preventDefault();
  }
  function onClipboard({ target, clipboardData }: ClipboardEvent): void {
    if (!isWithin(target, elsewhere)) onPaste?.(clipboardData?.getData('text') ?? '');
  }
  document.addEventListener('keydown', onKeyDown, options);
  document.addEventListener('paste', onClipboard, options);
  return () => listening.abort();
};

export const onKeys: typeof Phone.onKeys = (handlers) => ({
  onKeyDown(event: KeyEvent) {
    if (!(event.key in handlers)) return;
    event.preventDefault();
    handlers[event.key]();
  },
});

const ARROWS: Readonly<Record<string, number>> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

export const arrowsMoveFocus: object = {
  onKeyDown(event: KeyEvent<HTMLElement>) {
    if (!(event.key in ARROWS)) return;
    event.preventDefault();
    const choices = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex]')];
    const next = choices.indexOf(event.target as HTMLElement) + ARROWS[event.key];
    choices.at(next % choices.length)?.focus();
  },
};
