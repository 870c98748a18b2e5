/** What is being typed. It lives here so that it survives going to another screen and back. */
import type { StateCreator } from 'zustand';

import { BLANK_CALCULATOR, type CalculatorState, type FieldInputs } from '@/services/typing';

export interface InputSlice {
  readonly calculator: CalculatorState;
  readonly fieldInputs: FieldInputs;
  updateCalculator(change: (calculator: CalculatorState) => CalculatorState): void;
  updateFieldInputs(changes: FieldInputs): void;
}

export const createInputSlice: StateCreator<InputSlice> = (set) => ({
  calculator: BLANK_CALCULATOR,
  fieldInputs: {},
  updateFieldInputs: (changes) =>
    set(({ fieldInputs }) => ({ fieldInputs: { ...fieldInputs, ...changes } })),
  updateCalculator: (change) => set(({ calculator }) => ({ calculator: change(calculator) })),
});
