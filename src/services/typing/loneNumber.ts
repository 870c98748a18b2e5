import { isPlainNumber } from '@/services/numbers';

import type { CalculatorState } from './calculatorState';

/** The number on the display, if that is all there is. `5.` is 5, and `.5` is 0.5. */
export const loneNumber = ({ draft, answer, message }: CalculatorState): string | null =>
  answer || message || !isPlainNumber(draft.text)
    ? null
    : draft.text.replace(/\.(?!\d)/, '').replace(/^(-?)\./, (_, sign) => `${sign}0.`);
