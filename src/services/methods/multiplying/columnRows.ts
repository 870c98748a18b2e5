/** The rows of a column multiplication, and the moves that write their digits. */
import { equation, type Fact, fact, type MovePlan, say, totalFact, whole } from '../builders';

/** What one move writes in a row. Places are counted from the right. */
export interface Entry {
  readonly move: MovePlan;
  readonly digits: string;
  readonly place: number;
  readonly carry?: number;
  /** The places of the top number that it multiplies. */
  readonly topPlaces?: readonly number[];
  /** What stands beside the columns meanwhile. */
  readonly aside?: 'fact' | 'found';
}

/** Entries run from right to left. */
export const digitsOf = (entries: readonly Entry[]): string =>
  entries.reduce((right, { digits }) => digits + right, '');

interface Work {
  readonly value: number;
  /** Missing for a digit that stands alone in its column. */
  readonly sum?: { readonly task: 'multiply' | 'multiplyAndAdd' | 'add'; readonly fact: Fact };
}

function moveFor({ sum }: Work, digits: string, carry: number): MovePlan {
  if (!sum) return { sentence: say('moves.multiplying.columns.alone', { digits }) };
  return {
    sentence:
      carry > 0
        ? say(`moves.multiplying.columns.${sum.task}.carry`, { digits, carry })
        : say(`moves.multiplying.columns.${sum.task}.write`, { digits }),
    question: say(`moves.multiplying.columns.${sum.task}.ask`),
    fact: sum.fact,
  };
}

/** One place at a time. Each keeps its last digit and carries the rest, until the last. */
function withCarries(count: number, workAt: (place: number, carried: number) => Work): Entry[] {
  const entries: Entry[] = [];
  for (let place = 0; place < count; place++) {
    const work = workAt(place, entries[place - 1]?.carry ?? 0);
    const carry = place === count - 1 ? 0 : Math.floor(work.value / 10);
    const digits = String(work.value - 10 * carry);
    entries.push({ move: moveFor(work, digits, carry), digits, place, carry });
  }
  return entries;
}

function digitProducts(top: bigint, digit: number): Entry[] {
  const figures = [...String(top)].reverse().map(Number);
  return withCarries(figures.length, (place, carried) => {
    const figure = figures[place];
    const value = figure * digit + carried;
    if (carried === 0)
      return {
        value,
        sum: { task: 'multiply', fact: fact(whole(figure), 'multiply', whole(digit)) },
      };
    const withCarry = equation(`${figure}*${digit}+${carried}`, String(value));
    return { value, sum: { task: 'multiplyAndAdd', fact: withCarry } };
  }).map((entry) => ({ ...entry, topPlaces: [entry.place], aside: 'fact' }));
}

/** The row for one digit of the multiplier, which is worth 6 or 20 or 300. */
export function timesEachDigit(top: bigint, worth: string): Entry[] {
  const entries = digitProducts(top, Number(worth[0]));
  const zeros = worth.length - 1;
  if (zeros === 0) return entries;
  const sentence = say('moves.multiplying.columns.zeros', { worth, zeros, count: zeros });
  return [
    { move: { sentence }, digits: worth.slice(1), place: 0 },
    ...entries.map((entry) => ({ ...entry, place: entry.place + zeros })),
  ];
}

/** The same row in one move. */
export function timesAtOnce(top: bigint, worth: string): Entry[] {
  const move = {
    sentence: say('moves.multiplying.columns.wholeRow', { top, worth }),
    question: say('moves.multiplying.columns.askRow'),
    fact: fact(whole(top), 'multiply', whole(BigInt(worth))),
  };
  const topPlaces = [...String(top)].map((_, place) => place);
  return [{ move, digits: move.fact.result, place: 0, topPlaces }];
}

/** With more rows than this, a column's sum is too long to stand beside it. */
const MOST_ROWS_WITH_SUM = 2;

export function addedUp(rows: readonly string[]): Entry[] {
  const aside = rows.length > MOST_ROWS_WITH_SUM ? 'found' : 'fact';
  return withCarries(Math.max(...rows.map(({ length }) => length)), (place, carried) => {
    const digits = rows.flatMap((row) => row[row.length - 1 - place] ?? []).map(Number);
    const parts = carried > 0 ? [...digits, carried] : digits;
    const value = parts.reduce((a, b) => a + b);
    if (parts.length === 1) return { value };
    return { value, sum: { task: 'add', fact: totalFact(parts.map(whole)) } };
  }).map((entry) => ({ ...entry, aside: entry.move.fact && aside }));
}
