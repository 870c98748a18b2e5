/** Questions about clock times (`HH:MM`) and lengths of time (minutes). */
import type { AnswerOf, RefusedOf } from './working';

export type TimeQuestion =
  | { readonly mode: 'elapsed'; readonly start: string; readonly durationMin: number }
  | { readonly mode: 'countBack'; readonly end: string; readonly durationMin: number }
  | {
      readonly mode: 'difference';
      readonly start: string;
      readonly end: string;
      readonly nextDay: boolean;
      readonly breakMin?: number;
    }
  | { readonly mode: 'addDurations'; readonly durationsMin: readonly number[] };

export type TimeRule = never;

export type TimeAnswer = AnswerOf<'time', TimeRule>;

export type TimeOutcome = TimeAnswer | RefusedOf<never, TimeQuestion>;
