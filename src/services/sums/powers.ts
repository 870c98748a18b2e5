/** Powers and roots: exact wherever the result is a ratio of ordinary length. */
import {
  isWhole,
  ONE,
  opposite,
  type Ratio,
  ratio,
  refuse,
  sizeOf,
  tenTo,
  unsigned,
} from '@/services/numbers';
import type { Span } from '@/types/working';

import { type Quantity, settled } from './quantity';
import { bitsIn, seriesPower } from './series';

/** A result estimated past this is sure to have over 100 digits, so it is never built. */
const MOST_EXACT_BITS = 700n;
/** Past this, the rounding in an inexact base would reach the digits that are shown. */
const LARGEST_ABOUT_EXPONENT = tenTo(15);

function wholeRoot(whole: bigint, degree: bigint): bigint | null {
  if (whole === 1n || degree === 1n) return whole;
  const bits = bitsIn(whole);
  if (degree >= bits) return null;
  let root = 1n << (bits / degree + 1n);
  for (;;) {
    const closer = ((degree - 1n) * root + whole / root ** (degree - 1n)) / degree;
    if (closer >= root) return root ** degree === whole ? root : null;
    root = closer;
  }
}

function exactPower(base: Ratio, exponent: Ratio): Ratio | null {
  if (base.top === base.bottom) return ONE;
  const top = wholeRoot(base.top, exponent.bottom);
  const bottom = top === null ? null : wholeRoot(base.bottom, exponent.bottom);
  if (top === null || bottom === null) return null;
  const count = sizeOf(exponent.top);
  if (bitsIn(top > bottom ? top : bottom) * count > MOST_EXACT_BITS) return null;
  return exponent.top < 0n
    ? ratio(bottom ** count, top ** count)
    : ratio(top ** count, bottom ** count);
}

export function raised(base: Quantity, exponent: Quantity, place: Span): Quantity {
  const about = base.about || exponent.about;
  const { top, bottom } = exponent.value;
  if (base.value.top === 0n) {
    if (top <= 0n) refuse({ key: top === 0n ? 'sum.zeroToZero' : 'sum.zeroDivisor', place });
    return base;
  }
  const negative = base.value.top < 0n;
  if (negative && (bottom % 2n === 0n || (exponent.about && !isWhole(exponent.value)))) {
    refuse({ key: 'sum.negativeRoot', place });
  }
  if (base.about && sizeOf(top) > LARGEST_ABOUT_EXPONENT * bottom) {
    refuse({ key: 'sum.tooBig', place });
  }
  const exact = exactPower(unsigned(base.value), exponent.value);
  const size = exact ?? seriesPower(unsigned(base.value), exponent.value);
  if (typeof size === 'string') refuse({ key: size, place });
  const value = negative && top % 2n !== 0n ? opposite(size) : size;
  return settled(value, about || exact === null, false, place);
}
