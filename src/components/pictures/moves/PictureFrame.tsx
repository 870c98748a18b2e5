/** Draws a move's picture in a frame that keeps its size through all the moves of a method. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup, flexStyles, HorizontalScroller } from '@/components/common';
import { useTranslator } from '@/i18n';
import { useAppTheme } from '@/theme';
import type { MovePicture } from '@/types/moves';

import { Arriving } from './Arriving';
import { isMarked, type PlacedLabel, type Size } from './drawing';
import { DrawnLabel } from './DrawnLabel';
import { fitPicture, type FittedDrawing, NOTES_GAP } from './fitPicture';
import { ShapeLayers } from './ShapeLayers';

export function renderDrawing(drawing: FittedDrawing, testID: string): ReactElement {
  const { width, height, shapes, labels, points } = drawing;
  const fadesIn = ({ state, slidesBy }: PlacedLabel): boolean => isMarked(state) && !slidesBy;
  const [others, fading] = [false, true].map((fades) =>
    labels.flatMap((label, at) =>
      label.state !== 'absent' && fadesIn(label) === fades ? (
        <DrawnLabel key={at} {...label} points={label.points ?? points} />
      ) : (
        []
      )
    )
  );
  // A move has one motion, so labels fade in only where nothing else arrives.
  const onlyLabels =
    fading.length > 0 &&
    ![...shapes, ...labels.filter((label) => !fadesIn(label))].some(({ state }) => isMarked(state));
  return (
    <View testID={testID} style={{ width, height }}>
      <ShapeLayers shapes={shapes} width={width} height={height} />
      {others}
      {onlyLabels ? (
        <Arriving key={labels.map(({ state }) => state).join()} style={StyleSheet.absoluteFill}>
          {fading}
        </Arriving>
      ) : (
        fading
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
