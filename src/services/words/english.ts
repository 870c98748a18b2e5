/** Numbers as they are said in New Zealand and Britain. */
import { digitGroups, type LanguageTable, spaced } from './languageTable';

const SMALL = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = ['', 'thousand', 'million', 'billion', 'trillion'];
const ODD_ORDINALS: Readonly<Record<string, string>> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

function belowThousand(count: number): string {
  if (count < 20) return SMALL[count];
  if (count < 100)
    return TENS[Math.floor(count / 10)] + (count % 10 ? `-${SMALL[count % 10]}` : '');
  const rest = count % 100;
  return spaced(
    SMALL[Math.floor(count / 100)],
    'hundred',
    rest > 0 && `and ${belowThousand(rest)}`
  );
}

function whole(digits: string): string {
  // Commas help only once a number is long enough to lose one's place in.
  const pause = digits.length > 4 ? ', ' : ' ';
  const words = digitGroups(digits).map(({ count, scale }, at) => {
    const link = scale === 0 && count < 100 ? ' and ' : pause;
    return (at > 0 ? link : '') + spaced(belowThousand(count), SCALES[scale]);
  });
  return words.join('') || SMALL[0];
}

const asOrdinal = (words: string): string =>
  words.replace(/\w+$/, (last) => ODD_ORDINALS[last] ?? `${last.replace(/y$/, 'ie')}th`);

export const english: LanguageTable = {
  decimalSeparator: 'point',
  saysAmPm: true,
  writtenLayout: 'stacked',
  carriedDigits: 'above',
  voice: { subtags: ['en', 'eng'], found: 'always' },
  digits: SMALL,
  longest: 15,
  point: 'point',
  minus: 'minus',
  about: 'about',
  money: { symbolAfter: false, dropsCents: true, and: 'and', counted: (words) => words },
  percent: (words) => `${words} percent`,
  whole,
  dayOfMonth: (day) => asOrdinal(belowThousand(day)),
  year(year) {
    if (year % 1000 < 10) return whole(String(year));
    const rest = year % 100;
    const end = rest === 0 ? 'hundred' : spaced(rest < 10 && 'oh', belowThousand(rest));
    return spaced(belowThousand(Math.floor(year / 100)), end);
  },
  pieces(denominator, many) {
    if (denominator === 2) return many ? 'halves' : 'half';
    const ordinal = asOrdinal(whole(String(denominator)).replace(/^one (?=\w+$)/, ''));
    return (denominator === 4 ? 'quarter' : ordinal) + (many ? 's' : '');
  },
  fraction({ whole: wholes, numerator, denominator, pieces }) {
    const count = wholes && numerator === 'one' && pieces === 'half' ? 'a' : numerator;
    // "One hundred and two over…" would be heard as a numerator of 102.
    const runsOn = !pieces && /(hundred|thousand|illion)$/.test(wholes);
    return spaced(
      wholes,
      runsOn && 'wholes',
      wholes && 'and',
      count,
      pieces ?? `over ${denominator}`
    );
  },
  measure({ number, name, partOfOne }) {
    if (!partOfOne) return spaced(number, name);
    const part = `${number} of`.replace(/one half of$/, 'half');
    return spaced(part, /^([aeio]|hour)/i.test(name) ? 'an' : 'a', name);
  },
  counting: belowThousand,
  clock(hour, minute) {
    if (minute === 0) return `${belowThousand(hour)} o'clock`;
    return spaced(belowThousand(hour), minute < 10 && 'oh', belowThousand(minute));
  },
  spokenClock(hour, minute, next) {
    if (minute === 0) return english.clock(hour, 0);
    const gap = Math.min(minute, 60 - minute);
    const unit = gap % 5 > 0 && (gap === 1 ? 'minute' : 'minutes');
    const size = { 15: 'quarter', 30: 'half' }[gap] ?? spaced(belowThousand(gap), unit);
    return minute > 30 ? `${size} to ${SMALL[next]}` : `${size} past ${SMALL[hour]}`;
  },
};
