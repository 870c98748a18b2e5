/** Puts the cursor where a finger lifts from the sum. */
import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { CursorTargets } from '@/components/notation/cursorTargets';
import type { CalculatorActions } from '@/hooks/useCalculator';
import { gestureTapCounts } from '@/hooks/useDoubleTapGuard';

interface CursorPlacing {
  readonly targets: CursorTargets;
  /** The offset of the last tap, if that was ahead of a character rather than after one. */
  readonly leadingAt: number | null;
  /** For the view around the sum. A scroll takes the touch away, and so moves no cursor. */
  readonly touchProps: ViewProps;
}

export function useCursorPlacing({ moveCursor }: CalculatorActions): CursorPlacing {
  const [targets] = useState(() => new CursorTargets());
  const [leadingAt, setLeadingAt] = useState<number | null>(null);

  async function place(event: GestureResponderEvent): Promise<void> {
    // A browser would go on to click whatever the new layout puts under the finger.
    event.preventDefault();
    const { pageX, pageY } = event.nativeEvent;
    if (!gestureTapCounts(pageX, pageY, true)) return;
    const [offset, leading] = await targets.placeAt(pageX, pageY);
    setLeadingAt(leading ? offset : null);
    moveCursor(() => offset);
  }

  const touchProps = { onStartShouldSetResponder: () => true, onResponderRelease: place };
  return { targets, leadingAt, touchProps };
}
