/** The one list field. Each of its rows is an ordinary field, or a group of them. */
import * as z from 'zod/mini';

import { LIMITS, plus, type Rational, refuse, refused, repeated } from '@/services/numbers';
import { type KeyTaking, phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { boxesOf } from './boxes';
import {
  errorWithin,
  type FieldResult,
  firstLengthError,
  type InnerField,
  type InputFormat,
  isBlank,
  mapSaved,
  parseField,
} from './fieldSpec';
import { severalNumbersError } from './pastedRows';

export type Rows = readonly unknown[];

interface ListOptions<Value> {
  readonly addLabel: KeyTaking;
  /** For a list whose rows are often alike: the button that copies the last one. */
  readonly repeatLabel?: KeyTaking;
  /** How many rows it opens with. One, unless given. */
  readonly opensWith?: number;
  /** For a list that is usually long: "next" in a filled last row adds another. */
  readonly nextAddsRow?: boolean;
  readonly runningTotal?: {
    amountOf(value: Value): Rational;
    shown(total: Rational, format: InputFormat): PhraseValue;
  };
}

export interface ListFieldSpec<Saved = unknown, Value = unknown>
  extends InnerField<Rows, readonly Saved[], readonly Value[]>, ListOptions<Value> {
  readonly kind: 'list';
  readonly row: InnerField<unknown, Saved, Value>;
}

export const TOO_MANY_ROWS = phrase('list.tooMany', { most: LIMITS.listRows });

const parseRow = <Saved>(
  row: InnerField<unknown, Saved>,
  input: unknown,
  format: InputFormat
): FieldResult<Saved, unknown> =>
  severalNumbersError(row, input, format) ?? parseField(row, input, format);

/** Blank rows at the end have simply not been used. */
export const usedRows = (row: InnerField, rows: Rows): Rows =>
  rows.length > 0 && isBlank(row, rows.at(-1)) ? usedRows(row, rows.slice(0, -1)) : rows;

export const listField = <Saved, Value>(
  label: KeyTaking,
  row: InnerField<unknown, Saved, Value>,
  options: ListOptions<Value>
): ListFieldSpec<Saved, Value> => ({
  ...options,
  kind: 'list',
  label,
  row,
  holdsMoney: row.holdsMoney,
  blank: repeated(row.blank, options.opensWith ?? 1),
  schema: z.array(row.schema),
  inputSchema: z.array(row.inputSchema).check(z.minLength(1)),
  textsOf: (rows) => rows.flatMap((input) => row.textsOf(input)),
  lengthError: (rows) => firstLengthError(rows.map((input, at) => [at, row, input])),
  parse(rows, format) {
    const used = usedRows(row, rows);
    const value: Saved[] = [];
    // With nothing typed, the first row says what it needs.
    for (const [at, input] of rows.slice(0, used.length || 1).entries()) {
      const isGap = used.length > 0 && isBlank(row, input);
      const parsed = isGap ? refused('list.emptyRow') : parseRow(row, input, format);
      if (!parsed.ok) return errorWithin(at, parsed);
      value.push(parsed.value);
    }
    return { ok: true, value };
  },
  afterSubmit:
    row.afterSubmit && ((rows, format) => rows.map((input) => row.afterSubmit!(input, format, {}))),
  toInput: (saved, format) => saved.map((each) => row.toInput(each, format)),
  check(saved) {
    if (saved.length === 0) refuse('list.empty');
    if (saved.length > LIMITS.listRows) refuse(TOO_MANY_ROWS);
    return saved.map((each) => row.check(each));
  },
  mapInner: (saved, change) => saved.map((each) => mapSaved(row, each, change)),
});

export type TotalAt = (at: number) => Rational | undefined;

/**
 * Gives the total down to a row. It reads no row twice, nor before it has to. The totals stop at a
 * row that cannot be read, so that none is too small.
 */
export function runningTotalsFor(
  { row, runningTotal }: ListFieldSpec,
  format: InputFormat
): (rows: Rows) => TotalAt {
  if (!runningTotal) return () => () => undefined;
  const amounts = new Map<unknown, Rational | false>();
  const amountIn = (input: unknown): Rational | false => {
    const parsed = parseRow(row, input, format);
    return parsed.ok && runningTotal.amountOf(row.check(parsed.value));
  };
  function* totalsIn(rows: Rows): Generator<Rational | undefined, undefined> {
    let total: Rational | undefined;
    for (const input of rows) {
      if (isBlank(row, input)) {
        yield undefined;
        continue;
      }
      const amount = amounts.get(input) ?? amountIn(input);
      if (!amount) return;
      amounts.set(input, amount);
      // A first total would only repeat its own box, unless it is worked out from several.
      const isShown = total !== undefined || (row.kind === 'group' && rows.length > 1);
      total = total ? plus(total, amount) : amount;
      yield isShown ? total : undefined;
    }
  }
  return (rows) => {
    const unread = totalsIn(rows);
    const totals: (Rational | undefined)[] = [];
    return (at) => {
      while (totals.length <= at) totals.push(unread.next().value);
      return totals[at];
    };
  };
}

/** The place of the one row in which two lists differ, if that is all they differ in. */
export function onlyChangedRow(before: Rows, after: Rows): number | undefined {
  const changed = [...after.keys()].filter((at) => after[at] !== before[at]);
  return changed.length === 1 && before.length === after.length ? changed[0] : undefined;
}

/** Rows of a single box stand under one heading. Any other row has a heading of its own. */
export const hasOneBox = ({ row }: ListFieldSpec): boolean =>
  row.kind !== 'group' && boxesOf(row).length === 1;

/** "Shift 2". The heading of an only row is the list's own, as if it were no list. */
export const rowName = (list: ListFieldSpec, at: number, isOnly: boolean): Phrase =>
  isOnly && !hasOneBox(list)
    ? phrase(list.label)
    : phrase('list.row', { name: phrase(list.row.label), number: at + 1 });
