/** The text fields of one screen or dialog, and which of them is in use. */
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { afterPaint, afterPress } from '@/services/device';
import type { FieldKey, KeypadKind } from '@/types/keys';

export interface FocusableField {
  readonly id: string;
  /** From `orderWithin`. Fields with the same order follow each other as they were added. */
  readonly order: string;
  /** None for a field that uses the system's keyboard. */
  readonly keypad?: KeypadKind;
  readonly submitKey: 'workItOut' | 'save';
  /** Of the message that is shown about it. */
  readonly messageId?: string;
  /** For the boxes of a list's last row: adds the row that "next" goes on to. */
  readonly addRow?: () => void;
  /** When its row is added, typing starts in a later box. */
  readonly seldomUsed?: boolean;
  /** The boxes after it are not needed, so its main key sends the form. */
  readonly endsForm?: boolean;
  /** Selects what is there, as Tab does, so that a new number does not join the old one. */
  focus(): void;
  blur(): void;
  press(key: FieldKey): void;
  submit(): void;
}

interface FieldFocus {
  readonly idInUse: string | null;
  readonly inUse?: FocusableField;
  readonly next?: FocusableField;
  setField(field: FocusableField): void;
  removeField(id: string): void;
  fieldFocused(id: string): void;
  fieldBlurred(id: string | null): void;
  /** In a browser, a screen reader takes focus to the key that it presses. The field stays in use. */
  keypadFocused(): void;
  keypadBlurred(): void;
  moveTo(field: FocusableField): void;
  moveToNext(): void;
  /** Moves to the first box that appears within this order. */
  focusWhenAdded(order: string): void;
  /** Only while a field is in use: a message opens no keypad by itself. */
  moveToFirstMessage(): void;
  leaveField(): void;
}

export type FieldFocusStore = StoreApi<FieldFocus>;

/** The order of a field or row inside another. These sort as text. */
export const orderWithin = (outer: string, at: number): string =>
  `${outer}${String(at).padStart(3, '0')}.`;

const byOrder = (a: FocusableField, b: FocusableField): number =>
  Number(a.order > b.order) - Number(a.order < b.order);

export const fieldInUse = ({ inUse }: FieldFocus): FocusableField | undefined => inUse;

export const hasNext = ({ inUse, next }: FieldFocus): boolean =>
  !inUse?.endsForm && Boolean(inUse?.addRow ?? next);

export const dockedKeypad = (state: FieldFocus): KeypadKind | undefined =>
  fieldInUse(state)?.keypad;

export function createFieldFocus(): FieldFocusStore {
  // `idInUse` follows this once no finger is down, and skips the gap between one field and the next.
  let focusedId: string | null = null;
  let awaitedOrder: string | null = null;
  // Kept out of the state: a long list has 200, and each would be told of all the others.
  const fields = new Map<string, FocusableField>();
  const inOrder = (): FocusableField[] => [...fields.values()].sort(byOrder);

  return createStore<FieldFocus>((set, get) => {
    function update(idInUse = get().idInUse): void {
      const inUse = idInUse === null ? undefined : fields.get(idInUse);
      const next = inUse && inOrder().find((_, at, all) => all[at - 1] === inUse);
      const state = { ...get(), idInUse, inUse, next };
      if (!shallow(state, get())) set(state);
    }
    const follow = (): void => update(focusedId);
    return {
      idInUse: null,
      setField(field) {
        fields.set(field.id, field);
        update();
        if (awaitedOrder === null || field.seldomUsed || !field.order.startsWith(awaitedOrder))
          return;
        awaitedOrder = null;
        get().moveTo(field);
      },
      removeField(id) {
        fields.delete(id);
        update();
      },
      fieldFocused(id) {
        focusedId = id;
        afterPress(follow);
      },
      fieldBlurred(id) {
        if (focusedId !== id) return;
        focusedId = null;
        afterPress(() => afterPaint(follow));
      },
      keypadFocused() {
        focusedId = get().idInUse;
      },
      keypadBlurred: () => get().fieldBlurred(get().idInUse),
      moveTo(field) {
        focusedId = field.id;
        field.focus();
        follow();
      },
      moveToNext() {
        const { inUse, next } = get();
        const addRow = inUse?.addRow;
        if (addRow && addRow !== next?.addRow) addRow();
        else if (next) get().moveTo(next);
      },
      focusWhenAdded(order) {
        awaitedOrder = order;
      },
      moveToFirstMessage() {
        const current = fieldInUse(get());
        const first = inOrder().find(({ messageId }) => messageId);
        // The keys would type into a box that the message has pushed out of sight.
        if (!first) get().leaveField();
        else if (current && first.messageId !== current.messageId) get().moveTo(first);
      },
      leaveField() {
        focusedId = null;
        fieldInUse(get())?.blur();
        follow();
      },
    };
  });
}
