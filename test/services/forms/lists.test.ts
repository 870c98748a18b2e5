import * as fc from 'fast-check';

import {
  cashField,
  durationField,
  groupField,
  listField,
  nameField,
  optionalField,
  parseField,
  pastedRows,
  runningTotalsFor,
  withLinesRestored,
} from '@/services/forms';
import { exactText } from '@/services/numbers';

import { check, translatorFor, upTo, written } from '../../support/sums';

const format = translatorFor('en');
const price = cashField('field.price');
const prices = listField('field.price', price, {
  runningTotal: { amountOf: ({ value }) => value, shown: exactText },
});
function totals(rows) {
  const totalAt = runningTotalsFor(prices, format)(rows);
  const all = rows.map((_, at) => totalAt(at) && exactText(totalAt(at)));
  return all.slice(0, all.findLastIndex(Boolean) + 1);
}

describe('a pasted column', () => {
  test.each([
    ['4.50\n12.99', ['4.50', '12.99']],
    ['100\r\n200\r\n', ['100', '200']],
    ['1 200\n\n3 1/2', ['1 200', '3 1/2']],
    ['1\t2\t3', ['1', '2', '3']],
    ['Milk 2L   $4.50\nBread\t3.20', ['$4.50', '3.20']],
    ['Milch 1,29 A\nÄpfel 2,50 €', ['1,29', '2,50 €']],
    ['Test 1\t85\nTest 2\t90', ['85', '90']],
    ['Monday -3\nTuesday: 4', ['-3', '4']],
    ['Milk\t4.50', ['4.50']],
    ['Milk 4.50\nTOTAL 4.50\nVisa 4.50', ['4.50', 'TOTAL 4.50', 'Visa 4.50']],
  ])('%j gives %j', (text, rows) => {
    expect(pastedRows(price, text, format).rows).toEqual(rows);
  });

  test.each([
    'Price',
    'TV 1 200',
    '2 x 3.50',
    'Eggs 2 @ 3.50',
    'Milk - 4.50',
    'Discount 1.00',
    'Was 5.00 now 4.00',
    '100\t200',
    'Milk\t2\t4.50',
  ])('the line %j gets a message, and no amount is guessed', (line) => {
    const { rows } = pastedRows(price, `1\n${line}`, format);
    expect(parseField(prices, rows, format).within.at).toBe(1);
  });

  test('goes into the box that it was pasted in, and further cells into the next', () => {
    const pasted = (input) => pastedRows(durationField('field.length'), input, format).rows;
    expect(pasted({ hours: '2', minutes: '30\n45' })).toEqual([
      { hours: '2', minutes: '30' },
      { hours: '', minutes: '45' },
    ]);
    expect(pasted({ hours: '1\t5\n\t45', minutes: '' })).toEqual([
      { hours: '1', minutes: '5' },
      { hours: '', minutes: '45' },
    ]);
  });

  test('is never joined, however the box flattens it and whatever the box held', () => {
    const column = fc.array(upTo(999), { minLength: 2, maxLength: 5 });
    const [breaks, held] = [fc.constantFrom('\n', '\r\n', '\r'), fc.constantFrom('', '7')];
    check(
      fc.property(column, breaks, held, (numbers, lineBreak, before) => {
        const flat = before + numbers.join(' ');
        const restored = withLinesRestored(before, flat, numbers.join(lineBreak));
        expect(pastedRows(price, restored, format).rows).toEqual([before || [], numbers].flat());
        expect([
          parseField(price, restored, format).ok,
          parseField(prices, [flat], format).ok,
        ]).toEqual([false, false]);
      }),
      200
    );
  });
});

test('a running total is the sum of the cents so far', () => {
  check(
    fc.property(fc.array(fc.nat(99_999), { minLength: 2, maxLength: 50 }), (cents) => {
      let sum = 0;
      const expected = cents.map((each) => String((sum += each) / 100));
      expect(totals(cents.map((each) => (each / 100).toFixed(2)))).toEqual([
        undefined,
        ...expected.slice(1),
      ]);
    }),
    100
  );
});

test('it passes over a blank row, and stops at one that cannot be read', () => {
  expect(totals(['1', '', '2', '3..', '4'])).toEqual([undefined, undefined, '3']);
});

describe('a row of several fields', () => {
  const item = groupField('field.part', {
    name: optionalField(nameField('field.part')),
    price,
    tip: optionalField(price, 'time.addRow'),
  });

  test.each([
    ['', [null, '2']],
    [' 100 200 ', ['100 200', '2']],
  ])('with the name %j is saved as %j, and reads back', (name, saved) => {
    const { value } = parseField(
      listField('field.part', item, {}),
      [{ ...item.blank, name, price: '2' }],
      format
    );
    expect(value).toEqual([saved]);
    expect(item.check(item.schema.parse(saved))).toMatchObject({
      name: name.trim() || undefined,
      price: { text: '2' },
      tip: undefined,
    });
  });

  test('gives its message to the field that it is about', () => {
    const { within } = parseField(item, { ...item.blank, name: 'ā'.repeat(31) }, format);
    expect([within.at, written(within.error.refusal)]).toEqual([
      'name',
      'A name can have up to 30 characters. Make it shorter.',
    ]);
  });
});
