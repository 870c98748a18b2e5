import { parseTypedNumber } from '@/services/numbers';

describe.each(['point', 'comma'])('with the %s setting', (separator) => {
  test.each([
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1 234,5', '1234.5'],
    ['1\u202f234\u00a0567', '1234567'],
    ["1'234.5", '1234.5'],
    ['1,234,567', '1234567'],
    ['1.234.567', '1234567'],
    ['1,23,456', '123456'],
    ['$79.99', '79.99'],
    ['NZ$ 79.99', '79.99'],
    ['79,99 €', '79.99'],
    ['79,99EUR', '79.99'],
    ['5,- €', '5'],
    ['15 %', '15'],
    ['.5', '0.5'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['1e5', '100000'],
    ['3 / 4', '3|4'],
    ['1-1/2', '1|1|2'],
    ['1 109/132', '1|109|132'],
    ['0.011', '0.011'],
    ['0,011', '0.011'],
    ['1234,567', '1234.567'],
    ['½', '1|2'],
    ['1½', '1|1|2'],
    ['2 3/4', '2|3|4'],
    ['  79 . 99 ', '79.99'],
    ['\u200e−3', '-3'],
    ['-$3', '-3'],
    ['-0', '0'],
    ['１２', '12'],
  ])('%j is %s', (typed, plain) => {
    expect(parseTypedNumber(typed, separator)).toMatchObject({ ok: true, value: plain });
  });

  test.each([
    ['5€50', '5.50'],
    ['5 Euro 05', '5.05'],
    ['50p', '0.50'],
    ['5 ct', '0.05'],
    ['149.9p', '1.499'],
    ['£1.50p', '1.50'],
  ])('the price %j is %s', (typed, plain) => {
    expect(parseTypedNumber(typed, separator, true)).toEqual({ ok: true, value: plain });
  });

  test.each([
    ['4, 12', ['4.12', '4', '12']],
    ['1.50p', ['1.50', '0.015']],
  ])('the price %j is a question', (typed, mends) => {
    expect(parseTypedNumber(typed, separator, true)).toMatchObject({ ok: false, mends });
  });

  test.each([
    ['', 'empty'],
    ['.', 'unreadable'],
    ['$', 'unreadable'],
    ['abc', 'unreadable'],
    ['2c', 'hasUnit'],
    ['12.\n5', 'unreadable'],
    ['500g', 'hasUnit'],
    ['$1,299', 'ambiguous'],
    ['5²', 'unreadable'],
    ['½5', 'unreadable'],
    ['1 000/4', 'unreadable'],
    ['12 34', 'unreadable'],
    ['1.2.3', 'unreadable'],
    ['1,23.4', 'unreadable'],
    ['1/0', 'zeroBottom'],
    ['9'.repeat(31), 'tooLong'],
  ])('%j is refused as %s', (typed, fault) => {
    expect(parseTypedNumber(typed, separator).refusal.key).toBe(`number.${fault}`);
  });
});

test.each([
  ['1,234', 'point', 'comma'],
  ['1.234', 'comma', 'point'],
])('%s is ambiguous with the %s setting only', (typed, other, own) => {
  expect(parseTypedNumber(typed, other)).toMatchObject({ ok: false, mends: ['1234', '1.234'] });
  expect(parseTypedNumber(typed, own)).toMatchObject({ ok: true, value: '1.234' });
});
