import type { Move } from '@/types/moves';
import type { TextRange } from '@/types/outcome';
import type { PhraseValue } from '@/types/phrase';

export type MoveText = Omit<Move, 'picture'>;

export const sentenceAndFact = ({ sentence, fact }: MoveText): PhraseValue[] =>
  fact ? [sentence, fact] : [sentence];

/** The part of its fact that a move finds: the 3 of `27+3=30` when counting up. */
export function foundPart({ fact = '', turn }: MoveText): TextRange {
  const asked = turn?.calculation && turn.fact;
  if (!asked) return { start: fact.indexOf('=') + 1, end: fact.length };
  const [before, after] = asked.split('?');
  return { start: before.length, end: fact.length - after.length };
}
