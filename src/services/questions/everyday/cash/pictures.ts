/** Amounts laid out as notes and coins, with the words that go with them. */
import { listOf, moneyIn } from '@/services/numbers';
import type { Currency, Pile } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';
import type { CashGroup, Picture } from '@/types/pictures';

import { fewestPieces, fromCents, roundForCash } from './counting';

export const pileName = ({ kind, cents, count }: Pile, currency: Currency): Phrase =>
  phrase(`money.pile.${kind}`, { count, value: moneyIn(currency)(fromCents(cents)) });

/** Says what an amount is in cash, if that differs. `drawn` is the one that the coins show. */
export function cashRoundingNotes(cents: number, drawn: number, currency: Currency): Phrase[] {
  if (drawn === cents) return [];
  const money = moneyIn(currency);
  const cash = money(fromCents(drawn));
  const other = roundForCash(cents, currency).find((choice) => choice !== drawn);
  return other === undefined
    ? [phrase('money.inCash', { cash })]
    : [phrase('money.shopChooses', { cash, other: money(fromCents(other)) })];
}

export type CashAmount = Omit<CashGroup, 'piles'> & { readonly cents: number };

/** One picture of all these amounts, each under its label; none if they are all 0. */
export function cashPictures(currency: Currency, ...amounts: readonly CashAmount[]): Picture[] {
  const groups = amounts
    .filter(({ cents }) => cents > 0)
    .map(({ cents, ...group }) => ({ ...group, piles: fewestPieces(cents, currency) }));
  if (groups.length === 0) return [];
  const says = groups
    .map(({ label = phrase('money.asCash'), piles }) =>
      phrase('money.laidOut', {
        label,
        piles: listOf(piles.map((pile) => pileName(pile, currency))),
      })
    )
    .reduce((first, second) => phrase('money.twoSentences', { first, second }));
  return [{ kind: 'cash', currency, groups, says }];
}
