/** Finding a percentage of an amount, which most percent questions start with. */
import {
  exactText,
  isWhole,
  type Operand,
  type Rational,
  type StepRecorder,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';

/** Percentages that one easy division finds. */
const EASY = [50n, 25n, 10n];

export function recordShare<Whole extends Operand>(
  recorder: StepRecorder,
  rate: Rational,
  whole: Whole
): Whole {
  const percent = `${exactText(rate)}%`;
  const inReach = isWhole(rate) && rate.numerator > 0n && rate.numerator < 100n;
  const easy = inReach ? EASY.find((part) => rate.numerator % part === 0n) : undefined;
  if (!easy) {
    const rule = phrase('percent.findShare', { percent, whole });
    return recorder.calculate(rule, percent, 'multiply', whole);
  }
  const parts = String(100n / easy);
  const count = String(rate.numerator / easy);
  const values = { easy: `${easy}%`, parts, percent, lots: count };
  const one = recorder.calculate(phrase('percent.findEasy', values), whole, 'divide', parts);
  return count === '1'
    ? one
    : recorder.calculate(phrase('percent.scaleUp', values), one, 'multiply', count);
}
