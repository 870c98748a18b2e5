/** x to the power y as exp(y · ln x), in binary fixed point, for powers that are not exact. */
import { absBigInt, type Rational } from '@/services/numbers';

/** These take up what the series lose by cutting each term short. */
const GUARD_BITS = 16n;
/** Enough for the highest precision plus the largest exponent. */
const LN2_BITS = 896n;
/** A little over ln(10^100). */
const LARGEST_LOG = 231n;

export const bitsIn = (whole: bigint): bigint => BigInt(whole.toString(2).length);

/** ln(numerator ÷ denominator) by the series for atanh, which is quick when the two are close. */
function lnNearOne(numerator: bigint, denominator: bigint, bits: bigint): bigint {
  const z = (absBigInt(numerator - denominator) << bits) / (numerator + denominator);
  const zSquared = (z * z) >> bits;
  let total = 0n;
  for (let term = z, odd = 1n; term > 0n; term = (term * zSquared) >> bits, odd += 2n) {
    total += term / odd;
  }
  return numerator < denominator ? -2n * total : 2n * total;
}

let fullLn2: bigint | undefined;

function ln2(bits: bigint): bigint {
  fullLn2 ??= lnNearOne(2n, 1n, LN2_BITS);
  return fullLn2 >> (LN2_BITS - bits);
}

function ln({ numerator, denominator }: Rational, bits: bigint): bigint {
  const doublings = bitsIn(numerator) - bitsIn(denominator);
  const rest =
    doublings < 0n
      ? lnNearOne(numerator << -doublings, denominator, bits)
      : lnNearOne(numerator, denominator << doublings, bits);
  return doublings * ln2(bits) + rest;
}

function exp(log: bigint, bits: bigint): Rational {
  const size = absBigInt(log);
  const doublings = size / ln2(bits);
  const rest = size % ln2(bits);
  const one = 1n << bits;
  let total = 0n;
  for (let term = one, n = 1n; term > 0n; term = ((term * rest) >> bits) / n, n += 1n) {
    total += term;
  }
  const scaled = total << doublings;
  return log < 0n
    ? { numerator: one, denominator: scaled }
    : { numerator: scaled, denominator: one };
}

/** For a positive base, right to `digits` digits. It is not in lowest terms: round it before use. */
export function seriesPower(
  base: Rational,
  exponent: Rational,
  digits: number
): Rational | 'sum.tooBig' | 'sum.tooSmall' {
  const bits = BigInt(Math.ceil(digits * Math.log2(10))) + GUARD_BITS;
  // A large exponent magnifies any error in the logarithm, so that gets more bits.
  const extra = bitsIn(absBigInt(exponent.numerator) / exponent.denominator);
  const log = (ln(base, bits + extra) * exponent.numerator) / (exponent.denominator << extra);
  if (absBigInt(log) > LARGEST_LOG << bits) return log > 0n ? 'sum.tooBig' : 'sum.tooSmall';
  return exp(log, bits);
}
