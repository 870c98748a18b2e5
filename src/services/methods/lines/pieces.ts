/** Fractions as counts of pieces, and the lines that get them ready or tidy them up. */
import {
  fractionText,
  highestCommonFactor,
  parseNumber,
  piesOf,
  type WrittenNumber,
} from '@/services/numbers';
import type { KeyTaking } from '@/types/phrase';

import {
  type Equation,
  equation,
  equationLine,
  type MethodLine,
  methodLine,
  withoutEmpty,
} from './method';

/** One fraction, not simplified: two quarters is 2 pieces of size 4. */
export type Pieces = WrittenNumber & Readonly<Record<'count' | 'size', bigint>>;

export function inPieces(count: bigint, size: bigint): Pieces {
  return { ...parseNumber(`${count}|${size}`), count, size };
}

export function piecesOf({ value, fraction, percent }: WrittenNumber): Pieces {
  // The pieces of ½% are two-hundredths, not halves.
  const size = fraction && !percent ? BigInt(fraction.denominator) : value.denominator;
  return inPieces((value.numerator * size) / value.denominator, size);
}

/** Each number beside its pieces, where they are not written alike. */
const rewritten = (numbers: WrittenNumber[], cut: Pieces[]): Equation[] =>
  numbers.flatMap(({ plain }, at) =>
    plain === cut[at].plain ? [] : equation(plain, cut[at].plain)
  );

/** Rewrites a whole number, a decimal or a mixed number as one fraction. */
export const readyLines = (pair: WrittenNumber[]): MethodLine[] =>
  rewritten(pair, pair.map(piecesOf)).map((sum) => methodLine('method.asOneFraction', { sum }));

/** From a count of pieces to lowest terms, with any wholes taken out. */
export function tidyLines(start: Pieces): MethodLine[] {
  const answer = parseNumber(fractionText(start.value));
  if (!answer.fraction) return [equationLine('method.makesWhole', start.plain, answer.plain)];
  const lowest = inPieces(start.value.numerator, start.value.denominator);
  const factor = start.size / lowest.size;
  return withoutEmpty(
    lowest.size < start.size && {
      ...methodLine('method.simplify', { factor, sum: equation(start.plain, lowest.plain) }),
      picture: piesOf([start, lowest], '='),
    },
    lowest.count > lowest.size && {
      ...equationLine('method.takeOutWholes', lowest.plain, answer.plain),
      picture: piesOf([answer]),
    }
  );
}

/** The line where a sum reaches a count of pieces, and those that tidy it. */
export const resultLines = (key: KeyTaking<'sum'>, asked: string, result: Pieces): MethodLine[] => [
  { ...equationLine(key, asked, result.plain), picture: piesOf([result]) },
  ...tidyLines(result),
];

/** Cuts two amounts into pieces of one size. */
export function sameSize(pair: WrittenNumber[], sign: string): [Pieces[], MethodLine[]] {
  const [a, b] = pair.map(piecesOf);
  const size = (a.size * b.size) / highestCommonFactor(a.size, b.size);
  const cut = [a, b].map((pieces) => inPieces((pieces.count * size) / pieces.size, size));
  const opening = methodLine(a.size === b.size ? 'method.sameSize' : 'method.differentSizes');
  const cutting = rewritten(pair, cut).map((sum, at, all) => ({
    ...methodLine('method.cutInto', { pieces: { pieces: String(size) }, sum }),
    picture: at === all.length - 1 ? piesOf(cut, sign) : undefined,
  }));
  return [cut, [{ ...opening, picture: piesOf(pair, sign) }, ...cutting]];
}
