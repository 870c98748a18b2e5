import type { ShownMove } from '@/types/moves';
import type { PhraseValue } from '@/types/phrase';

export type MoveText = Pick<ShownMove, 'sentence' | 'fact'>;

export const sentenceAndFact = ({ sentence, fact }: MoveText): PhraseValue[] =>
  fact ? [sentence, fact] : [sentence];
