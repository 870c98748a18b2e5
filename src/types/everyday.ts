/** Questions from the shop, the kitchen and work. Numbers are in plain form. */
import type { AnswerOf, RefusedOf } from './working';

export type EverydayQuestion =
  | { readonly mode: 'split'; readonly total: string; readonly people: string }
  | { readonly mode: 'enough'; readonly price: string; readonly paid: string }
  | { readonly mode: 'pay'; readonly durationMin: number; readonly hourlyRate: string }
  | {
      readonly mode: 'recipe';
      readonly amount: string;
      readonly serves: string;
      readonly cookingFor: string;
    }
  | {
      readonly mode: 'cheaper';
      readonly firstSize: string;
      readonly firstPrice: string;
      readonly secondSize: string;
      readonly secondPrice: string;
    };

export type EverydayRule = never;

export type EverydayAnswer = AnswerOf<'everyday', EverydayRule>;

export type EverydayOutcome = EverydayAnswer | RefusedOf<never, EverydayQuestion>;
