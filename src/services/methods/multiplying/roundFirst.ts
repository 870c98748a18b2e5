/** 99 × 6 and 4.99 × 2: use the round number, then take the extra off. */
import {
  dividedBy,
  floorTo,
  isWhole,
  lastPlace,
  leadingPlace,
  minus,
  ONE,
  placesOf,
  plus,
  type Rational,
  times,
  unitOf,
} from '@/services/numbers';

import { fact, isSame, type MethodPlan, type MovePlan, planMethod, say } from '../builders';
import { bracket, equalRows, isInTables, seeAsRows, significand } from './shared';

const LARGEST_EASY_PRICE = 25n;

/** Rounding 98 or 4.95 saves more work than rounding 19 does. */
export const savesMuchByRounding = (near: Rational): boolean => significand(near).numerator >= 95n;

function roundAbove(near: Rational): Rational | undefined {
  const isPrice = placesOf(near) >= 2;
  const place = isPrice ? Math.min(0, leadingPlace(near)) : leadingPlace(near);
  const round = plus(floorTo(near, place), unitOf(place));
  const gap = dividedBy(minus(round, near), unitOf(lastPlace(near))).numerator;
  const isClose = (savesMuchByRounding(near) ? [1n, 2n, 5n] : [1n]).includes(gap);
  const isEasier = place > lastPlace(near) && significand(round).numerator <= LARGEST_EASY_PRICE;
  return isClose && isEasier ? round : undefined;
}

export function byRoundingFirst(near: Rational, rows: Rational): MethodPlan | undefined {
  const round = roundAbove(near);
  if (!round || !isWhole(rows)) return undefined;
  const extra = minus(round, near);
  const areFew = isInTables(rows);
  if (!areFew && ![round, extra].every((value) => isSame(significand(value), ONE)))
    return undefined;

  const start = seeAsRows(rows, near);
  const fill: MovePlan = {
    sentence: say('moves.multiplying.round.fill', { extra, round }),
    question: say('moves.multiplying.round.askFill', { extra }),
    fact: fact(near, 'add', extra),
  };
  const multiply: MovePlan = {
    sentence: say('moves.multiplying.round.multiply'),
    question: say('moves.multiplying.rows.ask', { rows }),
    fact: fact(round, 'multiply', rows),
  };
  const gather: MovePlan | false = !isSame(extra, ONE) && {
    sentence: say('moves.multiplying.round.gather'),
    question: say('moves.multiplying.round.askGather'),
    fact: fact(extra, 'multiply', rows),
  };
  const takeOff: MovePlan = {
    sentence: say('moves.multiplying.round.takeOff', { extra: times(extra, rows) }),
    question: say('moves.multiplying.round.askLeft'),
    fact: fact(times(round, rows), 'subtract', times(extra, rows)),
  };

  const moves = [start, fill, multiply, gather, takeOff];
  return planMethod('moves.multiplying.name.roundFirst', moves, (now) => {
    const added = gather ? now.marked(now.found(gather), takeOff) : now.label(rows, takeOff);
    return equalRows(rows, near, {
      inRow: areFew ? 'bar' : 'area',
      blocks: [{ ...now.item(), rows: areFew ? Number(rows.numerator) : 1 }],
      extra: { ...now.item(fill), second: true, crossed: now.item(takeOff) },
      brackets: [
        bracket('top', now.marked(now.label(near), start)),
        bracket('top', { ...now.label(extra, fill), sign: '+' }, [1]),
        bracket('top', now.marked(now.found(fill), multiply), [0, 1], 1),
        bracket('left', now.marked(now.label(rows), start, multiply)),
        bracket('right', now.marked(now.found(multiply), takeOff)),
        bracket('bottom', added, [1]),
        bracket('bottom', now.found(takeOff)),
      ],
    });
  });
}
