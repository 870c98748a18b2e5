import { meaningOf } from '@/services/methods';

test.each([
  ['67', '60 7', '60', '70', 'blocks'],
  ['1402', '1000 400 0 2', '1400', '1500', 'blocks'],
  ['14', '10 4', '10', '20', 'frames'],
  ['0.25', '0 0.2 0.05', '0.2', '0.3', 'square'],
  ['1|3|4', '', '1', '2', 'pies'],
  ['-~3.5', '3 0.5', '-4', '-3', undefined],
  ['0', '0', '-5', '5', 'frames'],
  ['-5', '5', '-10', '0', undefined],
  ['0.3', '0 0.3', '0', '1', 'square'],
])('what %s means', (number, worths, low, high, amount) => {
  const meaning = meaningOf(number);
  expect(meaning.digits.map(({ worth }) => worth).join(' ')).toBe(worths);
  expect(meaning.line).toMatchObject({ low, high });
  expect(meaning.amount?.kind).toBe(amount);
});
