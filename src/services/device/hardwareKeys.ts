/** Phones send no key events, so only the web twin listens for them. */

export interface KeyboardListener {
  /** Returns whether it used the key. */
  onKey(key: string, onControl: boolean): boolean;
  onPaste?(text: string): void;
}

export const listenToKeyboard = (_listener: KeyboardListener): (() => void) | undefined =>
  undefined;

/** Props that run a handler for each named key while the view has focus. */
export const onKeys = (_handlers: Readonly<Record<string, () => void>>): object => ({});

/** Props that let arrow keys move focus through the choices in a group. */
export const arrowsMoveFocus: object = {};
