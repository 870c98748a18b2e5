/** Everything that differs by language, apart from its messages. */
import { inThrees } from '@/services/numbers';
import type { Separator } from '@/types/settings';
import type { Unit } from '@/types/units';

export interface LanguageTable {
  readonly decimalSeparator: Separator;
  /** Its speakers say "am" and "pm", even where their clocks show 24 hours. */
  readonly saysAmPm: boolean;
  /** Its schools write a long × or ÷ with its numbers stacked, or on one line: `864 : 24 = 36`. */
  readonly writtenLayout: 'stacked' | 'oneLine';
  /** Its schools write a carried digit above or below the numbers that are added. */
  readonly carriedDigits: 'above' | 'below';
  /** The codes that devices list its voices under, and how often a device has one. */
  readonly voice: { readonly subtags: string[]; readonly found: 'always' | 'often' | 'seldom' };
  readonly digits: readonly string[];
  /** The most digits that have a name as one number. Longer ones are read digit by digit. */
  readonly longest: number;
  readonly point: string;
  readonly minus: string;
  readonly about: string;
  readonly money: MoneyWords;
  percent(words: string): string;
  /** The digits have no leading 0. */
  whole(digits: string): string;
  /** A day of the month and a year, as they are said in a date. */
  dayOfMonth(day: number): string;
  year(year: number): string;
  /** The name of the pieces that a denominator makes, or null where it has no handy one. */
  pieces(denominator: number, many: boolean): string | null;
  fraction(parts: SpokenFraction): string;
  measure(parts: SpokenMeasure): string;
  /** A number as it stands before a unit such as hours. */
  counting(count: number): string;
  /** A number's words as they stand before the rest of a message, if that changes them. */
  before?(words: string, rest: string): string;
  /** A time on a 12-hour dial. */
  clock(hour: number, minute: number): string;
  /** The same as people say it, such as "quarter to four". `next` is the hour that follows. */
  spokenClock(hour: number, minute: number, next: number): string;
  /** How the words for a number, the "?" or a root change when they open a sum. */
  readonly opening?: Readonly<Record<'number' | 'unknown' | 'root', (words: string) => string>>;
  /** The parts of the word for a number below 100, if its ones are said before its tens. */
  onesFirst?(count: number): string[] | null;
}

interface MoneyWords {
  /** As in `55,99 €`. */
  readonly symbolAfter: boolean;
  /** Its speakers leave out the word for cents: "five dollars twenty". */
  readonly dropsCents: boolean;
  /** Between the dollars and the cents, where both are named. */
  readonly and: string;
  /** A whole number as it stands before the name of a currency. */
  counted(words: string): string;
}

export interface SpokenFraction {
  /** Each part in words; `whole` is empty unless it is a mixed number. */
  readonly whole: string;
  readonly numerator: string;
  readonly denominator: string;
  readonly pieces: string | null;
}

interface SpokenMeasure {
  /** In words, as it is said alone. */
  readonly number: string;
  readonly unit: Unit;
  /** Singular for one, and for a part of one. */
  readonly name: string;
  readonly partOfOne: boolean;
}

/** Groups of three digits that are not 0, largest first. Scale 1 is thousands, 2 millions. */
export function digitGroups(digits: string): { count: number; scale: number }[] {
  const groups = inThrees(digits).map(Number);
  return groups
    .map((count, at) => ({ count, scale: groups.length - 1 - at }))
    .filter(({ count }) => count > 0);
}

export const spaced = (...words: readonly (string | false)[]): string =>
  words.filter(Boolean).join(' ');
