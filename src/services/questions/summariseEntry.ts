import { asAnswer, isPlainNumber, parseNumeral } from '@/services/numbers';
import { hasTypedFraction } from '@/services/sums';
import type { AnswerSummary, Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import { shownSum } from './answerPhrases';
import { explainRounded } from './explain';
import type { Question } from './registry';

type SavedAnswer = Pick<Explained, 'kind' | 'result'> & { readonly tokens: Question };
type EntrySummary = Pick<AnswerSummary, 'asked' | 'found' | 'value'>;

function summariseSum(
  tokens: SumQuestion,
  { result, kind }: Omit<SavedAnswer, 'tokens'>,
  places: number | null
): EntrySummary {
  return {
    asked: shownSum(tokens),
    found: (kind === 'unknown' ? '?=' : '') + asAnswer(result, hasTypedFraction(tokens), places),
    value: { kind: parseNumeral(result).percent ? 'percent' : 'number', number: result },
  };
}

/** A history entry in two lines. A sum's saved result spares working it out again for every row. */
export function summariseEntry(
  { tokens, result, kind }: SavedAnswer,
  places: number | null
): EntrySummary {
  // Version 1.0 could save wrong digits in an inexact result, so those are worked out again.
  if (tokens.mode === 'sum' && isPlainNumber(result) && !parseNumeral(result).approximate)
    return summariseSum(tokens, { result, kind }, places);
  const outcome = explainRounded(places, tokens);
  if (!outcome.ok) return { asked: outcome.refusal, found: '' };
  return outcome.summary ?? summariseSum(tokens as SumQuestion, outcome, places);
}
