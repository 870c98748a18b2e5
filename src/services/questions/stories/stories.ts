/** "Which sum do I do?": any two numbers of a story give the sum for the third. */
import {
  type Amount,
  numberField,
  type NumberFieldSpec,
  optionalField,
  type OptionalFieldSpec,
  parseField,
  WHOLE_PEOPLE,
} from '@/services/forms';
import {
  asWorking,
  compare,
  dividedBy,
  exactText,
  fractionText,
  listOf,
  minus,
  parseRational,
  rational,
  times,
} from '@/services/numbers';
import { explainSum } from '@/services/sums';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Fill, Picture } from '@/types/pictures';

import { shownAnswer, stepInForm, wholeAndLeftOver } from '../answerForms';
import { defineQuestion, type ModeOptions, type Solution } from '../defineQuestion';
import { barModelOf, LEFT_OVER_FILL, STORIES, type StoryMode, type StoryNumber } from './barModels';

const INVERSES = { add: 'subtract', multiply: 'divide' } as const;

const isPeople = (mode: StoryMode, name: StoryNumber): boolean =>
  mode === 'shareOut' && name === 'first';

function fieldFor(mode: StoryMode, name: StoryNumber): NumberFieldSpec {
  const zero = STORIES[mode].operator === 'multiply' ? 'story.notZero' : undefined;
  const field = numberField(`ask.${mode}.${name}`, { zero });
  if (!isPeople(mode, name)) return field;
  // Only what is typed must be whole, so that every saved entry still opens.
  const people = numberField(field.label, { zero, ...WHOLE_PEOPLE });
  return {
    ...people,
    parse: (input, format) => parseField(people, input, format),
    check: field.check,
  };
}

function fieldsFor(mode: StoryMode): Record<StoryNumber, OptionalFieldSpec<string, Amount>> {
  const [first, second, whole] = (['first', 'second', 'whole'] as const).map((name) =>
    optionalField(fieldFor(mode, name))
  );
  return STORIES[mode].usuallyFinds === 'whole'
    ? { first, second, whole }
    : { whole, first, second };
}

type Amounts = Readonly<Record<StoryNumber, Amount>>;

const named = (mode: StoryMode, name: StoryNumber, number: string): Phrase =>
  phrase('story.named', { name: phrase(`ask.${mode}.${name}`), number });

const amountOf = (text: string): Amount => ({ text, value: parseRational(text) });

function pictureOf(mode: StoryMode, amounts: Amounts, leftOver?: Amount): Picture {
  const { operator, fills } = STORIES[mode];
  const { first, second, whole } = amounts;
  const groups: StoryNumber[] = first.value.numerator > 0n ? ['second'] : [];
  const drawn: StoryNumber[] =
    operator === 'add' ? ['first', 'second', 'whole'] : [...groups, 'whole'];
  const legend: { fill: Fill; title: Phrase }[] = drawn.map((name) => ({
    fill: fills[name],
    title: named(mode, name, amounts[name].text),
  }));
  if (leftOver)
    legend.push({
      fill: LEFT_OVER_FILL,
      title: phrase('story.leftOver', { number: leftOver.text }),
    });
  const known = { first: first.value, second: second.value, whole: whole.value };
  return {
    kind: 'barModel',
    ...barModelOf(mode, { ...known, leftOver: leftOver?.value }),
    legend,
    says: phrase('story.picture', { numbers: listOf(legend.map(({ title }) => title)) }),
  };
}

/** A story does not say what becomes of the rest: sweets stay, money is split, people need a seat. */
function otherReadings(
  mode: StoryMode,
  unknown: StoryNumber,
  full: string,
  exact: string
): Phrase[] {
  if (unknown === 'second') return [phrase('story.splitRest', { number: exact })];
  const number = String(BigInt(full) + 1n);
  return mode === 'equalGroups' ? [phrase('story.holdAll', { number })] : [];
}

/** There is no part of a person, even where what is shared is no whole number. */
function fullShares(
  all: Amount,
  each: Amount,
  inFractions?: boolean
): ReturnType<typeof wholeAndLeftOver> {
  const { numerator, denominator } = dividedBy(all.value, each.value);
  if (denominator === 1n) return null;
  const whole = numerator / denominator;
  const left = minus(all.value, times(rational(whole), each.value));
  return { whole: String(whole), left: (inFractions ? fractionText : exactText)(left) };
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
  const exact = shownAnswer(worked, places);
  const findsPeople = isPeople(mode, unknown);
  const ofWholes = wholeAndLeftOver(worked);
  const division = ofWholes ?? (findsPeople ? fullShares(a, b, inFractions) : null);
  const found = division ? phrase('answer.leftOver', division) : exact;
  const answer = division
    ? amountOf(division.whole)
    : { value: parseRational(result), text: exact };
  const { first = answer, second = answer, whole = answer } = given;
  const working = asWorking(sum, true);
  return {
    result,
    steps: ofWholes ? steps.map((step) => stepInForm(step, worked, 'leftOver')) : steps,
    inFractions,
    twoPlaces,
    summary: {
      asked: phrase('story.asked', {
        first: named(mode, a.name, a.text),
        second: named(mode, b.name, b.text),
      }),
      found,
      headlines: [
        named(mode, unknown, answer.text),
        ...(division ? [phrase('story.leftOver', { number: division.left })] : []),
      ],
      notes: [
        phrase(`story.why.${operator}`, { sum: ofWholes ? working : `${working}=${exact}` }),
        ...(division && !ofWholes ? [phrase('story.fullShares', { number: division.whole })] : []),
        ...(division ? otherReadings(mode, unknown, division.whole, exact) : []),
      ],
      pictures: [
        pictureOf(mode, { first, second, whole }, division ? amountOf(division.left) : undefined),
      ],
      value: division ? undefined : { kind: 'number', number: result },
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
