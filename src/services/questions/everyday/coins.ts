/** Which coins? How to pay a price exactly, and the easy way with its change. */
import { cashField } from '@/services/forms';
import { currencyField } from '@/services/forms/currencyField';
import { exactText, LIMITS, moneyIn, repeated, StepRecorder } from '@/services/numbers';
import type { Currency, Money, Pile } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { easyPayment, fewestPieces, fromCents, inCents, roundForCash } from './cash/counting';
import { type CashAmount, cashPictures, cashRoundingNotes, pileName } from './cash/pictures';

/** "1 note and 2 coins". */
function howMany(piles: readonly Pile[]): Phrase | undefined {
  const [notes, coins] = (['note', 'coin'] as const).map((kind) => {
    const count = piles.reduce((all, pile) => all + (pile.kind === kind ? pile.count : 0), 0);
    return count > 0 ? phrase(`ask.coins.${kind}s`, { count }) : undefined;
  });
  return notes && coins ? phrase('ask.coins.both', { notes, coins }) : (notes ?? coins);
}

function recordTaking(
  recorder: StepRecorder,
  toPay: Money,
  piles: Pile[],
  currency: Currency
): void {
  let left = toPay;
  for (const pile of piles) {
    const rule = phrase('ask.coins.take', { pile: pileName(pile, currency) });
    const taken = moneyIn(currency)(fromCents(pile.count * pile.cents));
    left = recorder.calculate(rule, left, 'subtract', taken);
  }
}

export const coins = defineQuestion({
  mode: 'coins',
  topic: 'everyday',
  group: 'money',
  fields: {
    amount: cashField('field.costs', { most: [LIMITS.cash, 'ask.coins.tooMuch'] }),
    currency: currencyField,
  },
  solve({ amount, currency }, { money }) {
    const price = money(amount.value);
    const cents = inCents(amount.value);
    // Where the shop chooses, the higher amount is sure to be enough.
    const inCash = Math.max(...roundForCash(cents, currency));
    const toPay = money(fromCents(inCash));
    const piles = fewestPieces(inCash, currency);

    const recorder = new StepRecorder();
    if (inCash !== cents) {
      const line = phrase('ask.coins.rounded', { price, result: toPay });
      recorder.record('ask.coins.round', price, toPay, { line });
    }
    recordTaking(recorder, toPay, piles, currency);

    const ways: CashAmount[] = [
      { cents: inCash, label: phrase('ask.coins.exactly', { price: toPay }) },
    ];
    const easy = inCash && easyPayment(inCash, currency);
    if (easy > inCash) {
      const paid = money(fromCents(easy));
      const gap = recorder.calculate(
        phrase('ask.coins.findChange', { paid }),
        paid,
        'subtract',
        toPay
      );
      ways.push(
        { cents: easy, label: phrase('ask.coins.easy', { paid }), isAlternative: true },
        { cents: easy - inCash, label: phrase('ask.coins.change', { gap }) }
      );
    }

    const pieces = howMany(piles);
    const headline = pieces ? phrase('ask.coins.give', { pieces }) : phrase('ask.coins.nothing');
    return {
      result: exactText(amount.value),
      pieces: piles.flatMap((pile) => repeated(exactText(fromCents(pile.cents)), pile.count)),
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.coins.asked', { price }),
        found: pieces ?? headline,
        headlines: [headline],
        notes: cashRoundingNotes(cents, inCash, currency),
        pictures: cashPictures(currency, ...ways),
      },
    };
  },
});
