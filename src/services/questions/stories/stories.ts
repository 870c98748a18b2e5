/** "Which sum do I do?": any two numbers of a story give the sum for the third. */
import { type Amount, numberField, optionalField, type OptionalFieldSpec } from '@/services/forms';
import { asWorking, compare, listOf, parseRational } from '@/services/numbers';
import { explainSum } from '@/services/sums';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { answerInForm, shownAnswer } from '../answerForms';
import { defineQuestion, type ModeOptions, type Solution } from '../defineQuestion';
import { barModelOf, STORIES, type StoryMode, type StoryNumber } from './barModels';

const INVERSES = { add: 'subtract', multiply: 'divide' } as const;

function fieldsFor(mode: StoryMode): Record<StoryNumber, OptionalFieldSpec<string, Amount>> {
  const { operator, usuallyFinds } = STORIES[mode];
  const zero = operator === 'multiply' ? 'story.notZero' : undefined;
  const [first, second, whole] = (['first', 'second', 'whole'] as const).map((name) =>
    optionalField(numberField(`ask.${mode}.${name}`, { zero }))
  );
  return usuallyFinds === 'whole' ? { first, second, whole } : { whole, first, second };
}

type Amounts = Readonly<Record<StoryNumber, Amount>>;

const named = (mode: StoryMode, name: StoryNumber, { text }: Amount): Phrase =>
  phrase('story.named', { name: phrase(`ask.${mode}.${name}`), number: text });

function pictureOf(mode: StoryMode, amounts: Amounts): Picture {
  const { operator, fills } = STORIES[mode];
  const { first, second, whole } = amounts;
  const title = (name: StoryNumber): Phrase => named(mode, name, amounts[name]);
  const drawn: StoryNumber[] =
    operator === 'add' ? ['first', 'second', 'whole'] : ['second', 'whole'];
  return {
    kind: 'barModel',
    ...barModelOf(mode, { first: first.value, second: second.value, whole: whole.value }),
    legend: drawn.map((name) => ({ fill: fills[name], title: title(name) })),
    says: phrase('story.picture', { numbers: listOf(drawn.map(title)) }),
  };
}

function solveStory(
  given: Partial<Amounts>,
  { mode, places }: ModeOptions<StoryMode>
): Solution | { refusal: Phrase; field: StoryNumber } {
  const names = Object.keys(given) as StoryNumber[];
  const known = names.flatMap((name) => (given[name] ? { name, ...given[name] } : []));
  const unknown = names.find((name) => !given[name]);
  if (!unknown) return { refusal: phrase('story.leaveOne'), field: names[2] };
  if (known.length < 2) return { refusal: phrase('story.fillTwo'), field: unknown };

  const joins = STORIES[mode].operator;
  const operator: BasicOperator = unknown === 'whole' ? joins : INVERSES[joins];
  const [a, b] = known[1].name === 'whole' ? [known[1], known[0]] : known;
  if (operator === 'subtract' && compare(a.value, b.value) < 0)
    return { refusal: phrase('story.tooBig', { result: b.text, less: a.text }), field: b.name };

  const sum = a.text + KEY_SIGNS[operator] + b.text;
  const worked = explainSum({ mode: 'sum', text: sum });
  if (!worked.ok) return { refusal: worked.refusal, field: b.name };
  const { result, steps, inFractions, twoPlaces } = worked;
  const found = shownAnswer(worked, places);
  const answer = { value: parseRational(result), text: found };
  const { form, value: leftOver } = answerInForm(worked, { places, chosen: 'leftOver' });
  const { first = answer, second = answer, whole = answer } = given;
  return {
    result,
    steps,
    inFractions,
    twoPlaces,
    summary: {
      asked: phrase('story.asked', {
        title: phrase(`ask.${mode}.title`),
        sum: asWorking(sum, true),
      }),
      found,
      headlines: [named(mode, unknown, answer)],
      notes: [
        ...(form === 'leftOver' ? [phrase('story.wholeThings', { leftOver })] : []),
        phrase(`story.why.${operator}`, { sum: `${asWorking(sum, true)}=${found}` }),
      ],
      pictures: [pictureOf(mode, { first, second, whole })],
      value: { kind: 'number', number: result },
    },
  };
}

export const STORY_QUESTIONS = (Object.keys(STORIES) as StoryMode[]).map((mode) =>
  defineQuestion({
    mode,
    topic: 'everyday',
    group: 'whichSum',
    fields: fieldsFor(mode),
    solve: solveStory,
  })
);
