/** While the learner tries a sum, its answer reaches neither the calculator nor history. */
import type { StateCreator } from 'zustand';

import { type CalculatorState, questionOf } from '@/services/typing';
import type { Explained } from '@/types/outcome';

import type { HistorySlice } from './history';
import type { InputSlice } from './input';

export interface WithheldAnswerSlice {
  /** The calculator as it was left, and as "=" would have made it. */
  readonly withheld: Readonly<Record<'unanswered' | 'answered', CalculatorState>> | null;
  withholdAnswer(answered: CalculatorState): void;
  /** Does nothing unless this is the answer that is being withheld. */
  releaseAnswer(answer: Explained): void;
}

type State = WithheldAnswerSlice & InputSlice & HistorySlice;

export const createWithheldAnswerSlice: StateCreator<State, [], [], WithheldAnswerSlice> = (
  set,
  get
) => ({
  withheld: null,
  withholdAnswer: (answered) => set({ withheld: { unanswered: get().calculator, answered } }),
  releaseAnswer(answer) {
    const { withheld, updateCalculator, addHistoryEntry } = get();
    if (withheld?.answered.answer !== answer) return;
    const { unanswered, answered } = withheld;
    set({ withheld: null });
    // A browser's Forward can reopen the page after another sum has been begun.
    updateCalculator((now) => (now.draft.text === unanswered.draft.text ? answered : now));
    addHistoryEntry(questionOf(answered.draft), answer);
  },
});
