import * as fc from 'fast-check';

import { decimals, joined, signed, upTo, wholes } from '../sums';

export const examples = ['52-27', '47+38', '83-29', '199+1', '4003-1278', '20-13.45', '52+-27'];

const sumOf = (number) => joined(number, fc.constantFrom('+', '-'), number);

export const questions = fc.oneof(
  sumOf(upTo(100)),
  sumOf(wholes),
  sumOf(fc.oneof(upTo(100), decimals)),
  sumOf(signed(wholes))
);
