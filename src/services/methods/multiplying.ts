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
  isSame,
  isWholeUpTo,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  numberSentence,
  smallerFirst,
  totalSentence,
  viaEasierSum,
  whole,
  withLines,
  withoutEmpty,
} from './method';
import { amountPicture, dotsOf, gridOf, groupsOf, LARGEST_TABLE } from './methodPictures';
import { byMovingDigits, shifted, shiftSentence } from './scaling';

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
  sum: numberSentence(lots, 'multiply', size),
});

/** Every table fact is built from doubles, fives and tens. */
function rowLines(rows: number, size: Rational, firstRows: number): MethodLine[] {
  const lots = (count: number): Rational => times(whole(count), size);
  const double = methodLine('method.double', { sum: numberSentence(size, 'add', size) });
  const rowsOf = (count: number): MethodLine =>
    methodLine('method.rows', { ...lotsOf(whole(count), size), count });
  if (rows === 2) return [double];
  if (rows === 4)
    return [
      double,
      methodLine('method.doubleAgain', { sum: numberSentence(lots(2), 'add', lots(2)) }),
    ];
  if (rows === 5)
    return [
      rowsOf(10),
      methodLine('method.halfOfTen', { sum: numberSentence(lots(10), 'divide', whole(2)) }),
    ];
  if (rows === 9)
    return [
      rowsOf(10),
      methodLine('method.oneRowLess', { sum: numberSentence(lots(10), 'subtract', size) }),
    ];
  return [
    rowsOf(firstRows),
    rowsOf(rows - firstRows),
    methodLine('method.putTogether', {
      sum: numberSentence(lots(firstRows), 'add', lots(rows - firstRows)),
    }),
  ];
}

function byRows(small: Rational, big: Rational): Method | undefined {
  if (small.denominator !== 1n || !isWholeUpTo(big, LARGEST_TABLE)) return undefined;
  const [count, size] = small.numerator <= 5n ? [small, big] : [big, small];
  const rows = Number(count.numerator);
  const firstRows = rows === 5 || rows === 9 ? rows : ([10, 5, 2].find((easy) => easy < rows) ?? 1);
  return createMethod(
    'methodName.rows',
    dotsOf(rows, Number(size.numerator), firstRows),
    rowLines(rows, size, firstRows)
  );
}

function byGrid(a: Rational, b: Rational): Method | undefined {
  const [long, short] = placeParts(a).length >= placeParts(b).length ? [a, b] : [b, a];
  const [down, across] = [placeParts(long), placeParts(short)];
  const cells = down.length * across.length;
  if (cells < 2) return undefined;
  const products = down.map((row) => across.map((column) => times(row, column)));
  const lines =
    cells <= MOST_CELL_LINES || across.length === 1
      ? [
          ...down.flatMap((row) =>
            across.map((column) =>
              methodLine('method.box', { sum: numberSentence(row, 'multiply', column) })
            )
          ),
          methodLine('method.addBoxes', { sum: totalSentence(products.flat()) }),
        ]
      : [
          ...products.map((row, at) =>
            methodLine('method.boxRow', { row: down[at], sum: totalSentence(row) })
          ),
          methodLine('method.addRows', {
            sum: totalSentence(down.map((row) => times(row, short))),
          }),
        ];
  return createMethod('methodName.grid', gridOf(down, across, numberSentence(a, 'multiply', b)), [
    methodLine('method.splitByPlace'),
    ...lines,
  ]);
}

/** 99 × 6 is 100 sixes less one six, and 4.99 is a cent short of 5. */
function byRoundingUp(near: Rational, other: Rational): Method | undefined {
  const extra = unitOf(lastPlace(near));
  const round = plus(near, extra);
  if (
    placeParts(near).length < 2 ||
    placeParts(round).length > 1 ||
    !isWholeUpTo(other, LARGEST_TABLE)
  )
    return undefined;
  return createMethod(
    'methodName.roundUp',
    jumpsThrough([times(round, other), times(near, other)]),
    [
      methodLine('method.almost', { near, round, sum: numberSentence(round, 'multiply', other) }),
      methodLine('method.tooMuch', { sum: numberSentence(extra, 'multiply', other) }),
      methodLine('method.takeOffExtra', {
        sum: numberSentence(times(round, other), 'subtract', times(extra, other)),
      }),
    ]
  );
}

/** Leaves out points and trailing zeros, multiplies, and scales back. */
function byScaling(a: Rational, b: Rational): Method | undefined {
  const scaled = [a, b].filter((factor) => lastPlace(factor) !== 0);
  if (scaled.length === 0) return undefined;
  const [first, second] = [a, b].map((factor) => shifted(factor, -lastPlace(factor)));
  const back = lastPlace(a) + lastPlace(b);
  const opening = scaled.map((factor) =>
    methodLine(lastPlace(factor) < 0 ? 'method.makeWhole' : 'method.makeSmaller', {
      sum: shiftSentence(factor, -lastPlace(factor)),
    })
  );
  return withLines(opening, viaEasierSum(multiplyMethods(first, second)[0]), [
    back === 0
      ? methodLine('method.changesCancel', { sum: numberSentence(a, 'multiply', b) })
      : methodLine('method.scaleBack', { sum: shiftSentence(times(first, second), back) }),
  ]);
}

export function multiplyMethods(a: Rational, b: Rational): Method[] {
  const [small, big] = smallerFirst(a, b);
  const sum = numberSentence(a, 'multiply', b);
  if (isZero(small)) {
    const lines = [methodLine('method.emptyGroups', { sum })];
    return [createMethod('methodName.zero', groupsOf(big, 0n, 0n) ?? amountPicture(small), lines)];
  }
  if (isSame(a, ONE) || isSame(b, ONE)) {
    const lines = [
      methodLine('method.oneGroup', { size: times(a, b) }),
      methodLine('method.staysSame', { sum }),
    ];
    return [createMethod('methodName.one', amountPicture(times(a, b)), lines)];
  }
  const rows = byRows(small, big);
  const moved = byMovingDigits(small, 'multiply', big) ?? byMovingDigits(big, 'multiply', small);
  if (moved) return withoutEmpty(moved);
  const grid = byGrid(a, b);
  const scaled = byScaling(a, b);
  const scaleFirst =
    scaled?.picture?.kind === 'dots' ||
    (a.denominator !== 1n && b.denominator !== 1n) ||
    small.numerator < small.denominator;
  return scaleFirst
    ? withoutEmpty(scaled, grid)
    : withoutEmpty(rows, byRoundingUp(a, b) ?? byRoundingUp(b, a), grid, scaled);
}
