/** Chooses how to add or subtract two decimals that are not negative. */
import {
  compare,
  lastPlace,
  minus,
  OPERATE,
  placeParts,
  type Ratio,
  ZERO,
} from '@/services/numbers';

import { amountPicture } from './amounts';
import { addInColumns, subtractInColumns } from './columns';
import { addOnFrames, takeOnFrames } from './frames';
import { byJumps, countUp } from './jumps';
import { around, fact, fitting, isSame, isZero, line, type Method, smallerFirst } from './method';
import { shifted, shiftFact } from './scaling';

type Move = 'add' | 'subtract';

/** More jumps than this are harder to hold in mind than columns are. */
const MOST_EASY_PARTS = 2;

export const byNothing = (a: Ratio, work: Move): Method => ({
  name: 'methodName.zero',
  picture: amountPicture(a),
  lines: [line(`method.nothing.${work}`), line('method.staysSame', { sum: fact(a, work, ZERO) })],
});

/** 0.1 + 0.2 is 1 + 2 counted in tenths, and 300 + 400 is 3 + 4 counted in hundreds. */
function inUnits(a: Ratio, work: Move, b: Ratio): Method | undefined {
  const place = Math.min(lastPlace(a), lastPlace(b));
  if (place === 0) return undefined;
  const [first, second] = [shifted(a, -place), shifted(b, -place)];
  const [inner] = work === 'add' ? addMethods(first, second) : subtractMethods(first, second);
  const values = { place: { place }, a, b, first, second };
  const sum = shiftFact(OPERATE[work](first, second), place);
  const method = around('methodName.easier', [line('method.thinkIn', values)], inner, [
    line('method.backFrom', { ...values, sum }),
  ]);
  const captions = [line('picture.countsIn', values)];
  return method?.picture && { ...method, picture: { ...method.picture, captions } };
}

function bestFirst(
  a: Ratio,
  work: Move,
  b: Ratio,
  [frames, jumps, columns]: readonly (Method | undefined)[]
): Method[] {
  if (frames) return fitting(frames, jumps);
  const units = inUnits(a, work, b);
  if (units?.picture?.kind === 'frames') return fitting(units, columns);
  // A small gap, or change from a round amount, is far easier counted up than exchanged.
  const close = compare(shifted(minus(a, b), 1), a) < 0 || (a.bottom === 1n && b.bottom !== 1n);
  if (jumps?.name === 'methodName.countUp' && close) return fitting(jumps, columns);
  if (a.bottom !== 1n || b.bottom !== 1n) return fitting(columns, units);
  return placeParts(b).length > MOST_EASY_PARTS ? fitting(columns, jumps) : fitting(jumps, columns);
}

export function addMethods(a: Ratio, b: Ratio): Method[] {
  const [small, big] = smallerFirst(a, b);
  if (isZero(small)) return [byNothing(big, 'add')];
  const methods = [addOnFrames(big, small), byJumps(big, 'add', small), addInColumns(a, b)];
  return bestFirst(big, 'add', small, methods);
}

/** `a` is at least `b`. */
export function subtractMethods(a: Ratio, b: Ratio): Method[] {
  if (isZero(b)) return [byNothing(a, 'subtract')];
  const frames = takeOnFrames(a, b);
  if (isSame(a, b)) {
    const lines = [line('method.allTaken', { sum: fact(a, 'subtract', b) })];
    return [{ name: 'methodName.zero', picture: frames?.picture ?? amountPicture(a), lines }];
  }
  const back = byJumps(a, 'subtract', b);
  // Counting up suits numbers that are close together.
  const jumps = compare(minus(a, b), b) < 0 ? (countUp(a, b) ?? back) : (back ?? countUp(a, b));
  return bestFirst(a, 'subtract', b, [frames, jumps, subtractInColumns(a, b)]);
}
