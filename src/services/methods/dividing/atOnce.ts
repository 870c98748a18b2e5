/** Divisions that need no working: with zero, with one, and those that are a fraction as they stand. */
import { ONE } from '@/services/numbers';
import type { KeyTaking } from '@/types/phrase';

import {
  isSame,
  isZero,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  writtenWorking,
} from '../builders';
import { answerMove, type Division, fractionMoves } from './ending';
import { lotsBar, lotsOf } from './labels';
import { canBeDealt, countersAt } from './sharing';

function inWriting(name: KeyTaking, { asked }: Division, noted: readonly MovePlan[]): MethodPlan {
  const moves = noted.map((move) => ({ ...move, note: undefined }));
  return planMethod(name, moves, (now) =>
    writtenWorking([now.label(asked, moves[0]), ...moves.slice(1).map((move) => now.fact(move))])
  );
}

function bySharingAll(division: Division, which: 'zero' | 'one'): MethodPlan {
  const name = `moves.dividing.name.${which}` as const;
  const start = { sentence: say(`moves.dividing.${which}.start`), note: division.asked };
  const end = answerMove(division, say(`moves.dividing.${which}.end`));
  if (!canBeDealt(division)) return inWriting(name, division, [start, end]);
  const rounds = which === 'one' ? [{ each: Number(division.a.numerator), move: end }] : [];
  return planMethod(name, [start, end], (now) =>
    countersAt(now, division, { start, rounds, ending: [end] })
  );
}

function byItself(division: Division): MethodPlan {
  const { a, b, asked } = division;
  const start = { sentence: say('moves.dividing.howMany', { a, b }), note: asked };
  const end = answerMove(division, say('moves.dividing.fitsOnce'));
  return planMethod('moves.dividing.name.itself', [start, end], (now) =>
    lotsBar({
      whole: [now.label(a)],
      cells: [{ ...now.item(end), share: 1, size: now.label(b, end) }],
      spans: [{ share: 1, label: now.found(end, (found) => lotsOf(found, b)) }],
    })
  );
}

export function withZeroOrOne(division: Division): MethodPlan | undefined {
  const { a, b, form } = division;
  if (form !== 'exact') return undefined;
  if (isZero(a)) return bySharingAll(division, 'zero');
  if (isSame(b, ONE)) return bySharingAll(division, 'one');
  return isSame(a, b) ? byItself(division) : undefined;
}

export const asFraction = (division: Division): MethodPlan =>
  inWriting('moves.dividing.name.fraction', division, [
    { sentence: say('moves.dividing.fraction.start') },
    ...fractionMoves(
      division,
      say('moves.dividing.fraction.write', { a: division.a, b: division.b })
    ),
  ]);
