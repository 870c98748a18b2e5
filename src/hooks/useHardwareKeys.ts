/** Typing and pasting a sum from a keyboard, while the calculator is in view. */
import { useNavigation } from '@react-navigation/native';
import { type RefObject, useLayoutEffect } from 'react';
import type { View } from 'react-native';

import { listenToKeyboard, moveFocusTo } from '@/services/device';
import { useStoreApi } from '@/store';
import type { KeyName } from '@/types/keys';

import type { CalculatorActions } from './useCalculator';

const NAMED_KEYS: Readonly<Record<string, KeyName | undefined>> = {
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

  // Before the keys are painted: a first digit that went missing would make a different sum.
  useLayoutEffect(() => {
    const inView = (): boolean => navigation.isFocused() && store.getState().tab === 'calculator';
    return listenToKeyboard({
      onKey(typed, onControl) {
        const key = NAMED_KEYS[typed];
        const move = CURSOR_MOVES[typed];
        const isCharacter = [...typed].length === 1;
        const worksControl = onControl && (typed === 'Enter' || typed === ' ' || move);
        if (!inView() || !(key || move || isCharacter) || worksControl) return false;
        // Focus leaves the last button that was clicked, or Enter would press it again.
        if (sumLine.current) moveFocusTo(sumLine.current);
        if (isCharacter) actions.type(typed);
        if (key) actions.press(key);
        if (move) actions.moveCursor(move);
        return true;
      },
      onPaste: (text) => inView() && actions.paste(text),
    });
  }, [actions, navigation, store, sumLine]);
}
