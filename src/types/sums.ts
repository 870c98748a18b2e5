/** Sums typed on the keys, with or without a "?". */
import type { AnswerOf, RefusedOf } from './working';

export interface SumQuestion {
  readonly mode: 'sum';
  readonly text: string;
  /**
   * The first number is an earlier answer that was shown as a decimal. It may be held as a
   * fraction to keep it exact, but it does not count as a typed fraction.
   */
  readonly carried?: boolean;
}

export type SumRule = never;

export interface SumAnswer extends AnswerOf<'arithmetic' | 'unknown', SumRule> {
  /** Fractions were typed, so values are shown as fractions. */
  readonly inFractions: boolean;
  /** The equation with its solution put back in. */
  readonly check?: string;
}

export type SumOutcome = SumAnswer | RefusedOf<never, SumQuestion>;
