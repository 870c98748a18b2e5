import * as fc from 'fast-check';

import { measurable, parseIngredient } from '@/services/measures';
import { rational } from '@/services/numbers';
import { explain, summarySentences } from '@/services/questions';
import { UNITS } from '@/types/units';

import { inOneUnit, unitsOf } from '../../support/measures';
import { exactly, roughly } from '../../support/reference';
import { check, decimals, fractions, upTo, written } from '../../support/sums';

const scaled = (serves, cookingFor, ...ingredients) =>
  explain({ mode: 'recipe', serves, cookingFor, ingredients });

/** As docs/maths.md states it. Spoons are in millilitres here. */
function tolerance(unit, size) {
  if (unit === 'item') return 0.5;
  return Math.max(0.05 * size, /^(cup|tb?sp)/.test(unit) ? 0.625 : 0);
}

test('a measurable amount is near enough, and says "about" unless it is exact', () => {
  const amounts = fc.oneof(upTo(6), upTo(1000), decimals, fractions);
  const units = fc.oneof(
    unitsOf('weight', 'volume', 'count'),
    fc.constantFrom('cup', 'tbsp', 'tsp', 'tbspAU', 'cupUS', 'tspUS', 'lb', 'item')
  );
  check(
    fc.property(amounts, units, upTo(24, 1), upTo(12, 1), (measure, unit, serves, eating) => {
      const [{ amount, exact }] = scaled(serves, eating, [`${measure} ${unit}`]).summary.amounts;
      const needed = `${inOneUnit({ measure, unit })}/${serves}*${eating}`;
      if (exact) expect(exactly(inOneUnit(exact))).toBe(exactly(needed));
      if (written(amount) === 'a pinch') return expect(roughly(needed)).toBeLessThan(5 / 16);

      const shown = inOneUnit(amount.values?.amount ?? amount);
      const isRounded = exactly(shown) !== exactly(needed);
      expect([written(amount).startsWith('about'), Boolean(exact)]).toEqual([isRounded, isRounded]);
      const out = Math.abs(roughly(`${shown}-${needed}`));
      expect(out).toBeLessThanOrEqual(tolerance(unit, roughly(needed)));
    }),
    600
  );
});

test.each(['tsp', 'tbspAU', 'tspUS'])(
  'no amount up to a cup and a half of %s is far out',
  (unit) => {
    const each = roughly(inOneUnit({ measure: '1', unit }));
    for (let pieces = 1; (pieces * each) / 7 < 375; pieces++) {
      const { parts } = measurable(rational(BigInt(pieces), 7n), unit);
      const needed = (pieces * each) / 7;
      const out = Math.abs(roughly(parts.map(inOneUnit).join('+')) - needed);
      expect(out).toBeLessThanOrEqual(tolerance(unit, needed));
    }
  }
);

test.each([
  ['6', '4', '250 g', 'about 165 g'],
  ['4', '6', '250 g', '375 g'],
  ['4', '1', '1 kg', '250 g'],
  ['4', '6', '3|4 cupUS', '1 US cup and 2 US tablespoons'],
  ['4', '6', '3|4 cup', 'about 1 cup and 2 tablespoons'],
  ['6', '4', '1 cup', '2/3 cup'],
  ['3', '1', '1 tbsp', '1 teaspoon'],
  ['4', '1', '1 tbspAU', '1 teaspoon'],
  ['1', '25', '2 tsp', '1 cup'],
  ['8', '1', '1|4 tsp', 'a pinch'],
  ['3', '4', '1 lb', 'about 1 lb 5 oz'],
  ['4', '6', '2*400 g', '1 200 g'],
])('from %s to %s people, %s is %s', (serves, eating, amount, needed) => {
  expect(written(scaled(serves, eating, [amount]).summary.headlines[0])).toBe(`You need ${needed}`);
});

test.each(['250 g', '2 lb', '0.75 kg'])('two thirds of %s shows no second amount', (given) => {
  const { pictures, value } = scaled('6', '4', [given]).summary;
  expect(written(pictures[0].says).match(/[\d.]*\d/g)).toEqual(['6', '4']);
  expect([pictures[0].captions, value]).toEqual([undefined, undefined]);
});

test('an amount that is measured just as it was worked out is pictured and passed on', () => {
  const { pictures, value } = scaled('6', '4', ['300 g']).summary;
  expect(written(pictures[0].says)).toContain('200 g');
  expect(value).toEqual({ kind: 'measure', number: '200', unit: 'g' });
});

test('a whole recipe counts its eggs, keeps names as text and says which cup it means', () => {
  const { summary } = scaled(
    '6',
    '4',
    ['250 g', '{{people}}'],
    ['2', 'eggs'],
    ['1 cup', '1|2'],
    ['4 item']
  );
  expect(summarySentences(summary).map(written)).toEqual([
    'You need:',
    ...['{{people}}', 'about 165 g', 'eggs', 'about 1 1/2', '1|2', '2/3 cup'],
    ...['Ingredient 4', 'about 3 items'],
    'If you need part of an egg, beat it first.',
    'Here, 1 cup is 250 ml.',
  ]);
});

test.each([
  ['4', '6', '3|4', '1|1|8', 'You need 1 1/8'],
  ['6', '4', '1', '2|3', 'You need 2/3'],
  ['6', '4', '250', '166|2|3', 'You need about 166.67'],
])('version 1.0 asked %s to %s of %s', (serves, cookingFor, amount, result, headline) => {
  const answer = explain({ mode: 'recipe', serves, cookingFor, amount });
  expect([answer.result, written(answer.summary.headlines[0])]).toEqual([result, headline]);
});

test.each([
  ['250g plain flour', '250g', 'plain flour'],
  ['• 1½ cups of milk', '1 1⁄2 cups', 'milk'],
  ['2 EL\tÖl', '2 EL', 'Öl'],
  ['3 large eggs', '3', 'large eggs'],
  ['2 tomatoes', '2', 'tomatoes'],
  ['Mehl: 250 g', '250 g', 'Mehl'],
  ['butter (100 g)', '100 g', 'butter'],
  ['1 lb 4 oz mince', '1 lb 4 oz', 'mince'],
  ['2 x 400g tins', '2 x 400g', 'tins'],
  ['2 to 3 onions', '2 to 3', 'onions'],
  ['1 pack of yeast', '1', 'pack of yeast'],
  ['1 lb 80% mince', '1 lb', '80% mince'],
  ['Type 405: 250 g', 'Type 405: 250 g', ''],
  ['salt', '', 'salt'],
])('the pasted line %s', (line, ...cells) => {
  expect(parseIngredient(line, UNITS)).toEqual(cells);
});
