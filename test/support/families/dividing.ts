import * as fc from 'fast-check';

import { decimals, joined, signed, upTo, wholes } from '../sums';

const inForm = (form, ...texts) => texts.map((text) => ({ text, form }));

export const examples = [
  ...['12/3', '17/5', '56/7', '120/4', '156/12', '725/5', '612/6', '7200/3', '864/24', '1/7'],
  ...[
    '100/23',
    '1.2/0.3',
    '600/60',
    '22.5/1.5',
    '560/70',
    '0/5',
    '7/1',
    '48/48',
    '-36/4',
    '9.00/2',
  ],
  ...inForm('leftOver', '17/5', '58/7', '187/12', '2500/40'),
  ...inForm('fraction', '2/3', '45/60', '187/12'),
];

const ofWholes = fc.oneof(joined(wholes, '/', wholes), joined(upTo(100), '/', upTo(12, 1)));

export const questions = fc.oneof(
  ofWholes,
  fc.record({ text: ofWholes, form: fc.constantFrom('leftOver', 'fraction', 'moreDigits') }),
  joined(signed(decimals), '/', signed(fc.oneof(wholes, decimals)))
);
