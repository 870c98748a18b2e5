/** Takes an amount apart as people type it or packs print it: `1.2kg`, `6 × 330 ml`, `5'7"`. */
import { LETTER, LIMITS, normaliseTyping } from '@/services/numbers';
import { type Unit, UNITS } from '@/types/units';

const TEASPOON = 'tsp|teaspoon|tl|teeloffel|kokoiti|tipune';
const TABLESPOON = 'tbsp|tbs|tbl|tablespoon|el|essloffel|kokonui';
const CUP = 'c|cup|tassen?|kapu';
const FLUID_OUNCE = 'floz|fluidounce|flussigunzen?|aunihikutere';
const PINT = 'pt|pint|paina';
const GALLON = 'gal|gallon|gallonen?|karani';
const DEGREES = '°|deg|degrees?|grad|putu';

const ofCountry = (country: string, words: string): string =>
  `(${country})?(${words})(${country})?`;
const us = (words: string): string => ofCountry('us|amerika', words);
const uk = (words: string): string => ofCountry('uk|imp|imperial|britische[sr]?|emepaea', words);
const metric = (words: string): string => ofCountry('metric', words);

/** In all three languages, without case, accents, spaces, dots or a plural's s. */
const SPELLINGS: Readonly<Record<Unit, string>> = {
  item: 'item|piece|pc|pack|pk|each|ea|stuck|stk?|er(pack)?|mea',
  mg: 'mg|milligramm?e?|karamumano|mirikaramu',
  g: 'g|gr|gm|gramm?e?|karamu',
  kg: 'kg|kilo|kilogramm?e?|manokaramu|kirokaramu',
  oz: 'oz|ounce|unzen?|aunihi',
  // A German "Pfund" is 500 g, so it is not read as this.
  lb: 'lb|pound|englisches?pfund|pauna',
  st: 'st|stone|tone',
  ml: 'ml|millilit(re|er)|ritamano|miririta',
  cl: 'cl|[cz]entilit(re|er)|ritarau',
  dl: 'dl|de[cz]ilit(re|er)|ritatekau',
  l: 'l|ltr?|lit(re|er)|rita',
  mm: 'mm|millimet(re|er)|mitamano|mirimita',
  cm: 'cm|[cz]entimet(re|er)|mitarau|henimita',
  m: 'm|met(re|er)|mita',
  km: 'km|kilomet(re|er)|manomita|kiromita',
  in: 'in|inch|inches|zoll|inihi',
  ft: 'ft|foot|feet|fuss|putu',
  yd: 'yd|yard|iari',
  mi: 'mi|mile|meilen?|maero',
  C: `(${DEGREES})?(c|celsius|centigrade|tohurau)?`,
  F: `(${DEGREES})?(f|fahrenheit)?`,
  s: 's|sec|second|sek|sekunden?|hekona',
  min: 'min|minuten?|meneti|miniti',
  h: 'h|hr|hour|std|stunden?|haora',
  day: 'd|day|tage?|ra',
  week: 'wk|week|wochen?|wiki',
  tsp: metric(TEASPOON),
  tbsp: metric(TABLESPOON),
  cup: metric(CUP),
  tbspAU: ofCountry('au|australian|australischer?|ahitereiria', TABLESPOON),
  flozUK: uk(FLUID_OUNCE),
  pintUK: uk(PINT),
  gallonUK: uk(GALLON),
  tspUS: us(TEASPOON),
  tbspUS: us(TABLESPOON),
  cupUS: us(CUP),
  flozUS: us(FLUID_OUNCE),
  pintUS: us(PINT),
  quartUS: us('qt|quart|kuata'),
  gallonUS: us(GALLON),
};

/** Every unit that the words could name. */
export function unitsNamed(words: string, among: readonly Unit[] = UNITS): Unit[] {
  const bare = words
    .normalize('NFD')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/oe/g, 'o')
    .replace(/[\u0300-\u036f .()-]/g, '');
  if (bare === '') return [];
  // "ms" is not metres.
  const forms = [bare, bare.replace(/(..)s$/, '$1')];
  return among.filter((unit) => forms.some((form) => RegExp(`^(${SPELLINGS[unit]})$`).test(form)));
}

/** Each part as it was typed, or empty. */
export interface TypedMeasure {
  readonly packs: string;
  readonly amount: string;
  readonly unit: string;
  /** The 7 and the "in" of `5 ft 7 in`. */
  readonly rest: string;
  readonly restUnit: string;
}

const START_OF_UNIT = `(?!e[-+]?\\d)(?:${LETTER}|°)`;
const AMOUNT_AND_UNIT = new RegExp(`^([^]*?)(?:(${START_OF_UNIT}\\D*)([^]*))?$`, 'i');
const MULTIPACK = /^(.+?) ?(?:[x×*·]|mal) ?([\d.,].*)$/i;

function splitAtUnit(text: string): string[] {
  const [, amount, unit = '', more = ''] = AMOUNT_AND_UNIT.exec(text) ?? [];
  return [amount.trim(), unit.replace(/,? (and|und|me te) $|, $/i, '').trim(), more];
}

export function parseTypedMeasure(typed: string): TypedMeasure {
  if (typed.length > LIMITS.sumLength)
    return { packs: '', amount: typed, unit: '', rest: '', restUnit: '' };
  const text = normaliseTyping(typed)
    .replace(/[℃℉]/g, (sign) => sign.normalize('NFKC'))
    .replace(/[º˚]/g, '°')
    .replace(/℮/g, '')
    .replace(/["”″]|''/g, ' in ')
    // Before three digits, it is the Swiss mark for thousands.
    .replace(/['’′](?!\d{3})/g, ' ft ')
    .trim();
  const [, left = '', right = ''] = MULTIPACK.exec(text) ?? [];
  const [packs, size] = [
    [left, right],
    [right, left],
  ].find(([count]) => /^\d+$/.test(count)) ?? ['', text];
  const [amount, unit, more] = splitAtUnit(size);
  const [rest, restUnit, beyond] = splitAtUnit(more);
  return { packs, amount, unit, rest, restUnit: restUnit + beyond };
}
