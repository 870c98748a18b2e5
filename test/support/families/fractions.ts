import * as fc from 'fast-check';

import { decimals, fractions, joined, operators, signed, upTo, wholes } from '../sums';

export const examples = [
  ...['1|2+1|3', '3|1|4-1|2|3', '2|3|4+1|2|3', '7|15+5|18', '6|8', '48|72', '11|4'],
  ...['2|3*3|4', '0.3*0.2', '3|4*12', '3*2|5', '4.5/0.5', '36/0.25', '3|4/2', '2|3/4|5'],
  ...['1|1|2*2|1|3', '2|3*1|1|4', '6*0.25', '3|4/1|1|2', '2|1|2/3|4', '1|3+1|10'],
  ...['10%+5%', '15%*80', '67%*250', '95%*60', '175%*72', '900/10%'],
  ...['3+?=5', '3*?=12', '10-?=4', '-?=6', '?+10%=110', '1|2=?|4'],
];

const additive = fc.constantFrom('+', '-');
const tenths = joined(upTo(5), '.', fc.constantFrom(...'123456789', '25', '75'));
const percents = joined(fc.oneof(upTo(100), upTo(300), tenths, fractions), '%');
const term = signed(fc.oneof(upTo(12), fractions, tenths));

export const questions = fc.oneof(
  joined(fractions, operators, fractions),
  joined(signed(fractions), operators, term),
  joined(term, operators, signed(fractions)),
  joined(tenths, fc.constantFrom('*', '/'), tenths),
  joined(signed(fractions), fc.constantFrom('', '', '%')),
  joined(signed(percents), '*', fc.oneof(wholes, decimals, term)),
  joined(percents, fc.oneof(additive, operators), percents),
  joined('?', operators, fc.oneof(upTo(12, 1), term, percents), '=', fc.oneof(upTo(20), term)),
  joined(term, '=', term, operators, fc.constantFrom('?', '(?-1)', '-?')),
  joined(term, '=', fc.constantFrom('?|', '?|', '2|?|'), upTo(24, 1))
);
