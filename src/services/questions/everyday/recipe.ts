/** Scaling a recipe by way of the amount for one person. */
import { numberField, peopleField } from '@/services/forms';
import {
  asAnswer,
  asWorking,
  equalPortions,
  exactText,
  fractionText,
  listOf,
  rational,
  StepRecorder,
  times,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';

export const recipe = defineQuestion({
  mode: 'recipe',
  topic: 'everyday',
  group: 'measures',
  fields: {
    serves: peopleField('field.serves'),
    cookingFor: peopleField('field.cookingFor'),
    amount: numberField('field.recipeAmount', { use: 'measure' }),
  },
  solve(given) {
    const { text: amount, value: size } = given.amount;
    const [serves, eating] = [given.serves.value.numerator, given.cookingFor.value.numerator];
    // A cook measures ⅔ of a cup, not 0.6667.
    const { numerator, denominator } = times(size, rational(eating, serves));
    const inFractions =
      amount.includes('|') || (denominator === 3n && numerator < 10n * denominator);

    const recorder = new StepRecorder(inFractions ? fractionText : exactText);
    const forOne = recorder.calculate('ask.recipe.forOne', amount, 'divide', String(serves));
    const result = recorder.calculate('ask.recipe.forAll', forOne, 'multiply', String(eating));

    const found = asAnswer(result, inFractions, null);
    const asked = asWorking(amount, true);
    const most = serves > eating ? serves : eating;
    const bars = [serves, eating].map((people, at) => ({
      label: phrase('ask.recipe.bar', { people: String(people), needed: [asked, found][at] }),
      portions: equalPortions(people, most, 'first'),
    }));
    const each = asWorking(forOne, inFractions);
    const values = { amount: asked, serves: String(serves), eating: String(eating), found, each };
    const says = phrase('picture.bars', { bars: listOf(bars.map((bar) => bar.label)) });
    return {
      result,
      inFractions,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.recipe.asked', values),
        found,
        headlines: [phrase('ask.recipe.answer', values)],
        notes: [phrase('ask.recipe.note')],
        pictures: [{ kind: 'bars', bars, captions: [phrase('ask.recipe.each', values)], says }],
        value: { kind: 'measure', number: result },
      },
    };
  },
});
