/** Chooses how to multiply two decimals that are not negative. */
import {
  jumpsThrough,
  lastPlace,
  ONE,
  placeParts,
  plus,
  type Rational,
  times,
  unitOf,
} from '@/services/numbers';

import {
  createMethod,
  type Equation,
  fact,
  factLine,
  isSame,
  isWholeUpTo,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  smallerFirst,
  totalFact,
  viaEasierSum,
  whole,
  withLines,
  withoutEmpty,
} from './method';
import { amountPicture, dotsOf, gridOf, groupsOf, LARGEST_TABLE } from '../methodPictures';
import { byMovingDigits, shifted, shiftFact } from './scaling';

const MOST_CELL_LINES = 6;

/** The parts of "3 lots of 4". Māori writes it as 4 × 3, so each language orders them itself. */
export const lotsOf = (
  lots: Rational,
  size: Rational
): Record<'lots' | 'size' | 'times' | 'is' | 'total' | 'sum', Rational | Equation | string> => ({
  lots,
  size,
  times: '*',
  is: '=',
  total: times(lots, size),
  sum: fact(lots, 'multiply', size),
});

/** Every table fact is built from doubles, fives and tens. */
function rowLines(rows: number, size: Rational, firstRows: number): MethodLine[] {
  const lots = (count: number): Rational => times(whole(count), size);
  const double = factLine('method.double', size, 'add', size);
  const rowsOf = (count: number): MethodLine =>
    methodLine('method.rows', { ...lotsOf(whole(count), size), count });
  if (rows === 2) return [double];
  if (rows === 4) return [double, factLine('method.doubleAgain', lots(2), 'add', lots(2))];
  if (rows === 5) return [rowsOf(10), factLine('method.halfOfTen', lots(10), 'divide', whole(2))];
  if (rows === 9) return [rowsOf(10), factLine('method.oneRowLess', lots(10), 'subtract', size)];
  return [
    rowsOf(firstRows),
    rowsOf(rows - firstRows),
    factLine('method.putTogether', lots(firstRows), 'add', lots(rows - firstRows)),
  ];
}

function byRows(small: Rational, big: Rational): Method | undefined {
  if (small.denominator !== 1n || !isWholeUpTo(big, LARGEST_TABLE)) return undefined;
  const [count, size] = small.numerator <= 5n ? [small, big] : [big, small];
  const rows = Number(count.numerator);
  const firstRows = rows === 5 || rows === 9 ? rows : ([10, 5, 2].find((easy) => easy < rows) ?? 1);
  const dots = dotsOf(rows, Number(size.numerator), firstRows);
  return createMethod('methodName.rows', dots, rowLines(rows, size, firstRows));
}

function byGrid(a: Rational, b: Rational): Method | undefined {
  const [long, short] = placeParts(a).length >= placeParts(b).length ? [a, b] : [b, a];
  const [down, across] = [placeParts(long), placeParts(short)];
  const cells = down.length * across.length;
  if (cells < 2) return undefined;
  const products = down.map((row) => across.map((column) => times(row, column)));
  const boxByBox = cells <= MOST_CELL_LINES || across.length === 1;
  return createMethod('methodName.grid', gridOf(down, across, fact(a, 'multiply', b)), [
    methodLine('method.splitByPlace'),
    ...down.flatMap((row, at) =>
      boxByBox
        ? across.map((column) => factLine('method.box', row, 'multiply', column))
        : methodLine('method.boxRow', { row, sum: totalFact(products[at]) })
    ),
    boxByBox
      ? methodLine('method.addBoxes', { sum: totalFact(products.flat()) })
      : methodLine('method.addRows', { sum: totalFact(down.map((row) => times(row, short))) }),
  ]);
}

/** 99 × 6 is 100 sixes less one six, and 4.99 is a cent short of 5. */
function byRoundingUp(near: Rational, other: Rational): Method | undefined {
  const extra = unitOf(lastPlace(near));
  const round = plus(near, extra);
  const nearlyRound = placeParts(near).length > 1 && placeParts(round).length === 1;
  if (!nearlyRound || !isWholeUpTo(other, LARGEST_TABLE)) return undefined;
  const tooMuch = times(round, other);
  return createMethod('methodName.roundUp', jumpsThrough([tooMuch, times(near, other)]), [
    methodLine('method.almost', { near, round, sum: fact(round, 'multiply', other) }),
    factLine('method.tooMuch', extra, 'multiply', other),
    factLine('method.takeOffExtra', tooMuch, 'subtract', times(extra, other)),
  ]);
}

/** Leaves out points and trailing zeros, multiplies, and scales back. */
function byScaling(a: Rational, b: Rational): Method | undefined {
  const scaled = [a, b].filter((factor) => lastPlace(factor) !== 0);
  if (scaled.length === 0) return undefined;
  const [first, second] = [a, b].map((factor) => shifted(factor, -lastPlace(factor)));
  const back = lastPlace(a) + lastPlace(b);
  const opening = scaled.map((factor) =>
    methodLine(lastPlace(factor) < 0 ? 'method.makeWhole' : 'method.makeSmaller', {
      sum: shiftFact(factor, -lastPlace(factor)),
    })
  );
  return withLines(opening, viaEasierSum(multiplyMethods(first, second)[0]), [
    back === 0
      ? factLine('method.changesCancel', a, 'multiply', b)
      : methodLine('method.scaleBack', { sum: shiftFact(times(first, second), back) }),
  ]);
}

export function multiplyMethods(a: Rational, b: Rational): Method[] {
  const [small, big] = smallerFirst(a, b);
  const sum = fact(a, 'multiply', b);
  if (isZero(small)) {
    const lines = [methodLine('method.emptyGroups', { sum })];
    return [createMethod('methodName.zero', groupsOf(small, big) ?? amountPicture(small), lines)];
  }
  if (isSame(a, ONE) || isSame(b, ONE)) {
    const size = times(a, b);
    const lines = [
      methodLine('method.oneGroup', { size }),
      methodLine('method.staysSame', { sum }),
    ];
    return [createMethod('methodName.one', amountPicture(size), lines)];
  }
  const moved = byMovingDigits(small, 'multiply', big) ?? byMovingDigits(big, 'multiply', small);
  if (moved) return [moved];
  const grid = byGrid(a, b);
  const scaled = byScaling(a, b);
  const scaleFirst =
    scaled?.picture?.kind === 'dots' ||
    (a.denominator !== 1n && b.denominator !== 1n) ||
    small.numerator < small.denominator;
  return scaleFirst
    ? withoutEmpty(scaled, grid)
    : withoutEmpty(byRows(small, big), byRoundingUp(a, b) ?? byRoundingUp(b, a), grid, scaled);
}
