/** Scaling a recipe by way of the amount for one person. */
import * as z from 'zod/mini';

import {
  errorWithin,
  groupField,
  isBlank,
  listField,
  measureField,
  type MeasureValue,
  nameField,
  optionalField,
  peopleField,
} from '@/services/forms';
import {
  asGiven,
  asMeasuredOut,
  inAllPacks,
  isMetric,
  measurable,
  parseIngredient,
  sizeNotes,
} from '@/services/measures';
import {
  asAnswer,
  asWorking,
  equalPortions,
  exactText,
  fractionText,
  isWhole,
  listOf,
  parseNumeral,
  parseRational,
  rational,
  refused,
  StepRecorder,
  times,
} from '@/services/numbers';
import type { AnswerSummary, NamedAmount } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { PictureOf } from '@/types/pictures';
import { type Measure, type Unit, UNIT_GROUPS } from '@/types/units';

import { defineQuestion } from '../defineQuestion';
import { withEarlierForm } from '../earlierForm';

const KITCHEN_UNITS: readonly Unit[] = [
  ...(['item', 'g', 'kg', 'oz', 'lb', ...UNIT_GROUPS.volume, ...UNIT_GROUPS.kitchen] as const),
  ...(['flozUK', 'pintUK', 'tspUS', 'tbspUS', 'cupUS', 'flozUS', 'pintUS', 'quartUS'] as const),
];

/** Those that the recipe is for, and those who will eat. */
type People = readonly [serves: bigint, eating: bigint];

interface Ingredient {
  readonly name: PhraseValue;
  readonly given: MeasureValue;
  readonly unit?: Unit;
}

interface Scaled extends Ingredient, NamedAmount {
  readonly forOne: string;
  readonly result: string;
  readonly inFractions: boolean;
  readonly parts: readonly Measure[];
}

function scale(
  recorder: StepRecorder,
  ingredient: Ingredient,
  [serves, eating]: People,
  all: readonly Ingredient[]
): Scaled {
  const { name, given, unit } = ingredient;
  const value = times(given.value, rational(eating, serves));
  // A cook measures ⅔ of a cup, not 0.6667.
  const inFractions =
    parseNumeral(given.text).fraction !== null ||
    (value.denominator === 3n && value.numerator < 10n * value.denominator);
  const textOf = inFractions ? fractionText : exactText;
  const ruleFor = (key: 'ask.recipe.forOne' | 'ask.recipe.forAll'): Phrase =>
    all.length > 1 ? phrase('ask.recipe.named', { name, rule: phrase(key) }) : phrase(key);

  const whole = inAllPacks(recorder, given);
  const forOne = recorder.calculate(
    ruleFor('ask.recipe.forOne'),
    whole,
    'divide',
    `${serves}`,
    textOf
  );
  const result = recorder.calculate(
    ruleFor('ask.recipe.forAll'),
    forOne,
    'multiply',
    `${eating}`,
    textOf
  );
  const worked = { ...ingredient, forOne, result, inFractions };
  if (!unit) return { ...worked, parts: [], amount: asAnswer(result, inFractions, null) };

  const measured = measurable(
    value,
    unit,
    all.flatMap((other) => other.unit ?? [])
  );
  const { parts, exact } = measured;
  const unrounded = { text: isMetric(unit) ? exactText(value) : fractionText(value) };
  // "3 eggs" was given with no unit, and gains none.
  const count = exact ? parts[0]?.measure : phrase('measure.about', { amount: parts[0]?.measure });
  return {
    ...worked,
    parts,
    amount: given.unit ? asMeasuredOut(measured) : count,
    exact: exact ? undefined : asGiven(unrounded, given.unit),
  };
}

function peopleBars(people: People, labels: readonly Phrase[]): PictureOf<'bars'> {
  const most = people[0] > people[1] ? people[0] : people[1];
  return {
    kind: 'bars',
    bars: labels.map((label, at) => ({
      label,
      portions: equalPortions(people[at], most, 'first'),
    })),
    says: phrase('picture.bars', { bars: listOf(labels) }),
  };
}

const barsOfPeople = (people: People): PictureOf<'bars'> =>
  peopleBars(
    people,
    people.map((count) =>
      phrase('ask.recipe.forPeople', { people: String(count), count: Number(count) })
    )
  );

function barsOfAmounts(scaled: Scaled, people: People): PictureOf<'bars'> {
  const { given, forOne, result, inFractions } = scaled;
  const withUnit = (measure: string): PhraseValue =>
    given.unit ? { measure, unit: given.unit } : measure;
  const amounts = [given.packs ? exactText(given.value) : given.text, result];
  const labels = amounts.map((amount, at) =>
    phrase('ask.recipe.bar', {
      people: String(people[at]),
      needed: withUnit(at === 0 ? asWorking(amount, true) : asAnswer(amount, inFractions, null)),
    })
  );
  const each = phrase('ask.recipe.each', { each: withUnit(asWorking(forOne, inFractions)) });
  return { ...peopleBars(people, labels), captions: [each] };
}

function summaryOfOne(scaled: Scaled, people: People): AnswerSummary {
  const { given, unit, amount: found, result, parts, exact } = scaled;
  const [serves, eating] = people.map(String);
  // Beside "about 165 g" or "1 cup and 2 tablespoons", the worked number would look like a second answer.
  const isAsWorked = !exact && parts.every((part) => part.unit === unit);
  return {
    asked: phrase('ask.recipe.asked', { amount: asGiven(given, given.unit), serves, eating }),
    found,
    headlines: [phrase('ask.recipe.answer', { found })],
    pictures: [isAsWorked ? barsOfAmounts(scaled, people) : barsOfPeople(people)],
    value: isAsWorked ? { kind: 'measure', number: result, unit: given.unit } : undefined,
  };
}

function summaryOfMany({ length }: readonly Scaled[], people: People): AnswerSummary {
  const [serves, eating] = people.map(String);
  return {
    asked: phrase('ask.recipe.askedWhole', { serves, eating }),
    found: phrase('ask.recipe.ingredients', { number: length }),
    headlines: [phrase('ask.recipe.youNeed')],
    pictures: [barsOfPeople(people)],
  };
}

const AMOUNT_AND_NAME = groupField('field.ingredient', {
  amount: measureField('field.amount', { units: KITCHEN_UNITS, keypad: 'fraction' }),
  name: optionalField(nameField('field.ofWhat')),
});

const INGREDIENT: typeof AMOUNT_AND_NAME = {
  ...AMOUNT_AND_NAME,
  cellsOf: (line) => parseIngredient(line, KITCHEN_UNITS),
  // "Salt" needs no amount, but "half an onion" has one that would be left unscaled.
  parse(input, format) {
    const { amount, name } = AMOUNT_AND_NAME.fields;
    return isBlank(amount, input.amount) && !isBlank(name, input.name)
      ? errorWithin('amount', refused('ask.recipe.noAmount'))
      : AMOUNT_AND_NAME.parse(input, format);
  },
};

const wholeRecipe = defineQuestion({
  mode: 'recipe',
  topic: 'everyday',
  group: 'measures',
  fields: {
    serves: peopleField('field.serves'),
    cookingFor: peopleField('field.cookingFor'),
    ingredients: listField('field.inRecipe', INGREDIENT, { addLabel: 'field.addIngredient' }),
  },
  solve({ serves, cookingFor, ingredients }) {
    const people: People = [serves.value.numerator, cookingFor.value.numerator];
    const all = ingredients.map(({ amount, name }, at): Ingredient => ({
      name: name
        ? { text: name }
        : phrase('list.row', { name: phrase('field.ingredient'), number: at + 1 }),
      given: amount,
      // A whole number of something named, with no unit, is a count.
      unit: amount.unit ?? (name && isWhole(amount.value) ? 'item' : undefined),
    }));
    const recorder = new StepRecorder();
    const scaled = all.map((ingredient) => scale(recorder, ingredient, people, all));

    const [first] = scaled;
    const parts = scaled.flatMap((each) => each.parts);
    const cutsItem = parts.some(
      ({ unit, measure }) => unit === 'item' && !isWhole(parseRational(measure))
    );
    return {
      result: first.result,
      inFractions: scaled.some(({ inFractions }) => inFractions),
      steps: recorder.steps,
      summary: {
        ...(scaled.length > 1 ? summaryOfMany(scaled, people) : summaryOfOne(first, people)),
        amounts: scaled.map(({ name, amount, exact }) => ({ name, amount, exact })),
        footnotes: [
          ...(all.some(({ unit }) => !unit) ? [phrase('ask.recipe.note')] : []),
          ...(cutsItem ? [phrase('ask.recipe.partOfEgg')] : []),
          ...sizeNotes(parts.map(({ unit }) => unit)),
        ],
      },
    };
  },
});

export const recipe = withEarlierForm(
  wholeRecipe,
  { serves: z.string(), cookingFor: z.string(), amount: z.string() },
  ({ amount, ...rest }) => ({ ...rest, ingredients: [[amount]] })
);
