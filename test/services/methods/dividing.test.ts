import * as fc from 'fast-check';

import { methodsFor, roughEstimateFor } from '@/services/methods';
import { asWorking } from '@/services/numbers';
import { answerInForm } from '@/services/questions';

import { stepsOf } from '../../support/families';
import { roughly } from '../../support/reference';
import {
  check,
  decimals,
  operators,
  sum,
  translatorFor,
  upTo,
  wholes,
  written,
} from '../../support/sums';

const methodsOf = (text, form) => methodsFor(stepsOf({ text, form })[0]);
const nameOf = ({ name }) => name.split('.').at(-1);
const factsOf = ({ moves }) => moves.flatMap(({ fact }) => fact ?? []).join(' ');

test.each([
  ['12/3', 'share', '3*2=6 3*2=6 12/3=4'],
  ['20/4', 'share', '4*2=8 4*2=8 4*1=4 20/4=5'],
  ['6/3', 'share', '3*1=3 3*1=3 6/3=2'],
  ['7/2', 'share', '2*2=4 2*1=2 1/2=0.5 7/2=3.5'],
  ['56/7', 'times', '5*7=35 8*7=56 56/7=8'],
  ['120/4', 'place', '12/4=3 120/4=30'],
  ['156/12', 'chunks', '10*12=120 156-120=36 3*12=36 36-36=0 10+3=13'],
  ['725/5', 'short', '1*5=5 7-5=2 4*5=20 22-20=2 5*5=25 725/5=145'],
  ['7200/3', 'short', '2*3=6 7-6=1 4*3=12 7200/3=2400'],
  ['864/24', 'long', '3*24=72 86-72=14 6*24=144 144-144=0 864/24=36'],
  ['560/70', 'times', '560/70=56/7 5*7=35 8*7=56 560/70=8'],
  ['0/5', 'zero', '0/5=0'],
  ['347/1', 'one', '347/1=347'],
  ['48/48', 'itself', '48/48=1'],
])('%s starts with %s: %s', (text, name, facts) => {
  const [best] = methodsOf(text);
  expect([nameOf(best), factsOf(best)]).toEqual([name, facts]);
});

test('864 ÷ 24 stands beside the facts of 24, and its chunks say what they are', () => {
  const [long, chunks] = methodsOf('864/24');
  const marked = ({ picture }) =>
    picture.list.flatMap(({ state, fact }) => (state === 'absent' ? [] : fact.value));
  expect(marked(long.moves[1])).toEqual(['3*24=72']);
  expect(marked(long.moves[1].turn)).toEqual([]);
  const labels = chunks.moves.at(-1).picture.chunks.map(({ lots }) => written(lots.value));
  expect(labels).toEqual(['30 lots of 24', '6 lots of 24']);
});

test('1 ÷ 7 shows the next digit before it rounds', () => {
  const { fact, sentence } = methodsOf('1/7')[0].moves.at(-1);
  expect([fact, written(sentence)]).toEqual([
    '0.14285=~0.1429',
    'The extra digit is 5 or more, so round up.',
  ]);
});

test('what is left over is never scaled away', () => {
  const endings = methodsOf('2500/40', 'leftOver').map(({ moves }) =>
    written(moves.at(-1).sentence)
  );
  expect(endings).toEqual(Array(2).fill('2 500 ÷ 40 is 62, with 20 left over.'));
});

test('a division ends as its answer is shown, in every form', () => {
  const divisor = fc.oneof(upTo(12, 1), upTo(9999, 1));
  check(
    fc.property(fc.oneof(wholes, decimals), divisor, (a, b) => {
      const text = `${a}/${b}`;
      const { forms } = answerInForm(sum(text), { places: null });
      for (const chosen of forms.filter((form) => form !== 'percent')) {
        const { value } = answerInForm(sum(text), { places: null, chosen });
        const shown = value.values
          ? `${value.values.whole}+${value.values.left}/${b}`
          : asWorking(value, true);
        for (const { result } of methodsOf(text, chosen)) expect(result).toBe(shown);
      }
    }),
    200
  );
});

test('the digits above a written division are those of its answer', () => {
  check(
    fc.property(upTo(99999, 1), upTo(999, 2), (a, b) => {
      for (const { moves } of methodsOf(`${a}/${b}`)) {
        const { kind, quotient, stages, wholeColumns } = moves.at(-1).picture;
        if (kind !== 'division') continue;
        const places = BigInt(stages.at(-1).column + 1 - wholeColumns);
        const digits = quotient.map(({ value }) => value).join('');
        expect(digits.replace(/^0+/, '')).toBe(String((BigInt(a) * 10n ** places) / BigInt(b)));
      }
    }),
    200
  );
});

describe('a size check', () => {
  const checkOf = (text) => roughEstimateFor(stepsOf(text)[0])?.values;

  test.each([
    ['187/12', '180/12'],
    ['725/5', '750/5'],
    ['58/7', '56/7'],
    ['19.7*5.2', '20*5'],
    ['-19.7*5.2', '-20*5'],
    ['4003-1278', '4000-1300'],
    ['198+305', '200+300'],
    ...['56/7', '3/4', '864/24', '7*6', '52-27', '1003-998', '10%+125%'].map((text) => [
      text,
      undefined,
    ]),
  ])('of %s is %s', (text, rough) => {
    expect(checkOf(text)?.rough).toBe(rough);
  });

  test('is never more than a tenth out', () => {
    const number = fc.oneof(upTo(9999, 1), decimals.filter(Number));
    check(
      fc.property(number, operators, number, (a, sign, b) => {
        const values = checkOf(a + sign + b);
        fc.pre(values !== undefined);
        expect(Math.abs(values.result / roughly(a + sign + b) - 1)).toBeLessThan(0.1001);
      }),
      300
    );
  });
});

test('German brings no digit down where the dividend has none left', () => {
  const { toFigures } = translatorFor('de');
  const [{ moves }] = methodsFor(stepsOf('7/8')[0], 'de');
  const sentences = moves.map(({ sentence }) => toFigures(sentence)).join();
  expect(sentences).toContain('Hänge eine Null an.');
  expect(sentences).not.toContain('herunter');
});

test('a division that is drawn with easier numbers says so from its first move', () => {
  const [{ picture }] = methodsOf('630/90')[0].moves;
  expect(picture.notes.flatMap(({ value }) => value ?? [])).toEqual(['630/90=63/9']);
});
