import type * as Phone from './pastedText';

// A browser asks before the clipboard is read, but hands its text to a paste.
let lastPasted = '';

document.addEventListener(
  'paste',
  ({ clipboardData }) => (lastPasted = clipboardData?.getData('text') ?? ''),
  true
);

export const pastedText: typeof Phone.pastedText = async () => lastPasted;
