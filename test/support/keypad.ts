/** Presses the calculator's keys without a screen. */
import { applyCursorMove, applyKey, BLANK_CALCULATOR } from '@/services/typing';
import { KEY_FOR_SIGN } from '@/types/keys';

const EDITS = { D: 'delete', C: 'clear', U: 'undo' };

/** D, C and U are delete, clear and undo; < and > move the cursor. */
export const press = (calculator, sign, simple = false) =>
  '<>'.includes(sign)
    ? applyCursorMove(calculator, calculator.draft.cursor + (sign === '<' ? -1 : 1))
    : applyKey(calculator, EDITS[sign] ?? KEY_FOR_SIGN[sign] ?? sign, simple);

export const typed = (keys, simple) =>
  [...keys].reduce((calculator, sign) => press(calculator, sign, simple), BLANK_CALCULATOR);
