/** Scaling a recipe by way of the amount for one person. */
import {
  amountIn,
  asAnswer,
  asWorking,
  equalPortions,
  exactText,
  fractionText,
  listOf,
  ratio,
  times,
  Worksheet,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { peopleIn } from './fields';

export function scaleRecipe(question: QuestionOfMode<'recipe'>): Explained {
  const { amount } = question;
  const size = amountIn('amount', amount);
  const serves = peopleIn('serves', question.serves);
  const eating = peopleIn('cookingFor', question.cookingFor);
  // A cook measures ⅔ of a cup, not 0.6667.
  const { top, bottom } = times(size, ratio(eating, serves));
  const inFractions = amount.includes('|') || (bottom === 3n && top < 10n * bottom);

  const sheet = new Worksheet(inFractions ? fractionText : exactText);
  const forOne = sheet.work('ask.recipe.forOne', amount, 'divide', String(serves));
  const result = sheet.work('ask.recipe.forAll', forOne, 'multiply', String(eating));

  const found = asAnswer(result, inFractions, null);
  const most = serves > eating ? serves : eating;
  const bars = (
    [
      [serves, amount],
      [eating, found],
    ] as const
  ).map(([people, needed]) => ({
    label: { key: 'ask.recipe.bar', values: { people: String(people), needed } } satisfies Phrase,
    portions: equalPortions(people, most, 'first'),
  }));
  const each = asWorking(forOne, inFractions);
  const values = { amount, serves: String(serves), eating: String(eating), found, each };
  return {
    ok: true,
    kind: 'everyday',
    result,
    inFractions,
    steps: sheet.steps,
    summary: {
      asked: { key: 'ask.recipe.asked', values },
      found,
      headlines: [{ key: 'ask.recipe.answer', values }],
      notes: [{ key: 'ask.recipe.note' }],
      pictures: [
        {
          kind: 'bars',
          bars,
          captions: [{ key: 'ask.recipe.each', values }],
          says: { key: 'picture.bars', values: { bars: listOf(bars.map((bar) => bar.label)) } },
        },
      ],
      reusableValue: result,
    },
  };
}
