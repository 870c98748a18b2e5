/** A pack's size, unit and price, under a title of their own. */
import {
  type FormSection,
  measureField,
  type MeasureFieldSpec,
  type MeasureInput,
  measureSoFar,
  type NumberFieldSpec,
  parseField,
  priceField,
  unitOf,
  type UnitOfFieldSpec,
} from '@/services/forms';
import { phrase } from '@/types/phrase';
import type { Unit } from '@/types/units';

const PACK_UNITS: readonly Unit[] = [
  ...(['item', 'g', 'kg', 'oz', 'lb', 'ml', 'cl', 'dl', 'l', 'cm', 'm', 'ft', 'yd'] as const),
  ...(['flozUK', 'pintUK', 'gallonUK', 'flozUS', 'pintUS', 'quartUS', 'gallonUS'] as const),
];

interface PackFields {
  readonly size: MeasureFieldSpec;
  readonly unit: UnitOfFieldSpec;
  readonly price: NumberFieldSpec;
}

export function packFields(pack: 'first' | 'second'): PackFields {
  const size = measureField('field.size', {
    units: PACK_UNITS,
    keypad: 'pack',
    unitField: `${pack}Unit`,
    zero: 'everyday.noSize',
  });
  const price = priceField('field.price');
  const section: FormSection = {
    title: `ask.cheaper.${pack}Pack`,
    soFar(form, format) {
      const amount = measureSoFar(size, form[`${pack}Size`] as MeasureInput, format);
      const parsed = parseField(price, form[`${pack}Price`] as string, format);
      const cost = parsed.ok ? price.shown(parsed.value, format) : undefined;
      return amount && cost
        ? phrase('ask.cheaper.offer', { size: amount, price: cost })
        : (amount ?? cost);
    },
  };
  return {
    size: { ...size, section },
    unit: unitOf(`${pack}Size`, size),
    price: { ...price, section },
  };
}
