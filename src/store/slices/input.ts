/** What is being typed. It lives here so that it survives going to another screen and back. */
import type { StateCreator } from 'zustand';

import { BLANK_CALCULATOR, type CalculatorState } from '@/services/typing';

export interface InputSlice {
  readonly calculator: CalculatorState;
  /** By the field's id. */
  readonly fieldInputs: Readonly<Record<string, unknown>>;
  updateCalculator(change: (calculator: CalculatorState) => CalculatorState): void;
  setFieldInput(id: string, input: unknown): void;
}

export const createInputSlice: StateCreator<InputSlice> = (set) => ({
  calculator: BLANK_CALCULATOR,
  fieldInputs: {},
  setFieldInput: (id, input) =>
    set(({ fieldInputs }) => ({ fieldInputs: { ...fieldInputs, [id]: input } })),
  updateCalculator: (change) => set(({ calculator }) => ({ calculator: change(calculator) })),
});
