/** How money is written. */
import type { Currency, Money } from '@/types/money';

import { beforeRounding } from './displayRounding';
import { decimalText, exactText, parseNumber, placesOf } from './plainForm';
import { PLACES_SHOWN_WHOLE, writtenPlaces } from './precision';
import type { Rational } from './rational';

export const CENT_PLACES = 2;

/** Exact, with the cents written even when they are 0. */
export const moneyText = (value: Rational): string =>
  placesOf(value) <= CENT_PLACES ? decimalText(value, CENT_PLACES) : exactText(value);

/** Takes an exact value, or a number in plain form, which keeps its `~` and any further places. */
export type ToMoney = (amount: Rational | string) => Money;

export function moneyIn(currency?: Currency): ToMoney {
  function fromValue(value: Rational): Money {
    const exact = moneyText(value);
    // Nobody pays 33⅓, so an amount that does not end is shown as a rounded decimal.
    const money =
      placesOf(value) <= PLACES_SHOWN_WHOLE ? exact : beforeRounding(exact, CENT_PLACES);
    return { money, exact, currency };
  }
  return (amount) => {
    if (typeof amount !== 'string') return fromValue(amount);
    const { value, figures, approximate } = parseNumber(amount);
    const keepsPlaces = approximate || writtenPlaces(figures) >= CENT_PLACES;
    return keepsPlaces ? { money: amount, exact: amount, currency } : fromValue(value);
  };
}

/** The user's fixed places can add to the cents, but never take them away. */
export const moneyPlaces = (fixed: number | null): number => Math.max(CENT_PLACES, fixed ?? 0);
