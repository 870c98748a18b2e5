/** Gathers all that is shown or said about an answer, and checks it with the reference evaluator. */
import { template } from '@/i18n/messages';
import { meaningOf, methodsFor, roughEstimateFor } from '@/services/methods';
import { asWorking } from '@/services/numbers';
import {
  answerInForm,
  answerSentence,
  changeIn,
  ruleOf,
  shownAnswer,
  stepInForm,
  summarySentences,
} from '@/services/questions';
import { stepPictures, thumbnailFor } from '@/services/sums';

import { CLAIMS } from './claims';
import { faultsInMoves } from './moveCheck';
import { holds } from './reference';
import { TRANSLATORS, withBareAmounts } from './sums';

const present = (...items) => items.flat().filter(Boolean);

const wordsAround = ({ says, captions = [], legend = [], bars = [] }) =>
  present(
    says,
    captions,
    ...[...legend, ...bars].map(({ title, detail, label }) => [title, detail, label])
  );

const inEveryForm = (answer, places) =>
  answerInForm(answer, { places }).forms.map((chosen) => answerInForm(answer, { places, chosen }));

/** The answer's card and what its number means. Only these depend on the fixed places. */
export function shownAsAnswer(question, answer, places) {
  const { summary, check, inFractions } = answer;
  const found = summary ? summary.found : shownAnswer(answer, places);
  const { amount, line } =
    typeof (found.money ?? found) === 'string' ? meaningOf(found.money ?? found) : {};
  const sentences = summary
    ? [summary.asked, found, ...summarySentences(summary)]
    : [
        ...inEveryForm(answer, places).map((shown) => answerSentence(question, answer, shown)),
        check && asWorking(check, inFractions),
      ];
  return {
    sentences: present(sentences),
    pictures: present(summary?.pictures ?? thumbnailFor(found), amount, line),
  };
}

export function shownInStep(step, answer) {
  const { inFractions = false } = answer;
  const forms = answer.summary ? ['decimal'] : answerInForm(answer, { places: null }).forms;
  const moves = methodsFor(step).flatMap((method) => method.moves);
  return {
    sentences: present(
      ruleOf(step, inFractions),
      changeIn(step, inFractions),
      forms.flatMap((form) =>
        changeIn(stepInForm(step, answer, form), inFractions || form === 'fraction')
      ),
      roughEstimateFor(step),
      moves.map(({ sentence }) => sentence)
    ),
    pictures: stepPictures(step),
  };
}

/** English that states an equality between two values. */
const STATES_EQUALITY = /\}\}[^.\n]* (is|are|means) (?!in )[^.\n]*\{\{/;

/** Every equality in a value, as plain-form statements. */
function claimsIn(value, context) {
  if (value.money) return claimsIn(value.money, context);
  if (typeof value === 'string') return /.=./.test(value) ? [value] : [];
  const inner = (value.list ?? Object.values(value.values ?? {})).flatMap((part) =>
    claimsIn(part, context)
  );
  if (!value.key) return inner;
  const claim = CLAIMS[value.key];
  if (!claim && STATES_EQUALITY.test(template('en', value.key)))
    throw new Error(`Add what ${value.key} states to CLAIMS.`);
  return present(inner, claim?.(withBareAmounts(value.values), context) ?? []);
}

function faultsAmong({ sentences, pictures }, context, more = []) {
  const all = [...sentences, ...pictures.flatMap(wordsAround)];
  const texts = TRANSLATORS.flatMap(({ toFigures, toSpeechText }) => [
    ...all.map(toFigures),
    toSpeechText(...all),
  ]);
  const claims = [
    ...more,
    ...sentences.flatMap((sentence) => claimsIn(sentence, context)),
    ...pictures.flatMap((picture) =>
      wordsAround(picture).flatMap((words) =>
        claimsIn(words, { ...context, picture: withBareAmounts(picture) })
      )
    ),
  ];
  // The last digits of an inexact result are never shown, and may be out.
  const solution = asWorking(context.answer.result, true);
  const filledIn = (claim) =>
    claim
      .replace(/(?:([\d?]+)\|)?([\d?]+)\|([\d?]+)/g, (fraction, whole = 0, top, bottom) =>
        fraction.includes('?') ? `(${whole}+${top}/${bottom})` : fraction
      )
      .replaceAll('?', `(${solution})`);
  return [
    ...texts.filter((text) => /NaN|undefined|Infinity|\{\{|\[object/.test(text)),
    ...claims.filter((claim) => !holds(filledIn(claim))).map((claim) => `${claim} is false`),
  ];
}

function faultsInMoney({ value, found, headlineNumber = found, notes = [], receipt = [] }) {
  if (value?.kind !== 'money') return [];
  const answer = typeof found === 'string' ? found : value.number;
  const amounts = [answer, ...receipt.map(({ amount }) => amount)];
  const unsaid =
    typeof found === 'string' &&
    headlineNumber !== found &&
    !notes.some(({ key }) => key === 'workings.roundedToCent');
  return present(
    amounts
      .filter((amount) => !/\.\d\d/.test(amount))
      .map((amount) => `${amount} has lost its cents`),
    unsaid && 'the rounding is neither marked nor said'
  );
}

export function faultsInAnswer(question, answer, places) {
  const { result, inFractions } = answer;
  const summary = answer.summary && withBareAmounts(answer.summary);
  const [before, added, total] = summary?.receipt?.map(({ amount }) => amount) ?? [];
  const found = summary ? summary.found : shownAnswer(answer, places);
  const last = { index: Infinity, after: result, resultStart: 0, resultEnd: result.length };
  const ending = asWorking(stepInForm(last, answer, 'decimal', places).after, inFractions);
  const claims = present(
    typeof found === 'string' && summary?.value?.kind !== 'money' && `${ending}=${found}`,
    typeof found === 'string' && summary && `${result}=${found}`,
    total && `${before}+${added}=${total}`
  );
  return [
    ...faultsAmong(shownAsAnswer(question, answer, places), { question, answer }, claims),
    ...faultsInMoney(summary ?? {}),
  ];
}

export const faultsInSteps = (question, answer) =>
  answer.steps.flatMap((step) => [
    ...faultsAmong(shownInStep(step, answer), { question, answer, step }),
    ...faultsInMoves(step),
  ]);
