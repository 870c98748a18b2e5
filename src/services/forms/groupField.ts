/** Several fields as one, for a row of a list. They depend on each other as a form's fields do. */
import * as z from 'zod/mini';

import type { KeyTaking } from '@/types/phrase';

import { boxesOf } from './boxes';
import {
  errorWithin,
  firstLengthError,
  type FormInputs,
  type InnerField,
  type InputFormat,
  mapSaved,
  parseField,
} from './fieldSpec';

type InnerFields = Readonly<Record<string, InnerField>>;

/** The values in the order of their fields. With their names, long lists would not fit in history. */
type Cells = readonly unknown[];

type ValuesOf<Fields extends InnerFields> = {
  readonly [Name in keyof Fields]: ReturnType<Fields[Name]['check']>;
};

export interface GroupFieldSpec<Saved = unknown, Value = unknown> extends InnerField<
  FormInputs,
  Saved,
  Value
> {
  readonly kind: 'group';
  readonly fields: InnerFields;
  /** A field that is not in use is neither shown nor read, but keeps what was typed. */
  isInUse(name: string, input: FormInputs, format: InputFormat): boolean;
}

/** JSON has no `undefined`, and what is left out at the end takes no room. */
const compact = (cells: Cells): Cells =>
  cells.length > 0 && cells.at(-1) === undefined
    ? compact(cells.slice(0, -1))
    : cells.map((cell) => cell ?? null);

export function groupField<Fields extends InnerFields>(
  label: KeyTaking,
  fields: Fields,
  isInUse: GroupFieldSpec['isInUse'] = () => true
): GroupFieldSpec<Cells, ValuesOf<Fields>> {
  const entries = Object.entries(fields);
  const byName = <Each>(
    make: (field: InnerField, at: number, name: string) => Each
  ): Record<string, Each> =>
    Object.fromEntries(entries.map(([name, field], at) => [name, make(field, at, name)]));
  const cell = (cells: Cells, at: number): unknown => cells[at] ?? undefined;
  const fitsFields = (cells: Cells): boolean =>
    entries.every(([, { schema }], at) => schema.safeParse(cell(cells, at)).success);

  return {
    kind: 'group',
    label,
    fields,
    isInUse,
    holdsMoney: entries.some(([, field]) => field.holdsMoney),
    blank: byName(({ blank }) => blank),
    schema: z.array(z.unknown()).check(z.maxLength(entries.length), z.refine(fitsFields)),
    inputSchema: z.object(byName(({ inputSchema }) => inputSchema)),
    boxes: entries.flatMap(([name, field]) =>
      boxesOf(field).map((box) => ({
        ...box,
        read: (input) => box.read(input[name]),
        write: (input, text) => ({ ...input, [name]: box.write(input[name], text) }),
      }))
    ),
    textsOf: (input) => entries.flatMap(([name, field]) => field.textsOf(input[name])),
    lengthError: (input) =>
      firstLengthError(entries.map(([name, field]) => [name, field, input[name]])),
    parse(input, format) {
      const cells: unknown[] = [];
      for (const [name, field] of entries) {
        const parsed = isInUse(name, input, format)
          ? parseField(field, input[name], format, input)
          : undefined;
        if (parsed && !parsed.ok) return errorWithin(name, parsed);
        cells.push(parsed?.value);
      }
      return { ok: true, value: compact(cells) };
    },
    afterSubmit(input, format) {
      const sent = byName(
        (field, _, name) => field.afterSubmit?.(input[name], format, input) ?? input[name]
      );
      // A row that is the same object is not drawn again.
      return entries.every(([name]) => sent[name] === input[name]) ? input : sent;
    },
    toInput: (cells, format) => byName((field, at) => field.toInput(cell(cells, at), format)),
    check: (cells) => byName((field, at) => field.check(cell(cells, at))) as ValuesOf<Fields>,
    mapInner: (cells, change) =>
      compact(entries.map(([, field], at) => mapSaved(field, cell(cells, at), change))),
  };
}
