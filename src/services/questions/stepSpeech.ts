/** A step as it is read aloud. */
import type { AnswerForm, Explained, Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { stepInForm } from './answerForms';
import { changeIn, ruleOf } from './answerPhrases';

export const stepNumber = ({ index }: Step): Phrase =>
  phrase('workings.step', { number: index + 1 });

export const showsFractions = ({ inFractions = false }: Explained, form: AnswerForm): boolean =>
  inFractions || form === 'fraction';

export function stepSpeechText(
  step: Step,
  answer: Explained,
  places: number | null,
  form: AnswerForm = 'decimal'
): PhraseValue[] {
  const inFractions = showsFractions(answer, form);
  const change = changeIn(stepInForm(step, answer, form, places), inFractions);
  return [stepNumber(step), ruleOf(step, inFractions), ...change];
}
