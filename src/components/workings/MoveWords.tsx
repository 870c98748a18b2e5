/** A sentence and its fact. In the learner's turn the fact has a box, and may have a hint under it. */
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, flexStyles, InlineMessage } from '@/components/common';
import { glyphsOf } from '@/components/notation/glyphs';
import { rowWidth } from '@/components/notation/measure';
import { MARK_WIDTH, WrappedNotation } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { foundPart, type MoveText } from '@/services/methods';
import type { AnyTurn } from '@/services/methods/letMeTry';
import { useAppTheme } from '@/theme';
import type { TextRange } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';

import { WORD_SIZES, type WordSizes } from './fitMoves';

interface FactProps {
  readonly fact: string;
  readonly points: number;
}

function FoundFact({
  fact,
  points,
  found,
}: FactProps & { readonly found: TextRange }): ReactElement {
  return (
    <AccessibleGroup testID="move-fact" label={useTranslator().toSpeechText(fact)}>
      <WrappedNotation
        centred
        glyphs={glyphsOf(fact)}
        points={points}
        mark={found}
        markAs="became"
      />
    </AccessibleGroup>
  );
}

function AskedFact({ fact, points, typed }: FactProps & { readonly typed: string }): ReactElement {
  const { toSpeechText } = useTranslator();
  const needed = rowWidth(glyphsOf(`=${typed}`), points, useAppTheme());
  const fitting = Math.floor((points * (useAvailableWidth() - MARK_WIDTH)) / needed);
  const soFar = typed ? [phrase('letMeTry.typed', { typed })] : [];
  return (
    <AccessibleGroup testID="box-in-use" label={toSpeechText(fact, ...soFar)}>
      <WrappedNotation
        centred
        glyphs={glyphsOf(fact)}
        points={Math.min(points, fitting)}
        typed={typed}
      />
    </AccessibleGroup>
  );
}

export interface MoveWordsProps {
  readonly move: MoveText | AnyTurn;
  readonly sizes?: WordSizes;
  readonly typed?: string;
  readonly hint?: Phrase;
  /** For the fact together with its hint. */
  readonly factRef?: Ref<View>;
}

export function MoveWords({
  move,
  sizes = WORD_SIZES[0],
  typed = '',
  hint,
  factRef,
}: MoveWordsProps): ReactElement {
  const { sentence, fact } = move;
  const points = useAppTheme().scaleFont(sizes.fact);
  return (
    <>
      <View testID="move-sentence">
        <Sentence value={sentence} size={sizes.sentence} centred />
      </View>
      <View ref={factRef} collapsable={false} style={flexStyles.stack}>
        {'answer' in move ? (
          <AskedFact fact={fact ?? '?'} points={points} typed={typed} />
        ) : (
          fact && <FoundFact fact={fact} points={points} found={foundPart(move)} />
        )}
        {hint && <InlineMessage testID="message-in-use" message={hint} />}
      </View>
    </>
  );
}
