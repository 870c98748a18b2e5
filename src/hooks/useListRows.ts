/** Adds, changes, pastes and removes the rows of a list, and brings them back. */
import { useContext, useLayoutEffect, useRef, useState } from 'react';

import { useTranslator } from '@/i18n';
import {
  isBlank,
  type ListFieldSpec,
  pastedRows,
  rowName,
  type Rows,
  TOO_MANY_ROWS,
  usedRows,
} from '@/services/forms';
import { LIMITS } from '@/services/numbers';
import { orderWithin } from '@/store/fieldFocus';
import { phrase, type Phrase } from '@/types/phrase';

import { FieldOrderContext, useFieldFocus } from './useKeypadDock';
import type { FormField } from './useQuestionForm';
import { useSpeech } from './useSpeech';
import { useStableCallback } from './useStableCallback';
import { type Undo, useUndo } from './useUndo';

/** It is undone on the rows as they are by then, so that nothing typed since is lost. */
interface RowChange {
  readonly at: number;
  undone(rows: Rows): Rows;
}

export interface RowActions {
  add(): void;
  change(at: number, input: unknown): void;
  remove(at: number): void;
}

interface ListRows extends RowActions {
  /** Why the last rows could not be added. It stands under row `at`. */
  readonly tooMany?: { readonly at: number; readonly message: Phrase };
  readonly undo: Undo<RowChange>;
  repeatLast(): void;
  startAfresh(): void;
}

const spliced = (rows: Rows, at: number, count: number, added: Rows = []): Rows => [
  ...rows.slice(0, at),
  ...added,
  ...rows.slice(at + count),
];

export function useListRows(field: FormField<ListFieldSpec>): ListRows {
  const { spec, input, isAnswered, onChange } = field;
  const { row } = spec;
  const translator = useTranslator();
  const speech = useSpeech();
  const order = useContext(FieldOrderContext);
  const { focusWhenAdded, leaveField } = useFieldFocus().getState();
  const [tooMany, setTooMany] = useState<ListRows['tooMany']>();
  // A second change may come before the first has been drawn.
  const latest = useRef(input);
  const justCleared = useRef(false);
  useLayoutEffect(() => {
    latest.current = input;
  });

  function setRows(rows: Rows): void {
    latest.current = rows;
    setTooMany(undefined);
    onChange(rows);
  }

  /** Once rows have moved, the box in use would hold another row's number. */
  function moveRows(rows: Rows): void {
    leaveField();
    setRows(rows);
  }

  function refuseRows(at: number, message: Phrase): void {
    leaveField();
    setTooMany({ at, message });
    speech.announceAndSpeak([message]);
  }

  const undo = useUndo(({ undone }: RowChange) => moveRows(undone(latest.current)));
  // After an answer, Undo would mix an old list into a finished one.
  if (isAnswered && undo.last) undo.dismiss();

  return {
    tooMany,
    undo,
    add: useStableCallback(() => {
      const rows = latest.current;
      if (rows.length >= LIMITS.listRows) return refuseRows(rows.length - 1, TOO_MANY_ROWS);
      focusWhenAdded(orderWithin(order, rows.length));
      setRows([...rows, row.blankAfter?.(rows.at(-1)) ?? row.blank]);
    }),
    repeatLast: useStableCallback(() => {
      const rows = usedRows(row, latest.current);
      if (rows.length >= LIMITS.listRows) return refuseRows(rows.length - 1, TOO_MANY_ROWS);
      moveRows([...rows, rows.at(-1)]);
      speech.announceAndSpeak([rowName(spec, rows.length, false)]);
    }),
    change: useStableCallback((at, changed) => {
      // Once a new list is begun, Undo would pass for a way to take back a typo.
      if (justCleared.current) undo.dismiss();
      justCleared.current = false;
      const rows = latest.current;
      const pasted = pastedRows(row, changed, translator);
      if (!pasted) return setRows(spliced(rows, at, 1, [changed]));
      const all = [...rows.slice(0, at), ...pasted.rows, ...usedRows(row, rows.slice(at + 1))];
      const most = LIMITS.listRows;
      if (all.length > most) return refuseRows(at, phrase('list.pasteTooLong', { most }));
      moveRows(all);
      undo.offer(
        { at, undone: (now) => spliced(now, at, pasted.rows.length, [rows[at]]) },
        pasted.leftOutNames ? 'list.pastedAmounts' : 'list.pasted'
      );
    }),
    remove: useStableCallback((at) => {
      const removed = latest.current[at];
      moveRows(spliced(latest.current, at, 1));
      // Earlier changes are undone by their places, so then even a blank row must come back first.
      if (undo.last || !isBlank(row, removed))
        undo.offer({ at, undone: (now) => spliced(now, at, 0, [removed]) }, 'common.rowRemoved');
    }),
    startAfresh: useStableCallback(() => {
      const cleared = latest.current;
      moveRows(spec.blank);
      justCleared.current = true;
      function undone(): Rows {
        justCleared.current = false;
        return cleared;
      }
      undo.offer({ at: 0, undone }, 'list.cleared');
    }),
  };
}
