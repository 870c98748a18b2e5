/** Methods for steps with a fraction in them. Neither number is negative. */
import {
  dividedBy,
  equalPortions,
  fractionText,
  OPERATE,
  piesOf,
  placesOf,
  valueOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Basic } from '@/types/working';

import { fact, fitting, line, type Method, type MethodLine, whole } from './method';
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
  if (count === 0n || count > size || placesOf(part) > placesOf(amount)) return undefined;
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
    lines: [
      line('method.howManyFit', { a, b }),
      ...lines,
      line('method.countPieces', { pieces: { pieces: String(cut[0].size) }, sum }),
    ],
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

export function fractionMethods(a: string, work: Basic, b: string): Method[] {
  switch (work) {
    case 'add':
      return [sideBySide(a, b) ?? bySameSize(a, work, b)];
    case 'subtract':
      return [bySameSize(a, work, b)];
    case 'multiply':
      return fitting<Method>(ofAnAmount(a, b) ?? ofAnAmount(b, a), {
        name: 'methodName.across',
        lines: [...readyLines([a, b]), ...acrossLines(piecesOf(a), piecesOf(b))],
      });
    case 'divide':
      return fitting(byFitting(a, b), byFlipping(a, b));
  }
}

export const simplifyMethod = (fraction: string): Method => ({
  name: 'methodName.simplify',
  lines: [line('method.sameAmount'), ...tidyLines(piecesOf(fraction))],
});
