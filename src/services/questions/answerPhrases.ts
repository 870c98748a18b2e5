/** Questions, answers and steps as they are shown and spoken. */
import {
  asDecimal,
  asWorking,
  fractionParts,
  isWhole,
  moneyIn,
  parseRational,
  previousAnswerToken,
  tokenise,
} from '@/services/numbers';
import type { AnswerSummary, Explained, NamedAmount, Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import type { ShownAnswer } from './answerForms';

/** The sum as it was typed, with an earlier answer in it rounded as it was shown. */
export function shownSum({ text, carried }: SumQuestion): string {
  const earlier = carried && previousAnswerToken(tokenise(text), carried);
  if (!earlier) return text;
  return text.slice(0, earlier.start) + asDecimal(earlier.text) + text.slice(earlier.end);
}

/** "= 14" or "? = 2", in plain form. */
export const answerLine = ({ kind }: Pick<Explained, 'kind'>, number: string): string =>
  `${kind === 'unknown' ? '?' : ''}=${number}`;

/** A sum with its answer, as one sentence. */
export function answerSentence(
  question: SumQuestion,
  answer: Explained,
  { value }: ShownAnswer
): PhraseValue {
  if (answer.kind === 'unknown') return phrase('workings.missingIs', { number: value });
  const sum = shownSum(question);
  return typeof value === 'string'
    ? sum + answerLine(answer, value)
    : phrase('answer.shared', { sum, result: value });
}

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
  if (step.inMoney) return [{ ...step.inMoney, money: change }];
  return result === step.after ? [change] : [change, now];
}

/** A duration's summary with 2.25 h in place of 2 h 15 min. Null for whole hours and other answers. */
export function inDecimalHours(summary: AnswerSummary): AnswerSummary | null {
  const { value } = summary;
  if (value?.kind !== 'duration' || isWhole(parseRational(value.number))) return null;
  const found = phrase('time.long.hours', { number: asDecimal(value.number), count: 2 });
  return { ...summary, found, headlines: [found] };
}

/** An exact number as the calculator would show it. Money keeps its sign, to be recognised. */
export function shownInSum(number: string, { inFractions, summary }: Explained): PhraseValue {
  const shown = inFractions || !fractionParts(number) ? asWorking(number, true) : asDecimal(number);
  const currency = summary?.value?.kind === 'money' && summary.value.currency;
  return currency ? moneyIn(currency)(shown) : shown;
}

/** A lone amount is already in its headline. */
export const listedAmounts = (amounts: readonly NamedAmount[]): readonly NamedAmount[] =>
  amounts.length > 1 ? amounts : [];

export const summarySentences = ({
  leadIn,
  headlines,
  notes = [],
  amounts = [],
  footnotes = [],
  receipt = [],
  pictures,
}: AnswerSummary): PhraseValue[] => [
  ...(leadIn ? [leadIn] : []),
  ...headlines,
  ...notes,
  ...listedAmounts(amounts).flatMap(({ name, amount }) => [name, amount]),
  ...footnotes,
  ...receipt.flatMap(({ label, amount }) => [label, amount]),
  // No sentence names the notes and coins.
  ...pictures.flatMap(({ kind, says }) => (kind === 'cash' ? says : [])),
];
