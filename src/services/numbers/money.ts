/** How money is written and rounded. */
import { phrase, type Phrase } from '@/types/phrase';

import { asDecimal, beforeRounding } from './displayRounding';
import { decimalText, exactText, parseRational, placesOf } from './plainForm';
import { PLACES_SHOWN_WHOLE } from './precision';
import type { Rational } from './rational';
import { StepRecorder } from './stepRecorder';

export const CENT_PLACES = 2;

/** Exact, with the cents written even when they are 0. */
export const moneyText = (value: Rational): string =>
  placesOf(value) <= CENT_PLACES ? decimalText(value, CENT_PLACES) : exactText(value);

/** As `moneyText`, but an amount that is too long to show whole is rounded and marked. */
export const shownMoney = (value: Rational): string =>
  placesOf(value) <= PLACES_SHOWN_WHOLE ? moneyText(value) : beforeRounding(exactText(value));

const LONG_AMOUNT = new RegExp(`\\d+(\\|\\d+)+|~?\\d+\\.\\d{${PLACES_SHOWN_WHOLE + 1},}`, 'g');

/** Nobody pays 33⅓, so these steps show a value that does not end as a rounded decimal. */
export const moneyRecorder = (): StepRecorder =>
  new StepRecorder(moneyText, (sum) => sum.replace(LONG_AMOUNT, beforeRounding));

/** The user's fixed places can add to the cents, but never take them away. */
export const moneyPlaces = (fixed: number | null): number => Math.max(CENT_PLACES, fixed ?? 0);

export interface RoundedMoney {
  readonly unmarked: string;
  /** With `~` if the rounding changed it, for where the notes are not seen. */
  readonly marked: string;
  /** Beside the notes. Whole cents are exactly what is paid, so they need no mark. */
  readonly shown: string;
  /** For another sum: whole cents as they are paid, and anything else exact. */
  readonly toReuse: string;
  /** Says that it was rounded, if it was. */
  readonly notes: readonly Phrase[];
}

/** Rounds an amount, as a step if that changes it. */
export function roundMoney(recorder: StepRecorder, exact: string, places: number): RoundedMoney {
  const unmarked = decimalText(parseRational(exact), places);
  const marked = asDecimal(exact, places);
  const asPaid = { unmarked, marked, shown: unmarked, toReuse: unmarked, notes: [] };
  if (marked === unmarked) return asPaid;
  const toCent = places === CENT_PLACES;
  recorder.record(toCent ? 'rule.roundToCent' : phrase('rule.round', { places }), exact, unmarked, {
    operation: 'round',
    operands: [exact, String(places)],
  });
  if (toCent) return { ...asPaid, notes: [phrase('workings.roundedToCent')] };
  const notes = [phrase('workings.rounded', { places })];
  return { ...asPaid, shown: marked, toReuse: exact, notes };
}
