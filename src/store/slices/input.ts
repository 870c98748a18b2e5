/** What is being typed. It lives here so that it survives going to another screen and back. */
import type { StateCreator } from 'zustand';

import { type FormatChange, inNewFormat, type InputFormat, writesAlike } from '@/services/forms';
import {
  definitionOf,
  fieldId,
  type FormMode,
  inputsIn,
  inputsOf,
  QUESTIONS,
} from '@/services/questions';
import { BLANK_CALCULATOR, type CalculatorState, type TimeQuestion } from '@/services/typing';

export interface InputSlice {
  readonly calculator: CalculatorState;
  /** By the field's id. */
  readonly fieldInputs: Readonly<Record<string, unknown>>;
  readonly timeMode: FormMode<'time'>;
  setTimeMode(mode: FormMode<'time'>): void;
  fillTimeForm(question: TimeQuestion, format: InputFormat): void;
  /** Puts this in a form's first field, and empties the others. */
  startForm(mode: FormMode, input: unknown): void;
  updateCalculator(change: (calculator: CalculatorState) => CalculatorState): void;
  setFieldInput(id: string, input: unknown): void;
  reformatFieldInputs(change: FormatChange): void;
}

export const createInputSlice: StateCreator<InputSlice> = (set, get) => ({
  calculator: BLANK_CALCULATOR,
  fieldInputs: {},
  timeMode: 'difference',
  setTimeMode: (timeMode) => set({ timeMode }),
  fillTimeForm(question, format) {
    for (const [name, input] of Object.entries(inputsOf(question, undefined, format)))
      get().setFieldInput(fieldId(question.mode, name), input);
    set({ timeMode: question.mode });
  },
  startForm(mode, input) {
    Object.entries(definitionOf(mode).fields).forEach(([name, { blank }], at) =>
      get().setFieldInput(fieldId(mode, name), at === 0 ? input : blank)
    );
  },
  setFieldInput: (id, input) =>
    set(({ fieldInputs }) => ({ fieldInputs: { ...fieldInputs, [id]: input } })),
  reformatFieldInputs(change) {
    const typed = get().fieldInputs;
    if (Object.keys(typed).length === 0 || writesAlike(...change)) return;
    const rewritten = QUESTIONS.flatMap(({ mode, fields }) =>
      Object.entries(inNewFormat(fields, inputsIn(typed, mode), change)).map(
        ([name, input]) => [fieldId(mode, name), input] as const
      )
    );
    set({ fieldInputs: Object.fromEntries(rewritten.filter(([id]) => id in typed)) });
  },
  updateCalculator: (change) => set(({ calculator }) => ({ calculator: change(calculator) })),
});
