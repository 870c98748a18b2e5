/** Every calculation is a question: the engine explains it and history stores it. */
import type { EverydayOutcome, EverydayQuestion, EverydayRule } from './everyday';
import type { PercentOutcome, PercentQuestion, PercentRule } from './percent';
import type { SumOutcome, SumQuestion, SumRule } from './sums';
import type { TimeOutcome, TimeQuestion, TimeRule } from './time';
import type { StepOf } from './working';

export type Question = SumQuestion | TimeQuestion | PercentQuestion | EverydayQuestion;
export type Outcome = SumOutcome | TimeOutcome | PercentOutcome | EverydayOutcome;
export type Explained = Extract<Outcome, { ok: true }>;
export type Refusal = Extract<Outcome, { ok: false }>['refusal'];
export type Step = StepOf<SumRule | TimeRule | PercentRule | EverydayRule>;
