import type { Money } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';

import { centNames } from './currencies';
import { asDecimal } from './displayRounding';
import { CENT_PLACES, moneyIn } from './money';
import { decimalText, parseRational } from './plainForm';
import type { StepRecorder } from './stepRecorder';

export interface RoundedMoney {
  readonly unmarked: Money;
  /** With `~` if the rounding changed it, for where the notes are not seen. */
  readonly marked: Money;
  /** Beside the notes. Whole cents are exactly what is paid, so they need no mark. */
  readonly shown: Money;
  /** For another sum: whole cents as they are paid, and anything else exact. */
  readonly toReuse: string;
  /** Says that it was rounded, if it was. */
  readonly notes: readonly Phrase[];
}

/** Rounds an amount, as a step if that changes it. */
export function roundMoney(recorder: StepRecorder, amount: Money, places: number): RoundedMoney {
  const { exact, currency } = amount;
  const money = moneyIn(currency);
  const unmarked = money(decimalText(parseRational(exact), places));
  const asPaid = { unmarked, shown: unmarked, toReuse: unmarked.exact };
  const marked = money(asDecimal(exact, places));
  if (marked.exact === unmarked.exact) return { ...asPaid, marked, notes: [] };

  const { cent } = centNames(currency);
  const toCent = places === CENT_PLACES;
  const rule = toCent ? phrase('rule.roundToCent', { cent }) : phrase('rule.round', { places });
  recorder.record(rule, amount, unmarked, {
    operation: 'round',
    operands: [exact, String(places)],
  });
  if (toCent) return { ...asPaid, marked, notes: [phrase('workings.roundedToCent', { cent })] };
  const notes = [phrase('workings.rounded', { places })];
  return { unmarked, marked, shown: marked, toReuse: exact, notes };
}
