/** Exact values: ratios of BigInts, always in lowest terms with a positive bottom. */
import type { Basic } from '@/types/working';

export interface Ratio {
  readonly top: bigint;
  readonly bottom: bigint;
}

export const sizeOf = (whole: bigint): bigint => (whole < 0n ? -whole : whole);

const powersOfTen: bigint[] = [];

export const tenTo = (exponent: number): bigint =>
  (powersOfTen[exponent] ??= 10n ** BigInt(exponent));

export function commonFactor(first: bigint, second: bigint): bigint {
  let a = sizeOf(first);
  let b = sizeOf(second);
  while (b !== 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

/** The caller makes sure that `bottom` is not zero. */
export function ratio(top: bigint, bottom: bigint = 1n): Ratio {
  if (bottom === 1n) return { top, bottom };
  const factor = bottom < 0n ? -commonFactor(top, bottom) : commonFactor(top, bottom);
  return { top: top / factor, bottom: bottom / factor };
}

export const ZERO: Ratio = ratio(0n);
export const ONE: Ratio = ratio(1n);
export const HUNDRED: Ratio = ratio(100n);

// Adding and multiplying cancel before they combine, which keeps the search for factors short.

export function plus(a: Ratio, b: Ratio): Ratio {
  if (a.bottom === b.bottom) return ratio(a.top + b.top, a.bottom);
  const shared = commonFactor(a.bottom, b.bottom);
  const aOnly = a.bottom / shared;
  const bOnly = b.bottom / shared;
  const { top, bottom } = ratio(a.top * bOnly + b.top * aOnly, shared);
  return { top, bottom: bottom * aOnly * bOnly };
}

export const opposite = (a: Ratio): Ratio => ({ top: -a.top, bottom: a.bottom });

export const minus = (a: Ratio, b: Ratio): Ratio => plus(a, opposite(b));

export function times(a: Ratio, b: Ratio): Ratio {
  const first = ratio(a.top, b.bottom);
  const second = ratio(b.top, a.bottom);
  return { top: first.top * second.top, bottom: first.bottom * second.bottom };
}

/** The caller makes sure that `b` is not zero. */
export const dividedBy = (a: Ratio, b: Ratio): Ratio => times(a, { top: b.bottom, bottom: b.top });

export const OPERATE: Readonly<Record<Basic, (a: Ratio, b: Ratio) => Ratio>> = {
  add: plus,
  subtract: minus,
  multiply: times,
  divide: dividedBy,
};

export const unsigned = (a: Ratio): Ratio => (a.top < 0n ? opposite(a) : a);

export const isWhole = (a: Ratio): boolean => a.bottom === 1n;

export function compare(a: Ratio, b: Ratio): -1 | 0 | 1 {
  const gap = a.top * b.bottom - b.top * a.bottom;
  if (gap === 0n) return 0;
  return gap < 0n ? -1 : 1;
}

/** The value counted in units of its last kept place, rounded half away from zero. */
export function roundedUnits(value: Ratio, places: number): bigint {
  const units = (2n * sizeOf(value.top) * tenTo(places) + value.bottom) / (2n * value.bottom);
  return value.top < 0n ? -units : units;
}

/** So many units of a decimal place. Only twos and fives can cancel, so no long search is needed. */
export function fromUnits(units: bigint, places: number): Ratio {
  let top = units;
  let bottom = tenTo(places);
  while (bottom % 2n === 0n && top % 2n === 0n) {
    top /= 2n;
    bottom /= 2n;
  }
  while (bottom % 5n === 0n && top % 5n === 0n) {
    top /= 5n;
    bottom /= 5n;
  }
  return { top, bottom };
}

export const rounded = (value: Ratio, places: number): Ratio =>
  fromUnits(roundedUnits(value, places), places);

/** One unit of a place: 0 is ones, 2 hundreds, −1 tenths. */
export const unitOf = (place: number): Ratio =>
  place < 0 ? { top: 1n, bottom: tenTo(-place) } : ratio(tenTo(place));

/** The place of the first digit that is not zero. */
export function leadingPlace({ top, bottom }: Ratio): number {
  if (top === 0n) return 0;
  const size = sizeOf(top);
  const place = String(size).length - String(bottom).length;
  return compare({ top: size, bottom }, unitOf(place)) < 0 ? place - 1 : place;
}

export function toPlace(value: Ratio, place: number): Ratio {
  if (place <= 0) return rounded(value, -place);
  const unit = tenTo(place);
  return ratio(roundedUnits({ top: value.top, bottom: value.bottom * unit }, 0) * unit);
}

export const toSignificant = (value: Ratio, digits: number): Ratio =>
  toPlace(value, leadingPlace(value) - digits + 1);

/** How much of `whole` the part is, for sizing a drawing. It never feeds back into a value. */
export const shareOf = (part: Ratio, whole: Ratio): number =>
  whole.top === 0n ? 0 : Number(roundedUnits(dividedBy(part, whole), 6)) / 1e6;
