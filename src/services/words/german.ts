/** German numbers. The parts of a long word are joined by soft hyphens, so that it can wrap. */
import type { Unit } from '@/types/units';

import { digitGroups, type LanguageTable, spaced } from './languageTable';

export const SOFT_HYPHEN = '\u00ad';

const SMALL = (
  'null eins zwei drei vier fünf sechs sieben acht neun zehn ' +
  'elf zwölf dreizehn vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn'
).split(' ');
const TENS = 'null zehn zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'.split(' ');
const NOUNS = [
  ['Million', 'Millionen'],
  ['Milliarde', 'Milliarden'],
  ['Billion', 'Billionen'],
];
const ODD_PIECES: Readonly<Record<number, string>> = { 3: 'Drittel', 7: 'Siebtel', 8: 'Achtel' };
const ODD_DAYS: Readonly<Record<number, string>> = {
  1: 'erster',
  3: 'dritter',
  7: 'siebter',
  8: 'achter',
};

/** The names of all other units are masculine. */
const FEMININE_UNITS = 'oz mi s min h week cup flozUK flozUS gallonUK gallonUS';
const NEUTER_UNITS = 'item mg g kg lb yd C F pintUK pintUS quartUS';

/** What the messages count in ones. */
const TAKES_EINE = /^ (Person|Stelle|Stunde|Minute|Million)\b/;
const TAKES_EIN = /^(-mal| (Einer|Zehn|Hundert|Tausend|Stück\b))/;

const isAmong = (units: string, unit: Unit): boolean => units.split(' ').includes(unit);

const joined = (...parts: readonly (string | false)[]): string =>
  parts.filter(Boolean).join(SOFT_HYPHEN);

/** A final "eins" takes the ending that the next word asks for. */
const ending = (words: string, one: 'ein' | 'eine'): string => words.replace(/eins$/, one);

function belowThousand(count: number): string {
  if (count < 20) return SMALL[count];
  if (count < 100) {
    const units = count % 10 > 0 && `${ending(SMALL[count % 10], 'ein')}und`;
    return joined(units, TENS[Math.floor(count / 10)]);
  }
  const hundreds = ending(SMALL[Math.floor(count / 100)], 'ein');
  return joined(hundreds, 'hundert', count % 100 > 0 && belowThousand(count % 100));
}

function whole(digits: string): string {
  const nouns: string[] = [];
  const lastWord: string[] = [];
  for (const { count, scale } of digitGroups(digits)) {
    const words = belowThousand(count);
    if (scale > 1) nouns.push(ending(words, 'eine'), NOUNS[scale - 2][count === 1 ? 0 : 1]);
    else lastWord.push(scale === 1 ? joined(ending(words, 'ein'), 'tausend') : words);
  }
  return spaced(...nouns, joined(...lastWord)) || SMALL[0];
}

export const german: LanguageTable = {
  decimalSeparator: 'comma',
  saysAmPm: false,
  writtenLayout: 'oneLine',
  carriedDigits: 'below',
  voice: { subtags: ['de', 'deu', 'ger'], found: 'often' },
  digits: SMALL,
  longest: 15,
  point: 'Komma',
  minus: 'minus',
  about: 'ungefähr',
  money: {
    symbolAfter: true,
    dropsCents: true,
    and: 'und',
    counted: (words) => ending(words, 'ein'),
  },
  percent: (words) => `${words === SMALL[1] ? 'ein' : words} Prozent`,
  whole,
  dayOfMonth: (day) => ODD_DAYS[day] ?? belowThousand(day) + (day < 20 ? 'ter' : 'ster'),
  year: (year) =>
    year < 2000
      ? joined(
          SMALL[Math.floor(year / 100)],
          'hundert',
          year % 100 > 0 && belowThousand(year % 100)
        )
      : whole(String(year)),
  pieces(denominator, many) {
    if (denominator === 2) return many ? 'Halbe' : 'halb';
    const stem = whole(String(denominator)).replace(`ein${SOFT_HYPHEN}`, '');
    const name = stem[0].toUpperCase() + stem.slice(1) + (denominator < 20 ? 'tel' : 'stel');
    return ODD_PIECES[denominator] ?? name;
  },
  fraction({ whole: wholes, numerator, denominator, pieces }) {
    const count = ending(numerator, 'ein');
    if (wholes && pieces === 'halb') return joined(ending(wholes, 'ein'), `${count}halb`);
    // Without "Ganze", 3 and 20/21 would be heard as 23/21.
    return spaced(
      wholes && `${wholes === SMALL[1] ? 'ein Ganzes' : `${wholes} Ganze`} und`,
      pieces ? `${count} ${pieces}` : `${numerator} durch ${denominator}`
    );
  },
  measure({ number, unit, name }) {
    const feminine = isAmong(FEMININE_UNITS, unit);
    const half = feminine ? 'eine halbe' : `ein halbe${isAmong(NEUTER_UNITS, unit) ? 's' : 'r'}`;
    const counted = number.includes('Komma') ? number : ending(number, feminine ? 'eine' : 'ein');
    return spaced(counted.replace(/ein halb$/, half), name);
  },
  counting: (count) => ending(belowThousand(count), 'eine'),
  before(words, rest) {
    if (words !== SMALL[1]) return words;
    return TAKES_EINE.test(rest) ? 'eine' : TAKES_EIN.test(rest) ? 'ein' : words;
  },
  clock: (hour, minute) =>
    spaced(ending(belowThousand(hour), 'ein'), 'Uhr', minute > 0 && belowThousand(minute)),
  spokenClock(hour, minute, next) {
    if (minute === 0) return german.clock(hour, 0);
    // "Halb vier" is half an hour before four.
    const nearHalf = { 25: 'fünf vor halb', 30: 'halb', 35: 'fünf nach halb' }[minute];
    if (nearHalf) return `${nearHalf} ${SMALL[next]}`;
    const gap = Math.min(minute, 60 - minute);
    const unit = gap % 5 > 0 && (gap === 1 ? 'Minute' : 'Minuten');
    const size = gap === 15 ? 'Viertel' : spaced(german.counting(gap), unit);
    return minute > 30 ? `${size} vor ${SMALL[next]}` : `${size} nach ${SMALL[hour]}`;
  },
  onesFirst(count) {
    if (count <= 12 || count % 10 === 0) return null;
    if (count < 20) return SMALL[count].split(/(?=zehn)/);
    return [ending(SMALL[count % 10], 'ein'), 'und', TENS[Math.floor(count / 10)]];
  },
};
