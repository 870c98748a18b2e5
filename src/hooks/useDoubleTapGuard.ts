/** The second half of a double tap lands on whatever the first put under the finger. */
import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { type Tap, tapOf } from '@/services/device';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT_POINTS = 24;

/** One for the whole app, as the two halves may land in different screens or windows. */
let lastTap: (Tap & { readonly repeatable: boolean; readonly heardAt: number }) | null = null;

const isDoubleTap = (first: Tap, second: Tap): boolean =>
  second.time - first.time < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT_POINTS;

/** Notes a tap, and says whether it counts. `drawnAfter` is the tap that its control appeared after. */
function recordTap(tap: Tap | null, repeatable: boolean, drawnAfter: Tap | null): boolean {
  const first = lastTap;
  const counts =
    !tap ||
    !first ||
    !isDoubleTap(first, tap) ||
    (repeatable && first.repeatable && drawnAfter !== first);
  lastTap = tap && { ...tap, repeatable: repeatable && counts, heardAt: performance.now() };
  return counts;
}

/** For a tap that is no press, and so has no time of its own. */
export function gestureTapCounts(x: number, y: number, repeatable: boolean = false): boolean {
  const time = lastTap ? lastTap.time + performance.now() - lastTap.heardAt : 0;
  return recordTap(y ? { x, y, time } : null, repeatable, null);
}

/** Gives a check to make once for each press: false means that the press is to be ignored. */
export function useDoubleTapGuard(repeatable: boolean): (event: GestureResponderEvent) => boolean {
  const [drawnAfter] = useState(lastTap);
  return (event) => recordTap(tapOf(event), repeatable, drawnAfter);
}
