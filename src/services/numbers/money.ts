/** How money is written and rounded. */
import { asDecimal } from './displayRounding';
import { decimalText, exactText, parseRational, placesOf } from './plainForm';
import { compare, type Rational } from './rational';
import { StepRecorder } from './stepRecorder';

export const CENT_PLACES = 2;

/** Exact, with the cents written even when they are 0. */
export const moneyText = (value: Rational): string =>
  placesOf(value) <= CENT_PLACES ? decimalText(value, CENT_PLACES) : exactText(value);

/** Nobody pays 33⅓, so these steps show a value that does not end as a rounded decimal. */
export const moneyRecorder = (): StepRecorder =>
  new StepRecorder(moneyText, (sum) =>
    sum.replace(/\d+(\|\d+)+/g, (fraction) => asDecimal(fraction))
  );

/** Rounds to the cent, or to the user's fixed places, as a step if that changes the value. */
export function roundMoney(recorder: StepRecorder, exact: string, fixed: number | null): string {
  const places = fixed ?? CENT_PLACES;
  const shown = decimalText(parseRational(exact), places);
  if (placesOf(parseRational(exact)) <= places) return shown;
  const rule = places === CENT_PLACES ? 'rule.roundToCent' : 'rule.round';
  return recorder.record(rule, exact, shown, {
    operation: 'round',
    operands: [exact, String(places)],
  });
}

/** Rounding to the cent goes unmarked; rounding to fixed places says "about". */
export const markedMoney = (shown: string, exact: Rational, fixed: number | null): string =>
  fixed === null || compare(parseRational(shown), exact) === 0 ? shown : `~${shown}`;
