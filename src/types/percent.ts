/** Percent and tax questions. Numbers are in plain form, and a rate has no % sign. */
import type { AnswerOf, RefusedOf } from './working';

export type PercentQuestion =
  | { readonly mode: 'of'; readonly percent: string; readonly whole: string }
  | { readonly mode: 'whatPercent'; readonly part: string; readonly whole: string }
  | { readonly mode: 'findWhole'; readonly percent: string; readonly part: string }
  | { readonly mode: 'change'; readonly from: string; readonly to: string }
  | {
      readonly mode: 'percentOff' | 'percentOn' | 'addTax' | 'removeTax';
      readonly amount: string;
      readonly rate: string;
    };

export type PercentRule = never;

export type PercentAnswer = AnswerOf<'percent' | 'tax', PercentRule>;

export type PercentOutcome = PercentAnswer | RefusedOf<never, PercentQuestion>;
