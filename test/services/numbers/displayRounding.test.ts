import * as fc from 'fast-check';

import {
  asAnswer,
  asWorking,
  exactText,
  fractionText,
  parseRational,
  rational,
} from '@/services/numbers';

test.each([
  ['0.3', null, '0.3'],
  ['4.50', null, '4.5'],
  ['1|6', null, '~0.1667'],
  ['-2|3', null, '-~0.6667'],
  ['1|30', null, '~0.03333'],
  ['1|3000000', null, '~0.0000003333'],
  ['0.000000000001', null, '0.000000000001'],
  ['0.2345678901234', null, '~0.2346'],
  ['11|23|107', null, '~11.21'],
  ['299999|300000', null, '~1.0000'],
  ['33|1|3%', null, '~33.33%'],
  ['~2', null, '~2'],
  ['~0', null, '~0'],
  ['100', 2, '100.00'],
  ['2.5', 0, '~3'],
  ['-2.5', 0, '-~3'],
  ['1.005', 2, '~1.01'],
  ['-0.001', 2, '~0.00'],
])('%s at %s places shows as %s', (plain, places, shown) => {
  expect(asAnswer(plain, false, places)).toBe(shown);
});

test('a sum typed with fractions is answered in fractions, unless places are fixed', () => {
  expect(asAnswer('-1.75', true, null)).toBe('-1|3|4');
  expect(asAnswer('1|3|4', true, 2)).toBe('1.75');
  expect(asAnswer('~1.41421356', true, null)).toBe('~1.414');
});

test('middle steps keep small fractions and what was typed', () => {
  expect(asWorking('4.50+1|3*1|17', false)).toBe('4.50+1|3*~0.05882');
  expect(asWorking('2|4+1|17', true)).toBe('2|4+1|17');
});

test('exact text reads back as the same value', () => {
  const size = 10n ** 12n;
  fc.assert(
    fc.property(fc.bigInt(-size, size), fc.bigInt(1n, 5000n), (top, bottom) => {
      const value = rational(top, bottom);
      expect(parseRational(exactText(value))).toEqual(value);
      expect(parseRational(fractionText(value))).toEqual(value);
    }),
    { seed: 1, numRuns: 500 }
  );
});
