/** What is shown beside a sum's answer and its steps. */
import {
  asDecimal,
  exactText,
  fitsPie,
  fractionText,
  framesOf,
  isCount,
  isWhole,
  parseNumber,
  parseNumeral,
  piesOf,
  squareOf,
} from '@/services/numbers';
import type { Explained, Step } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

/** Past this, a fraction tells a reader less than its decimal does. */
const LARGEST_USEFUL_DENOMINATOR = 100n;
const MOST_COUNTERS = 20n;

function remainderOf({ kind, steps }: Explained): Phrase | null {
  const last = steps[steps.length - 1];
  if (kind !== 'arithmetic' || last?.operation !== 'divide') return null;
  const operands = last.operands.map(parseNumber);
  if (!operands.every(isCount)) return null;
  const [amount, groups] = operands.map(({ value }) => value.numerator);
  if (amount < groups) return null;
  const values = { whole: String(amount / groups), left: String(amount % groups) };
  return phrase('workings.remainder', values);
}

/** The most useful other way to write an answer that was shown as `shown`. */
export function otherFormOf(answer: Explained, shown: string): Phrase | null {
  const { approximate, percent, negative, value } = parseNumber(answer.result);
  if (approximate) return null;
  if (percent || parseNumeral(shown).fraction) {
    return phrase('workings.asDecimal', { number: asDecimal(exactText(value)) });
  }
  if (isWhole(value)) return null;
  const fraction = phrase('workings.asFraction', { number: fractionText(value) });
  const remainder = negative ? null : remainderOf(answer);
  return remainder ?? (value.denominator <= LARGEST_USEFUL_DENOMINATOR ? fraction : null);
}

/** The answer at a glance, where it is small enough to draw. */
export function thumbnailFor(shown: string): Picture | undefined {
  const number = parseNumber(shown);
  const { value, negative, approximate, fraction, percent } = number;
  const pies = piesOf([number]);
  if (pies) return { ...pies, bare: true };
  if (percent) return squareOf(shown);
  if (negative || approximate || fraction || !isWhole(value)) return undefined;
  return value.numerator <= MOST_COUNTERS ? framesOf([value.numerator, 'first']) : undefined;
}

export function stepPictures({ pictogram, operands }: Step): Picture[] {
  const pies = pictogram === 'pie' && piesOf(operands.map(parseNumber).filter(fitsPie));
  if (pictogram !== 'grid100') return pies ? [pies] : [];
  return operands.flatMap((operand) => {
    const square = squareOf(operand, asDecimal(operand));
    return square ? [{ ...square, captions: [square.says] }] : [];
  });
}
