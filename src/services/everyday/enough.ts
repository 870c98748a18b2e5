/** Is it enough? The change, or what is missing, is counted up as at a till. */
import {
  compare,
  exactText,
  gapsIn,
  jumpsThrough,
  minus,
  moneySheet,
  moneyText,
  stopsUpTo,
  unsigned,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { barsComparing } from './comparing';
import { cashIn } from './fields';

export function countChange(question: QuestionOfMode<'enough'>): Explained {
  const price = cashIn('price', question.price);
  const paid = cashIn('paid', question.paid);
  const verdict = (['short', 'exact', 'change'] as const)[compare(paid, price) + 1];
  const stops = verdict === 'short' ? stopsUpTo(paid, price) : stopsUpTo(price, paid);
  const jumps = gapsIn(stops).map(moneyText);
  const gap = moneyText(unsigned(minus(paid, price)));

  const sheet = moneySheet();
  jumps.forEach((jump, at) => {
    const rule: Phrase = {
      key: 'ask.enough.countUp',
      values: { jump, to: moneyText(stops[at + 1]) },
    };
    sheet.work(rule, moneyText(stops[at]), 'add', jump);
  });
  if (jumps.length > 1) sheet.note('rule.addJumps', jumps.join('+'), gap);

  const values = { price: moneyText(price), paid: moneyText(paid), gap };
  const detail: Phrase = { key: `ask.enough.${verdict}`, values };
  const bars = barsComparing(
    [{ key: 'ask.enough.costs', values }, price],
    [{ key: 'ask.enough.have', values }, paid]
  );
  return {
    ok: true,
    kind: 'everyday',
    result: exactText(minus(paid, price)),
    steps: sheet.steps,
    summary: {
      asked: { key: 'ask.enough.asked', values },
      found: detail,
      headlines: [{ key: verdict === 'short' ? 'ask.enough.no' : 'ask.enough.yes' }, detail],
      pictures: verdict === 'exact' ? [bars] : [bars, jumpsThrough(stops, moneyText)],
      reusableValue: gap,
    },
  };
}
