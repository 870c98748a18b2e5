/** What is typed keeps its meaning when the clock or the decimal mark is changed. */
import { type FieldSpec, type FormInputs, type InputFormat, parseField } from './fieldSpec';
import type { GroupFieldSpec } from './groupField';
import type { ListFieldSpec, Rows } from './listField';

export type FormatChange = readonly [before: InputFormat, after: InputFormat];

export const writesAlike = (...[before, after]: FormatChange): boolean =>
  before.decimalSeparator === after.decimalSeparator && before.uses24Hours === after.uses24Hours;

export const isSameInput = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** What cannot be read, or is written alike in both, stays as it was typed. */
export function inNewFormat(
  fields: Readonly<Record<string, FieldSpec>>,
  inputs: FormInputs,
  [before, after]: FormatChange
): FormInputs {
  const saved = Object.fromEntries(
    Object.entries(fields).flatMap(([name, field]) => {
      const parsed = parseField(field, inputs[name], before, inputs);
      return parsed.ok ? [[name, parsed.value]] : [];
    })
  );

  function rewritten(name: string, field: FieldSpec): unknown {
    const input = inputs[name];
    const { fields: inner } = field as Partial<GroupFieldSpec>;
    const { row } = field as Partial<ListFieldSpec>;
    if (inner) return inNewFormat(inner, input as FormInputs, [before, after]);
    if (row)
      return (input as Rows).map(
        (each) => inNewFormat({ row }, { row: each }, [before, after]).row
      );
    if (!(name in saved)) return input;
    const [old, now] = [before, after].map((format) => field.toInput(saved[name], format, saved));
    return isSameInput(old, now) ? input : now;
  }

  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, rewritten(name, field)])
  );
}
