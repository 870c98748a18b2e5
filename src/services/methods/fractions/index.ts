/** Chooses the methods for fractions and percentages, and for the steps of an equation. */
import {
  isPlainNumber,
  isWhole,
  ONE,
  parseNumber,
  times,
  type WrittenNumber,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, Step } from '@/types/outcome';

import {
  isSame,
  isWholeUpTo,
  isZero,
  type MethodPlan,
  say,
  whole,
  withoutEmpty,
} from '../builders';
import { onBalance } from './balance';
import { byCountingFits, byFillingOneWhole, byFlipping, byMeasuring, bySharing } from './divide';
import { byMatchingTops, bySimplifying, inOtherPieces } from './equivalent';
import { inWriting } from './inWriting';
import { asLots, byTopsAndBottoms } from './multiply';
import { ofAnAmount } from './ofAmount';
import { partOfAPart } from './partOfPart';
import { byEasyParts } from './percentOf';
import { asHundredths, byCountingSquares } from './percents';
import { mixedNumber, movesOf, piecesOf, simplified, stage } from './pieces';
import { asRectangle } from './rectangle';
import { bySameSizePieces } from './sameSize';

export { balancePicture } from './balance';
export { endingAsStepDoes } from './stepForm';

const MOST_LOTS = 12;

/** Halves and quarters, which are easier as fractions than as decimals. */
const isEasyDecimal = ({ value }: WrittenNumber): boolean =>
  value.denominator === 2n || value.denominator === 4n;

/** Like 6 × 0.25, where the quarters can be counted. */
const areFewLots = (lots: WrittenNumber, lot: WrittenNumber): boolean =>
  isWholeUpTo(lots.value, MOST_LOTS) && isEasyDecimal(lot) && piecesOf(lot).wholes === 0n;

/** The number that a sum with 0 or 1 simply comes to. */
function withoutWorking(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
): WrittenNumber | undefined {
  if (operator === 'add' || operator === 'subtract') return isZero(b.value) ? a : undefined;
  if (isZero(a.value) || isSame(b.value, ONE)) return a;
  return operator === 'multiply' && (isZero(b.value) || isSame(a.value, ONE)) ? b : undefined;
}

function atAGlance(sum: string, answer: WrittenNumber): MethodPlan {
  const { wholes, count, size } = piecesOf(answer);
  const amount = mixedNumber(wholes, count, size);
  const sentence = say(`moves.fractions.glance.${isZero(answer.value) ? 'zero' : 'same'}`);
  return inWriting('moves.fractions.name.glance', sum, [
    { sentence: say('moves.fractions.glance.start') },
    ...movesOf([stage(sum, amount, sentence), ...simplified(amount)]),
  ]);
}

function productMethods(a: WrittenNumber, b: WrittenNumber): MethodPlan[] {
  const of = (share: WrittenNumber, amount: WrittenNumber): MethodPlan | undefined =>
    share.fraction || isEasyDecimal(share) ? ofAnAmount(share, amount) : undefined;
  const [square, bar] = [partOfAPart(a, b), of(a, b) ?? of(b, a)];
  if (a.fraction || b.fraction)
    return withoutEmpty(square ?? asRectangle(a, b), bar, asLots(a, b) ?? byTopsAndBottoms(a, b));
  // Times ten only moves the digits.
  if ([a, b].some(({ value }) => isSame(value, whole(10)))) return [];
  const lots = (areFewLots(a, b) || areFewLots(b, a)) && asLots(a, b);
  return isWhole(times(a.value, b.value))
    ? withoutEmpty(bar, lots)
    : withoutEmpty(square, lots, bar);
}

function quotientMethods(a: WrittenNumber, b: WrittenNumber): MethodPlan[] {
  const isPiece = b.fraction !== null || isEasyDecimal(b);
  const fitting = byCountingFits(a, b) ?? (isPiece && byFillingOneWhole(a, b));
  if (!a.fraction && !b.fraction) return withoutEmpty(fitting);
  return withoutEmpty(fitting, byMeasuring(a, b), bySharing(a, b), byFlipping(a, b));
}

/** Neither number is negative. Decimals come here too, since 4.5 ÷ 0.5 is best seen as halves. */
export function fractionMethods(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
): MethodPlan[] {
  const isAdditive = operator === 'add' || operator === 'subtract';
  // A percentage is added only to another, and otherwise it is taken of an amount.
  if (a.percent) return [isAdditive ? byCountingSquares(a, operator, b) : byEasyParts(a, b)];
  const hasFraction = a.fraction !== null || b.fraction !== null;
  const answer = withoutWorking(a, operator, b);
  if (answer)
    return hasFraction ? [atAGlance(a.plain + KEY_SIGNS[operator] + b.plain, answer)] : [];
  if (isAdditive) return hasFraction ? [bySameSizePieces(a, operator, b)] : [];
  return operator === 'multiply' ? productMethods(a, b) : quotientMethods(a, b);
}

export const simplifyMethods = (number: WrittenNumber): MethodPlan[] => [bySimplifying(number)];

export const hundredthsMethods = (percent: WrittenNumber): MethodPlan[] => [asHundredths(percent)];

/** For the steps that rearrange an equation or rewrite a fraction, and work nothing out. */
export function balanceMethods(step: Step): MethodPlan[] {
  if (step.balance) return [onBalance(step, step.balance)];
  if (!step.equivalent) return [];
  const { from, to } = step.equivalent;
  if (isPlainNumber(from)) return [inOtherPieces(parseNumber(from), parseNumber(to))];
  return [{ ...byMatchingTops(parseNumber(to)), result: step.after }];
}
