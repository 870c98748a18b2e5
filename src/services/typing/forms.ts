/** Every question that is asked in a form, described as data, and how its entries are read. */
import { fractionText, HUNDRED, parseRational, parseTypedNumber, times } from '@/services/numbers';
import { type DurationInput, parseDuration, parseTypedTime } from '@/services/time';
import type { ParseResult } from '@/types/outcome';
import { type MessageKey, phrase } from '@/types/phrase';
import type { Question } from '@/types/question';
import type { Separator } from '@/types/settings';

export type FormMode = Exclude<Question['mode'], 'sum'>;

type NumberKind = 'number' | 'cash' | 'count' | 'measure' | 'percent' | 'tax';
export type FieldKind = NumberKind | 'time' | 'switch' | 'length' | 'break' | 'lengths';

export interface FieldSpec {
  /** The field of the question that it fills. */
  readonly name: string;
  readonly kind: FieldKind;
  /** Slots with the same label share what was typed, from one question to the next. */
  readonly label: Extract<MessageKey, `field.${string}`>;
}

export type FieldInput = string | boolean | readonly DurationInput[];

export type FieldInputs = Partial<Record<FieldSpec['label'], FieldInput>>;

const field = (name: string, kind: FieldKind, label: FieldSpec['label']): FieldSpec => ({
  name,
  kind,
  label,
});

const PERCENT = field('percent', 'percent', 'field.percent');
const PART = field('part', 'number', 'field.part');
const WHOLE = field('whole', 'number', 'field.whole');
const TAX = [field('amount', 'number', 'field.taxed'), field('rate', 'tax', 'field.taxRate')];
const TAKES = field('durationMin', 'length', 'field.takes');

export const FORMS: Readonly<Record<FormMode, readonly FieldSpec[]>> = {
  elapsed: [field('start', 'time', 'field.starts'), TAKES],
  countBack: [field('end', 'time', 'field.arrive'), TAKES],
  difference: [
    field('start', 'time', 'field.from'),
    field('end', 'time', 'field.to'),
    field('nextDay', 'switch', 'field.nextDay'),
    field('breakMin', 'break', 'field.break'),
  ],
  addDurations: [field('durationsMin', 'lengths', 'field.length')],
  of: [PERCENT, field('whole', 'number', 'field.ofNumber')],
  whatPercent: [PART, WHOLE],
  findWhole: [PERCENT, PART],
  change: [field('from', 'number', 'field.before'), field('to', 'number', 'field.after')],
  percentOff: [
    field('amount', 'number', 'field.price'),
    field('rate', 'percent', 'field.percentOff'),
  ],
  percentOn: [
    field('amount', 'number', 'field.price'),
    field('rate', 'percent', 'field.percentOn'),
  ],
  addTax: TAX,
  removeTax: TAX,
  split: [field('total', 'cash', 'field.bill'), field('people', 'count', 'field.people')],
  enough: [field('price', 'cash', 'field.costs'), field('paid', 'cash', 'field.have')],
  pay: [
    field('durationMin', 'length', 'field.worked'),
    field('hourlyRate', 'number', 'field.hourlyRate'),
  ],
  recipe: [
    field('serves', 'count', 'field.serves'),
    field('cookingFor', 'count', 'field.cookingFor'),
    field('amount', 'measure', 'field.recipeAmount'),
  ],
  cheaper: [
    field('firstSize', 'number', 'field.firstSize'),
    field('firstPrice', 'number', 'field.firstPrice'),
    field('secondSize', 'number', 'field.secondSize'),
    field('secondPrice', 'number', 'field.secondPrice'),
  ],
};

export const BLANK_DURATION: DurationInput = { hours: '', minutes: '' };

const BLANK_ENTRIES: Partial<Record<FieldKind, FieldInput>> = {
  switch: false,
  length: [BLANK_DURATION],
  break: [],
  lengths: [BLANK_DURATION, BLANK_DURATION],
};

export const blankInput = ({ kind }: FieldSpec): FieldInput => BLANK_ENTRIES[kind] ?? '';

/** `row` says which of several lengths a refusal is about. */
export type FieldParseResult = ParseResult<unknown> & { readonly row?: number };

function parseDurations(
  kind: FieldKind,
  rows: readonly DurationInput[],
  separator: Separator
): FieldParseResult {
  const lengths: number[] = [];
  for (const [row, typed] of rows.entries()) {
    const parsed = parseDuration(typed, separator);
    if (parsed.ok) lengths.push(parsed.value);
    else if (kind === 'length' || parsed.refusal.key !== 'time.noLength') return { ...parsed, row };
  }
  return { ok: true, value: kind === 'lengths' ? lengths : lengths[0] };
}

export function parseField(
  { kind }: FieldSpec,
  entry: FieldInput,
  separator: Separator
): FieldParseResult {
  if (typeof entry === 'boolean') return { ok: true, value: entry };
  if (typeof entry !== 'string') return parseDurations(kind, entry, separator);
  if (kind === 'time') return parseTypedTime(entry);
  const parsed = parseTypedNumber(entry, separator);
  if (kind !== 'percent' || !parsed.ok || entry.includes('%') || !/^\d+\|\d+$/.test(parsed.value))
    return parsed;
  // "1/3" is more often a third off than a third of one percent.
  const mends = [fractionText(times(parseRational(parsed.value), HUNDRED)), parsed.value].map(
    (rate) => `${rate}%`
  );
  return { ok: false, refusal: phrase('percent.fractionOfWhat'), mends };
}
