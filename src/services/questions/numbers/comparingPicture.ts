/** Two numbers on one scale: as parts of a whole bar, or on a number line. */
import {
  compare,
  dividedBy,
  equalPortions,
  exactText,
  floorTo,
  inTurn,
  leadingPlace,
  minus,
  ONE,
  opposite,
  plus,
  type Rational,
  rational,
  shareOf,
  times,
  unitOf,
  type WrittenNumber,
  ZERO,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';
import type { Picture, Portion } from '@/types/pictures';

/** The least share of a bar, and of a line from zero, at which two numbers look different. */
const SEEN_ON_BAR = 0.02;
const SEEN_ON_LINE = 0.1;

/** One whole, cut into a fraction's own pieces or else into tenths. */
function portionsOf({ value, fraction, percent }: WrittenNumber): Portion[] {
  const pieces = fraction && !percent ? BigInt(fraction.denominator) : 10n;
  const count = times(value, rational(pieces));
  const full = floorTo(count, 0);
  const part = minus(count, full);
  const started: Portion[] = [
    { share: shareOf(part, rational(pieces)), fill: 'first' },
    { share: shareOf(minus(ONE, part), rational(pieces)), fill: 'empty' },
  ];
  const isStarted = part.numerator > 0n;
  return [
    ...equalPortions(full.numerator, pieces, 'first'),
    ...(isStarted ? started : []),
    ...equalPortions(pieces - full.numerator - BigInt(isStarted), pieces, 'empty'),
  ];
}

const nextAbove = (value: Rational, place: number): Rational =>
  plus(floorTo(value, place), unitOf(place));

interface Scale {
  readonly from: Rational;
  readonly to: Rational;
  /** The place that its ticks count. */
  readonly place: number;
}

/** The line shows zero, unless the numbers are so close that it must zoom in to part them. */
function scaleFor(low: Rational, high: Rational): Scale {
  const gap = minus(high, low);
  const reach = compare(opposite(low), high) > 0 ? opposite(low) : high;
  if (gap.numerator > 0n && shareOf(gap, reach) < SEEN_ON_LINE) {
    const place = leadingPlace(gap);
    return { from: opposite(nextAbove(opposite(low), place)), to: nextAbove(high, place), place };
  }
  const place = leadingPlace(reach);
  const end = nextAbove(reach, place);
  return {
    from: low.numerator > 0n ? ZERO : opposite(end),
    to: high.numerator < 0n ? ZERO : end,
    place,
  };
}

export function comparingPicture(smaller: WrittenNumber, larger: WrittenNumber): Picture {
  const numbers = [smaller, larger];
  const named = inTurn(numbers.map(({ plain }) => plain));
  const isSame = compare(smaller.value, larger.value) === 0;
  const toSee = isSame ? larger.value : minus(larger.value, smaller.value);
  if (!smaller.negative && compare(larger.value, ONE) <= 0 && shareOf(toSee, ONE) >= SEEN_ON_BAR) {
    return {
      kind: 'bars',
      bars: numbers.map((number) => ({ label: number.plain, portions: portionsOf(number) })),
      captions: [phrase('ask.compare.wholeBar')],
      says: phrase('picture.bars', { bars: named }),
    };
  }

  const { from, to, place } = scaleFor(smaller.value, larger.value);
  const length = minus(to, from);
  const [low, high] = [from, to].map((end) =>
    smaller.percent && larger.percent ? `${exactText(times(end, unitOf(2)))}%` : exactText(end)
  );
  return {
    kind: 'pair',
    low,
    high,
    halfway: plus(from, to).numerator === 0n ? '0' : undefined,
    parts: Number(dividedBy(length, unitOf(place)).numerator),
    marks: numbers.map(({ plain, value }) => ({
      value: plain,
      share: shareOf(minus(value, from), length),
    })),
    captions: [phrase(isSame ? 'ask.compare.samePlace' : 'ask.compare.furtherRight')],
    says: phrase('picture.pair', { low, high, numbers: named }),
  };
}
