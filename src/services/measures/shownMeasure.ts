/** How a worked-out amount is shown, and which cup, spoon or pint it is in. */
import { asDecimal, parseRational, shownPlaces } from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Measure, Unit } from '@/types/units';

import { convertMeasure } from './conversionSteps';
import { differsByCountry } from './units';

/** 8 oz is exactly 226.796185 g, which nobody can take in. So it is cut like a number that never ends. */
export const shortened = ({ measure, unit }: Measure): Measure => ({
  measure: asDecimal(measure, shownPlaces(parseRational(measure), true)),
  unit,
});

/** One note for all of the units whose size differs by country, if there are any. */
export function sizeNotes(units: readonly Unit[]): Phrase[] {
  const list = [...new Set(units)].filter(differsByCountry).map((unit) => {
    const one = { measure: '1', unit };
    return phrase('measure.holds', { one, many: shortened(convertMeasure(one, 'ml')) });
  });
  return list.length > 0 ? [phrase('measure.sizesUsed', { sizes: { list, joiner: ',' } })] : [];
}
