/** Scaling a recipe by way of the amount for one person. */
import {
  asAnswer,
  asWorking,
  equalPortions,
  exactText,
  fractionText,
  listOf,
  rational,
  requireAmount,
  StepRecorder,
  times,
} from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';

import { requirePeople } from '@/services/everyday/fields';

export function scaleRecipe(question: QuestionOfMode<'recipe'>): Explained {
  const { amount } = question;
  const size = requireAmount('amount', amount);
  const serves = requirePeople('serves', question.serves);
  const eating = requirePeople('cookingFor', question.cookingFor);
  // A cook measures ⅔ of a cup, not 0.6667.
  const { numerator, denominator } = times(size, rational(eating, serves));
  const inFractions = amount.includes('|') || (denominator === 3n && numerator < 10n * denominator);

  const recorder = new StepRecorder(inFractions ? fractionText : exactText);
  const forOne = recorder.calculate('ask.recipe.forOne', amount, 'divide', String(serves));
  const result = recorder.calculate('ask.recipe.forAll', forOne, 'multiply', String(eating));

  const found = asAnswer(result, inFractions, null);
  const most = serves > eating ? serves : eating;
  const bars = (
    [
      [serves, amount],
      [eating, found],
    ] as const
  ).map(([people, needed]) => ({
    label: phrase('ask.recipe.bar', { people: String(people), needed }),
    portions: equalPortions(people, most, 'first'),
  }));
  const each = asWorking(forOne, inFractions);
  const values = { amount, serves: String(serves), eating: String(eating), found, each };
  return {
    ok: true,
    kind: 'everyday',
    result,
    inFractions,
    steps: recorder.steps,
    summary: {
      asked: phrase('ask.recipe.asked', values),
      found,
      headlines: [phrase('ask.recipe.answer', values)],
      notes: [phrase('ask.recipe.note')],
      pictures: [
        {
          kind: 'bars',
          bars,
          captions: [phrase('ask.recipe.each', values)],
          says: phrase('picture.bars', { bars: listOf(bars.map((bar) => bar.label)) }),
        },
      ],
      reusableValue: result,
    },
  };
}
