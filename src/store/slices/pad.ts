/** The sum on the calculator. It lives here so that it survives tab changes and rotation. */
import type { StateCreator } from 'zustand';

import { BLANK_PAD, type Pad } from '@/services/typing';

export interface PadPart {
  readonly pad: Pad;
  changePad(change: (pad: Pad) => Pad): void;
}

export const padPart: StateCreator<PadPart> = (set) => ({
  pad: BLANK_PAD,
  changePad: (change) => set(({ pad }) => ({ pad: change(pad) })),
});
