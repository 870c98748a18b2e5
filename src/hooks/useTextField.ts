/** Joins a text input to the keypad dock around it. */
import { type RefObject, useContext, useId, useLayoutEffect, useRef } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { afterPaint, afterPress, pastedText } from '@/services/device';
import { mayHaveLostLines, withLinesRestored } from '@/services/forms';
import type { FocusableField } from '@/store/fieldFocus';
import type { KeypadKind } from '@/types/keys';

import { useCaret } from './useCaret';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useRowAround } from './useFieldLabel';
import { BoxGroupContext, FieldOrderContext, useFieldFocus } from './useKeypadDock';
import { useStableCallback } from './useStableCallback';

export interface TextFieldOptions extends Pick<FocusableField, 'seldomUsed' | 'endsForm'> {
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
  const {
    value,
    onChangeText,
    keypad,
    onEnter,
    seldomUsed,
    endsForm,
    submitKey = 'workItOut',
  } = options;
  const id = useId();
  const ref = useRef<TextInput>(null);
  const order = useContext(FieldOrderContext);
  const { messageId } = useContext(BoxGroupContext);
  const row = useRowAround();
  const addRow = row?.addRow;
  const fields = useFieldFocus();
  const { setField, removeField, fieldFocused, fieldBlurred, leaveField, moveToNext } =
    fields.getState();
  const inUse = useStore(fields, ({ idInUse }) => idInUse === id);
  const { press, selectAll, inputProps: caretProps } = useCaret(value, onChangeText);
  const submit = useStableCallback(() => (onEnter ?? leaveField)());
  // The second half of a double tap on a field may land on a key that has just appeared.
  const noteTap = useDoubleTapGuard(false);

  useLayoutEffect(() => {
    function focus(): void {
      ref.current?.focus();
      selectAll();
    }
    const blur = (): void => ref.current?.blur();
    const actions = { addRow, focus, blur, press, submit };
    setField({ id, order, keypad, submitKey, seldomUsed, endsForm, messageId, ...actions });
  }, [
    id,
    order,
    keypad,
    submitKey,
    seldomUsed,
    endsForm,
    messageId,
    addRow,
    press,
    submit,
    selectAll,
    setField,
  ]);
  useLayoutEffect(() => () => removeField(id), [id, removeField]);

  /** A tap selects the number too. A second tap places the caret. */
  function selectOnFocus(): void {
    fieldFocused(id);
    if (inUse || value === '') return;
    selectAll();
    // The tap sets a caret of its own after this.
    afterPress(() => afterPaint(() => selectAll(value)));
  }

  const change = useStableCallback(onChangeText);
  function typeOrPaste(text: string): void {
    if (!mayHaveLostLines(value, text)) return caretProps.onChangeText?.(text);
    void pastedText().then((copied) => change(withLinesRestored(value, text, copied) ?? text));
  }

  const keypadProps: TextInputProps = {
    ...caretProps,
    onFocus: selectOnFocus,
    onChangeText: typeOrPaste,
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
      // On a phone's own keyboard, Done only puts the keyboard away. In a list it is Next.
      ...Platform.select<TextInputProps | null>({
        web: { onSubmitEditing: onEnter },
        default: row && { returnKeyType: 'next', onSubmitEditing: moveToNext },
      }),
      ...(keypad && keypadProps),
    },
  };
}
