/** A tip: a percent of the bill, saved as `15%`, or an amount of money. */
import * as z from 'zod/mini';

import { moneySignsIn, parseNumeral, writeNumeral } from '@/services/numbers';

import type { InnerField } from './fieldSpec';
import { type Amount, cashField, percentField } from './numberFields';

export const TIP_UNITS = ['percent', 'amount'] as const;

type TipUnit = (typeof TIP_UNITS)[number];

interface TipInput {
  readonly unit: TipUnit;
  readonly text: string;
}

export interface Tip extends Amount {
  readonly unit: TipUnit;
}

export interface TipFieldSpec extends InnerField<TipInput, string, Tip> {
  readonly kind: 'tip';
}

export const TIP_BOXES = { percent: percentField('field.tip'), amount: cashField('field.tip') };

/** A typed `%` or `$` picks its unit. */
export function withTipText({ unit }: TipInput, text: string): TipInput {
  if (text.includes('%')) return { unit: 'percent', text };
  return { unit: moneySignsIn(text).length > 0 ? 'amount' : unit, text };
}

function partsOf(saved: string): [unit: TipUnit, number: string] {
  const numeral = parseNumeral(saved);
  return [
    numeral.percent ? 'percent' : 'amount',
    writeNumeral({ ...numeral, percent: false }).plain,
  ];
}

export const tipField: TipFieldSpec = {
  kind: 'tip',
  label: 'field.tip',
  blank: { unit: 'percent', text: '' },
  schema: z.string(),
  inputSchema: z.object({ unit: z.enum(TIP_UNITS), text: z.string() }),
  textsOf: ({ text }) => [text],
  parse({ unit, text }, format) {
    const parsed = TIP_BOXES[unit].parse(text, format);
    if (parsed.ok) return { ok: true, value: parsed.value + TIP_BOXES[unit].unit };
    const mends = parsed.mends.map(({ shown, input }) => ({ shown, input: { unit, text: input } }));
    return { ...parsed, mends };
  },
  toInput(saved, format) {
    const [unit, number] = partsOf(saved);
    return { unit, text: TIP_BOXES[unit].toInput(number, format) };
  },
  check(saved) {
    const [unit, number] = partsOf(saved);
    return { unit, ...TIP_BOXES[unit].check(number) };
  },
};
