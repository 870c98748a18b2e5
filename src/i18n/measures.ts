/** An amount with its unit, as it is written and as it is said. */
import { type Numeral, parseNumeral } from '@/services/numbers';
import { LANGUAGES, sizeInWords } from '@/services/words';
import { spaced } from '@/services/words/languageTable';
import type { Language } from '@/types/settings';
import type { Measure, Unit } from '@/types/units';

import { template } from './messages';
import { NO_BREAK } from './sumFormatting';

/** Any other unit is written out, since "in", "st" and "tbsp" are easily misread. */
const WRITTEN_SHORT: readonly Unit[] = [
  ...(['mg', 'g', 'kg', 'oz', 'lb', 'ml', 'cl', 'dl', 'l'] as const),
  ...(['mm', 'cm', 'm', 'km', 'C', 'F', 's', 'min', 'h'] as const),
];

const isPartOfOne = ({ fraction }: Numeral): boolean =>
  fraction?.whole === '' && Number(fraction.numerator) < Number(fraction.denominator);

const nameAfter = (numeral: Numeral, unit: Unit, language: Language): string =>
  template(language, `unit.name.${unit}`, numeral.figures === '1' || isPartOfOne(numeral) ? 1 : 2);

/** What follows the figures. It never parts from them. */
export const unitAfter = ({ measure, unit }: Measure, language: Language): string =>
  NO_BREAK +
  (WRITTEN_SHORT.includes(unit)
    ? template(language, `unit.short.${unit}`)
    : nameAfter(parseNumeral(measure), unit, language));

export function measureInWords({ measure, unit }: Measure, language: Language): string {
  const table = LANGUAGES[language];
  const numeral = parseNumeral(measure);
  const { approximate, negative } = numeral;
  const size = sizeInWords(numeral, language);
  return table.measure({
    number: spaced(approximate && table.about, negative && table.minus, size),
    unit,
    name: nameAfter(numeral, unit, language),
    partOfOne: isPartOfOne(numeral),
  });
}
