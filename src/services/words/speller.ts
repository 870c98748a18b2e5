/** What each language has to be able to say. Whole numbers arrive as digits with no leading 0. */
import { inThrees } from '@/services/numbers';

export interface Speller {
  readonly digits: readonly string[];
  /** The most digits that have a name as one number. Longer ones are read digit by digit. */
  readonly longest: number;
  readonly point: string;
  readonly minus: string;
  readonly about: string;
  percent(words: string): string;
  whole(digits: string): string;
  /** The name of the pieces that a denominator makes, or null where it has no handy one. */
  pieces(denominator: number, many: boolean): string | null;
  fraction(parts: SpokenFraction): string;
  /** A number as it stands before a unit such as hours. */
  counting(count: number): string;
  /** A time on a 12-hour dial. */
  clock(hour: number, minute: number): string;
}

export interface SpokenFraction {
  /** Each part in words; `whole` is empty unless it is a mixed number. */
  readonly whole: string;
  readonly numerator: string;
  readonly denominator: string;
  readonly pieces: string | null;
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
