/** One move, or the learner's turn at it: the picture, the sentence and the fact. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, flexStyles } from '@/components/common';
import { glyphsOf } from '@/components/notation/glyphs';
import { WrappedNotation } from '@/components/notation/Notation';
import { Sentence } from '@/components/notation/Sentence';
import { PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { PictureFrame } from '@/components/pictures/moves/PictureFrame';
import { useAvailableWidth } from '@/hooks/useLayout';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { Move, Turn } from '@/types/moves';

interface Props {
  readonly move: Move | Turn;
  readonly pictureHeight?: number;
}

export function MoveView({ move, pictureHeight = PHONE_FRAME.height }: Props): ReactElement {
  const { picture, sentence, fact } = move;
  const { toSpeechText } = useTranslator();
  const { scaleFont } = useAppTheme();
  return (
    <View style={flexStyles.stack}>
      <PictureFrame picture={picture} width={useAvailableWidth()} height={pictureHeight} />
      <View testID="move-sentence">
        <Sentence value={sentence} size="lead" centred />
      </View>
      {fact && (
        <AccessibleGroup label={toSpeechText(fact)}>
          <WrappedNotation
            glyphs={glyphsOf(fact)}
            points={scaleFont('title')}
            mark={'answer' in move ? undefined : { start: fact.indexOf('=') + 1, end: fact.length }}
            markAs="became"
            centred
          />
        </AccessibleGroup>
      )}
    </View>
  );
}
