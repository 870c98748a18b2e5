/** Is it enough? The change, or what is missing, is counted up as at a till. */
import { cashField } from '@/services/forms';
import {
  absRational,
  compare,
  exactText,
  gapsIn,
  jumpsThrough,
  minus,
  StepRecorder,
  stopsUpTo,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { barsComparing } from './comparingBars';

export const enough = defineQuestion({
  mode: 'enough',
  topic: 'everyday',
  group: 'money',
  fields: { price: cashField('field.costs'), paid: cashField('field.have') },
  solve({ price: { value: price }, paid: { value: paid } }, { money }) {
    const verdict = (['short', 'exact', 'change'] as const)[compare(paid, price) + 1];
    const stops = verdict === 'short' ? stopsUpTo(paid, price) : stopsUpTo(price, paid);
    const jumps = gapsIn(stops).map(money);
    const gap = money(absRational(minus(paid, price)));

    const recorder = new StepRecorder();
    jumps.forEach((jump, at) => {
      const rule = phrase('ask.enough.countUp', { jump, to: money(stops[at + 1]) });
      recorder.calculate(rule, money(stops[at]), 'add', jump);
    });
    if (jumps.length > 1)
      recorder.record('rule.addJumps', jumps.map((jump) => jump.money).join('+'), gap);

    const values = { price: money(price), paid: money(paid), gap };
    const detail = phrase(`ask.enough.${verdict}`, values);
    const bars = barsComparing(
      [phrase('ask.enough.costs', values), price],
      [phrase('ask.enough.have', values), paid]
    );
    return {
      result: exactText(minus(paid, price)),
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.enough.asked', values),
        found: detail,
        headlines: [phrase(verdict === 'short' ? 'ask.enough.no' : 'ask.enough.yes'), detail],
        headlineNumber: verdict === 'exact' ? undefined : gap,
        pictures: verdict === 'exact' ? [bars] : [bars, jumpsThrough(stops, money)],
        value: { kind: 'money', number: gap.exact },
      },
    };
  },
});
