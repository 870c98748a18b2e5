/** A row that can be swiped off to either side. Up and down still scrolls the list. */
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { flexStyles } from '@/components/common';
import { useSlide } from '@/hooks/useSlide';
import { SPACE, useAppTheme } from '@/theme';

const STARTS_AFTER = 12;
const DELETES_AFTER = 80;

interface Props extends PropsWithChildren {
  readonly testID: string;
  readonly onSwiped: () => void;
}

export function SwipeToDelete({ testID, onSwiped, children }: Props): ReactElement {
  const { palette, boxColours } = useAppTheme();
  const slide = useSlide();
  const [touched, setTouched] = useState(false);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onStart(() => setTouched(true))
    .onUpdate(({ translationX }) => slide.offset.setValue(translationX))
    .onEnd(({ translationX }, finished) =>
      finished && Math.abs(translationX) > DELETES_AFTER ? onSwiped() : slide.springBack()
    );

  return (
    <>
      {touched && (
        <View style={[StyleSheet.absoluteFill, styles.behind, boxColours('inverse')]}>
          <Trash color={palette.onInverse} />
          <Trash color={palette.onInverse} />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: slide.offset }] }}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  behind: { ...flexStyles.row, ...flexStyles.spread, paddingHorizontal: SPACE.loose },
});
