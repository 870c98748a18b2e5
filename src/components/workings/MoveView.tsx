/** One move, or the learner's turn at it: the picture, the sentence and the fact. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { flexStyles, TextScaleLimit } from '@/components/common';
import { PHONE_FRAME } from '@/components/pictures/moves/fitPicture';
import { PictureFrame } from '@/components/pictures/moves/PictureFrame';
import { useAvailableWidth } from '@/hooks/useLayout';
import { LARGEST_TEXT_SCALE } from '@/theme';
import type { Move, Turn } from '@/types/moves';

import type { MoveLayout } from './fitMoves';
import { MoveWords, type MoveWordsProps } from './MoveWords';

interface Props extends MoveWordsProps, Partial<MoveLayout> {
  readonly move: Move | Turn;
}

export function MoveView({
  pictureHeight = PHONE_FRAME.height,
  filledHeight,
  wordsHeight,
  ...words
}: Props): ReactElement {
  return (
    <View style={flexStyles.closeStack}>
      <PictureFrame
        picture={words.move.picture}
        width={useAvailableWidth()}
        height={pictureHeight}
        minHeight={filledHeight}
      />
      <View style={[flexStyles.closeStack, { minHeight: wordsHeight }]}>
        <TextScaleLimit most={words.sizes?.textScale ?? LARGEST_TEXT_SCALE}>
          <MoveWords {...words} />
        </TextScaleLimit>
      </View>
    </View>
  );
}
