/** Cuts a pasted line of a recipe, such as `250 g flour` or `Eier: 3`, into its amount and its name. */
import { normaliseTyping } from '@/services/numbers';
import type { Unit } from '@/types/units';

import { unitsNamed } from './parseTypedMeasure';

/** A range or a multipack stays in the amount, to be read or asked about there. */
const FIGURES = /^[.,]?\d(?:(?:[\d.,/⁄ ×x*-]|to|bis)*\d)?/i;
/** As "US fl oz" has. */
const UNIT_WORDS = [3, 2, 1];

/** What follows the numbers and units that the text starts with. Only the first may lack a unit. */
function afterAmount(text: string, units: readonly Unit[], isFirst: boolean = true): string {
  const figures = FIGURES.exec(text)?.[0];
  if (!figures) return text;
  const words = text.slice(figures.length).trim().split(' ');
  const named = UNIT_WORDS.find((count) => unitsNamed(words.slice(0, count).join(' '), units)[0]);
  return named || isFirst ? afterAmount(words.slice(named ?? 0).join(' '), units, false) : text;
}

export function parseIngredient(line: string, units: readonly Unit[]): [string, string] {
  const text = normaliseTyping(line)
    .replace(/\s+/g, ' ')
    .replace(/^(\D+)\((\d[^()]*)\)/, '$1$2')
    .replace(/^ ?[-*•·▢☐] ?/, '')
    .trim();
  // The "pack" of "1 pack of yeast" belongs to the name.
  const measures = units.filter((unit) => unit !== 'item');
  const start = Math.max(0, text.search(/[.,]?\d/));
  const after = afterAmount(text.slice(start), measures);
  // In "Mehl Type 405: 250 g", either could be the amount. The whole line then gets a message.
  if (start > 0 && /\d/.test(after)) return [text, ''];
  const name = `${text.slice(0, start)} ${after.replace(/^of /i, '')}`;
  return [
    text.slice(start, text.length - after.length).trim(),
    name
      .replace(/[ :,-]+$/, '')
      .replace(/ +/g, ' ')
      .trim(),
  ];
}
