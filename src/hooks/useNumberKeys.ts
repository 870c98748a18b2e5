/** Typing one number from a keyboard, on a screen that has no text field. */
import { useNavigation } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { listenToKeyboard, moveFocusTo } from '@/services/device';
import { type FieldKey, isDigit } from '@/types/keys';

import { useStableCallback } from './useStableCallback';

const KEYS: Readonly<Record<string, FieldKey | 'enter' | undefined>> = {
  '.': 'point',
  ',': 'point',
  '/': 'fraction',
  // As in the mixed number 2 3/4.
  ' ': 'fraction',
  '-': 'minus',
  '%': 'percent',
  '=': 'enter',
  Enter: 'enter',
  Backspace: 'delete',
};

/** Gives a ref for the view that takes focus, so that Enter does not press the last button again. */
export function useNumberKeys(
  onKey: (key: FieldKey) => void,
  onEnter: () => void
): RefObject<View | null> {
  const navigation = useNavigation();
  const typingArea = useRef<View>(null);
  const press = useStableCallback((key: FieldKey | 'enter') =>
    key === 'enter' ? onEnter() : onKey(key)
  );
  useEffect(
    () =>
      listenToKeyboard({
        onKey(typed, onControl) {
          const key = isDigit(typed) ? typed : KEYS[typed];
          const worksControl = onControl && (typed === 'Enter' || typed === ' ');
          if (!key || worksControl || !navigation.isFocused()) return false;
          if (typingArea.current) moveFocusTo(typingArea.current);
          press(key);
          return true;
        },
      }),
    [navigation, press]
  );
  return typingArea;
}
