/** Paying with notes and coins. Amounts here are whole cents, and no more than `LIMITS.cash`. */
import { CENT_PLACES, rational, type Rational, roundedUnits, tenTo } from '@/services/numbers';
import type { Currency, Pile } from '@/types/money';

import { DENOMINATIONS } from './denominations';

export const inCents = (amount: Rational): number => Number(roundedUnits(amount, CENT_PLACES));

export const fromCents = (cents: number): Rational => rational(BigInt(cents), tenTo(CENT_PLACES));

/** The nearest amount that the coins can make. Halfway there are two, the lower first. */
export function roundForCash(cents: number, currency: Currency): number[] {
  const unit = DENOMINATIONS[currency].at(-1)!.cents;
  const over = cents % unit;
  const [below, above] = [cents - over, cents - over + unit];
  if (2 * over === unit) return [below, above];
  return [2 * over < unit ? below : above];
}

/** With each of these currencies, always taking the largest that fits gives the fewest. */
export function fewestPieces(cents: number, currency: Currency): Pile[] {
  let left = cents;
  return DENOMINATIONS[currency].flatMap((piece) => {
    const count = Math.floor(left / piece.cents);
    left %= piece.cents;
    return count > 0 ? { ...piece, count } : [];
  });
}

/** Nobody should be told to break a 1000-franc note. */
const LARGEST_HANDY_NOTE = 10_000;
/** More than this is hard to check at a till. */
const MOST_EASY_CHANGE = 1000;

/** What to hand over without counting coins: one note, or two if one would be far too much. */
export function easyPayment(cents: number, currency: Currency): number {
  const notes = DENOMINATIONS[currency].flatMap((piece) =>
    piece.kind === 'note' && piece.cents <= LARGEST_HANDY_NOTE ? piece.cents : []
  );
  const smallest = Math.min(...notes);
  const leastOf = (totals: number[]): number =>
    Math.min(...totals.filter((total) => total >= cents));
  const one = leastOf(notes);
  const two = leastOf(notes.flatMap((first) => notes.map((second) => first + second)));
  if (two === Infinity) return Math.ceil(cents / smallest) * smallest;
  return two !== cents && one - cents <= MOST_EASY_CHANGE ? one : Math.min(one, two);
}
