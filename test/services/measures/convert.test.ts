import * as fc from 'fast-check';

import { offersMethod } from '@/services/methods';
import { changeIn, explain, summarySentences } from '@/services/questions';
import { UNITS } from '@/types/units';

import { inOneUnit, SIZES, sizes, twoUnitsOf } from '../../support/measures';
import { exactly } from '../../support/reference';
import { faultsInAnswer, faultsInSteps } from '../../support/statements';
import { check, decimals, signed, written } from '../../support/sums';

const convert = (amount, from, to) => explain({ mode: 'convert', amount, from, to });
const asking = (text) => convert(...text.split(' '));
const anyTwoUnits = twoUnitsOf('weight', 'length', 'volume', 'volume', 'time', 'temperature');

test('every pair of units agrees with the second table', () => {
  const kinds = Object.values(SIZES).map(Object.keys);
  expect(kinds.flat().sort()).toEqual([...UNITS].sort());
  for (const [from, to] of kinds.flatMap((units) => units.flatMap((a) => units.map((b) => [a, b]))))
    expect(exactly(inOneUnit({ measure: convert('7.3', from, to).result, unit: to }))).toBe(
      exactly(inOneUnit({ measure: '7.3', unit: from }))
    );
});

test('converting there and back is exact', () => {
  check(
    fc.property(sizes, anyTwoUnits, (amount, [from, to]) => {
      const back = convert(convert(amount, from, to).result, to, from);
      expect(exactly(back.result)).toBe(exactly(amount));
    }),
    500
  );
});

test('all that is shown or said for a conversion is true', () => {
  const cases = fc.oneof(
    { arbitrary: fc.tuple(sizes, anyTwoUnits), weight: 5 },
    fc.tuple(signed(decimals), twoUnitsOf('temperature'))
  );
  check(
    fc.property(cases, ([amount, [from, to]]) => {
      const question = { mode: 'convert', amount, from, to };
      const answer = explain(question);
      fc.pre(answer.ok);
      expect(faultsInAnswer(question, answer, null)).toEqual([]);
      expect(faultsInSteps(question, answer)).toEqual([]);
    }),
    70
  );
});

test.each([
  ['1250 g kg', '1.25', 'That is 1.25 kg', 'digits'],
  ['1234.5 mm m', '1.2345', 'That is 1.2345 m', 'digits'],
  ['8 oz g', '226.796185', 'That is about 226.80 g', 'doubleLine'],
  [
    '170 cm ft',
    '5|220|381',
    'That is about 5 feet 7 inches; You can also say about 5.577 feet.',
    'doubleLine',
  ],
  ['182.5 cm ft', '5|1505|1524', 'That is about 6 feet', 'doubleLine'],
  ['100 min h', '1|2|3', 'That is 1 h 40 min', 'doubleLine'],
  ['5|7|12 ft cm', '170.18', 'That is 170.18 cm', 'doubleLine'],
  ['6*330 ml l', '1.98', 'That is 1.98 L', 'digits'],
  ['-40 C F', '-40', 'That is −40 °F', 'doubleLine'],
  ['-459.67 F C', '-273.15', 'That is −273.15 °C', 'doubleLine'],
  ['2 cup ml', '500', 'Here, 1 cup is 250 ml.', 'doubleLine'],
  ['2 tbspAU ml', '40', 'Here, 1 Australian tablespoon is 20 ml.', 'doubleLine'],
  ['1 pintUS ml', '473.176473', 'Here, 1 US pint is about 473.18 ml.', 'doubleLine'],
  ['280 ml cup', '1.12', 'That is 1 cup and 2 tablespoons', 'doubleLine'],
])('%s is %s', (text, result, sentences, picture) => {
  const answer = asking(text);
  expect(answer.result).toBe(result);
  expect(summarySentences(answer.summary).map(written).join('; ')).toContain(sentences);
  expect(answer.summary.pictures).toMatchObject([{ kind: picture }]);
  expect(answer.steps.filter((step) => !offersMethod(step))).toEqual([]);
});

test.each([
  ['5|7|12 ft cm', '5 × 12 = 60; 60 + 7 = 67; 67 × 2.54 = 170.18'],
  ['135 min h', '135 ÷ 60 = 2.25; 0.25 × 60 = 15'],
  ['212 F C', '212 − 32 = 180; 180 ÷ 1.8 = 100'],
  ['3 cup tbsp', '3 × 250 = 750; 750 ÷ 15 = 50'],
])('the steps of %s are %s', (text, steps) => {
  const changes = asking(text).steps.flatMap((step) => changeIn(step, false));
  expect(changes.map(written).join('; ')).toBe(steps);
});

test.each([
  ['1 kg ml', 'to', 'One is a weight and the other a volume.'],
  ['-273.16 C F', 'amount', 'Nothing can be colder than −273.15 °C.'],
  ['-460 F C', 'amount', 'Nothing can be colder than −459.67 °F.'],
  ['-1 m cm', 'amount', '0 or more'],
  ['1 constructor cm', 'from', 'Choose a unit'],
  ['1 m', 'to', 'Choose a unit'],
  ['x m cm', 'amount', "can't be read"],
  ['--5 C F', 'amount', '0 or more'],
])('%s is refused at %s', (text, field, message) => {
  const { refusal } = asking(text);
  expect(refusal.field).toBe(field);
  expect(written(refusal)).toContain(message);
});

test.each([
  ['350 F C', 'On an oven, use 180 °C.'],
  ['425 F C', 'On an oven, use 220 °C.'],
  ['200 C F', 'On an oven, use 400 °F.'],
  ['500 F C', ''],
  ['100 C F', ''],
  ['101 F C', ''],
  ['30 min h', ''],
  ['20 cm ft', 'You can also say about 8 inches.'],
])('the note for %s is "%s"', (text, note) => {
  expect(asking(text).summary.notes.map(written).join()).toBe(note);
});
