/** Methods for steps with a fraction in them. Neither number is negative. */
import {
  dividedBy,
  equalPortions,
  fractionParts,
  fractionText,
  OPERATE,
  piesOf,
  placesOf,
  valueOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Basic } from '@/types/working';

import { around, fact, fitting, isZero, line, type Method, type MethodLine, whole } from './method';
import { type Pieces, piecesOf, piecesText, readyLines, sameSize, tidyLines } from './pieces';

type Move = 'add' | 'subtract';

function bySameSize(a: string, work: Move, b: string): Method {
  const { cut, lines } = sameSize([a, b], KEY_SIGNS[work]);
  const [first, second] = cut.map(({ count }) => whole(count));
  const result = { count: OPERATE[work](first, second).top, size: cut[0].size };
  const text = piecesText(result);
  return {
    name: 'methodName.sameSize',
    lines: [
      ...lines,
      line('method.countPieces', {
        pieces: { pieces: String(result.size) },
        sum: fact(first, work, second),
      }),
      line(
        'method.so',
        { sum: `${cut.map(piecesText).join(KEY_SIGNS[work])}=${text}` },
        piesOf([text])
      ),
      ...tidyLines(result),
    ],
  };
}

/** 4 + ⅓ needs no cutting: it is already a mixed number. */
function sideBySide(a: string, b: string): Method | undefined {
  const [wholes, part] = a.includes('|') ? [b, a] : [a, b];
  const mixed = fractionText(OPERATE.add(valueOf(a), valueOf(b)));
  if (mixed !== `${wholes}|${part}`) return undefined;
  const lines = [line('method.sideBySide', { sum: `${a}+${b}=${mixed}` })];
  return { name: 'methodName.mixed', picture: piesOf([mixed]), lines };
}

function ofAnAmount(fraction: string, amountText: string): Method | undefined {
  if (!fraction.includes('|') || amountText.includes('|')) return undefined;
  const { count, size } = piecesOf(fraction);
  const amount = valueOf(amountText);
  const part = dividedBy(amount, whole(size));
  if (isZero(amount) || count === 0n || count > size || placesOf(part) > placesOf(amount))
    return undefined;
  const portions = [
    ...equalPortions(count, size, 'first'),
    ...equalPortions(size - count, size, 'empty'),
  ];
  return {
    name: 'methodName.ofAmount',
    picture: {
      kind: 'bars',
      bars: [{ label: amountText, portions }],
      legend: [{ fill: 'first', title: line('picture.eachPart', { size: part }) }],
      says: line('picture.cutBar', { whole: amount, parts: String(size) }),
    },
    lines: fitting(
      line('method.cutAmount', {
        amount,
        parts: String(size),
        sum: fact(amount, 'divide', whole(size)),
      }),
      count > 1n &&
        line('method.takeParts', {
          parts: String(count),
          sum: fact(whole(count), 'multiply', part),
        })
    ),
  };
}

function acrossLines(a: Pieces, b: Pieces): MethodLine[] {
  const result = { count: a.count * b.count, size: a.size * b.size };
  const text = piecesText(result);
  return [
    line('method.multiplyTops', { sum: fact(whole(a.count), 'multiply', whole(b.count)) }),
    line('method.multiplyBottoms', { sum: fact(whole(a.size), 'multiply', whole(b.size)) }),
    line('method.so', { sum: `${piecesText(a)}*${piecesText(b)}=${text}` }, piesOf([text])),
    ...tidyLines(result),
  ];
}

function byFitting(a: string, b: string): Method | undefined {
  if (!b.includes('|') || dividedBy(valueOf(a), valueOf(b)).bottom !== 1n) return undefined;
  const { cut, lines } = sameSize([a, b], '/');
  const sum = fact(whole(cut[0].count), 'divide', whole(cut[1].count));
  return {
    name: 'methodName.howManyFit',
    lines: [line('method.howManyFit', { a, b }), ...lines, line('method.seeHowManyFit', { sum })],
  };
}

function byFlipping(a: string, b: string): Method {
  const [first, second] = [piecesOf(a), piecesOf(b)];
  const flipped = { count: second.size, size: second.count };
  const sum = `${piecesText(first)}/${piecesText(second)}=${piecesText(first)}*${piecesText(flipped)}`;
  return {
    name: 'methodName.flip',
    lines: [...readyLines([a, b]), line('method.flip', { sum }), ...acrossLines(first, flipped)],
  };
}

const EASY_FRACTIONS: Readonly<Record<string, string | undefined>> = {
  '0.5': '1|2',
  '0.25': '1|4',
  '0.75': '3|4',
};

/** × 0.5 is a half of something, and ÷ 0.5 asks how many halves fit. */
export function asEasyFraction(a: string, work: Basic, b: string): Method | undefined {
  const [decimal, other] = work === 'multiply' && EASY_FRACTIONS[a] ? [a, b] : [b, a];
  const fraction = EASY_FRACTIONS[decimal];
  if (!fraction || work === 'add' || work === 'subtract' || isZero(valueOf(other)))
    return undefined;
  const inner = work === 'multiply' ? ofAnAmount(fraction, other) : byFitting(other, fraction);
  return (
    inner &&
    around(inner.name, [line('method.asOneFraction', { sum: `${decimal}=${fraction}` })], inner, [])
  );
}

/** Mixed numbers are worked as wholes and then parts, unless a whole would have to be cut up. */
function wholesThenParts(a: string, work: Move, b: string): Method | undefined {
  const [first, second] = [a, b].map(fractionParts);
  if (!first?.whole || !second?.whole) return undefined;
  const parts = [first, second].map(({ top, bottom }) => `${top}|${bottom}`);
  const part = OPERATE[work](valueOf(parts[0]), valueOf(parts[1]));
  const wholes = OPERATE[work](valueOf(first.whole), valueOf(second.whole));
  if (part.top < 0n || wholes.top < 0n) return undefined;
  const opening = line('method.wholesFirst', {
    sum: fact(valueOf(first.whole), work, valueOf(second.whole)),
  });
  const closing = line('method.putTogether', { sum: fact(wholes, 'add', part, fractionText) });
  return {
    name: 'methodName.mixed',
    picture: piesOf([a, b], KEY_SIGNS[work]),
    lines: [opening, ...bySameSize(parts[0], work, parts[1]).lines, closing],
  };
}

/** Sharing a fraction among a whole number cuts each of its pieces smaller. */
function byCutting(a: string, b: string): Method | undefined {
  if (!/^\d+$/.test(b)) return undefined;
  const { count, size } = piecesOf(a);
  const result = { count, size: size * BigInt(b) };
  const cut = piecesText({ ...result, count: count * BigInt(b) });
  return {
    name: 'methodName.share',
    lines: [
      line('method.cutEachPiece', { b, sum: `${a}=${cut}` }, piesOf([a, cut], '=')),
      line(
        'method.sharePieces',
        { sum: `${cut}/${b}=${piecesText(result)}` },
        piesOf([piecesText(result)])
      ),
      ...tidyLines(result),
    ],
  };
}

export function fractionMethods(a: string, work: Basic, b: string): Method[] {
  switch (work) {
    case 'add':
      return [sideBySide(a, b) ?? wholesThenParts(a, work, b) ?? bySameSize(a, work, b)];
    case 'subtract':
      return [wholesThenParts(a, work, b) ?? bySameSize(a, work, b)];
    case 'multiply':
      return fitting<Method>(ofAnAmount(a, b) ?? ofAnAmount(b, a), {
        name: 'methodName.across',
        lines: [...readyLines([a, b]), ...acrossLines(piecesOf(a), piecesOf(b))],
      });
    case 'divide':
      return fitting(byFitting(a, b) ?? byCutting(a, b), byFlipping(a, b));
  }
}

export const simplifyMethod = (fraction: string): Method => ({
  name: 'methodName.simplify',
  lines: [line('method.sameAmount'), ...tidyLines(piecesOf(fraction))],
});
