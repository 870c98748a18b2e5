/** Chooses how to add or subtract two decimals that are not negative. */
import {
  compare,
  isWhole,
  lastPlace,
  minus,
  OPERATE,
  placeParts,
  type Rational,
  ZERO,
} from '@/services/numbers';

import { addInColumns, subtractInColumns } from './columns';
import { addOnFrames, takeOnFrames } from './frames';
import { byJumps, countUp } from './jumps';
import {
  type AdditiveOperator,
  createMethod,
  factLine,
  isSame,
  isZero,
  type Method,
  methodLine,
  smallerFirst,
  viaEasierSum,
  withLines,
  withoutEmpty,
} from './method';
import { amountPicture } from '../methodPictures';
import { shifted, shiftFact } from './scaling';

/** More jumps than this are harder to hold in mind than columns are. */
const MOST_EASY_PARTS = 2;

export const byZeroRule = (a: Rational, operator: AdditiveOperator): Method =>
  createMethod('methodName.zero', amountPicture(a), [
    methodLine(`method.nothing.${operator}`),
    factLine('method.staysSame', a, operator, ZERO),
  ]);

/** 0.1 + 0.2 is 1 + 2 counted in tenths, and 300 + 400 is 3 + 4 counted in hundreds. */
function inUnits(a: Rational, operator: AdditiveOperator, b: Rational): Method | undefined {
  const place = Math.min(lastPlace(a), lastPlace(b));
  if (place === 0) return undefined;
  const [first, second] = [shifted(a, -place), shifted(b, -place)];
  const [inner] = operator === 'add' ? addMethods(first, second) : subtractMethods(first, second);
  const values = { place: { place }, a, b, first, second };
  const sum = shiftFact(OPERATE[operator](first, second), place);
  const easier = viaEasierSum(inner, methodLine('picture.countsIn', values));
  const closing = methodLine('method.backFrom', { ...values, sum });
  return inner.picture && withLines([methodLine('method.thinkIn', values)], easier, [closing]);
}

function bestFirst(
  a: Rational,
  operator: AdditiveOperator,
  b: Rational,
  [frames, jumps, columns]: readonly (Method | undefined)[],
  jumpsFirst: boolean = false
): Method[] {
  if (frames) return withoutEmpty(frames, jumps);
  const units = inUnits(a, operator, b);
  if (units?.picture?.kind === 'frames') return withoutEmpty(units, columns);
  if (jumpsFirst) return withoutEmpty(jumps, columns);
  if (a.denominator !== 1n || b.denominator !== 1n) return withoutEmpty(columns, units);
  return placeParts(b).length > MOST_EASY_PARTS
    ? withoutEmpty(columns, jumps)
    : withoutEmpty(jumps, columns);
}

export function addMethods(a: Rational, b: Rational): Method[] {
  const [small, big] = smallerFirst(a, b);
  if (isZero(small)) return [byZeroRule(big, 'add')];
  const methods = [addOnFrames(big, small), byJumps(big, 'add', small), addInColumns(a, b)];
  return bestFirst(big, 'add', small, methods);
}

/** `a` is at least `b`. */
export function subtractMethods(a: Rational, b: Rational): Method[] {
  if (isZero(b)) return [byZeroRule(a, 'subtract')];
  const frames = takeOnFrames(a, b);
  if (isSame(a, b)) {
    const lines = [factLine('method.allTaken', a, 'subtract', b)];
    return [createMethod('methodName.zero', frames?.picture ?? amountPicture(a), lines)];
  }
  const [up, back] = [countUp(a, b), byJumps(a, 'subtract', b)];
  // Counting up suits numbers that are close together.
  const jumps = compare(minus(a, b), b) < 0 ? (up ?? back) : (back ?? up);
  // A small gap, or change from a round amount, is far easier counted up than exchanged.
  const close = compare(shifted(minus(a, b), 1), a) < 0 || (isWhole(a) && !isWhole(b));
  const countsUp = up !== undefined && jumps === up;
  return bestFirst(a, 'subtract', b, [frames, jumps, subtractInColumns(a, b)], countsUp && close);
}
