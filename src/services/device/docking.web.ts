import type { MouseEvent } from 'react';

import type * as Phone from './docking';

/** Null while no button is down. A browser moves focus on mousedown, which a tap also sends. */
let waiting: (() => void)[] | null = null;

function release(): void {
  // The click comes first.
  waiting?.forEach((work) => setTimeout(work, 0));
  waiting = null;
}

document.addEventListener('mousedown', () => (waiting ??= []), true);
for (const end of ['mouseup', 'dragend', 'contextmenu'])
  document.addEventListener(end, release, true);

export const afterPress: typeof Phone.afterPress = (work) =>
  waiting ? waiting.push(work) : work();

export const controlsLeaveFocus: object = {
  onMouseDown(event: MouseEvent) {
    const controls = 'button, [role=radio], [role=switch], [role=group]';
    const target = event.target as Element;
    if (!target.matches('input') && target.closest(controls)) event.preventDefault();
  },
};

export const listenForDismiss: typeof Phone.listenForDismiss = (dismiss) => {
  // A dialog closes when Escape comes up, so that is the event to keep from it.
  function onKeyUp(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    dismiss();
  }
  document.addEventListener('keyup', onKeyUp, true);
  return () => document.removeEventListener('keyup', onKeyUp, true);
};
