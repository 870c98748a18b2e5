import { methodsFor } from '@/services/methods';
import {
  afterEnter,
  afterKey,
  attemptAt,
  hintAbout,
  isFinished,
  keypadFor,
  openTurn,
  slipIn,
  stepTurn,
} from '@/services/methods/letMeTry';
import { asWorking } from '@/services/numbers';
import { explain } from '@/services/questions';
import { FIELD_SIGNS } from '@/types/keys';

import { FAMILIES, generated } from '../../support/families';
import { labelsOn } from '../../support/moveNumbers';

const answerTo = (asked) =>
  explain(typeof asked === 'string' ? { mode: 'sum', text: asked } : asked);

function lastTurn(text) {
  const answer = answerTo(text);
  return stepTurn(answer.steps.at(-1), answer);
}

test.each([
  ['1/2', ['0.5', '.5', '0.50', '1|2', '2|4', '50%']],
  ['10%+5%', ['15%', '15', '0.15']],
  ['2/3', ['2|3', '0.67', '0.6667']],
  ['r2', ['1.41', '1.414']],
  ['1|1|2+1|4', ['1|3|4', '7|4', '1.75']],
  ['100/13*13', ['100', '99.996']],
  ['3-5', ['-2']],
  ['1|2=?|4', ['2']],
])('%s takes any equal form', (sum, forms) => {
  expect(forms.map((typed) => slipIn(typed, lastTurn(sum)))).toEqual(forms.map(() => null));
});

test.each([
  ['52-27', '52', 'swapped'],
  ['52-27', '250', 'tenTimesBig'],
  ['0.3*2', '0.06', 'tenTimesSmall'],
  ['52-27', '26', 'oneOut'],
  ['6+1', '6', 'oneOut'],
  ['10%+5%', '16', 'oneOut'],
  ['52-27', '79', 'otherOperation.add'],
  ['6+3', '18', 'otherOperation.multiply'],
  ['12/3', '9', 'otherOperation.subtract'],
  ['47+38', '75', 'carry'],
  ['478+256', '624', 'carry'],
  ['478+256', '634', 'carry'],
  ['4.7+3.8', '7.5', 'carry'],
  ['27*3', '61', 'carry'],
  ['52-27', '35', 'smallerFromLarger'],
  ['403-178', '375', 'smallerFromLarger'],
  ['3-5', '2', 'sign'],
  ['52-27', '12', 'more'],
  ['52-27', '40', 'less'],
  ['2/3', '0.66', 'more'],
  ['2/3', '0.7', 'less'],
  ['1/8', '0.13', 'less'],
])('%s answered with %s is the slip "%s"', (sum, typed, slip) => {
  expect(hintAbout(typed, lastTurn(sum))).toEqual({
    key: `letMeTry.hint.${slip}`,
    values: { typed },
  });
});

test.each(['', '-', '.', '1|', '1|0'])('"%s" is not checked as a number', (typed) => {
  expect(hintAbout(typed, lastTurn('1/2')).key).toMatch(/empty|unfinished/);
});

const firstAttempt = (text, chosen = {}, language = 'en') =>
  attemptAt({ answer: answerTo(text), methodsOf: (step) => methodsFor(step, language) }, 0, chosen);

const hiddenIn = (turn) =>
  labelsOn(turn.picture).flatMap(({ state, value }) => (state === 'hidden' ? value : []));

test('a division hides its digit in the list of facts too', () => {
  const { list } = openTurn(firstAttempt('864/24')).picture;
  expect(list.slice(1, 4).map(({ fact, times }) => [fact.value, String(times.value)])).toEqual([
    ['2*24=48', '2'],
    ['?*24=72', '?'],
    ['4*24=96', '4'],
  ]);
});

test.each(['en', 'de'])('in %s, a column product has one box for one number', (language) => {
  const attempt = firstAttempt('13*4', { multiply: 'moves.multiplying.name.columns' }, language);
  expect(hiddenIn(openTurn(attempt))).toEqual(['3*4=?']);
});

test.each([
  ['4003-1278', 'moves.adding.columns.notEnough'],
  ['3*?+4=19', 'moves.fractions.balance.subtract'],
])('%s opens at the reason for its first question', (text, key) => {
  const attempt = firstAttempt(text);
  expect(attempt.method.moves[attempt.at].sentence.key).toBe(key);
  expect(afterEnter(attempt, {}).stage).toBe('asking');
});

test('the rule for signs is not skipped', () => {
  expect(firstAttempt('-4*8').at).toBe(0);
});

const SIGN_KEYS = { '-': 'minus', '.': 'point', '|': 'fraction', '%': 'percent' };

test.each(Object.keys(FAMILIES))('each turn in %s can be answered on its keypad', (family) => {
  const answers = [...FAMILIES[family].examples, ...generated(family, 20)]
    .filter((asked) => typeof asked === 'string' || asked.mode)
    .map(answerTo);
  for (const answer of answers.filter(({ steps }) => steps?.length)) {
    let attempt = attemptAt({ answer, methodsOf: methodsFor }, 0, {}, true);
    while (!isFinished(attempt)) {
      const wanted = asWorking(openTurn(attempt)?.answer ?? '', true).replace('~', '');
      if (wanted.length > 30) break;
      const keys = [...wanted].map((sign) => SIGN_KEYS[sign] ?? sign);
      const signs = FIELD_SIGNS[keypadFor(attempt)];
      expect(keys.filter((key) => key.length > 1 && !signs.includes(key))).toEqual([]);
      attempt = afterEnter(keys.reduce(afterKey, attempt), {});
      expect([wanted, attempt.hint]).toEqual([wanted, undefined]);
    }
  }
});

test.each([
  ['5*7', '53', ['3', '5'], '35'],
  ['5*7', '53', ['4', '0'], '40'],
  ['5*7', '36', ['delete', '5'], '35'],
  ['40*20', '8', ['0', '0'], '800'],
  ['2*11', '2', ['2', '2'], '22'],
  ['1|2*1|3', '1|', ['5'], '1|5'],
])('for %s, a checked %s and then %j gives %s', (sum, missed, keys, typed) => {
  const asked = attemptAt({ answer: answerTo(sum), methodsOf: () => [] }, 0, {}, false);
  const tried = [...missed].map((sign) => SIGN_KEYS[sign] ?? sign).reduce(afterKey, asked);
  expect(keys.reduce(afterKey, afterEnter(tried, {})).typed).toBe(typed);
});
