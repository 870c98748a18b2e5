/** A second table of units, copied from the sources that units.ts names. Each size is a sum. */
import * as fc from 'fast-check';

import { decimals, fractions, joined, upTo } from './sums';

const [POUND, FOOT, US_GALLON, UK_GALLON] = ['453.59237', '304.8', '231*2.54^3', '4546.09'];

export const SIZES = {
  count: { item: '1' },
  weight: { mg: '1/1000', g: '1', kg: '1000', oz: `${POUND}/16`, lb: POUND, st: `${POUND}*14` },
  length: {
    ...{ mm: '1', cm: '10', m: '1000', km: '10^6' },
    ...{ in: `${FOOT}/12`, ft: FOOT, yd: `${FOOT}*3`, mi: '1609344' },
  },
  volume: {
    ...{ ml: '1', cl: '10', dl: '100', l: '1000', tsp: '5', tbsp: '15', tbspAU: '20', cup: '250' },
    ...{ flozUK: `${UK_GALLON}/160`, pintUK: `${UK_GALLON}/8`, gallonUK: UK_GALLON },
    ...{ tspUS: `${US_GALLON}/768`, tbspUS: `${US_GALLON}/256`, flozUS: `${US_GALLON}/128` },
    ...{ cupUS: `${US_GALLON}/16`, pintUS: `${US_GALLON}/8`, quartUS: `${US_GALLON}/4` },
    gallonUS: US_GALLON,
  },
  time: { s: '1', min: '60', h: '3600', day: '86400', week: '604800' },
  temperature: { C: '1+273.15', F: '5/9+2298.35/9' },
};

const SIZE_OF = Object.assign({}, ...Object.values(SIZES));

/** A measure, two side by side or a multipack, as a sum in its kind's one unit. */
export function inOneUnit(shown) {
  if (typeof shown === 'string') return shown;
  const { first, second, packs, size } = shown.values ?? {};
  if (packs) return `(${packs}*${inOneUnit(size)})`;
  if (first) return `(${inOneUnit(first)}+${inOneUnit(second)})`;
  return `((${shown.measure})*${SIZE_OF[shown.unit] ?? 1})`;
}

export const unitsOf = (...kinds) =>
  fc.constantFrom(...kinds.flatMap((kind) => Object.keys(SIZES[kind])));

export const twoUnitsOf = (...kinds) =>
  fc.oneof(...kinds.map((kind) => fc.tuple(unitsOf(kind), unitsOf(kind))));

export const sizes = fc.oneof(
  upTo(12),
  upTo(2000),
  decimals,
  fractions,
  joined(upTo(24, 1), '*', upTo(750))
);
