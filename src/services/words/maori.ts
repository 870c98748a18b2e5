/** Numbers in te reo Māori. No word for a trillion is attested, so names stop at the billions. */
import { digitGroups, type LanguageTable, spaced } from './languageTable';

const DIGIT_WORDS = 'kore tahi rua toru whā rima ono whitu waru iwa'.split(' ');
const SCALES = ['', 'mano', 'miriona', 'piriona'];

/** One of something is "kotahi". */
const asCount = (words: string): string => (words === 'tahi' ? 'kotahi' : words);

function belowThousand(count: number): string {
  const [hundreds, tens, units] = [...String(count).padStart(3, '0')].map(Number);
  return spaced(
    hundreds > 0 && `${asCount(DIGIT_WORDS[hundreds])} rau`,
    tens > 1 && DIGIT_WORDS[tens],
    tens > 0 && 'tekau',
    count > 10 && units > 0 && 'mā',
    (units > 0 || count === 0) && DIGIT_WORDS[units]
  );
}

function whole(digits: string): string {
  const words = digitGroups(digits).map(({ count, scale }, at) => {
    const group =
      scale > 0 ? `${asCount(belowThousand(count))} ${SCALES[scale]}` : belowThousand(count);
    if (at === 0) return group;
    return (scale === 0 && count < 10 ? ' mā ' : ', ') + group;
  });
  return words.join('') || DIGIT_WORDS[0];
}

/** A number that opens a sum or counts something: "kotahi", "e whitu". */
const opening = (words: string): string =>
  DIGIT_WORDS.indexOf(words) > 1 ? `e ${words}` : asCount(words);

export const maori: LanguageTable = {
  decimalSeparator: 'point',
  saysAmPm: false,
  writtenLayout: 'stacked',
  carriedDigits: 'above',
  voice: { subtags: ['mi', 'mri', 'mao'], found: 'seldom' },
  digits: DIGIT_WORDS,
  longest: 12,
  point: 'ira',
  minus: 'tōraro',
  about: 'tata ki te',
  money: { symbolAfter: false, dropsCents: false, and: 'me te', counted: asCount },
  percent: (words) => `${words} ōrau`,
  whole,
  dayOfMonth: belowThousand,
  year: (year) => whole(String(year)),
  pieces: (denominator) =>
    `hau${whole(String(denominator)).replace('kotahi ', '')}`.replace(/^hau(?=\S+ tekau)/, 'hau '),
  fraction({ whole: wholes, numerator, denominator, pieces }) {
    const count = numerator === 'tahi' && pieces === 'haurua' ? '' : asCount(numerator);
    const part = pieces ? spaced(count, pieces) : `${numerator} i runga i te ${denominator}`;
    return spaced(wholes && `${wholes} me te`, part);
  },
  measure: ({ number, name }) => spaced(opening(number), name),
  counting: (count) => opening(belowThousand(count)),
  clock: (hour, minute) =>
    minute === 0
      ? `${asCount(belowThousand(hour))} karaka`
      : `${belowThousand(hour)} me te ${belowThousand(minute)} meneti`,
  spokenClock(hour, minute, next) {
    if (minute === 0) return maori.clock(hour, 0);
    const gap = Math.min(minute, 60 - minute);
    const size = { 15: 'hauwhā', 30: 'haurua' }[gap] ?? `${asCount(belowThousand(gap))} meneti`;
    return minute > 30
      ? `${size} ki te ${maori.clock(next, 0)}`
      : `${size} i te ${maori.clock(hour, 0)}`;
  },
  opening: {
    number: opening,
    unknown: (words) => `${words === 'hia' ? 'e' : 'he'} ${words}`,
    root: (words) => `te ${words}`,
  },
};
