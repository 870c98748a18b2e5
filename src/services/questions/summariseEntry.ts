import { asAnswer, isPlainNumber, parseNumeral } from '@/services/numbers';
import { hasTypedFraction } from '@/services/sums';
import type { AnswerSummary, Explained } from '@/types/outcome';

import { shownSum } from './answerPhrases';
import { explainRounded } from './explain';
import type { Question } from './registry';

type SavedAnswer = Pick<Explained, 'kind' | 'result'> & { readonly tokens: Question };

/** A history entry in two lines. A sum's saved result spares working it out again for every row. */
export function summariseEntry(
  { tokens, result, kind }: SavedAnswer,
  places: number | null
): Pick<AnswerSummary, 'asked' | 'found' | 'value'> {
  if (tokens.mode === 'sum' && isPlainNumber(result)) {
    return {
      asked: shownSum(tokens),
      found: (kind === 'unknown' ? '?=' : '') + asAnswer(result, hasTypedFraction(tokens), places),
      value: { kind: parseNumeral(result).percent ? 'percent' : 'number', number: result },
    };
  }
  const outcome = explainRounded(places, tokens);
  if (!outcome.ok) return { asked: outcome.refusal, found: '' };
  return outcome.summary ?? summariseEntry({ tokens, ...outcome }, places);
}
