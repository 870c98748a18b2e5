/** Column multiplication: a row for each digit of the multiplier, their total, and then the point. */
import { exactText, placeParts, placesOf, type Rational, repeated } from '@/services/numbers';
import type { ColumnProductPicture, Described, PictureLabel, ProductRow } from '@/types/moves';

import { fact, type MethodPlan, type Moment, type MovePlan, planMethod, say } from '../builders';
import { addedUp, digitsOf, type Entry, timesAtOnce, timesEachDigit } from './columnRows';
import { productText, withFound } from './shared';

/** A longer method is offered after one that takes a whole row in each move. */
const MOST_MOVES_FIRST = 16;
/** Nobody would tap through more. */
const MOST_DIGIT_PRODUCTS = 20;

const ROW_BY = { columns: timesEachDigit, rowByRow: timesAtOnce } as const;

interface Working {
  readonly top: Rational;
  readonly multiplier: Rational;
  /** For each digit of the multiplier but 0: its place from the right, and what its row multiplies. */
  readonly partials: readonly { place: number; caption: string; entries: readonly Entry[] }[];
  /** Empty if there is only one row. */
  readonly total: readonly Entry[];
  readonly finish: MovePlan;
}

const figuresOf = (value: Rational): string => exactText(value).replace('.', '');

const movesOf = (entries: readonly Entry[]): MovePlan[] => entries.map(({ move }) => move);

const entriesOf = ({ partials, total }: Working): Entry[] => [
  ...partials.flatMap(({ entries }) => entries),
  ...total,
];

function factorRows(working: Working, now: Moment): ColumnProductPicture['factors'] {
  const { top, multiplier, partials, finish } = working;
  function rowOf(value: Rational, using: (place: number) => readonly Entry[]): ProductRow {
    const places = placesOf(value);
    const digits = [...figuresOf(value)].map((digit, at, { length }) => {
      const place = length - 1 - at;
      const label = now.marked(now.label(digit), ...movesOf(using(place)));
      return place < places ? now.marked(label, finish) : label;
    });
    return { digits, point: places > 0 ? { ...now.item(), places } : undefined };
  }
  const entries = entriesOf(working);
  return [
    rowOf(top, (place) => entries.filter(({ topPlaces }) => topPlaces?.includes(place))),
    rowOf(multiplier, (place) => partials.find((row) => row.place === place)?.entries ?? []),
  ];
}

/** A turn asks for one number. Where that has a box beside the columns, its digits get none. */
function digitOf(
  { move, aside }: Entry,
  digit: string | number,
  now: Moment,
  until?: MovePlan
): PictureLabel {
  if (!move.fact) return now.label(digit, move, until);
  return now.derived(digit, move, aside && !now.answered(move) ? move : until);
}

function writtenRows(working: Working, now: Moment): ProductRow[] {
  const { top, multiplier, partials, total, finish } = working;
  const written = (entries: readonly Entry[]): PictureLabel[] =>
    [...entries]
      .reverse()
      .flatMap((entry) => [...entry.digits].map((digit) => digitOf(entry, digit, now)));
  const places = placesOf(top) + placesOf(multiplier);
  const digits = written(total.length > 0 ? total : partials[0].entries);
  const zeros = repeated(now.derived('0', finish), Math.max(0, places + 1 - digits.length));
  const answer: ProductRow = {
    digits: [...zeros, ...digits].map((digit, at, { length }) =>
      places === 0 || length - at <= places ? now.marked(digit, finish) : digit
    ),
    point: places > 0 ? { state: now.answered(finish) ? 'plain' : 'absent', places } : undefined,
    caption: now.found(finish),
  };
  const added = (total.length > 0 ? partials : []).map(({ entries, caption }, row) => ({
    digits: written(entries).map((digit, at, { length }) =>
      now.marked(digit, total[length - 1 - at].move)
    ),
    caption: { ...now.label(caption, row > 0 ? entries[0].move : undefined), guide: true },
  }));
  return [...added, answer];
}

function pictureOf(working: Working, now: Moment): Described<ColumnProductPicture> {
  const { top, multiplier, partials, total, finish } = working;
  const entries = entriesOf(working);
  const after = (entry: Entry, by: number = 1): MovePlan =>
    entries[entries.indexOf(entry) + by]?.move ?? finish;
  const lines = [...partials.map((row) => row.entries), total];
  // A carry goes once it has been used, so that it is not added twice.
  const carries = lines.flatMap((line, row) =>
    line.flatMap((entry) => {
      if (!entry.carry) return [];
      const carried = digitOf(entry, entry.carry, now, after(entry, 2));
      const under = Math.min(row, partials.length - 1);
      return { under, place: entry.place + 1, label: now.marked(carried, after(entry)) };
    })
  );
  const soFar = lines
    .map((line) => digitsOf(line.filter(({ move }) => now.answered(move))))
    .flatMap((digits) => (digits ? now.label({ list: [...digits], joiner: ',' }) : []));
  return {
    kind: 'columnProduct',
    factors: factorRows(working, now),
    rows: writtenRows(working, now),
    carries,
    working: entries.flatMap((entry) => {
      if (entry.aside === 'fact') return now.fact(entry.move, after(entry));
      return entry.aside ? now.found(entry.move, undefined, after(entry)) : [];
    }),
    says: withFound(
      say('moves.multiplying.columns.says', { sum: productText(top, multiplier) }),
      soFar
    ),
  };
}

/** The number with fewer digits to multiply by goes beneath. */
function topFirst(a: Rational, b: Rational): [Rational, Rational] {
  const more = placeParts(a).length - placeParts(b).length;
  return (more || figuresOf(a).length - figuresOf(b).length) < 0 ? [b, a] : [a, b];
}

function inColumns(a: Rational, b: Rational, name: keyof typeof ROW_BY): MethodPlan {
  const [top, multiplier] = topFirst(a, b);
  const topDigits = BigInt(figuresOf(top));
  const places = placesOf(a) + placesOf(b);
  const rows = [...figuresOf(multiplier)].reverse().flatMap((digit, place) => {
    if (digit === '0') return [];
    const worth = digit + '0'.repeat(place);
    const entries = ROW_BY[name](topDigits, worth);
    return { place, caption: `${topDigits}*${worth}`, entries };
  });
  const start: MovePlan = {
    sentence: say(`moves.multiplying.columns.${places > 0 ? 'startDecimal' : 'start'}`),
  };
  const finish: MovePlan = {
    sentence:
      places > 0
        ? say('moves.multiplying.columns.point', { places, count: places })
        : say('moves.multiplying.columns.read'),
    question: say(`moves.multiplying.columns.${places > 0 ? 'askPoint' : 'askRead'}`),
    fact: fact(a, 'multiply', b),
  };

  function inOrder(partials: Working['partials']): MethodPlan {
    const products = partials.map(({ entries }) => digitsOf(entries));
    const total = partials.length > 1 ? addedUp(products) : [];
    const working = { top, multiplier, partials, total, finish };
    const moves = [start, ...movesOf(entriesOf(working)), finish];
    return planMethod(`moves.multiplying.name.${name}`, moves, (now) => pictureOf(working, now));
  }
  // On one line, the largest place goes first.
  return { ...inOrder(rows), oneLine: inOrder([...rows].reverse()) };
}

export function columnMethods(a: Rational, b: Rational): MethodPlan[] {
  const [top, multiplier] = topFirst(a, b);
  const products = figuresOf(top).length * placeParts(multiplier).length;
  if (products > MOST_DIGIT_PRODUCTS) return [inColumns(a, b, 'rowByRow')];
  const full = inColumns(a, b, 'columns');
  return full.moves.length > MOST_MOVES_FIRST ? [inColumns(a, b, 'rowByRow'), full] : [full];
}
