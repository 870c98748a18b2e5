import * as fc from 'fast-check';

import { decimals, joined, signed, upTo, wholes } from '../sums';

export const examples = [
  '9*8',
  '347*26',
  '3.5*100',
  '4.99*2',
  '-4*8',
  '2^5',
  '49^0.5',
  'r49',
  'r50',
];

export const questions = fc.oneof(
  joined(wholes, '*', wholes),
  joined(signed(decimals), '*', signed(fc.oneof(wholes, decimals))),
  joined(upTo(12), '^', signed(upTo(6)))
);
