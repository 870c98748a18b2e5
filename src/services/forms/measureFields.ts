/** Fields for an amount with its unit, and for a unit alone. */
import * as z from 'zod/mini';

import {
  asGiven,
  asMixedNumber,
  type GivenMeasure,
  kindOf,
  localUnit,
  parseTypedMeasure,
  partsOf,
  SMALLER_UNITS,
  type TypedMeasure,
  unitsNamed,
} from '@/services/measures';
import {
  isCount,
  opposite,
  parseNumeral,
  rational,
  refuse,
  refused,
  times,
} from '@/services/numbers';
import type { KeypadKind } from '@/types/keys';
import type { AnswerValue } from '@/types/outcome';
import { type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';
import { type Unit, UNITS } from '@/types/units';

import type {
  FieldResult,
  FieldSpec,
  FormInputs,
  InnerField,
  InputFormat,
  Suggestion,
} from './fieldSpec';
import { type Amount, numberField, type NumberFieldSpec } from './numberFields';

export interface MeasureInput {
  readonly text: string;
  readonly unit: Unit | null;
  /** The second box: the inches that go with some feet. */
  readonly rest: string;
}

/** `value` is the whole of it, with every pack. */
export type MeasureValue = Amount & GivenMeasure & { readonly unit?: Unit };

interface MeasureOptions {
  /** Those on offer. */
  readonly units: readonly Unit[];
  readonly keypad: KeypadKind;
  /** The `unitOf` field that saves its unit. Without one, a unit is optional, and is saved as `250 g`. */
  readonly unitField?: string;
  /** It offers a second box for feet and inches, and their like. */
  readonly takesRest?: boolean;
  readonly zero?: KeyTaking;
}

export interface MeasureFieldSpec
  extends InnerField<MeasureInput, string, MeasureValue>, MeasureOptions {
  readonly kind: 'measure';
  /** Reads each of its numbers. */
  readonly number: NumberFieldSpec;
}

export interface UnitFieldSpec extends FieldSpec<Unit | null, Unit, Unit> {
  readonly kind: 'unit';
  choices(form: FormInputs): readonly Unit[];
}

/** Nothing is drawn for it. */
export interface UnitOfFieldSpec extends FieldSpec<null, Unit | undefined, Unit | undefined> {
  readonly kind: 'unitOf';
}

const BLANK: MeasureInput = { text: '', unit: null, rest: '' };

const unitsTyped = ({ units }: MeasureFieldSpec, text: string): Unit[] =>
  unitsNamed(parseTypedMeasure(text).unit, units);

/** A typed unit wins. Where its word has several sizes, as "cup" has, the chip tells which. */
export function unitIn(
  field: MeasureFieldSpec,
  { text, unit }: MeasureInput,
  region: string | null = null
): Unit | undefined {
  const named = unitsTyped(field, text);
  return unit && named.includes(unit) ? unit : (localUnit(named, region) ?? unit ?? undefined);
}

/** Deleting leaves the chip alone, or "ml" would turn into "m" on its way out. */
export function withText(
  field: MeasureFieldSpec,
  input: MeasureInput,
  text: string,
  region: string | null
): MeasureInput {
  const typed = { ...input, text };
  if (input.text.startsWith(text)) return typed;
  return { ...typed, unit: unitIn(field, typed, region) ?? null };
}

const joined = ({ packs, amount, unit, rest, restUnit }: TypedMeasure): string =>
  [packs && `${packs} ×`, amount, unit, rest, restUnit].filter(Boolean).join(' ');

/** A chosen unit takes the place of a typed one. */
export function withUnit(input: MeasureInput, unit: Unit | null): MeasureInput {
  const typed = parseTypedMeasure(input.text);
  const text = typed.unit && !typed.rest ? joined({ ...typed, unit: '' }) : input.text;
  return { ...input, text, unit };
}

/** Moves a typed unit out of the box and on to its chip. */
function tidied(field: MeasureFieldSpec, input: MeasureInput): MeasureInput {
  const unit = unitsTyped(field, input.text).length > 0 && unitIn(field, input);
  return unit ? withUnit(input, unit) : input;
}

/** The unit of the second box, while that is shown. */
export function restUnitIn(field: MeasureFieldSpec, input: MeasureInput): Unit | undefined {
  const unit = field.takesRest && unitIn(field, input);
  return unit && !parseTypedMeasure(input.text).rest ? SMALLER_UNITS[unit] : undefined;
}

type Reading = GivenMeasure & Pick<MeasureValue, 'unit'>;

function readMeasure(
  field: MeasureFieldSpec,
  input: MeasureInput,
  format: InputFormat
): FieldResult<Reading, MeasureInput> {
  const typed = parseTypedMeasure(input.text);
  if (typed.unit && unitsNamed(typed.unit, field.units).length === 0)
    return refused(phrase('measure.unknownUnit', { typed: { text: typed.unit } }));

  function readNumber(
    text: string,
    mended: (text: string) => Partial<MeasureInput>
  ): FieldResult<string, MeasureInput> {
    const parsed = field.number.parse(text, format);
    if (parsed.ok) return parsed;
    const mends = parsed.mends.map((mend) => ({
      ...mend,
      input: { ...input, ...mended(mend.input) },
    }));
    return { ...parsed, mends };
  }
  const amount = readNumber(typed.amount, (text) => ({ text: joined({ ...typed, amount: text }) }));
  if (!amount.ok) return amount;
  const unit = unitIn(field, input);
  const reading = { text: amount.value, unit, packs: typed.packs || undefined };
  const hasRest = typed.rest || (restUnitIn(field, input) && input.rest.trim());
  if (!hasRest) return { ok: true, value: reading };

  const smaller = unit && SMALLER_UNITS[unit];
  if (!smaller || (typed.restUnit && !unitsNamed(typed.restUnit).includes(smaller)))
    return refused('measure.oneAmount');
  if (!isCount(parseNumeral(amount.value))) return refused('measure.wholeFirst');
  const rest = typed.rest
    ? readNumber(typed.rest, (text) => ({ text: joined({ ...typed, rest: text }) }))
    : readNumber(input.rest, (text) => ({ rest: text }));
  if (!rest.ok) return rest;
  if (parseNumeral(rest.value).negative) return refused('number.negative');
  const text = asMixedNumber(
    { measure: amount.value, unit },
    { measure: rest.value, unit: smaller }
  );
  return { ok: true, value: { ...reading, text } };
}

/** What is typed so far, if it can be read. It may still lack its unit. */
export function measureSoFar(
  field: MeasureFieldSpec,
  input: MeasureInput,
  format: InputFormat
): PhraseValue | undefined {
  const read = readMeasure(field, input, format);
  return read.ok ? asGiven(read.value, read.value.unit) : undefined;
}

export function suggestMeasure(
  field: MeasureFieldSpec,
  input: MeasureInput,
  answer: AnswerValue,
  format: InputFormat
): Suggestion<MeasureInput> | null {
  const unit = answer.kind === 'measure' ? answer.unit : undefined;
  const offer = field.number.suggest(answer, format);
  if (!offer || (unit && !field.units.includes(unit))) return null;
  const filled = { ...BLANK, text: offer.input, unit: unit ?? input.unit };
  return { shown: (unit && measureSoFar(field, filled, format)) ?? offer.shown, input: filled };
}

const checkUnit = (unit: string | undefined): Unit =>
  UNITS.find((known) => known === unit) ?? refuse('measure.noUnit');

/** From `6*330 ml`. The packs and the unit may each be left out. */
function fromSaved(saved: string): Reading {
  const [, packs, text, unit] = /^(?:(\d{1,30})\*)?([^]*?)(?: ([a-z]+))?$/i.exec(saved) ?? [];
  return { packs, text, unit: unit as Unit | undefined };
}

function checkMeasure({ number, units }: MeasureFieldSpec, saved: string): MeasureValue {
  const { packs, text: signed, unit } = fromSaved(saved);
  if (packs && BigInt(packs) === 0n) refuse('measure.noPacks');
  // Whether it really is a temperature is for the question to check.
  const belowZero = units.includes('C') && parseNumeral(signed).negative;
  const { text, value } = number.check(belowZero ? signed.slice(1) : signed);
  return {
    packs,
    unit: unit && checkUnit(unit),
    text: belowZero && value.numerator > 0n ? `-${text}` : text,
    value: times(belowZero ? opposite(value) : value, rational(BigInt(packs ?? 1))),
  };
}

export function measureField(label: KeyTaking, options: MeasureOptions): MeasureFieldSpec {
  const { unitField, zero } = options;
  const field: MeasureFieldSpec = {
    ...options,
    kind: 'measure',
    label,
    number: numberField(label, { use: 'measure', zero }),
    blank: BLANK,
    schema: z.string(),
    inputSchema: z.object({ text: z.string(), unit: z.nullable(z.enum(UNITS)), rest: z.string() }),
    boxes: [
      { read: ({ text }) => text, write: (input, text) => tidied(field, { ...input, text }) },
    ],
    afterSubmit: (input) => tidied(field, input),
    textsOf: ({ text, rest }) => [text + rest],
    parse(input, format) {
      const read = readMeasure(field, input, format);
      if (!read.ok) return read;
      const { packs, text, unit } = read.value;
      if (unitField && !unit) return refused('measure.noUnit');
      const amount = packs ? `${packs}*${text}` : text;
      return { ok: true, value: unit && !unitField ? `${amount} ${unit}` : amount };
    },
    toInput(saved, format, question = {}) {
      const own = fromSaved(saved);
      const unit = unitField ? UNITS.find((known) => known === question[unitField]) : own.unit;
      const parts = unit && field.takesRest && partsOf({ measure: own.text, unit });
      const [amount, rest = ''] = (parts || [{ measure: own.text }]).map(({ measure }) =>
        field.number.toInput(measure, format)
      );
      return { text: own.packs ? `${own.packs}×${amount}` : amount, unit: unit ?? null, rest };
    },
    check: (saved) => checkMeasure(field, saved),
  };
  return field;
}

/** Saves the unit of the measure field of this name. A question from version 1.0 has none. */
export const unitOf = (name: string, measure: MeasureFieldSpec): UnitOfFieldSpec => ({
  kind: 'unitOf',
  label: measure.label,
  blank: null,
  schema: z.optional(z.enum(UNITS)),
  textsOf: () => [],
  parse: (_, __, form = {}) => ({ ok: true, value: unitIn(measure, form[name] as MeasureInput) }),
  toInput: () => null,
  check: (unit) => (unit === undefined ? unit : checkUnit(unit)),
});

/** The unit to change the measure field of this name into. It offers only those that fit. */
export const otherUnitField = (
  label: KeyTaking,
  name: string,
  measure: MeasureFieldSpec
): UnitFieldSpec => ({
  kind: 'unit',
  label,
  dependsOn: [name],
  blank: null,
  schema: z.enum(UNITS),
  textsOf: () => [],
  choices(form) {
    const from = unitIn(measure, form[name] as MeasureInput);
    return measure.units.filter(
      (unit) => !from || (unit !== from && kindOf(unit) === kindOf(from))
    );
  },
  parse: (unit) => (unit ? { ok: true, value: unit } : refused('measure.noNewUnit')),
  toInput: (unit) => unit,
  check: checkUnit,
});
