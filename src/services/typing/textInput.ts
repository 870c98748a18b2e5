/** Text that reaches the calculator from a keyboard or the clipboard. */
import type { Separator } from '@/types/settings';

import { applyEdit, BLANK_CALCULATOR, type CalculatorState, questionOf } from './calculatorState';
import { type Draft, inserted } from './draft';
import { parseTypedSum } from './parseTypedSum';

export interface TypedText {
  readonly text: string;
  readonly draft: Draft;
}

export function applyPaste(
  state: CalculatorState,
  pasted: string,
  separator: Separator
): CalculatorState {
  const put = (text: string): CalculatorState =>
    applyEdit(state, () => inserted(state.answer ? BLANK_CALCULATOR.draft : state.draft, text));
  const parsed = parseTypedSum(pasted, separator);
  if (parsed.ok) return put(parsed.value);
  const mends = parsed.mends
    .map(put)
    .filter((next) => !next.message)
    .map((next) => questionOf(next.draft));
  return { ...state, message: { ...parsed, mends } };
}
