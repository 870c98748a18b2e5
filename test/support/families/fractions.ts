import * as fc from 'fast-check';

import { fractions, joined, operators, signed, upTo, wholes } from '../sums';

export const examples = [
  ...['3|1|4-1|2|3', '2|3*3|4', '0.3*0.2', '4.5/0.5', '10%+5%', '15%*80', '3+?=5'],
  { mode: 'elapsed', start: '15:30', durationMin: 132 },
];

export const questions = fc.oneof(
  joined(signed(fractions), operators, signed(fc.oneof(fractions, upTo(12)))),
  joined(upTo(120), '%*', wholes),
  joined('?', operators, upTo(12, 1), '=', upTo(100))
);
