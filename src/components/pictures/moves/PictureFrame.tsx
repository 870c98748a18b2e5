/** Draws a move's picture in a frame that keeps its size through all the moves of a method. */
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AccessibleGroup, flexStyles, HorizontalScroller } from '@/components/common';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { MovePicture } from '@/types/moves';

import type { Size } from './drawing';
import { DrawnLabel } from './DrawnLabel';
import { fitPicture, type FittedDrawing, NOTES_GAP } from './fitPicture';
import { ShapeLayers } from './ShapeLayers';

export function renderDrawing(drawing: FittedDrawing, testID: string): ReactElement {
  const { width, height, shapes, labels, points } = drawing;
  return (
    <View testID={testID} style={{ width, height }}>
      <ShapeLayers shapes={shapes} width={width} height={height} />
      {labels.map(
        (label, at) =>
          label.state !== 'absent' && (
            <DrawnLabel key={at} {...label} points={label.points ?? points} />
          )
      )}
    </View>
  );
}

interface Props extends Size {
  readonly picture: MovePicture;
  /** The height that it takes when the drawing does not fill the frame. */
  readonly minHeight?: number;
}

export const PictureFrame = memo(function PictureFrame({
  picture,
  minHeight,
  ...frame
}: Props): ReactElement {
  const translator = useTranslator();
  const { notes, drawing, width, drawnHeight } = fitPicture(
    picture,
    frame,
    useAppTheme(),
    translator
  );
  const height = Math.max(minHeight ?? frame.height, drawnHeight);
  const drawn = (
    <AccessibleGroup
      role="img"
      label={translator.toSpeechText(
        ...picture.notes.flatMap(({ value }) => value ?? []),
        picture.says
      )}
      testID="move-picture"
      style={[flexStyles.middle, { width, height, gap: NOTES_GAP }]}
    >
      {notes && renderDrawing(notes, 'picture-notes')}
      {renderDrawing(drawing, `picture-${picture.kind}`)}
    </AccessibleGroup>
  );
  return width > frame.width ? <HorizontalScroller>{drawn}</HorizontalScroller> : drawn;
});
