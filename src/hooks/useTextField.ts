/** Joins a text input to the keypad dock around it. */
import { type RefObject, useContext, useId, useLayoutEffect, useRef } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import type { FocusableField } from '@/store/fieldFocus';
import type { KeypadKind } from '@/types/keys';

import { useCaret } from './useCaret';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { BoxGroupContext, FieldOrderContext, useFieldFocus } from './useKeypadDock';
import { useStableCallback } from './useStableCallback';

export interface TextFieldOptions {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Types with the learner's keypad in place of the system's keyboard. */
  readonly keypad?: KeypadKind;
  /** For Enter, and for the keypad's main key in the last field. */
  readonly onEnter?: () => void;
  /** What that key says. */
  readonly submitKey?: FocusableField['submitKey'];
}

interface JoinedField {
  readonly inUse: boolean;
  readonly inputProps: TextInputProps & { readonly ref: RefObject<TextInput | null> };
}

export function useTextField(options: TextFieldOptions): JoinedField {
  const { value, onChangeText, keypad, onEnter, submitKey = 'workItOut' } = options;
  const id = useId();
  const ref = useRef<TextInput>(null);
  const order = useContext(FieldOrderContext);
  const { messageId } = useContext(BoxGroupContext);
  const fields = useFieldFocus();
  const { setField, removeField, fieldFocused, fieldBlurred, leaveField } = fields.getState();
  const inUse = useStore(fields, ({ idInUse }) => idInUse === id);
  const { press, moveToEnd, selectAll, inputProps: caretProps } = useCaret(value, onChangeText);
  const submit = useStableCallback(() => (onEnter ?? leaveField)());
  // The second half of a double tap on a field may land on a key that has just appeared.
  const noteTap = useDoubleTapGuard(false);

  useLayoutEffect(() => {
    function focus(): void {
      ref.current?.focus();
      moveToEnd();
    }
    const blur = (): void => ref.current?.blur();
    setField({ id, order, keypad, submitKey, messageId, focus, selectAll, blur, press, submit });
  }, [id, order, keypad, submitKey, messageId, press, submit, moveToEnd, selectAll, setField]);
  useLayoutEffect(() => () => removeField(id), [id, removeField]);

  const keypadProps: TextInputProps = {
    ...caretProps,
    // React Native derives showSoftInputOnFocus from this, and browsers need it as it is.
    inputMode: 'none',
    disableKeyboardShortcuts: true,
    // The web has no submitBehavior.
    blurOnSubmit: false,
    onSubmitEditing: submit,
    ...Platform.select<object>({
      web: { onClick: noteTap, 'aria-describedby': messageId },
      default: { onPress: noteTap },
    }),
  };
  return {
    inUse,
    inputProps: {
      ref,
      value,
      onChangeText,
      onFocus: () => fieldFocused(id),
      onBlur: () => fieldBlurred(id),
      // On a phone's own keyboard, Done only puts the keyboard away.
      onSubmitEditing: Platform.select({ web: onEnter }),
      ...(keypad && keypadProps),
    },
  };
}
