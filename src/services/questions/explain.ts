/** The one way through the engine: a question in, an answer with steps or a refusal out. */
import { explainSum } from '@/services/sums';
import type { Explained, Refused } from '@/types/outcome';

import { definitionOf, type Question } from './registry';

export type Outcome = Explained | Refused<Question>;

/** As `explain`, with the summary rounded to the user's fixed places; null means automatic. */
export const explainRounded = (places: number | null, question: Question): Outcome =>
  question.mode === 'sum'
    ? explainSum(question)
    : definitionOf(question.mode).explain(question, { places });

/** Never throws on user input. */
export const explain = (question: Question): Outcome => explainRounded(null, question);
