/** The mean of a list of numbers: add them up, then share the total out equally. */
import { listField, signedField } from '@/services/forms';
import {
  asAnswer,
  asWorking,
  compare,
  dividedBy,
  exactText,
  fractionText,
  inTurn,
  minus,
  parseNumeral,
  parseRational,
  type Rational,
  rational,
  shareOf,
  StepRecorder,
  writeNumeral,
  ZERO,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';

/** A fraction with a longer bottom than this says less than its decimal. */
const LARGEST_DENOMINATOR = 1000n;

/** With a number below zero, the bars stand on a floor under the lowest, as thermometers do. */
function levelledBars(
  numbers: readonly string[],
  unit: string,
  mean: Rational,
  average: string
): Picture {
  const values = numbers.map(parseRational);
  const inOrder = [ZERO, ...values].sort(compare);
  const [lowest, top] = [inOrder[0], inOrder[values.length]];
  const belowZero = lowest.numerator < 0n;
  const floor = belowZero ? minus(lowest, dividedBy(minus(top, lowest), rational(4n))) : ZERO;
  const heightOf = (value: Rational): number => shareOf(minus(value, floor), minus(top, floor));
  const labels = numbers.map((number) => number + unit);
  const isLevel = values.every((value) => compare(value, mean) === 0);
  return {
    kind: 'levelled',
    bars: labels.map((label, at) => ({ label, share: heightOf(values[at]) })),
    level: heightOf(mean),
    zero: belowZero ? heightOf(ZERO) : undefined,
    says: phrase('ask.average.picture', { numbers: inTurn(labels), average }),
    captions: [
      phrase('ask.average.line', { average }),
      ...(isLevel ? [] : [phrase('ask.average.fillsGaps')]),
    ],
  };
}

export const average = defineQuestion({
  mode: 'average',
  topic: 'everyday',
  group: 'numbers',
  fields: {
    values: listField('ask.average.numbers', signedField('ask.average.number'), {
      addLabel: 'ask.average.add',
      opensWith: 2,
      nextAddsRow: true,
    }),
  },
  solve({ values }, { places }) {
    const typed = values.map(({ text }) => parseNumeral(text));
    if (typed.some(({ percent }) => percent !== typed[0].percent))
      return { refusal: phrase('ask.average.mixedPercents'), field: 'values' };
    const unit = typed[0].percent ? '%' : '';
    const numbers = typed.map(
      (numeral) => writeNumeral({ ...numeral, percent: false, approximate: false }).plain
    );
    const hasFraction = typed.some(({ fraction }) => fraction);
    const count = numbers.length;

    const recorder = new StepRecorder(hasFraction ? fractionText : exactText);
    const total = numbers.reduce((soFar, number, at) =>
      recorder.calculate(`ask.average.${at === 1 ? 'addFirst' : 'addNext'}`, soFar, 'add', number)
    );
    const exact = recorder.calculate('ask.average.share', total, 'divide', String(count));

    const mean = parseRational(exact);
    const inFractions = hasFraction && mean.denominator <= LARGEST_DENOMINATOR;
    const result = exact + unit;
    const found = asAnswer(result, inFractions, places);
    return {
      result,
      inFractions,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.average.asked', { count, total: asWorking(total, inFractions) + unit }),
        found,
        headlines: [phrase('ask.average.answer', { average: found })],
        pictures: [levelledBars(numbers, unit, mean, found)],
        value: { kind: unit ? 'percent' : 'number', number: result },
      },
    };
  },
});
