/** Moves as written working, for fractions and percentages that cannot be drawn. */
import type { KeyTaking } from '@/types/phrase';

import {
  foundBy,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  type Sayable,
  writtenWorking,
} from '../builders';
import { asResult, shownIf } from './labels';

export interface WrittenMove extends MovePlan {
  /** Its line around the number found, where that is more than its fact. */
  readonly line?: (found: string) => Sayable;
}

const MOST_LINES = 3;

const lineOf = (move: WrittenMove): Sayable =>
  move.line?.(foundBy(move) ?? '') ?? move.fact?.plain ?? '';

/** The sum stays on top. Every move after the first writes a line, and the oldest makes way. */
export function inWriting(
  name: KeyTaking,
  sum: Sayable,
  [opening, ...moves]: readonly WrittenMove[]
): MethodPlan {
  const kept = Math.min(MOST_LINES, moves.length);
  // Each of these moves pushes the lines up by one.
  const pushes = moves.slice(kept);
  return planMethod(name, [{ ...opening, note: sum }, ...moves], (now) => {
    // The tops and the bottoms may need the same fact, and the first would give the second away.
    const asked = moves.find((move) => now.reached(move) && !now.answered(move));
    const lines = moves.slice(0, kept).map((_, row) =>
      moves.slice(row, row + pushes.length + 1).map((move, pushed) => {
        const until = pushes[pushed];
        if (pushed > 0 && row < kept - 1)
          return shownIf(
            now.reached(pushes[pushed - 1]) && !(asked && lineOf(asked) === lineOf(move)),
            now.label(lineOf(move), undefined, until)
          );
        return asResult(move.line ? now.found(move, move.line, until) : now.fact(move, until));
      })
    );
    const says = now.reached(moves[0])
      ? writtenWorking(lines.flat()).says
      : say('moves.fractions.says.noWorking');
    return { kind: 'latestLines', lines, says };
  });
}
