/** The nearest amount that a cook can measure out. docs/maths.md states how near that is. */
import {
  absRational,
  compare,
  exactText,
  floorTo,
  fractionText,
  isWhole,
  leadingPlace,
  minus,
  ONE,
  parseRational,
  placesOf,
  plus,
  type Rational,
  rational,
  times,
  toPlace,
  toSignificant,
  ZERO,
} from '@/services/numbers';
import { phrase, type PhraseValue } from '@/types/phrase';
import type { Measure, Unit } from '@/types/units';

import { inMixedUnits, type MeasuredOut, sideBySide } from './mixedUnits';
import { baseUnitOf, isMetric, sizeIn } from './units';

/** A cup, its tablespoon and its teaspoon. */
const KITCHEN_SETS: readonly (readonly Unit[])[] = [
  ['cup', 'tbsp', 'tsp'],
  ['cup', 'tbspAU', 'tsp'],
  ['cupUS', 'tbspUS', 'tspUS'],
];

/** What can be measured between one whole number and the next. */
const WHOLES = ['0', '1'].map(parseRational);
const HALVES = ['0', '1|2', '1'].map(parseRational);
const QUARTERS = ['0', '1|4', '1|2', '3|4', '1'].map(parseRational);
const CUP_MARKS = ['0', '1|4', '1|3', '1|2', '2|3', '3|4', '1'].map(parseRational);
const SMALL_SPOONS = ['0', '1|8', '1|4', '1|2', '3|4', '1'].map(parseRational);

/** With more than these, a cook loses count. */
const MOST_SPOONS = rational(8n);
/** An amount this near is not worth a second measure. */
const NEAR_ENOUGH = rational(3n, 100n);

const distance = (a: Rational, b: Rational): Rational => absRational(minus(a, b));
const isBelow = (value: Rational, limit: bigint): boolean => compare(value, rational(limit)) < 0;

const marksAround = (value: Rational, marks: readonly Rational[]): Rational[] =>
  marks.map((mark) => plus(floorTo(value, 0), mark));

const nearestMark = (value: Rational, marks: readonly Rational[]): Rational =>
  marksAround(value, marks).reduce((best, mark) =>
    compare(distance(mark, value), distance(best, value)) <= 0 ? mark : best
  );

const markBelow = (value: Rational, marks: readonly Rational[]): Rational =>
  marksAround(value, marks).reduce((best, mark) => (compare(mark, value) <= 0 ? mark : best));

const inFractions = (value: Rational, unit: Unit): Measure => ({
  measure: fractionText(value),
  unit,
});

const totalIn = (unit: Unit, parts: readonly Measure[]): Rational =>
  parts.reduce(
    (sum, part) => plus(sum, times(parseRational(part.measure), sizeIn(part.unit, unit))),
    ZERO
  );

/** The simplest way that is exact, or else near enough, or else the nearest. */
function inCupsAndSpoons(value: Rational, unit: Unit, set: readonly Unit[]): Measure[] {
  const [cup, tablespoon, teaspoon] = set;
  function nearestIn(wanted: Unit, after: Measure[] = []): Measure[] {
    const left = times(minus(value, totalIn(unit, after)), sizeIn(unit, wanted));
    const marks = {
      [cup]: CUP_MARKS,
      [tablespoon]: after.length > 0 ? WHOLES : HALVES,
      [teaspoon]: isBelow(left, 1n) ? SMALL_SPOONS : QUARTERS,
    };
    // Beside a cup, part of a spoon makes no difference.
    const count = nearestMark(left, after[0]?.unit === cup ? WHOLES : marks[wanted]);
    const countable = wanted === cup || compare(count, MOST_SPOONS) <= 0;
    return countable ? [...after, inFractions(count, wanted)] : [];
  }
  const cups = inFractions(markBelow(times(value, sizeIn(unit, cup)), CUP_MARKS), cup);
  const spoons = floorTo(times(value, sizeIn(unit, tablespoon)), 0);
  const ways = [
    ...[unit, ...set].map((wanted) => nearestIn(wanted)),
    nearestIn(tablespoon, [cups]),
    nearestIn(teaspoon, [cups]),
    compare(spoons, MOST_SPOONS) <= 0 ? nearestIn(teaspoon, [inFractions(spoons, tablespoon)]) : [],
  ]
    .filter((parts) => parts.length > 0 && parts.every(({ measure }) => measure !== '0'))
    .map((parts) => ({ parts, out: distance(totalIn(unit, parts), value) }));
  const best =
    ways.find(({ out }) => out.numerator === 0n) ??
    ways.find(({ out }) => compare(out, times(value, NEAR_ENOUGH)) <= 0) ??
    ways.sort((a, b) => compare(a.out, b.out)).at(0);
  return best?.parts ?? [];
}

/** Whole grams or millilitres stay. Others go to two digits, or from 100 to the nearest 5. */
function onScales(value: Rational): Rational {
  if (isWhole(value)) return value;
  if (leadingPlace(value) < 2) return toSignificant(value, 2);
  return times(toPlace(plus(value, value), 1), rational(1n, 2n));
}

function inMetric(value: Rational, unit: Unit): Measure {
  const base = unit === 'mg' ? unit : baseUnitOf(unit);
  const inBase = onScales(times(value, sizeIn(unit, base)));
  const inOwn = times(inBase, sizeIn(base, unit));
  return compare(inOwn, ONE) >= 0 && placesOf(inOwn) <= 2
    ? { measure: exactText(inOwn), unit }
    : { measure: exactText(inBase), unit: base };
}

function marksFor(value: Rational, unit: Unit): readonly Rational[] {
  if (unit !== 'item') return isBelow(value, 20n) ? QUARTERS : WHOLES;
  if (isBelow(value, 1n)) return CUP_MARKS;
  return isBelow(value, 2n) ? HALVES : WHOLES;
}

export const isCupOrSpoon = (unit: Unit): boolean => KITCHEN_SETS.flat().includes(unit);

function partsToMeasure(value: Rational, unit: Unit, beside: readonly Unit[]): readonly Measure[] {
  if (value.numerator === 0n) return [{ measure: '0', unit }];
  if (isMetric(unit)) return [inMetric(value, unit)];
  const sets = KITCHEN_SETS.filter((set) => set.includes(unit));
  const set = sets.find(([, tablespoon]) => beside.includes(tablespoon)) ?? sets.at(0);
  if (set) return inCupsAndSpoons(value, unit, set);

  const mark = nearestMark(value, marksFor(value, unit));
  if (unit === 'lb' && compare(mark, value) !== 0) {
    const ounces = times(value, sizeIn(unit, 'oz'));
    return isBelow(value, 1n) ? partsToMeasure(ounces, 'oz', []) : inMixedUnits(value, unit).parts;
  }
  const isNear = compare(distance(mark, value), times(value, NEAR_ENOUGH)) <= 0;
  return isNear || (unit === 'item' && mark.numerator > 0n)
    ? [inFractions(mark, unit)]
    : [{ measure: exactText(toSignificant(value, 2)), unit }];
}

/** No parts means a pinch. The units `beside` it in a recipe tell which tablespoon the cook has. */
export function measurable(value: Rational, unit: Unit, beside: readonly Unit[] = []): MeasuredOut {
  const parts = partsToMeasure(value, unit, beside);
  return { parts, exact: compare(totalIn(unit, parts), value) === 0 };
}

/** "About 1 cup and 2 tablespoons", or "1 h 40 min". */
export function asMeasuredOut({ parts, exact }: MeasuredOut): PhraseValue {
  if (parts.length === 0) return phrase('measure.pinch');
  const [first, second] = parts;
  const amount =
    second && isCupOrSpoon(first.unit)
      ? phrase('measure.both', { first, second })
      : sideBySide(parts);
  return exact ? amount : phrase('measure.about', { amount });
}
