import * as fc from 'fast-check';

import { decimals, fractions, joined, signed, upTo, wholes } from '../sums';

export const examples = [
  ...['9*8', '8*8', '5*7', '-4*8', '5*0', '1*347', '25*4', '3.5*100', '35*0.1'],
  ...['99*6', '4.99*2', '70*80', '0.3*4', '347*26', '4.5*3', '1.25*3.4', '-12*5'],
  ...['2^5', '2^12', '7^2', '5^0', '2^-3', '49^0.5', '8^2|3', 'r49', 'r50', 'r4|9', '0.25^2'],
];

const areas = fc.oneof(upTo(12), upTo(100), decimals, fractions);

export const questions = fc.oneof(
  joined(wholes, '*', wholes),
  joined(signed(decimals), '*', signed(fc.oneof(wholes, decimals))),
  joined(upTo(12), '^', signed(upTo(6))),
  joined('r', areas)
);
