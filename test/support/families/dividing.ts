import * as fc from 'fast-check';

import { decimals, joined, signed, wholes } from '../sums';

export const examples = ['17/5', '725/5', '864/24', '1/7', '1.2/0.3', '-36/4'];

export const questions = fc.oneof(
  joined(wholes, '/', wholes),
  joined(signed(decimals), '/', signed(fc.oneof(wholes, decimals)))
);
