import * as fc from 'fast-check';

import { decimals, joined, signed, upTo, wholes } from '../sums';

export const examples = [
  ...['6+3', '8+5', '7+8', '13+4', '13-5', '800+500', '1-0.3', '199+1', '7+0'],
  ...['52-27', '47+38', '83-29', '20-13.45', '4003-1278', '678+457', '12.75+8.6'],
  ...['52+-27', '3-8', '-3-5', '178-403', '-(-5)', '5--2', '98765+5000'],
  { mode: 'addTax', amount: '9.75', rate: '15' },
];

const sumOf = (number) => joined(number, fc.constantFrom('+', '-'), number);

export const questions = fc.oneof(
  sumOf(upTo(20)),
  sumOf(upTo(100)),
  sumOf(wholes),
  sumOf(fc.oneof(upTo(100), decimals)),
  sumOf(signed(fc.oneof(wholes, decimals)))
);
