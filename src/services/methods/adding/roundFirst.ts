/** Jump by the round number that is just too big, then put it right. */
import {
  compare,
  digitAt,
  floorTo,
  INVERSE,
  lastPlace,
  leadingPlace,
  minus,
  OPERATE,
  plus,
  type Rational,
  unitOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import { fact, type MethodPlan, missingSecond, numberLine, planMethod, say } from '../builders';
import {
  firstMove,
  lastMove,
  partsIn,
  resultOf,
  startAt,
  type Sum,
  turnedRound,
  withFactAsNote,
} from './sum';

const nextRound = (value: Rational): Rational =>
  plus(floorTo(value, lastPlace(value) + 1), unitOf(lastPlace(value) + 1));

/** `b` is like 29, 98 or 9.95, and rounding it saves a carry or an exchange. */
function suits({ a, operator, b }: Sum): boolean {
  const [place, round] = [lastPlace(b), nextRound(b)];
  const [own, other] = [digitAt(b, place), digitAt(a, place)];
  const leastDigit = [9, 8][leadingPlace(round) - place - 1] ?? 5;
  const saves = operator === 'add' ? own + other >= 10 : other < own && compare(round, a) < 0;
  return partsIn(round) === 1 && own >= leastDigit && saves && leadingPlace(a) > place;
}

export function roundFirst(sum: Sum): MethodPlan | undefined {
  const ordered = (sum.operator === 'add' ? [sum, turnedRound(sum)] : [sum]).find(suits);
  if (!ordered) return undefined;
  const { a, operator, b, textOf } = ordered;
  const round = nextRound(b);
  const extra = minus(round, b);
  const [tooFar, end] = [OPERATE[operator](a, round), resultOf(sum)];
  const numbers = { near: textOf(b), round: textOf(round) };

  const start =
    ordered === sum
      ? startAt(sum)
      : firstMove(sum, say('moves.adding.startOther', { start: textOf(a) }));
  const almost = withFactAsNote({
    sentence: say('moves.adding.roundFirst.almost', numbers),
    question: say('moves.adding.roundFirst.askGap', numbers),
    fact: missingSecond(b, 'add', extra, textOf),
  });
  const jump = {
    sentence: say(`moves.adding.roundFirst.jump.${operator}`, numbers),
    question: say('moves.adding.askLanding'),
    fact: fact(a, operator, round, textOf),
  };
  const putRight = lastMove(sum, {
    sentence: say(`moves.adding.roundFirst.putRight.${operator}`, { extra: textOf(extra) }),
    question: say('moves.adding.roundFirst.askPutRight'),
    fact: fact(tooFar, INVERSE[operator], extra, textOf),
  });

  return planMethod('moves.adding.name.roundFirst', [start, almost, jump, putRight], (now) =>
    numberLine({
      stops: [
        { at: a, label: now.marked(now.label(textOf(a)), start) },
        { at: tooFar, label: now.found(jump) },
        { at: end, label: now.found(putRight) },
      ],
      jumps: [
        {
          ...now.item(jump),
          from: a,
          to: tooFar,
          size: { ...now.label(numbers.round, jump), sign: KEY_SIGNS[operator] },
        },
        {
          ...now.item(putRight),
          from: tooFar,
          to: end,
          inside: true,
          size: { ...now.label(textOf(extra), putRight), sign: KEY_SIGNS[INVERSE[operator]] },
        },
      ],
    })
  );
}
