/** The shapes that every kind of question shares: steps, answers and refusals. */
import type { Phrase, PhraseValues } from './phrase';

/** Offsets into plain text; `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type Pictogram = 'none' | 'pie' | 'grid100' | 'clock' | 'balance';

/** The arithmetic inside a step. The comments give its operands. */
export type Work =
  | 'add' // a, b
  | 'subtract' // a, b
  | 'multiply' // a, b
  | 'divide' // a, b
  | 'power' // base, exponent
  | 'percentOf' // percentage with its %, whole
  | 'hundredths' // percentage with its %
  | 'negate' // the number whose opposite is taken
  | 'simplify' // fraction
  | 'round'; // value, decimal places

export interface StepOf<Rule extends string> {
  /** Counts from 0. */
  readonly index: number;
  readonly before: string;
  readonly highlightStart: number;
  readonly highlightEnd: number;
  /** The message that gives the step's reason. */
  readonly ruleKey: Rule;
  readonly ruleValues?: PhraseValues;
  readonly after: string;
  /** Where, in `after`, the highlighted part's replacement sits. */
  readonly resultStart: number;
  readonly resultEnd: number;
  readonly pictogram: Pictogram;
  /** Null where the step only rearranges. */
  readonly work: Work | null;
  /** Exact numbers in plain form. */
  readonly operands: readonly string[];
}

export interface AnswerOf<Kind extends string, Rule extends string> {
  readonly ok: true;
  readonly kind: Kind;
  /** Unrounded, in plain form. */
  readonly result: string;
  readonly steps: readonly StepOf<Rule>[];
}

export interface RefusalOf<Key extends string> extends Phrase<Key> {
  /** The part of the sum that the message is about. */
  readonly place?: Span;
  /** The field of the question that the message is about. */
  readonly field?: string;
}

export interface RefusedOf<Key extends string, Mend> {
  readonly ok: false;
  readonly refusal: RefusalOf<Key>;
  readonly mends: readonly Mend[];
}

/** A question and its answer in a line each, for history. */
export interface SummaryOf<Key extends string> {
  readonly asked: Phrase<Key>;
  readonly found: Phrase<Key>;
}
