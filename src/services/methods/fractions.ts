/** Methods for steps with a fraction in them. Neither number is negative. */
import {
  dividedBy,
  equalPortions,
  fractionParts,
  fractionText,
  OPERATE,
  parseRational,
  piesOf,
  placesOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';

import {
  isZero,
  type Method,
  methodLine,
  type MethodLine,
  numberSentence,
  whole,
  withoutEmpty,
  wrapMethod,
} from './method';
import { type Pieces, piecesOf, piecesText, readyLines, sameSize, tidyLines } from './pieces';

type AdditiveOperator = 'add' | 'subtract';

function bySameSize(a: string, operator: AdditiveOperator, b: string): Method {
  const { cut, lines } = sameSize([a, b], KEY_SIGNS[operator]);
  const [first, second] = cut.map(({ count }) => whole(count));
  const result = { count: OPERATE[operator](first, second).numerator, size: cut[0].size };
  const text = piecesText(result);
  return {
    name: 'methodName.sameSize',
    lines: [
      ...lines,
      methodLine('method.countPieces', {
        pieces: { pieces: String(result.size) },
        sum: numberSentence(first, operator, second),
      }),
      {
        ...methodLine('method.so', {
          sum: `${cut.map(piecesText).join(KEY_SIGNS[operator])}=${text}`,
        }),
        picture: piesOf([text]),
      },
      ...tidyLines(result),
    ],
  };
}

/** 4 + ⅓ needs no cutting: it is already a mixed number. */
function sideBySide(a: string, b: string): Method | undefined {
  const [wholes, part] = a.includes('|') ? [b, a] : [a, b];
  const mixed = fractionText(OPERATE.add(parseRational(a), parseRational(b)));
  if (mixed !== `${wholes}|${part}`) return undefined;
  const lines = [methodLine('method.sideBySide', { sum: `${a}+${b}=${mixed}` })];
  return { name: 'methodName.mixed', picture: piesOf([mixed]), lines };
}

function ofAnAmount(fraction: string, amountText: string): Method | undefined {
  if (!fraction.includes('|') || amountText.includes('|')) return undefined;
  const { count, size } = piecesOf(fraction);
  const amount = parseRational(amountText);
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
      legend: [{ fill: 'first', title: methodLine('picture.eachPart', { size: part }) }],
      says: methodLine('picture.cutBar', { whole: amount, parts: String(size) }),
    },
    lines: withoutEmpty(
      methodLine('method.cutAmount', {
        amount,
        parts: String(size),
        sum: numberSentence(amount, 'divide', whole(size)),
      }),
      count > 1n &&
        methodLine('method.takeParts', {
          parts: String(count),
          sum: numberSentence(whole(count), 'multiply', part),
        })
    ),
  };
}

function acrossLines(a: Pieces, b: Pieces): MethodLine[] {
  const result = { count: a.count * b.count, size: a.size * b.size };
  const text = piecesText(result);
  return [
    methodLine('method.multiplyTops', {
      sum: numberSentence(whole(a.count), 'multiply', whole(b.count)),
    }),
    methodLine('method.multiplyBottoms', {
      sum: numberSentence(whole(a.size), 'multiply', whole(b.size)),
    }),
    {
      ...methodLine('method.so', { sum: `${piecesText(a)}*${piecesText(b)}=${text}` }),
      picture: piesOf([text]),
    },
    ...tidyLines(result),
  ];
}

function byFitting(a: string, b: string): Method | undefined {
  if (!b.includes('|') || dividedBy(parseRational(a), parseRational(b)).denominator !== 1n)
    return undefined;
  const { cut, lines } = sameSize([a, b], '/');
  const sum = numberSentence(whole(cut[0].count), 'divide', whole(cut[1].count));
  return {
    name: 'methodName.howManyFit',
    lines: [
      methodLine('method.howManyFit', { a, b }),
      ...lines,
      methodLine('method.seeHowManyFit', { sum }),
    ],
  };
}

function byReciprocal(a: string, b: string): Method {
  const [first, second] = [piecesOf(a), piecesOf(b)];
  const flipped = { count: second.size, size: second.count };
  const sum = `${piecesText(first)}/${piecesText(second)}=${piecesText(first)}*${piecesText(flipped)}`;
  return {
    name: 'methodName.flip',
    lines: [
      ...readyLines([a, b]),
      methodLine('method.flip', { sum }),
      ...acrossLines(first, flipped),
    ],
  };
}

const EASY_FRACTIONS: Readonly<Record<string, string | undefined>> = {
  '0.5': '1|2',
  '0.25': '1|4',
  '0.75': '3|4',
};

/** × 0.5 is a half of something, and ÷ 0.5 asks how many halves fit. */
export function asEasyFraction(a: string, operator: BasicOperator, b: string): Method | undefined {
  const [decimal, other] = operator === 'multiply' && EASY_FRACTIONS[a] ? [a, b] : [b, a];
  const fraction = EASY_FRACTIONS[decimal];
  if (!fraction || operator === 'add' || operator === 'subtract' || isZero(parseRational(other)))
    return undefined;
  const inner = operator === 'multiply' ? ofAnAmount(fraction, other) : byFitting(other, fraction);
  return (
    inner &&
    wrapMethod(
      inner.name,
      [methodLine('method.asOneFraction', { sum: `${decimal}=${fraction}` })],
      inner,
      []
    )
  );
}

/** Mixed numbers are worked as wholes and then parts, unless a whole would have to be cut up. */
function wholesThenParts(a: string, operator: AdditiveOperator, b: string): Method | undefined {
  const [first, second] = [a, b].map(fractionParts);
  if (!first?.whole || !second?.whole) return undefined;
  const parts = [first, second].map(({ numerator, denominator }) => `${numerator}|${denominator}`);
  const part = OPERATE[operator](parseRational(parts[0]), parseRational(parts[1]));
  const wholes = OPERATE[operator](parseRational(first.whole), parseRational(second.whole));
  if (part.numerator < 0n || wholes.numerator < 0n) return undefined;
  const opening = methodLine('method.wholesFirst', {
    sum: numberSentence(parseRational(first.whole), operator, parseRational(second.whole)),
  });
  const closing = methodLine('method.putTogether', {
    sum: numberSentence(wholes, 'add', part, fractionText),
  });
  return {
    name: 'methodName.mixed',
    picture: piesOf([a, b], KEY_SIGNS[operator]),
    lines: [opening, ...bySameSize(parts[0], operator, parts[1]).lines, closing],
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
      {
        ...methodLine('method.cutEachPiece', { b, sum: `${a}=${cut}` }),
        picture: piesOf([a, cut], '='),
      },
      {
        ...methodLine('method.sharePieces', { sum: `${cut}/${b}=${piecesText(result)}` }),
        picture: piesOf([piecesText(result)]),
      },
      ...tidyLines(result),
    ],
  };
}

export function fractionMethods(a: string, operator: BasicOperator, b: string): Method[] {
  switch (operator) {
    case 'add':
      return [sideBySide(a, b) ?? wholesThenParts(a, operator, b) ?? bySameSize(a, operator, b)];
    case 'subtract':
      return [wholesThenParts(a, operator, b) ?? bySameSize(a, operator, b)];
    case 'multiply':
      return withoutEmpty<Method>(ofAnAmount(a, b) ?? ofAnAmount(b, a), {
        name: 'methodName.across',
        lines: [...readyLines([a, b]), ...acrossLines(piecesOf(a), piecesOf(b))],
      });
    case 'divide':
      return withoutEmpty(byFitting(a, b) ?? byCutting(a, b), byReciprocal(a, b));
  }
}

export const simplifyMethod = (fraction: string): Method => ({
  name: 'methodName.simplify',
  lines: [methodLine('method.sameAmount'), ...tidyLines(piecesOf(fraction))],
});
