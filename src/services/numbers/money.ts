/** Amounts in the fields of a question, and how money is written and rounded. */
import type { MessageKey } from '@/types/phrase';

import { LIMITS } from './limits';
import { decimalText, exactText, isPlainNumber, placesOf, valueOf } from './plain';
import { compare, type Ratio, ratio } from './ratio';
import { refuse } from './refusing';
import { asDecimal } from './showing';
import { Worksheet } from './worksheet';

export const CENT_PLACES = 2;

export interface AmountRules {
  /** The message for a 0, where 0 is not allowed. */
  readonly zero?: MessageKey;
  readonly most?: readonly [limit: number, message: MessageKey];
}

/** A field's value, refused at that field unless it keeps to the rules. */
export function amountIn(field: string, plain: string, { zero, most }: AmountRules = {}): Ratio {
  if (plain === '') refuse({ key: 'number.empty', field });
  if (plain.length > LIMITS.sumLength) {
    refuse({ key: 'number.tooLong', values: { most: String(LIMITS.typedDigits) }, field });
  }
  if (!isPlainNumber(plain) || plain.endsWith('%')) refuse({ key: 'number.unreadable', field });
  const value = valueOf(plain);
  if (value.top < 0n) refuse({ key: 'number.negative', field });
  if (zero && value.top === 0n) refuse({ key: zero, field });
  if (most && compare(value, ratio(BigInt(most[0]))) > 0) {
    refuse({ key: most[1], values: { most: String(most[0]) }, field });
  }
  return value;
}

/** Exact, with the cents written even when they are 0. */
export const moneyText = (value: Ratio): string =>
  placesOf(value) <= CENT_PLACES ? decimalText(value, CENT_PLACES) : exactText(value);

/** Nobody pays 33⅓, so these steps show a value that does not end as a rounded decimal. */
export const moneySheet = (): Worksheet =>
  new Worksheet(moneyText, (sum) => sum.replace(/\d+(\|\d+)+/g, (fraction) => asDecimal(fraction)));

/** Rounds to the cent, or to the user's fixed places, as a step if that changes the value. */
export function roundMoney(sheet: Worksheet, exact: string, fixed: number | null): string {
  const places = fixed ?? CENT_PLACES;
  const shown = decimalText(valueOf(exact), places);
  if (placesOf(valueOf(exact)) <= places) return shown;
  const rule = places === CENT_PLACES ? 'rule.roundToCent' : 'rule.round';
  return sheet.note(rule, exact, shown, { work: 'round', operands: [exact, String(places)] });
}

/** Rounding to the cent goes unmarked; rounding to fixed places says "about". */
export const markedMoney = (shown: string, exact: Ratio, fixed: number | null): string =>
  fixed === null || compare(valueOf(shown), exact) === 0 ? shown : `~${shown}`;
