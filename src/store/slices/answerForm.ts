/** Which form a sum's answer is shown in. The same sum has the same form on every screen. */
import type { StateCreator } from 'zustand';

import { answerInForm, asDivisionForm, type Question } from '@/services/questions';
import type { CalculatorState } from '@/services/typing';
import type { AnswerForm, Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import type { HistoryEntry } from '../savedData';
import { originals, withAllFields } from '../unrecognised';
import type { InputSlice } from './input';
import type { PreferencesSlice } from './preferences';
import type { SavedDataSlice } from './savedData';

export interface AnswerFormSlice {
  chooseAnswerForm(question: SumQuestion, answer: Explained, form: AnswerForm): void;
}

type State = SavedDataSlice & InputSlice & PreferencesSlice;

const isOnDisplay = ({ text }: SumQuestion, { answer, draft }: CalculatorState): boolean =>
  answer !== null && draft.text === text;

const isEntryOf = ({ text }: SumQuestion, { tokens }: HistoryEntry): boolean =>
  tokens.mode === 'sum' && tokens.text === text;

/** What was chosen for this sum since it was last worked out. */
export function chosenForm(
  { calculator, history }: State,
  question: Question
): AnswerForm | undefined {
  if (question.mode !== 'sum') return undefined;
  if (isOnDisplay(question, calculator)) return calculator.form;
  return history.find((entry) => isEntryOf(question, entry))?.form;
}

function withForm(entry: HistoryEntry, form: AnswerForm | undefined): HistoryEntry {
  const changed = { ...entry, form };
  originals.set(changed, { ...withAllFields(entry), form });
  return changed;
}

export const createAnswerFormSlice: StateCreator<State, [], [], AnswerFormSlice> = (_set, get) => ({
  chooseAnswerForm(question, answer, chosen) {
    const { settings, calculator, updateSettings, updateCalculator, updateAndSave } = get();
    const history = get().checkedHistory();
    const divisionForm = asDivisionForm(answer, chosen);
    const usual = answerInForm(answer, { places: null, divisionForm: settings.divisionForm }).form;
    // 3 ÷ 4 has no "Left over", so going back to its decimal is no choice against that.
    if (divisionForm && chosen !== usual) updateSettings({ divisionForm });

    const form = divisionForm ? undefined : chosen;
    if (isOnDisplay(question, calculator)) updateCalculator((shown) => ({ ...shown, form }));
    const changes = (entry: HistoryEntry): boolean =>
      isEntryOf(question, entry) && entry.form !== form;
    if (history.some(changes))
      updateAndSave({ history: history.map((old) => (changes(old) ? withForm(old, form) : old)) });
  },
});
