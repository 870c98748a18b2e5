/** A row that opens something: a small bar picture, a title and one line more. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption, flexStyles, LabelledPressable } from '@/components/common';
import { BarModelPicture } from '@/components/pictures/BarModelPicture';
import { AvailableWidthContext } from '@/hooks/useLayout';
import { blankBarModel, type StoryMode } from '@/services/questions';
import { RADII, SPACE, useAppTheme } from '@/theme';

const PICTURE_WIDTH = 80;

interface Props {
  readonly story: StoryMode;
  readonly title: string;
  readonly detail: string;
  readonly onPress: () => void;
}

export function StoryCard({ story, title, detail, onPress }: Props): ReactElement {
  const { palette, boxColours, scaleFont } = useAppTheme();
  return (
    <LabelledPressable
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, boxColours('card', 'hairline')]}
    >
      <View style={[flexStyles.fill, flexStyles.wrap, styles.content]}>
        <AvailableWidthContext value={PICTURE_WIDTH}>
          <BarModelPicture {...blankBarModel(story)} barHeight={22} />
        </AvailableWidthContext>
        <View style={[flexStyles.inWrap, { flexBasis: 9 * scaleFont('body') }]}>
          <AppText bold>{title}</AppText>
          <Caption>{detail}</Caption>
        </View>
      </View>
      <ChevronRight size={22} color={palette.accent} />
    </LabelledPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...flexStyles.gaplessRow,
    padding: SPACE.snug,
    paddingRight: SPACE.hair,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  content: { columnGap: SPACE.snug },
});
