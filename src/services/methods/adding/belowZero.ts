/** Jumps that start or end below zero, and a number's opposite. */
import {
  absRational,
  INVERSE,
  repeated,
  times,
  unsigned,
  type WrittenNumber,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import {
  equation,
  fact,
  isZero,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  numberLine,
  planMethod,
  say,
  whole,
} from '../builders';
import { inOneJump, withZero } from './easySums';
import { lastMove, resultOf, splitMove, startAt, type Sum, withFactAsNote } from './sum';

function throughZero(sum: Sum): MethodPlan {
  const { a, operator, b, textOf } = sum;
  const end = resultOf(sum);
  const [size, rest] = [a, end].map(absRational).map(textOf);
  const sign = KEY_SIGNS[operator];
  const start = startAt(sum);
  const toZero = {
    sentence: say(`moves.adding.jumpTo.${operator}`, { size, to: textOf(ZERO) }),
    question: say('moves.adding.askJump'),
    fact: missingSecond(a, operator, absRational(a), textOf),
  };
  const split = withFactAsNote(splitMove(textOf(b), [size, rest], 1));
  const past = lastMove(sum, {
    sentence: say(`moves.adding.jumpRest.${operator}`, { size: rest }),
    question: say('moves.adding.askLanding'),
    fact: fact(ZERO, operator, absRational(end), textOf),
  });
  return planMethod('moves.adding.name.line', [start, toZero, split, past], (now) =>
    numberLine({
      stops: [
        { at: a, label: now.marked(now.label(textOf(a)), start) },
        { at: ZERO, label: now.label(textOf(ZERO)) },
        { at: end, label: now.found(past) },
      ],
      jumps: [
        { ...now.item(toZero), from: a, to: ZERO, size: { ...now.found(toZero), sign } },
        { ...now.item(past), from: ZERO, to: end, size: { ...now.label(rest, past), sign } },
      ],
    })
  );
}

function stayingBelow(sum: Sum): MethodPlan {
  const { a, operator, b, textOf } = sum;
  const end = resultOf(sum);
  const start = startAt(sum);
  const jump = withFactAsNote({
    sentence: say(`moves.adding.below.jump.${operator}`, { size: textOf(b) }),
    question: say('moves.adding.below.askDistance'),
    fact: fact(absRational(a), INVERSE[operator], b, textOf),
  });
  const land = lastMove(sum, {
    sentence: say('moves.signs.endsBelow', { size: textOf(absRational(end)) }),
    question: say('moves.signs.askSigned'),
  });
  return planMethod('moves.adding.name.line', [start, jump, land], (now) => {
    const size = { ...now.label(textOf(b), jump), sign: KEY_SIGNS[operator] };
    return numberLine({
      stops: [
        { at: end, label: now.found(land) },
        { at: a, label: now.marked(now.label(textOf(a)), start) },
        { at: ZERO, label: now.guide(textOf(ZERO)) },
      ],
      jumps: [{ ...now.item(jump), from: a, to: end, size }],
    });
  });
}

/** `b` is not negative. */
export function belowZeroOnLine(sum: Sum): MethodPlan {
  const { a, operator, b, textOf } = sum;
  const end = resultOf(sum);
  if (isZero(b)) return withZero(sum);
  if (isZero(a) || isZero(end))
    return inOneJump(sum, say(`moves.adding.jump.${operator}`, { size: textOf(b) }));
  return a.numerator * end.numerator < 0n ? throughZero(sum) : stayingBelow(sum);
}

/** A few lots of a negative number, as equal jumps back from zero. */
export function lotsBelowZero(asked: string, lots: bigint, lot: WrittenNumber): MethodPlan {
  const size = unsigned(lot);
  const route = repeated(lot.value, lots + 1n).map((each, at) => times(each, whole(at)));
  const start = { sentence: say('moves.signs.lotsBelow', { lots, size }), note: asked };
  const jumps = route.slice(0, -1).map((from, at, { length }): MovePlan => ({
    sentence: say('moves.adding.jump.subtract', { size }),
    question: say('moves.adding.askLanding'),
    fact: fact(from, 'subtract', size.value),
    note: at === length - 1 ? (found) => `${asked}=${found}` : undefined,
  }));
  return planMethod('moves.adding.name.line', [start, ...jumps], (now) =>
    numberLine({
      stops: route.map((at, index) => ({
        at,
        label: index === 0 ? now.marked(now.label(at), start) : now.found(jumps[index - 1]),
      })),
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...now.label(size, jump), sign: '-' },
      })),
    })
  );
}

/** The number is negative. */
export function negateMethods(number: WrittenNumber): MethodPlan[] {
  const size = unsigned(number);
  const asked = `-(${number.plain})`;
  const start = { sentence: say('moves.adding.opposite.start'), note: asked };
  const toZero = { sentence: say('moves.adding.jumpTo.add', { size, to: 0 }) };
  const beyond = withFactAsNote({
    sentence: say('moves.adding.opposite.beyond'),
    question: say('moves.adding.askLanding'),
    fact: equation(asked, size.plain),
  });
  const route = [number.value, ZERO, size.value];
  const plan = planMethod('moves.adding.name.line', [start, toZero, beyond], (now) => {
    const labels = [now.marked(now.label(number), start), now.label(0), now.found(beyond)];
    return numberLine({
      stops: route.map((at, index) => ({ at, label: labels[index] })),
      jumps: [toZero, beyond].map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...now.label(size, jump), sign: '+' },
      })),
    });
  });
  return [plan];
}
