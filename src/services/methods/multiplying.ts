/** Chooses how to multiply two decimals that are not negative. */
import {
  jumpsThrough,
  lastPlace,
  ONE,
  placeParts,
  plus,
  type Ratio,
  times,
  unitOf,
} from '@/services/numbers';

import { amountPicture, dotsOf, gridOf, groupsOf, LARGEST_TABLE } from './amounts';
import {
  around,
  fact,
  fitting,
  isSame,
  isWholeUpTo,
  isZero,
  line,
  type LineValues,
  type Method,
  type MethodLine,
  smallerFirst,
  totalFact,
  whole,
} from './method';
import { byMovingDigits, shifted, shiftFact } from './scaling';

const MOST_CELL_LINES = 6;

/** The parts of "3 lots of 4". Māori writes it as 4 × 3, so each language orders them itself. */
export const lotsOf = (lots: Ratio, size: Ratio): LineValues => ({
  lots,
  size,
  times: '*',
  is: '=',
  total: times(lots, size),
  sum: fact(lots, 'multiply', size),
});

/** Every table fact is built from doubles, fives and tens. */
function rowLines(rows: number, size: Ratio, firstRows: number): MethodLine[] {
  const lots = (count: number): Ratio => times(whole(count), size);
  const double = line('method.double', { sum: fact(size, 'add', size) });
  const rowsOf = (count: number): MethodLine => ({
    ...line('method.rows', lotsOf(whole(count), size)),
    count,
  });
  if (rows === 2) return [double];
  if (rows === 4)
    return [double, line('method.doubleAgain', { sum: fact(lots(2), 'add', lots(2)) })];
  if (rows === 5)
    return [rowsOf(10), line('method.halfOfTen', { sum: fact(lots(10), 'divide', whole(2)) })];
  if (rows === 9)
    return [rowsOf(10), line('method.oneRowLess', { sum: fact(lots(10), 'subtract', size) })];
  return [
    rowsOf(firstRows),
    rowsOf(rows - firstRows),
    line('method.putTogether', { sum: fact(lots(firstRows), 'add', lots(rows - firstRows)) }),
  ];
}

function byRows(small: Ratio, big: Ratio): Method | undefined {
  if (small.bottom !== 1n || !isWholeUpTo(big, LARGEST_TABLE)) return undefined;
  const [count, size] = small.top <= 5n ? [small, big] : [big, small];
  const rows = Number(count.top);
  const firstRows = rows === 5 || rows === 9 ? rows : ([10, 5, 2].find((easy) => easy < rows) ?? 1);
  return {
    name: 'methodName.rows',
    picture: dotsOf(rows, Number(size.top), firstRows),
    lines: rowLines(rows, size, firstRows),
  };
}

function byGrid(a: Ratio, b: Ratio): Method | undefined {
  const [long, short] = placeParts(a).length >= placeParts(b).length ? [a, b] : [b, a];
  const [down, across] = [placeParts(long), placeParts(short)];
  const cells = down.length * across.length;
  if (cells < 2) return undefined;
  const products = down.map((row) => across.map((column) => times(row, column)));
  const lines =
    cells <= MOST_CELL_LINES || across.length === 1
      ? [
          ...down.flatMap((row) =>
            across.map((column) => line('method.box', { sum: fact(row, 'multiply', column) }))
          ),
          line('method.addBoxes', { sum: totalFact(products.flat()) }),
        ]
      : [
          ...products.map((row, at) =>
            line('method.boxRow', { row: down[at], sum: totalFact(row) })
          ),
          line('method.addRows', { sum: totalFact(down.map((row) => times(row, short))) }),
        ];
  return {
    name: 'methodName.grid',
    picture: gridOf(down, across, fact(a, 'multiply', b)),
    lines: [line('method.splitByPlace'), ...lines],
  };
}

/** 99 × 6 is 100 sixes less one six, and 4.99 is a cent short of 5. */
function byRoundingUp(near: Ratio, other: Ratio): Method | undefined {
  const extra = unitOf(lastPlace(near));
  const round = plus(near, extra);
  if (
    placeParts(near).length < 2 ||
    placeParts(round).length > 1 ||
    !isWholeUpTo(other, LARGEST_TABLE)
  )
    return undefined;
  return {
    name: 'methodName.roundUp',
    picture: jumpsThrough([times(round, other), times(near, other)]),
    lines: [
      line('method.almost', { near, round, sum: fact(round, 'multiply', other) }),
      line('method.tooMuch', { sum: fact(extra, 'multiply', other) }),
      line('method.takeOffExtra', {
        sum: fact(times(round, other), 'subtract', times(extra, other)),
      }),
    ],
  };
}

/** Leaves out points and trailing zeros, multiplies, and scales back. */
function byScaling(a: Ratio, b: Ratio): Method | undefined {
  const scaled = [a, b].filter((factor) => lastPlace(factor) !== 0);
  if (scaled.length === 0) return undefined;
  const [first, second] = [a, b].map((factor) => shifted(factor, -lastPlace(factor)));
  const back = lastPlace(a) + lastPlace(b);
  return around(
    'methodName.easier',
    scaled.map((factor) =>
      line(lastPlace(factor) < 0 ? 'method.makeWhole' : 'method.makeSmaller', {
        sum: shiftFact(factor, -lastPlace(factor)),
      })
    ),
    multiplyMethods(first, second)[0],
    [
      back === 0
        ? line('method.changesCancel', { sum: fact(a, 'multiply', b) })
        : line('method.scaleBack', { sum: shiftFact(times(first, second), back) }),
    ]
  );
}

export function multiplyMethods(a: Ratio, b: Ratio): Method[] {
  const [small, big] = smallerFirst(a, b);
  const sum = fact(a, 'multiply', b);
  if (isZero(small)) {
    const lines = [line('method.emptyGroups', { sum })];
    return [
      { name: 'methodName.zero', picture: groupsOf(big, 0n, 0n) ?? amountPicture(small), lines },
    ];
  }
  if (isSame(a, ONE) || isSame(b, ONE)) {
    const lines = [
      line('method.oneGroup', { size: times(a, b) }),
      line('method.staysSame', { sum }),
    ];
    return [{ name: 'methodName.one', picture: amountPicture(times(a, b)), lines }];
  }
  const rows = byRows(small, big);
  const moved = byMovingDigits(small, 'multiply', big) ?? byMovingDigits(big, 'multiply', small);
  if (moved) return fitting(moved);
  const grid = byGrid(a, b);
  const scaled = byScaling(a, b);
  const scaleFirst =
    scaled?.picture?.kind === 'dots' ||
    (a.bottom !== 1n && b.bottom !== 1n) ||
    small.top < small.bottom;
  return scaleFirst
    ? fitting(scaled, grid)
    : fitting(rows, byRoundingUp(a, b) ?? byRoundingUp(b, a), grid, scaled);
}
