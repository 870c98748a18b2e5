/** Questions, answers and steps as they are shown and spoken. */
import {
  asAnswer,
  asDecimal,
  asWorking,
  fractionParts,
  isPlainNumber,
  parseNumeral,
  previousAnswerToken,
  tokenise,
} from '@/services/numbers';
import type { AnswerSummary, Explained, Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

/** The sum as it was typed, with an earlier answer in it rounded as it was shown. */
export function shownSum({ text, carried }: SumQuestion): string {
  const earlier = carried && previousAnswerToken(tokenise(text), carried);
  if (!earlier) return text;
  return text.slice(0, earlier.start) + asDecimal(earlier.text) + text.slice(earlier.end);
}

export const shownAnswer = (
  { result, inFractions = false }: Explained,
  places: number | null
): string => asAnswer(result, inFractions, places);

/** "= 14" or "? = 2", in plain form. */
export const answerLine = (answer: Explained, places: number | null): string =>
  `${answer.kind === 'unknown' ? '?' : ''}=${shownAnswer(answer, places)}`;

/** A sum with its answer, as one sentence. */
export const answerSentence = (
  question: SumQuestion,
  answer: Explained,
  places: number | null
): PhraseValue =>
  answer.kind === 'unknown'
    ? phrase('workings.missingIs', { number: shownAnswer(answer, places) })
    : shownSum(question) + answerLine(answer, places);

export function ruleOf({ rule }: Step, inFractions: boolean): Phrase {
  const values = Object.entries(rule.values ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? asWorking(value, inFractions) : value,
  ]);
  return { ...rule, values: Object.fromEntries(values) };
}

/** What a step does, and what the sum is afterwards. */
export function changeIn(step: Step, inFractions: boolean): PhraseValue[] {
  if (step.line) return [step.line];
  const now = phrase('workings.nowWeHave', { sum: asWorking(step.after, inFractions) });
  if (step.balance) {
    const [left, right] = step.balance.sides.map((side) => asWorking(side, inFractions));
    return [phrase('picture.balance', { left, right }), now];
  }
  // "10% equals 8" would be false, and the rule has already said it in full.
  if (step.ruleGivesResult) return [now];
  const part = step.before.slice(step.highlightStart, step.highlightEnd);
  const result = step.after.slice(step.resultStart, step.resultEnd);
  const change = `${asWorking(part, inFractions)}=${step.operation === 'round' ? '~' : ''}${asWorking(result, inFractions)}`;
  return result === step.after ? [change] : [change, now];
}

/** Links a last step that ends in a fraction to the decimal that is given as the answer. */
export function closingDecimal(step: Step, { steps, inFractions }: Explained): Phrase | null {
  if (inFractions || step.line || step.index < steps.length - 1) return null;
  // In −(1 ÷ 3), the minus sign stands outside the step's own result.
  const { after, resultStart, resultEnd } = step;
  const result = isPlainNumber(after) ? after : after.slice(resultStart, resultEnd);
  return parseNumeral(asWorking(result, false)).fraction
    ? phrase('workings.asDecimal', { number: asDecimal(result) })
    : null;
}

/** An exact number as the calculator would show it. */
export const shownInSum = (number: string, { inFractions }: Explained): string =>
  inFractions || !fractionParts(number) ? asWorking(number, true) : asDecimal(number);

export const summarySentences = ({
  headlines,
  notes = [],
  receipt = [],
}: AnswerSummary): PhraseValue[] => [
  ...headlines,
  ...notes,
  ...receipt.flatMap(({ label, amount }) => [label, amount]),
];
