/** Generates every kind of question that `explain` takes. A new form is covered by its fields. */
import * as fc from 'fast-check';

import { checkField } from '@/services/forms';
import { QUESTIONS } from '@/services/questions';
import { SHIFT_FIELD } from '@/services/questions/everyday/shiftField';
import { CURRENCY_CODES } from '@/types/money';

import { dates } from './calendar';
import { decimals, fractions, joined, numbers, operators, roots, sums, upTo } from './sums';

const maybe = (text) => fc.constantFrom('', '', text);
const signed = joined(maybe('-'), fc.oneof(numbers, numbers, upTo(2), joined(fractions, '%')));
const exponents = fc.constantFrom(
  '0',
  '1',
  '2',
  '3',
  '-2',
  '0.5',
  '1|2',
  '(1/3)',
  '2|3',
  '1.5',
  '-0.5',
  '50%',
  '60'
);
const powers = joined('(', signed, ')^', exponents);
const hugeOrTiny = joined('10^', maybe('-'), upTo(45));
const hidden = fc.oneof(
  joined(maybe('-'), '?', operators, signed),
  joined(signed, operators, '?'),
  joined('?|', upTo(12, 1)),
  joined(signed, operators, '(?', operators, fc.oneof(signed, powers, roots), ')')
);

export const sumQuestions = fc
  .oneof(
    sums,
    joined(signed, operators, signed),
    joined(maybe('-'), '(', signed, operators, signed, ')'),
    powers,
    roots,
    joined(roots, operators, fc.oneof(signed, roots)),
    joined(powers, operators, fc.oneof(signed, powers)),
    joined(hugeOrTiny, operators, powers, operators, hugeOrTiny),
    fc.tuple(hugeOrTiny, powers).map(([big, power]) => `${big}+${power}-${big}`),
    joined(hidden, '=', signed),
    joined(signed, '=', hidden)
  )
  .map((text) => ({ mode: 'sum', text }));

const padded = (most) => upTo(most).map((digits) => digits.padStart(2, '0'));
const prices = joined(upTo(200), '.', padded(99));
const minutes = fc.oneof(fc.nat(70), fc.nat(900), fc.nat(20_000));

const weightUnits = fc.constantFrom('g', 'kg', 'oz', 'lb');
const zeros = fc.nat(12).map((count) => '0'.repeat(count));

/** What a signed field takes: every kind of number, from huge to tiny. */
export const anyNumber = joined(
  maybe('-'),
  fc.oneof(
    numbers,
    fractions,
    joined('0.', upTo(99)),
    joined(upTo(999), '|', upTo(999, 1)),
    joined(fractions, '%'),
    joined(upTo(9, 1), zeros, upTo(99)),
    joined(upTo(1), '.', zeros, upTo(999))
  )
);

/** What a question can hold for each kind of field. */
const SAVED_VALUES = {
  number: fc.oneof(
    upTo(12),
    upTo(100),
    upTo(1000),
    prices,
    joined(prices, upTo(9)),
    decimals,
    fractions
  ),
  time: joined(padded(23), ':', padded(59)),
  currency: fc.constantFrom(...CURRENCY_CODES),
  tip: fc.oneof(prices, joined(upTo(30), '%')),
  date: dates,
  onOrBack: fc.oneof(...[14, 70, 900, 40_000].map((max) => fc.integer({ min: -max, max }))),
  measure: fc.oneof(upTo(12), upTo(1000), decimals, fractions),
  unit: weightUnits,
  unitOf: weightUnits,
  switch: fc.boolean(),
  choice: fc.integer({ min: -4, max: 4 }),
  duration: fc.oneof(
    minutes,
    fc.nat(4000).map((hundredths) => (hundredths * 6) / 10)
  ),
  name: fc.constantFrom('flour', 'kūmara', '$&', '1|2', 'Äpfel 🍎'),
};

const { time, duration } = SAVED_VALUES;
const shifts = fc.oneof(duration, fc.tuple(time, time), fc.tuple(time, time, fc.nat(90)));

/** The same for those that hold other fields. */
const SAVED_AROUND = {
  measure: ({ unitField }) =>
    joined(
      SAVED_VALUES.measure,
      unitField ? '' : fc.constantFrom('', ' g', ' cup', ' tspUS', ' item')
    ),
  optional: ({ inner }) => fc.option(savedValuesFor(inner), { nil: undefined }),
  group: ({ fields }) =>
    fc
      .tuple(...Object.values(fields).map(savedValuesFor))
      .map((cells) => cells.map((cell) => cell ?? null)),
  list: ({ row }) => fc.array(savedValuesFor(row), { minLength: 1, maxLength: 4 }),
};

function valuesFor({ schema, use, kind }) {
  if (schema.type === 'enum') return fc.constantFrom(...schema.options);
  return use === 'signed' ? anyNumber : SAVED_VALUES[kind];
}

function accepts(field, saved) {
  return field.schema.safeParse(saved).success && checkField(field, saved).ok;
}

function savedValuesFor(field) {
  const values =
    field === SHIFT_FIELD ? shifts : (SAVED_AROUND[field.kind]?.(field) ?? valuesFor(field));
  return values.filter((saved) => accepts(field, saved));
}

export function questionsFor({ mode, fields, holdsMoney }) {
  const values = Object.entries(fields).map(([name, field]) => [name, savedValuesFor(field)]);
  const inCurrency = holdsMoney && { currency: fc.constantFrom(undefined, ...CURRENCY_CODES) };
  return fc.record({ mode: fc.constant(mode), ...inCurrency, ...Object.fromEntries(values) });
}

export const anyQuestion = fc.oneof(sumQuestions, fc.oneof(...QUESTIONS.map(questionsFor)));
