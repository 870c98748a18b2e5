/** Typing and pasting a sum from a keyboard, while the calculator is in view. */
import { useNavigation } from '@react-navigation/native';
import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

import { listenToKeyboard, moveFocusTo } from '@/services/device';
import { useStoreApi } from '@/store';
import { isDigit, KEY_FOR_SIGN, type KeyName } from '@/types/keys';

import type { CalculatorActions } from './useCalculator';

const TYPED_KEYS: Readonly<Record<string, KeyName | undefined>> = {
  ...KEY_FOR_SIGN,
  ',': 'point',
  x: 'multiply',
  X: 'multiply',
  ':': 'divide',
  f: 'fraction',
  Enter: 'equals',
  Backspace: 'delete',
  Escape: 'clear',
  'Mod+z': 'undo',
};

const CURSOR_MOVES: Readonly<Record<string, ((cursor: number) => number) | undefined>> = {
  ArrowLeft: (cursor) => cursor - 1,
  ArrowRight: (cursor) => cursor + 1,
  Home: () => 0,
  End: () => Infinity,
};

export function useHardwareKeys(actions: CalculatorActions, sumLine: RefObject<View | null>): void {
  const store = useStoreApi();
  const navigation = useNavigation();

  useEffect(() => {
    const inView = (): boolean => navigation.isFocused() && store.getState().tab === 'calculator';
    return listenToKeyboard({
      onKey(typed, onControl) {
        const key = isDigit(typed) ? typed : TYPED_KEYS[typed];
        const move = CURSOR_MOVES[typed];
        if (!inView() || !(key || move) || (onControl && (typed === 'Enter' || move))) return false;
        // Focus leaves the last button that was clicked, or Enter would press it again.
        if (sumLine.current) moveFocusTo(sumLine.current);
        if (key) actions.press(key);
        if (move) actions.moveCursor(move);
        return true;
      },
      onPaste: (text) => inView() && actions.paste(text),
    });
  }, [actions, navigation, store, sumLine]);
}
