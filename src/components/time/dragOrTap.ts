/** The gesture of the wheels and the clock, which can be dragged or tapped. */
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import { gestureTapCounts } from '@/hooks/useDoubleTapGuard';

/** A tapping finger may slip this far. It is less than a scroll view needs to take the touch. */
const SLIP = 6;
const SLOWEST_TAP_MS = 2000;

export interface Touch {
  readonly x: number;
  readonly y: number;
}

export function dragOrTap(
  testId: string,
  drag: PanGesture,
  onTap: (touch: Touch) => void
): ComposedGesture {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(SLOWEST_TAP_MS)
    .withTestId(`${testId}-tap`)
    .onEnd((touch, finished) => {
      if (finished && gestureTapCounts(touch.absoluteX, touch.absoluteY)) onTap(touch);
    });
  return Gesture.Race(drag.minDistance(SLIP).withTestId(testId), tap);
}
