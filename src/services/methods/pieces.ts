/** Fractions as counts of pieces, and the lines that get them ready or tidy them up. */
import {
  fractionParts,
  fractionText,
  highestCommonFactor,
  parseRational,
  piesOf,
  rational,
} from '@/services/numbers';

import { methodLine, type MethodLine, withoutEmpty } from './method';

/** As written, not simplified: two quarters is 2 pieces of size 4. */
export interface Pieces {
  readonly count: bigint;
  readonly size: bigint;
}

export const piecesText = ({ count, size }: Pieces): string => `${count}|${size}`;

export function piecesOf(text: string): Pieces {
  const { numerator, denominator } = parseRational(text);
  const size = BigInt(fractionParts(text)?.denominator ?? denominator);
  return { count: (numerator * size) / denominator, size };
}

/** Rewrites a whole number, a decimal or a mixed number as one fraction. */
export function readyLines(texts: readonly string[]): MethodLine[] {
  return texts
    .filter((text) => text !== piecesText(piecesOf(text)))
    .map((text) =>
      methodLine('method.asOneFraction', { sum: `${text}=${piecesText(piecesOf(text))}` })
    );
}

/** From a count of pieces to lowest terms, with any wholes taken out. */
export function tidyLines(pieces: Pieces): MethodLine[] {
  const factor = highestCommonFactor(pieces.count, pieces.size);
  const value = rational(pieces.count, pieces.size);
  const answer = fractionText(value);
  const start = piecesText(pieces);
  if (value.denominator === 1n)
    return [methodLine('method.makesWhole', { sum: `${start}=${answer}` })];
  const lowest = piecesText({ count: value.numerator, size: value.denominator });
  return withoutEmpty(
    factor > 1n && {
      ...methodLine('method.simplify', { factor: String(factor), sum: `${start}=${lowest}` }),
      picture: piesOf([start, lowest], '='),
    },
    lowest !== answer && {
      ...methodLine('method.takeOutWholes', { sum: `${lowest}=${answer}` }),
      picture: piesOf([answer]),
    }
  );
}

/** Cuts two amounts into pieces of one size. */
export function sameSize(
  texts: readonly string[],
  sign: string
): { cut: Pieces[]; lines: MethodLine[] } {
  const [a, b] = texts.map(piecesOf);
  const size = (a.size * b.size) / highestCommonFactor(a.size, b.size);
  const cut = [a, b].map((pieces) => ({ count: (pieces.count * size) / pieces.size, size }));
  const pieces = { pieces: String(size) };
  const recut = texts.flatMap((text, at) =>
    text === piecesText(cut[at]) ? [] : [`${text}=${piecesText(cut[at])}`]
  );
  const lines = [
    {
      ...methodLine(a.size === b.size ? 'method.sameSize' : 'method.differentSizes'),
      picture: piesOf(texts, sign),
    },
    ...recut.map((sum, at) => ({
      ...methodLine('method.cutInto', { pieces, sum }),
      picture: at === recut.length - 1 ? piesOf(cut.map(piecesText), sign) : undefined,
    })),
  ];
  return { cut, lines };
}
