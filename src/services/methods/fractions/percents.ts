/** Percentages by themselves: as hundredths, and added or taken away. */
import {
  exactText,
  fitsSquare,
  HUNDRED,
  isCount,
  minus,
  OPERATE,
  parseNumeral,
  plus,
  times,
  type WrittenNumber,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import {
  type AdditiveOperator,
  equation,
  fact,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  withoutEmpty,
  writtenLike,
} from '../builders';
import { hundredSquare } from './hundredSquare';
import { inWriting } from './inWriting';
import { asResult } from './labels';
import { askPieces, oneFraction, stage } from './pieces';

export function asHundredths(percent: WrittenNumber): MethodPlan {
  const name = 'moves.fractions.name.hundredths';
  const rate = times(percent.value, HUNDRED);
  const opening: MovePlan = { sentence: say('moves.fractions.percent.means') };
  const counted =
    isCount(parseNumeral(exactText(rate))) &&
    stage(
      percent.plain,
      oneFraction(rate.numerator, 100n),
      say('moves.fractions.percent.hundredths'),
      askPieces(100n)
    );
  const decimal: MovePlan = {
    sentence: say(counted ? 'moves.fractions.asDecimal' : 'moves.fractions.percent.byHundred'),
    question: say(counted ? 'moves.fractions.ask.decimal' : 'moves.fractions.percent.byHundred'),
    fact: counted
      ? equation(counted.amount.text, exactText(percent.value))
      : fact(rate, 'divide', HUNDRED),
  };
  const moves = withoutEmpty(opening, counted && counted.move, decimal);
  if (!fitsSquare(percent)) return inWriting(name, percent, moves);
  return planMethod(name, moves, (now) => {
    const found = counted
      ? [asResult(now.found(counted.move, counted.write)), now.found(decimal)]
      : [now.fact(decimal)];
    return hundredSquare(
      [{ state: 'plain', from: ZERO, to: rate, fill: 'first' }],
      [now.marked(now.label(percent), opening), ...found].map((label) => ({
        amount: [label],
        fill: 'first',
      }))
    );
  });
}

/** Both are percentages, and the answer is not negative. */
export function byCountingSquares(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): MethodPlan {
  const name = 'moves.fractions.name.hundredths';
  const textOf = writtenLike(a, b);
  const [first, second] = [a.value, b.value].map(textOf);
  const total: MovePlan = {
    sentence: say(`moves.fractions.percent.count.${operator}`),
    question: say(`moves.fractions.ask.${operator}`),
    fact: fact(a.value, operator, b.value, textOf),
  };
  const sign = KEY_SIGNS[operator];
  if (![a, { ...a, value: OPERATE[operator](a.value, b.value) }].every(fitsSquare))
    return inWriting(name, first + sign + second, [
      { sentence: say('moves.fractions.percent.means') },
      total,
    ]);

  const [start, change] = [a, b].map(({ value }) => times(value, HUNDRED));
  const opening = { sentence: say('moves.fractions.percent.shade', { percent: first }) };
  const changing = { sentence: say(`moves.fractions.percent.${operator}`, { percent: second }) };
  const changed =
    operator === 'add'
      ? ({ from: start, to: plus(start, change), fill: 'second' } as const)
      : ({ from: minus(start, change), to: start, fill: 'gone' } as const);
  return planMethod(name, [opening, changing, total], (now) =>
    hundredSquare(
      [
        { state: 'plain', from: ZERO, to: start, fill: 'first' },
        { ...now.item(changing), ...changed },
      ],
      [
        { amount: [now.marked(now.label(first), opening)], fill: 'first' },
        { amount: [{ ...now.label(second, changing), sign }], fill: changed.fill },
        { amount: [now.found(total)] },
      ]
    )
  );
}
