/** Fractions as counts of pieces, and the lines that get them ready or tidy them up. */
import {
  commonFactor,
  fractionParts,
  fractionText,
  piesOf,
  ratio,
  valueOf,
} from '@/services/numbers';

import { fitting, line, type MethodLine } from './method';

/** As written, not simplified: two quarters is 2 pieces of size 4. */
export interface Pieces {
  readonly count: bigint;
  readonly size: bigint;
}

export const piecesText = ({ count, size }: Pieces): string => `${count}|${size}`;

export function piecesOf(text: string): Pieces {
  const { top, bottom } = valueOf(text);
  const size = BigInt(fractionParts(text)?.bottom ?? bottom);
  return { count: (top * size) / bottom, size };
}

/** Rewrites a whole number, a decimal or a mixed number as one fraction. */
export function readyLines(texts: readonly string[]): MethodLine[] {
  return texts
    .filter((text) => text !== piecesText(piecesOf(text)))
    .map((text) => line('method.asOneFraction', { sum: `${text}=${piecesText(piecesOf(text))}` }));
}

/** From a count of pieces to lowest terms, with any wholes taken out. */
export function tidyLines(pieces: Pieces): MethodLine[] {
  const factor = commonFactor(pieces.count, pieces.size);
  const value = ratio(pieces.count, pieces.size);
  const answer = fractionText(value);
  const start = piecesText(pieces);
  if (value.bottom === 1n) return [line('method.makesWhole', { sum: `${start}=${answer}` })];
  const lowest = piecesText({ count: value.top, size: value.bottom });
  return fitting(
    factor > 1n &&
      line(
        'method.simplify',
        { factor: String(factor), sum: `${start}=${lowest}` },
        piesOf([start, lowest], '=')
      ),
    lowest !== answer &&
      line('method.takeOutWholes', { sum: `${lowest}=${answer}` }, piesOf([answer]))
  );
}

/** Cuts two amounts into pieces of one size. */
export function sameSize(
  texts: readonly string[],
  sign: string
): { cut: Pieces[]; lines: MethodLine[] } {
  const [a, b] = texts.map(piecesOf);
  const size = (a.size * b.size) / commonFactor(a.size, b.size);
  const cut = [a, b].map((pieces) => ({ count: (pieces.count * size) / pieces.size, size }));
  const pieces = { pieces: String(size) };
  const recut = texts.flatMap((text, at) =>
    text === piecesText(cut[at]) ? [] : [`${text}=${piecesText(cut[at])}`]
  );
  const lines = [
    line(a.size === b.size ? 'method.sameSize' : 'method.differentSizes', {}, piesOf(texts, sign)),
    ...recut.map((sum, at) =>
      line(
        'method.cutInto',
        { pieces, sum },
        at === recut.length - 1 ? piesOf(cut.map(piecesText), sign) : undefined
      )
    ),
  ];
  return { cut, lines };
}
