/** Shorthands and generators for tests of the maths. */
import * as fc from 'fast-check';

import { createTranslator } from '@/i18n';
import { explain } from '@/services/questions';

export const sum = (text) => explain({ mode: 'sum', text });

export const check = (property, numRuns = 1000) => fc.assert(property, { seed: 2027, numRuns });

export const translatorFor = (language, more = {}) =>
  createTranslator({
    language,
    decimalSeparator: 'point',
    signs: 'cross',
    uses24Hours: true,
    keyLabels: [],
    today: '2027-01-07',
    ...more,
  });

export const TRANSLATORS = [
  translatorFor('en', { uses24Hours: false }),
  translatorFor('mi'),
  translatorFor('de', { decimalSeparator: 'comma', signs: 'dot' }),
];

/** As English text, with ordinary spaces. */
export const written = (value) => translatorFor('en').toFigures(value).replace(/\s/g, ' ');

/** A copy in which each amount of money is just its figures. */
export const withBareAmounts = (value) =>
  JSON.parse(JSON.stringify(value), (_, part) => part?.money ?? part);

export const upTo = (most, least = 0) => fc.integer({ min: least, max: most }).map(String);
export const joined = (...parts) =>
  fc
    .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
    .map((texts) => texts.join(''));

export const signed = (number) => joined(fc.constantFrom('', '-'), number);

export const wholes = fc.oneof(
  upTo(12),
  upTo(100),
  upTo(9999),
  joined(upTo(99, 1), fc.constantFrom('0', '00'))
);
export const decimals = joined(upTo(300), '.', fc.constantFrom('', '0'), upTo(99));
export const fractions = fc.oneof(
  joined(upTo(15), '|', upTo(15, 1)),
  joined(upTo(9), '|', upTo(9), '|', upTo(12, 1))
);
export const numbers = fc.oneof(
  upTo(12),
  upTo(9999),
  decimals,
  fractions,
  joined(fc.oneof(upTo(120), decimals), '%')
);
export const operators = fc.constantFrom('+', '-', '*', '/');

/** Their roots are exact, so a sum that holds them can be checked to the last digit. */
const squares = fc
  .tuple(fc.nat(40), fc.constantFrom('', '', '%', '|9', '|100'))
  .map(([side, ending]) => `${side * side}${ending}`);
export const roots = joined(fc.constantFrom('r', 'r', 'r', 'rr', 'r-'), fc.oneof(squares, numbers));

export const { sums } = fc.letrec((tie) => ({
  single: fc.oneof({ maxDepth: 3 }, numbers, numbers, joined('(', tie('sums'), ')')),
  term: joined(
    fc.constantFrom('', '', '', '-'),
    fc.oneof(
      { arbitrary: tie('single'), weight: 12 },
      joined('r', squares),
      joined('r', tie('single'))
    ),
    fc.constantFrom('', '', '', '', '', '^2', '^-1', '^0')
  ),
  sums: fc.oneof(
    tie('term'),
    joined(tie('term'), operators, tie('term')),
    joined(tie('term'), operators, tie('term'), operators, numbers)
  ),
}));
