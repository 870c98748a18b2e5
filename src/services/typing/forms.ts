/** Every question that is asked in a form, described as data, and how its entries are read. */
import { fractionText, HUNDRED, readNumber, times, valueOf } from '@/services/numbers';
import { readLength, readTime, type TypedLength } from '@/services/time';
import type { MessageKey } from '@/types/phrase';
import type { Question } from '@/types/question';
import type { Separator } from '@/types/settings';
import type { Reading } from '@/types/working';

export type FormMode = Exclude<Question['mode'], 'sum'>;

type NumberKind = 'number' | 'cash' | 'count' | 'measure' | 'percent' | 'tax';
export type SlotKind = NumberKind | 'time' | 'switch' | 'length' | 'break' | 'lengths';

export interface Slot {
  /** The field of the question that it fills. */
  readonly name: string;
  readonly kind: SlotKind;
  /** Slots with the same label share what was typed, from one question to the next. */
  readonly label: Extract<MessageKey, `field.${string}`>;
}

export type Entry = string | boolean | readonly TypedLength[];

export type Entries = Partial<Record<Slot['label'], Entry>>;

const slot = (name: string, kind: SlotKind, label: Slot['label']): Slot => ({ name, kind, label });

const PERCENT = slot('percent', 'percent', 'field.percent');
const PART = slot('part', 'number', 'field.part');
const WHOLE = slot('whole', 'number', 'field.whole');
const TAX = [slot('amount', 'number', 'field.taxed'), slot('rate', 'tax', 'field.taxRate')];
const TAKES = slot('durationMin', 'length', 'field.takes');

export const FORMS: Readonly<Record<FormMode, readonly Slot[]>> = {
  elapsed: [slot('start', 'time', 'field.starts'), TAKES],
  countBack: [slot('end', 'time', 'field.arrive'), TAKES],
  difference: [
    slot('start', 'time', 'field.from'),
    slot('end', 'time', 'field.to'),
    slot('nextDay', 'switch', 'field.nextDay'),
    slot('breakMin', 'break', 'field.break'),
  ],
  addDurations: [slot('durationsMin', 'lengths', 'field.length')],
  of: [PERCENT, slot('whole', 'number', 'field.ofNumber')],
  whatPercent: [PART, WHOLE],
  findWhole: [PERCENT, PART],
  change: [slot('from', 'number', 'field.before'), slot('to', 'number', 'field.after')],
  percentOff: [
    slot('amount', 'number', 'field.price'),
    slot('rate', 'percent', 'field.percentOff'),
  ],
  percentOn: [slot('amount', 'number', 'field.price'), slot('rate', 'percent', 'field.percentOn')],
  addTax: TAX,
  removeTax: TAX,
  split: [slot('total', 'cash', 'field.bill'), slot('people', 'count', 'field.people')],
  enough: [slot('price', 'cash', 'field.costs'), slot('paid', 'cash', 'field.have')],
  pay: [
    slot('durationMin', 'length', 'field.worked'),
    slot('hourlyRate', 'number', 'field.hourlyRate'),
  ],
  recipe: [
    slot('serves', 'count', 'field.serves'),
    slot('cookingFor', 'count', 'field.cookingFor'),
    slot('amount', 'measure', 'field.recipeAmount'),
  ],
  cheaper: [
    slot('firstSize', 'number', 'field.firstSize'),
    slot('firstPrice', 'number', 'field.firstPrice'),
    slot('secondSize', 'number', 'field.secondSize'),
    slot('secondPrice', 'number', 'field.secondPrice'),
  ],
};

export const NO_LENGTH: TypedLength = { hours: '', minutes: '' };

const BLANK_ENTRIES: Partial<Record<SlotKind, Entry>> = {
  switch: false,
  length: [NO_LENGTH],
  break: [],
  lengths: [NO_LENGTH, NO_LENGTH],
};

export const blankEntry = ({ kind }: Slot): Entry => BLANK_ENTRIES[kind] ?? '';

/** `row` says which of several lengths a refusal is about. */
export type SlotReading = Reading<unknown> & { readonly row?: number };

function readLengths(
  kind: SlotKind,
  rows: readonly TypedLength[],
  separator: Separator
): SlotReading {
  const lengths: number[] = [];
  for (const [row, typed] of rows.entries()) {
    const reading = readLength(typed, separator);
    if (reading.ok) lengths.push(reading.value);
    else if (kind === 'length' || reading.refusal.key !== 'time.noLength')
      return { ...reading, row };
  }
  return { ok: true, value: kind === 'lengths' ? lengths : lengths[0] };
}

export function readSlot({ kind }: Slot, entry: Entry, separator: Separator): SlotReading {
  if (typeof entry === 'boolean') return { ok: true, value: entry };
  if (typeof entry !== 'string') return readLengths(kind, entry, separator);
  if (kind === 'time') return readTime(entry);
  const reading = readNumber(entry, separator);
  if (kind !== 'percent' || !reading.ok || entry.includes('%') || !/^\d+\|\d+$/.test(reading.value))
    return reading;
  // "1/3" is more often a third off than a third of one percent.
  const mends = [fractionText(times(valueOf(reading.value), HUNDRED)), reading.value].map(
    (rate) => `${rate}%`
  );
  return { ok: false, refusal: { key: 'percent.fractionOfWhat' }, mends };
}
