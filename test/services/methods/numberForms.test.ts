import * as fc from 'fast-check';

import { formsOf, meaningOf, spokenGroupsOf } from '@/services/methods';

import { anyNumber } from '../../support/questions';
import { exactly, holds } from '../../support/reference';
import { check, sum } from '../../support/sums';

test.each([
  ['0.25', '[0.25] 1|4 25%'],
  ['3.70', '[3.70] 3|7|10 370%'],
  ['2|4', '0.5 [2|4] 50%'],
  ['-12.5%', '-0.125 -1|8 [-12.5%]'],
  ['3', '[3] 3|1 300%'],
])('%s is also %s', (number, all) => {
  const forms = formsOf(number).map(({ shown, given }) => (given ? `[${shown}]` : shown));
  expect(forms.join(' ')).toBe(all);
});

test('a value that is not exact is shortened, and is never a fraction', () => {
  expect(formsOf(sum('0.5^0.5').result)).toMatchObject([{ shown: '~0.7071' }, { name: 'percent' }]);
});

test('every form is the same number, lies inside its line, and is read out whole', () => {
  const property = fc.property(anyNumber, (number) => {
    for (const { shown, exact } of formsOf(number)) {
      expect(exactly(exact)).toBe(exactly(number));
      const { low, high } = meaningOf(shown).line;
      const claims = [`${number}=${shown}`, `${low}<${shown}`, `${shown}<${high}`];
      expect(claims.filter((claim) => !holds(claim))).toEqual([]);
      const groups = spokenGroupsOf(shown).map(({ written }) => written || '|');
      expect(groups.join('')).toBe(shown.replace('-~', '~-'));
      expect(groups.filter((group) => group.length > 3)).toEqual([]);
    }
  });
  check(property, 300);
});
