/** Pictures of plain numbers that several kinds of question share. */
import { phrase, type PhraseValue } from '@/types/phrase';
import type { Fill, PictureOf, PieAmount, Portion } from '@/types/pictures';

import { LIMITS } from './limits';
import {
  exactText,
  parseNumber,
  parseNumeral,
  parseRational,
  type WrittenNumber,
} from './plainForm';
import { absRational, compare, minus, ONE, type Rational, rational, shareOf } from './rational';

export const listOf = (list: readonly PhraseValue[]): PhraseValue => ({ list, joiner: ',' });

/** "Then" keeps "one thousand, nine hundred" from being heard as one number. */
export const inTurn = (list: readonly PhraseValue[]): PhraseValue => ({ list, joiner: 'then' });

export const repeated = <Item>(item: Item, count: number | bigint): Item[] =>
  new Array<Item>(Number(count)).fill(item);

/** Every whole is drawn, and more than these cannot be taken in. */
const MOST_PIES = rational(12n);

export const fitsPie = ({ negative, percent, fraction, value }: WrittenNumber): boolean =>
  !negative &&
  !percent &&
  fraction !== null &&
  Number(fraction.denominator) <= LIMITS.pieDenominator &&
  compare(value, MOST_PIES) <= 0;

export const fitsSquare = ({ negative, percent, value }: WrittenNumber): boolean =>
  percent && !negative && compare(value, ONE) <= 0;

/** Keeps the pieces as they were written, so two quarters is not drawn as a half. */
function pieAmount({ plain, fraction, value }: WrittenNumber): PieAmount {
  const pieces = BigInt(fraction?.denominator ?? 1);
  const count = (value.numerator * pieces) / value.denominator;
  const wholes = Number(count / pieces);
  return { text: plain, wholes, filled: Number(count % pieces), pieces: Number(pieces) };
}

export function piesOf(fractions: WrittenNumber[], sign?: string): PictureOf<'pies'> | undefined {
  if (fractions.length === 0 || !fractions.every(fitsPie)) return undefined;
  const says = phrase('picture.pies', { amounts: inTurn(fractions.map(({ plain }) => plain)) });
  return { kind: 'pies', amounts: fractions.map(pieAmount), sign, says };
}

export function squareOf(exact: string, shown: string = exact): PictureOf<'square'> | undefined {
  const percent = parseNumber(exact);
  if (!fitsSquare(percent)) return undefined;
  const { approximate, figures } = parseNumeral(shown);
  const says = phrase('picture.square', { shaded: (approximate ? '~' : '') + figures });
  const share = shareOf(percent.value, ONE);
  return { kind: 'square', portions: [{ share, fill: 'first' }], says };
}

export function framesOf(...amounts: readonly [bigint, Fill][]): PictureOf<'frames'> {
  const counters = amounts.flatMap(([count, fill]) => repeated(fill, count));
  const gone = counters.filter((fill) => fill === 'gone').length;
  const key = gone === 0 ? 'picture.frames' : 'picture.framesCrossed';
  return { kind: 'frames', counters, says: phrase(key, { all: counters.length, gone }) };
}

/** A number line through stops, in the order they are visited. */
export function jumpsThrough(
  route: readonly Rational[],
  textOf: (value: Rational) => PhraseValue = exactText
): PictureOf<'jumps'> {
  const backwards = compare(route[0], route[route.length - 1]) > 0;
  const stops = [...route].sort(compare);
  const length = minus(stops[stops.length - 1], stops[0]);
  return {
    kind: 'jumps',
    backwards,
    stops: stops.map(textOf),
    hops: gapsIn(stops).map((gap) => ({
      sign: backwards ? '-' : '+',
      size: textOf(gap),
      share: shareOf(gap, length),
    })),
    says: phrase('picture.jumps', { stops: inTurn(route.map(textOf)) }),
  };
}

export const gapsIn = (stops: readonly Rational[]): Rational[] =>
  stops.slice(1).map((stop, at) => absRational(minus(stop, stops[at])));

export function lineBetween(
  low: string,
  value: string,
  high: string,
  parts: number = 10
): PictureOf<'between'> {
  const start = parseRational(low);
  const share = shareOf(minus(parseRational(value), start), minus(parseRational(high), start));
  const says = phrase('picture.between', { low, value, high });
  return { kind: 'between', low, high, value, share, parts, says };
}

/** More cuts than this would blur together. */
export const MOST_CUTS = 24;

/** `count` equal portions of a bar that is `outOf` portions long. */
export function equalPortions(count: bigint, outOf: bigint, fill: Fill): Portion[] {
  if (outOf <= MOST_CUTS) return repeated({ share: 1 / Number(outOf), fill }, count);
  return count === 0n ? [] : [{ share: shareOf(rational(count), rational(outOf)), fill }];
}
