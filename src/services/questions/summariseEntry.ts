import { isPlainNumber, parseNumeral, tokenise } from '@/services/numbers';
import { hasTwoPlaces, hasTypedFraction } from '@/services/sums';
import type { AnswerSummary, Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import { answerInForm, type FormChoice } from './answerForms';
import { answerLine, shownSum } from './answerPhrases';
import { explainRounded } from './explain';
import type { Question } from './registry';

type SavedAnswer = Pick<Explained, 'kind' | 'result'> & { readonly tokens: Question };
type EntrySummary = Pick<AnswerSummary, 'asked' | 'found' | 'value'>;

function summariseSum(question: SumQuestion, answer: Explained, choice: FormChoice): EntrySummary {
  const { result, kind } = answer;
  const { value } = answerInForm(answer, choice);
  return {
    asked: shownSum(question),
    found: kind === 'unknown' && typeof value === 'string' ? answerLine(answer, value) : value,
    value: { kind: parseNumeral(result).percent ? 'percent' : 'number', number: result },
  };
}

/** A sum's saved result, where that spares working it out again for every row. */
function withoutSteps(
  question: SumQuestion,
  { result, kind }: SavedAnswer,
  { divisionForm = 'decimal' }: FormChoice
): Explained | null {
  // Version 1.0 could save wrong digits in an inexact result.
  if (!isPlainNumber(result) || parseNumeral(result).approximate) return null;
  const tokens = tokenise(question.text);
  // Only its steps tell whether a sum ends by dividing whole numbers.
  if (divisionForm !== 'decimal' && tokens.some(({ text }) => text === '/')) return null;
  const inFractions = hasTypedFraction(question, tokens);
  return { ok: true, kind, result, steps: [], inFractions, twoPlaces: hasTwoPlaces(tokens) };
}

/** A history entry in two lines. */
export function summariseEntry(
  entry: SavedAnswer,
  choice: FormChoice = { places: null }
): EntrySummary {
  const { tokens } = entry;
  const saved = tokens.mode === 'sum' ? withoutSteps(tokens, entry, choice) : null;
  const outcome = saved ?? explainRounded(choice.places, tokens);
  if (!outcome.ok) return { asked: outcome.refusal, found: '' };
  return outcome.summary ?? summariseSum(tokens as SumQuestion, outcome, choice);
}

/** Each empty box asks for the newest entry's answer, and a list of 50 is slow to work out. */
const values = new WeakMap<SavedAnswer, EntrySummary['value']>();

export function valueOfEntry(entry: SavedAnswer): EntrySummary['value'] {
  if (!values.has(entry)) values.set(entry, summariseEntry(entry).value);
  return values.get(entry);
}
