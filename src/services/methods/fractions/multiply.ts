/** Multiplying fractions: so many lots of one, or tops and bottoms. */
import {
  exactText,
  highestCommonFactor,
  isCount,
  isWhole,
  times,
  type WrittenNumber,
} from '@/services/numbers';

import { fact, finding, type MethodPlan, type MovePlan, say, whole } from '../builders';
import { inWriting } from './inWriting';
import {
  allPieces,
  amountAfter,
  asDecimal,
  askPieces,
  asOneFraction,
  movesOf,
  oneFraction,
  type Pieces,
  piecesOf,
  simplified,
  stage,
} from './pieces';
import { fitsStrips, inGroups, onStrips } from './strips';

/** Applies where one number is whole and the other is not. */
export function asLots(a: WrittenNumber, b: WrittenNumber): MethodPlan | undefined {
  const [number, lot] = isCount(a) ? [a, b] : [b, a];
  if (!isCount(number) || isWhole(lot.value)) return undefined;
  const lots = number.value.numerator;
  const start = piecesOf(lot);
  const ready = asOneFraction(start);
  const { count, size, text } = amountAfter(start, ready);
  const all = oneFraction(lots * count, size);
  const sentence = say('moves.fractions.takeLots', { lots });
  const tidied = simplified(all);
  const product = times(a.value, b.value);
  const lotsText = `${number.plain}*${text}`;
  const stages = [
    ...ready,
    {
      ...stage(lotsText, all, sentence, askPieces(size)),
      madeFrom: lotsText,
      shading: () => inGroups(lots, count),
    },
    ...tidied,
    ...(lot.fraction || isWhole(product)
      ? []
      : [asDecimal(amountAfter(all, tidied), exactText(product))]),
  ];
  const moves = [{ sentence: say('moves.fractions.oneLot') }, ...movesOf(stages)];
  const name: MethodPlan['name'] = 'moves.fractions.name.lots';
  const plan = [name, `${a.plain}*${b.plain}`, moves] as const;
  const drawn = fitsStrips([start], size, [product]);
  return drawn ? onStrips(...plan, [{ start, stages }]) : inWriting(...plan);
}

const productText = (pair: readonly Pieces[]): string => pair.map(({ text }) => text).join('*');

/** From two plain fractions to their product. Cancelling first keeps the numbers small. */
export function multiplyAcross(first: Pieces, second: Pieces): MovePlan[] {
  const moves: MovePlan[] = [];
  let pair = [first, second];
  for (const top of [0, 1]) {
    const [{ count }, { size }] = [pair[top], pair[1 - top]];
    const factor = highestCommonFactor(count, size);
    if (factor === 1n) continue;
    const before = productText(pair);
    const cancelled = pair.map((own, at) =>
      at === top ? oneFraction(count / factor, own.size) : oneFraction(own.count, size / factor)
    );
    const around = (found: string): string[] =>
      cancelled.map((own, at) => (at === top ? `${found}|${own.size}` : own.text));
    moves.push({
      sentence: say('moves.fractions.cancel', { top: count, bottom: size, factor }),
      question: say('moves.fractions.ask.cancel', { top: count, bottom: size }),
      fact: finding(String(count / factor), (found) => `${before}=${around(found).join('*')}`),
    });
    pair = cancelled;
  }
  const [a, b] = pair;
  const product = oneFraction(a.count * b.count, a.size * b.size);
  const written = stage(productText(pair), product, say('moves.fractions.across.write'));
  return [
    ...moves,
    ...(['count', 'size'] as const).map((part) => ({
      sentence: say(`moves.fractions.across.${part}`),
      question: say(`moves.fractions.across.${part}`),
      fact: fact(whole(a[part]), 'multiply', whole(b[part])),
    })),
    ...movesOf([written, ...simplified(product)]),
  ];
}

/** Each number as one fraction, and the moves that make it so, once if both are alike. */
export function asPlainFractions(...numbers: WrittenNumber[]): [Pieces[], MovePlan[]] {
  const starts = numbers.map(piecesOf);
  return [
    starts.map((start) => oneFraction(allPieces(start), start.size)),
    movesOf(
      starts
        .slice(starts[0].text === starts[1].text ? 1 : 0)
        .flatMap((start) => asOneFraction(start))
    ),
  ];
}

export function byTopsAndBottoms(a: WrittenNumber, b: WrittenNumber): MethodPlan {
  const [[first, second], ready] = asPlainFractions(a, b);
  return inWriting('moves.fractions.name.across', `${a.plain}*${b.plain}`, [
    { sentence: say('moves.fractions.across.start') },
    ...ready,
    ...multiplyAcross(first, second),
  ]);
}
