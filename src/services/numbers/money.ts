/** Amounts in the fields of a question, and how money is written and rounded. */
import { type KeyTaking, phrase } from '@/types/phrase';

import { asDecimal } from './displayRounding';
import { LIMITS } from './limits';
import { decimalText, exactText, isPlainNumber, parseRational, placesOf } from './plainForm';
import { compare, type Rational, rational } from './rational';
import { refuse } from './refusal';
import { StepRecorder } from './stepRecorder';

export const CENT_PLACES = 2;

export interface AmountRules {
  /** The message for a 0, where 0 is not allowed. */
  readonly zero?: KeyTaking;
  readonly most?: readonly [limit: number, message: KeyTaking<'most'>];
}

/** A field's value, refused at that field unless it keeps to the rules. */
export function requireAmount(
  field: string,
  plain: string,
  { zero, most }: AmountRules = {}
): Rational {
  if (plain === '') refuse(phrase('number.empty'), { field });
  if (plain.length > LIMITS.sumLength) {
    refuse(phrase('number.tooLong', { most: LIMITS.typedDigits }), { field });
  }
  if (!isPlainNumber(plain) || plain.endsWith('%')) refuse(phrase('number.unreadable'), { field });
  const value = parseRational(plain);
  if (value.numerator < 0n) refuse(phrase('number.negative'), { field });
  if (zero && value.numerator === 0n) refuse(phrase(zero), { field });
  if (most && compare(value, rational(BigInt(most[0]))) > 0) {
    refuse(phrase(most[1], { most: most[0] }), { field });
  }
  return value;
}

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
