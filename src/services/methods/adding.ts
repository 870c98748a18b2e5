/** Chooses how to add or subtract two decimals that are not negative. */
import {
  compare,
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
  isSame,
  isZero,
  type Method,
  methodLine,
  numberSentence,
  smallerFirst,
  withoutEmpty,
  wrapMethod,
} from './method';
import { amountPicture } from './methodPictures';
import { shifted, shiftSentence } from './scaling';

type AdditiveOperator = 'add' | 'subtract';

/** More jumps than this are harder to hold in mind than columns are. */
const MOST_EASY_PARTS = 2;

export const byZeroRule = (a: Rational, operator: AdditiveOperator): Method => ({
  name: 'methodName.zero',
  picture: amountPicture(a),
  lines: [
    methodLine(`method.nothing.${operator}`),
    methodLine('method.staysSame', { sum: numberSentence(a, operator, ZERO) }),
  ],
});

/** 0.1 + 0.2 is 1 + 2 counted in tenths, and 300 + 400 is 3 + 4 counted in hundreds. */
function inUnits(a: Rational, operator: AdditiveOperator, b: Rational): Method | undefined {
  const place = Math.min(lastPlace(a), lastPlace(b));
  if (place === 0) return undefined;
  const [first, second] = [shifted(a, -place), shifted(b, -place)];
  const [inner] = operator === 'add' ? addMethods(first, second) : subtractMethods(first, second);
  const values = { place: { place }, a, b, first, second };
  const sum = shiftSentence(OPERATE[operator](first, second), place);
  const method = wrapMethod('methodName.easier', [methodLine('method.thinkIn', values)], inner, [
    methodLine('method.backFrom', { ...values, sum }),
  ]);
  const captions = [methodLine('picture.countsIn', values)];
  return method?.picture && { ...method, picture: { ...method.picture, captions } };
}

function bestFirst(
  a: Rational,
  operator: AdditiveOperator,
  b: Rational,
  [frames, jumps, columns]: readonly (Method | undefined)[]
): Method[] {
  if (frames) return withoutEmpty(frames, jumps);
  const units = inUnits(a, operator, b);
  if (units?.picture?.kind === 'frames') return withoutEmpty(units, columns);
  // A small gap, or change from a round amount, is far easier counted up than exchanged.
  const close =
    compare(shifted(minus(a, b), 1), a) < 0 || (a.denominator === 1n && b.denominator !== 1n);
  if (jumps?.name === 'methodName.countUp' && close) return withoutEmpty(jumps, columns);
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
    const lines = [methodLine('method.allTaken', { sum: numberSentence(a, 'subtract', b) })];
    return [{ name: 'methodName.zero', picture: frames?.picture ?? amountPicture(a), lines }];
  }
  const back = byJumps(a, 'subtract', b);
  // Counting up suits numbers that are close together.
  const jumps = compare(minus(a, b), b) < 0 ? (countUp(a, b) ?? back) : (back ?? countUp(a, b));
  return bestFirst(a, 'subtract', b, [frames, jumps, subtractInColumns(a, b)]);
}
