/** Chooses how to multiply two decimals that are not negative: fewest and easiest moves first. */
import { isWhole, ONE, type Rational } from '@/services/numbers';

import { isSame, isZero, type MethodPlan, whole, withoutEmpty } from '../builders';
import { columnMethods } from './columns';
import { byEasierFact } from './easierFact';
import { byGrid } from './grid';
import { byMovingDigits } from './moveDigits';
import { byRoundingFirst, savesMuchByRounding } from './roundFirst';
import { byRows } from './rows';
import { isInTables, significand } from './shared';
import { withOne, withZero } from './zeroAndOne';

/** The digits of numbers that are easy to double, such as 1.5 and 250. */
const EASY_TO_DOUBLE = [15n, 25n];
const LONGEST_ROW = 99n;

function longerMethods(a: Rational, b: Rational): MethodPlan[] {
  const [grid, columns] = [byGrid(a, b), columnMethods(a, b)];
  // The boxes of two decimals hold facts like 0.05 × 0.4, which are no easier than the sum.
  if (!isWhole(a) && !isWhole(b)) return withoutEmpty(...columns, grid);
  const written = withoutEmpty(grid, ...columns);

  for (const [near, rows] of [
    [a, b],
    [b, a],
  ]) {
    const rounded = byRoundingFirst(near, rows);
    if (rounded) return savesMuchByRounding(near) ? [rounded, ...written] : [...written, rounded];
  }

  const digits = [a, b].map((factor) => significand(factor).numerator);
  const rows = digits.every((some) => some <= LONGEST_ROW) && byRows(a, b);
  const has = (count: number): boolean => isSame(a, whole(count)) || isSame(b, whole(count));
  const rowsFirst = has(11) || (!has(5) && digits.some((some) => EASY_TO_DOUBLE.includes(some)));
  return rowsFirst ? withoutEmpty(rows, ...written) : withoutEmpty(...written, rows);
}

export function multiplyMethods(a: Rational, b: Rational): MethodPlan[] {
  if (isZero(a) || isZero(b)) return [withZero(a, b)];
  if (isSame(a, ONE) || isSame(b, ONE)) return [withOne(a, b)];
  const moved = byMovingDigits(a, 'multiply', b) ?? byMovingDigits(b, 'multiply', a);
  if (isInTables(a) && isInTables(b)) return withoutEmpty(byRows(a, b), moved);
  if (moved) return [moved];
  const easier = byEasierFact(a, b);
  return easier ? withoutEmpty(easier, byRows(a, b), byGrid(a, b)) : longerMethods(a, b);
}
