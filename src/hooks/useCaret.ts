/** Lets the keypad type into a text input at its caret, or over its selection. */
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { useTranslator } from '@/i18n';
import { applyFieldKey, type FieldText } from '@/services/typing';
import type { FieldKey } from '@/types/keys';

import { useStableCallback } from './useStableCallback';

const AT_END = { start: Infinity, end: Infinity };

/** Android reports the carets that we set, and may do so after the next key. That would swap digits. */
const ECHO_MS = Platform.OS === 'android' ? 500 : 0;

interface Caret {
  readonly inputProps: Pick<
    TextInputProps,
    'selection' | 'onSelectionChange' | 'onChangeText' | 'onPressIn'
  >;
  press(key: FieldKey): void;
  /** Given a text, only if the box still holds it. */
  selectAll(held?: string): void;
}

export function useCaret(value: string, onChangeText: (text: string) => void): Caret {
  const { decimalSeparator } = useTranslator();
  // A quick second key comes before the first has been drawn.
  const latest = useRef<FieldText>({ text: value, selection: AT_END });
  const echoUntil = useRef(0);
  const [placed, setPlaced] = useState<FieldText>();

  useLayoutEffect(() => {
    if (value !== latest.current.text) latest.current = { text: value, selection: AT_END };
  });

  function place(next: FieldText): void {
    latest.current =
      next.selection.start < next.text.length ? next : { ...next, selection: AT_END };
    echoUntil.current = performance.now() + ECHO_MS;
    setPlaced(next);
  }

  return {
    press: useStableCallback((key) => {
      const next = applyFieldKey(latest.current, key, decimalSeparator);
      place(next);
      onChangeText(next.text);
    }),
    selectAll: useStableCallback((held: string = value) => {
      if (held === latest.current.text)
        place({ text: held, selection: { start: 0, end: held.length } });
    }),
    inputProps: {
      selection: placed?.text === value ? placed.selection : undefined,
      onSelectionChange({ nativeEvent: { selection } }) {
        if (performance.now() < echoUntil.current) return;
        latest.current = { ...latest.current, selection };
        setPlaced(undefined);
      },
      onChangeText(text) {
        latest.current = { ...latest.current, text };
        echoUntil.current = 0;
        setPlaced(undefined);
        onChangeText(text);
      },
      onPressIn() {
        echoUntil.current = 0;
      },
    },
  };
}
