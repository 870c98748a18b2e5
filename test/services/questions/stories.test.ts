import * as fc from 'fast-check';

import { explain, modesIn, submitForm, summarySentences } from '@/services/questions';

import { holds } from '../../support/reference';
import { check, decimals, fractions, translatorFor, upTo, written } from '../../support/sums';

test.each([
  [
    { mode: 'putTogether', first: '2.50', second: '1.20' },
    'Altogether: 3.70',
    '2.50 + 1.20 = 3.70',
  ],
  [{ mode: 'putTogether', first: '12', whole: '19' }, 'Other part: 7', '19 − 12 = 7'],
  [{ mode: 'takeAway', first: '4', second: '9' }, 'At the start: 13', '4 + 9 = 13'],
  [{ mode: 'howManyMore', whole: '15', first: '8' }, 'Difference: 7', '15 − 8 = 7'],
  [{ mode: 'equalGroups', first: '5', second: '4' }, 'Altogether: 20', '5 × 4 = 20'],
  [{ mode: 'equalGroups', second: '4', whole: '20' }, 'Groups: 5', '20 ÷ 4 = 5'],
  [{ mode: 'shareOut', whole: '24', first: '5' }, 'Each gets: 4', 'each gets 4.8'],
  [{ mode: 'shareOut', whole: '10', second: '1.5' }, 'People: 6', 'full shares count, so it is 6'],
  [{ mode: 'shareOut', whole: '24', second: '5' }, 'People: 4', 'Left over: 4'],
  [{ mode: 'shareOut', whole: '7.50', first: '2' }, 'Each gets: 3.75', '7.50 ÷ 2 = 3.75'],
  [{ mode: 'equalGroups', second: '4', whole: '22' }, 'Groups: 5', '6 groups'],
])('%j', (question, headline, detail) => {
  const [first, ...rest] = summarySentences(explain(question).summary).map(written);
  expect(first).toBe(headline);
  expect(rest.join()).toContain(detail);
});

test.each([
  [{ mode: 'takeAway', whole: '5' }, 'first', 'Fill in the two numbers'],
  [{ mode: 'takeAway', whole: '5', first: '2', second: '3' }, 'second', 'Clear the box'],
  [{ mode: 'howManyMore', whole: '8', first: '15' }, 'first', '15 is more than 8'],
  [{ mode: 'shareOut', whole: '8', first: '0' }, 'first', 'more than 0'],
])('%j is refused', (question, field, message) => {
  const { refusal } = explain(question);
  expect([refusal.field, written(refusal)]).toEqual([field, expect.stringContaining(message)]);
});

test('part of a person cannot be typed', () => {
  const inputs = { whole: '', first: '1 1/9', second: '3' };
  const { fieldErrors } = submitForm('shareOut', inputs, translatorFor('en'), { places: null });
  expect(written(fieldErrors.first.refusal)).toBe('Use a whole number of people.');
});

test('what is left over is drawn apart, and the steps end with it', () => {
  const { summary, steps } = explain({ mode: 'shareOut', whole: '24', first: '5' });
  const drawn = summary.pictures[0].parts.map(({ share, fill }) => [Math.round(share * 24), fill]);
  expect(drawn).toEqual([...Array(5).fill([4, 'first']), [4, 'second']]);
  expect(written(steps.at(-1).line)).toBe('24 ÷ 5 is 4, with 4 left over');
});

test('whichever number is found, the two smaller ones make the whole', () => {
  const amounts = fc.oneof(upTo(200, 1), decimals, fractions);
  const modes = fc.constantFrom(...modesIn('whichSum'));
  const stories = fc.record({ mode: modes, first: amounts, second: amounts, whole: amounts });
  check(
    fc.property(stories, fc.constantFrom('first', 'second', 'whole'), (story, unknown) => {
      const { ok, result } = explain({ ...story, [unknown]: undefined });
      fc.pre(ok);
      const { first, second, whole } = { ...story, [unknown]: result };
      const sign = /equalGroups|shareOut/.test(story.mode) ? '*' : '+';
      return holds(`${first}${sign}${second}=${whole}`);
    })
  );
});
