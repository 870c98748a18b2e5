/** What is shown beside a sum's answer and its steps. */
import {
  asDecimal,
  exactText,
  fitsPie,
  fitsSquare,
  fractionText,
  framesOf,
  isWhole,
  parseRational,
  partsOf,
  piesOf,
  squareOf,
} from '@/services/numbers';
import type { Explained, Step } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

/** Past this, a fraction tells a reader less than its decimal does. */
const LARGEST_USEFUL_BOTTOM = 100n;
const MOST_COUNTERS = 20n;

function remainderOf({ kind, steps }: Explained): Phrase | null {
  const last = steps[steps.length - 1];
  if (kind !== 'arithmetic' || last?.operation !== 'divide' || last.after[0] === '-') return null;
  if (!last.operands.every((operand) => /^\d+$/.test(operand))) return null;
  const [amount, groups] = last.operands.map(BigInt);
  if (amount < groups) return null;
  const values = { whole: String(amount / groups), left: String(amount % groups) };
  return phrase('workings.remainder', values);
}

/** The most useful other way to write an answer that was shown as `shown`. */
export function otherFormOf(answer: Explained, shown: string): Phrase | null {
  const { approximate, percent } = partsOf(answer.result);
  const value = parseRational(answer.result);
  if (approximate) return null;
  if (percent || shown.includes('|')) {
    return phrase('workings.asDecimal', { number: asDecimal(exactText(value)) });
  }
  if (isWhole(value)) return null;
  const fraction = phrase('workings.asFraction', { number: fractionText(value) });
  return remainderOf(answer) ?? (value.denominator <= LARGEST_USEFUL_BOTTOM ? fraction : null);
}

/** The answer at a glance, where it is small enough to draw. */
export function thumbnailFor(shown: string): Picture | undefined {
  const pies = piesOf([shown]);
  if (pies) return { ...pies, bare: true };
  if (!/^\d+(\.0+)?$/.test(shown)) return squareOf(shown);
  const count = parseRational(shown).numerator;
  return count <= MOST_COUNTERS ? framesOf([count, 'first']) : undefined;
}

export function stepPictures({ pictogram, operands }: Step): Picture[] {
  if (pictogram === 'pie') return [piesOf(operands.filter(fitsPie))].filter((pies) => !!pies);
  if (pictogram !== 'grid100') return [];
  return operands.filter(fitsSquare).flatMap((percent) => {
    const square = squareOf(percent, asDecimal(percent));
    return square ? [{ ...square, captions: [square.says] }] : [];
  });
}
