/** What is being typed. It lives here so that it survives going to another screen and back. */
import type { StateCreator } from 'zustand';

import { BLANK_PAD, type Entries, type Pad } from '@/services/typing';

export interface PadPart {
  readonly pad: Pad;
  readonly entries: Entries;
  changePad(change: (pad: Pad) => Pad): void;
  changeEntries(changes: Entries): void;
}

export const padPart: StateCreator<PadPart> = (set) => ({
  pad: BLANK_PAD,
  entries: {},
  changeEntries: (changes) => set(({ entries }) => ({ entries: { ...entries, ...changes } })),
  changePad: (change) => set(({ pad }) => ({ pad: change(pad) })),
});
