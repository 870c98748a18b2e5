/** Written addition and subtraction. Every carry and every exchange is a move of its own. */
import { placesOf, repeated, writtenAt } from '@/services/numbers';
import type { SumCounter } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import {
  fact,
  type MethodPlan,
  planMethod,
  say,
  totalFact,
  whole,
  withoutEmpty,
} from '../builders';
import { type Column, ColumnWorking, type Digit } from './columnWorking';
import { resultOf, type Sum, unitsPhrase } from './sum';

const BASE = 10;
const ARRIVING: SumCounter = { amount: 'first', state: 'new' };

const withLastGone = (row: readonly SumCounter[], count: number): SumCounter[] =>
  row.map((block, at) =>
    at < row.length - count ? block : { ...block, gone: true, state: 'new' }
  );

/** Takes from the ten that an exchange brought, where there is one. */
function takeBlocks(column: Column, count: number): void {
  const row = column.lower.length > 0 ? 'lower' : 'upper';
  column[row] = withLastGone(column[row], count);
}

/** The top digit as it now stands, or in an empty column the digit carried into it. */
const latestIn = ({ top, bottom, small }: Column): Digit =>
  withoutEmpty(bottom, top, ...small).slice(-1)[0];

function carry(working: ColumnWorking, column: Column, total: Digit): void {
  const { place } = column;
  const next = working.leftOf(column);
  const ten = unitsPhrase(BASE, place);
  const value = total.value - BASE;
  const move = {
    sentence: say('moves.adding.columns.carry', { ten, one: unitsPhrase(1, next.place) }),
    question: say('moves.adding.columns.askCarry', { ten, place: { place } }),
    finds: String(value),
  };
  column.toCarry = { ...total, until: move };
  column.answer = { value, foundIn: move };
  column.upper = withLastGone(column.upper, BASE);
  next.small.push({ value: 1, writtenIn: move });
  next.upper = [...next.upper, ARRIVING];
  working.record(move, { column, exchange: { from: column, to: next } });
}

function addColumn(working: ColumnWorking, column: Column): void {
  const uses = withoutEmpty(column.top, column.bottom, ...column.small);
  if (uses.length < 2) return;
  const place = { place: column.place };
  const move = {
    sentence: say(`moves.adding.columns.${column.small.length > 0 ? 'addCarried' : 'add'}`, {
      place,
    }),
    question: say('moves.adding.askUnits', { place }),
    fact: totalFact(uses.map(({ value }) => whole(value))),
  };
  const total = { value: column.upper.length + column.lower.length, foundIn: move };
  const rising = column.lower.slice(0, BASE - column.upper.length);
  column.upper = [...column.upper, ...rising.map(({ amount }) => ({ ...ARRIVING, amount }))];
  column.lower = column.lower.slice(rising.length);
  working.record(move, { column, uses });
  if (total.value < BASE) column.answer = total;
  else carry(working, column, total);
}

function exchangeInto(working: ColumnWorking, column: Column, passingOn: boolean = false): void {
  const { place } = column;
  const next = working.leftOf(column);
  if (latestIn(next).value === 0) exchangeInto(working, next, true);
  const [giving, getting] = [latestIn(next), latestIn(column)];
  const one = unitsPhrase(1, next.place);
  const swap = { one, ten: unitsPhrase(BASE, place) };
  const move = {
    sentence: passingOn
      ? say('moves.adding.columns.exchangeForEmpty', { ...swap, place: { place } })
      : say('moves.adding.columns.exchange', swap),
    question: say('moves.adding.columns.askExchange', { one, place: { place } }),
    finds: String(getting.value + BASE),
  };
  giving.crossedIn = move;
  getting.crossedIn = move;
  next.small.push({ value: giving.value - 1, writtenIn: move });
  column.small.push({ value: getting.value + BASE, foundIn: move });
  takeBlocks(next, 1);
  column.lower = repeated(ARRIVING, BASE);
  working.record(move, { column, exchange: { from: next, to: column } });
}

function subtractColumn(working: ColumnWorking, column: Column): void {
  const { bottom } = column;
  if (!bottom) return;
  const place = { place: column.place };
  if (latestIn(column).value < bottom.value) {
    const sentence = say('moves.adding.columns.notEnough', { place, size: bottom.value });
    working.record({ sentence }, { column, uses: [latestIn(column), bottom] });
    exchangeInto(working, column);
  }
  const top = latestIn(column);
  const move = {
    sentence:
      bottom.value === 0
        ? say('moves.adding.columns.takeNone', { place })
        : say('moves.adding.columns.take', { amount: unitsPhrase(bottom.value, column.place) }),
    question: say('moves.adding.columns.askLeft', { place }),
    fact: fact(whole(top.value), 'subtract', whole(bottom.value)),
  };
  column.answer = { value: top.value - bottom.value, foundIn: move };
  takeBlocks(column, bottom.value);
  working.record(move, { column, uses: [top, bottom] });
}

function lineUp({ a, b }: Sum): Phrase {
  if (placesOf(a) !== placesOf(b)) return say('moves.adding.columns.fillPlaces');
  return say(`moves.adding.columns.${placesOf(a) > 0 ? 'lineUpPoints' : 'lineUpOnes'}`);
}

/** Brings down the digits that stand alone, then reads the answer without its leading zeros. */
function finish(working: ColumnWorking): void {
  const { a, operator, b, textOf } = working.sum;
  const result = resultOf(working.sum);
  const alone = working.columns.filter(({ answer, place }) => !answer && writtenAt(result, place));
  const bringDown = { sentence: say(`moves.adding.columns.bringDown.${operator}`) };
  for (const column of alone)
    column.answer = { value: latestIn(column).value, writtenIn: bringDown };
  if (alone.length > 0) working.record(bringDown, { uses: alone.map(latestIn) });

  const read = {
    sentence: say('moves.adding.columns.read'),
    question: say('moves.adding.columns.askRead'),
    fact: fact(a, operator, b, textOf),
  };
  for (const column of working.columns) {
    if (column.answer && column.place > 0 && !writtenAt(result, column.place))
      column.answer.until = read;
    column.upper = [...column.upper, ...column.lower];
    column.lower = [];
  }
  working.record(read);
}

/** Neither number is negative, nor is the answer. */
export function inColumns(sum: Sum): MethodPlan {
  const working = new ColumnWorking(sum);
  const workOn = sum.operator === 'add' ? addColumn : subtractColumn;
  const fromRight = [...working.columns].reverse();
  working.record({ sentence: lineUp(sum) }, { column: fromRight[0] });
  for (const column of fromRight) workOn(working, column);
  finish(working);
  return planMethod('moves.adding.name.columns', working.moves, (now) => working.picture(now));
}
