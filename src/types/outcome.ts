/** What the engine gives back: an answer with its steps, or a refusal with its mends. */
import type { Currency, Money, MoneyFormat, MoneySum } from './money';
import type { MessageKey, Phrase, PhraseValue } from './phrase';
import type { Picture } from './pictures';
import type { SumQuestion } from './question';
import type { Unit } from './units';

/** Offsets into plain text; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export type Pictogram = 'none' | 'pie' | 'grid100' | 'clock' | 'balance';

export type BasicOperator = 'add' | 'subtract' | 'multiply' | 'divide';

/** The arithmetic inside a step. The comments give its operands. */
export type StepOperation =
  | BasicOperator // left, right
  | 'power' // base, exponent
  | 'root' // the number under the square root
  | 'percentOf' // percentage with its %, whole
  | 'hundredths' // percentage with its %
  | 'negate' // the number whose opposite is taken
  | 'simplify' // fraction
  | 'round'; // value, decimal places

/** In minutes after the first day's midnight. Either its size or its landing is to be found. */
export interface ClockJump {
  readonly kind: 'jump';
  readonly from: number;
  readonly to: number;
  readonly finds: 'size' | 'landing';
}

/** What a step of a Time question works out, in minutes. */
export type TimeWork =
  | ClockJump
  | { readonly kind: 'total'; readonly parts: readonly number[]; readonly inMinutes: boolean }
  | { readonly kind: 'break'; readonly span: number; readonly rest: number }
  | { readonly kind: 'exchange'; readonly minutes: number };

/** The same thing is done to both sides of an equation. `total` is the side without the "?". */
export interface BothSidesChange {
  readonly kind: 'bothSides' | 'opposite';
  readonly operator: BasicOperator;
  readonly number: string;
  readonly total: string;
  /** The number that is undone stands with the "?" alone, and perhaps in front of it. */
  readonly besideUnknown?: boolean;
  readonly numberFirst?: boolean;
}

export type EquationChange =
  | BothSidesChange
  /** The "?" is in what was taken away from `start`. */
  | { readonly kind: 'findTaken'; readonly start: string; readonly total: string }
  /** The side with the "?" is written in another way, perhaps by way of a third. */
  | { readonly kind: 'rewrite'; readonly via?: string };

export interface Balance {
  /** The left and right side beforehand. */
  readonly sides: readonly [string, string];
  readonly change: EquationChange;
  readonly inFractions: boolean;
}

export interface Step {
  /** Counts from 0. */
  readonly index: number;
  readonly before: string;
  readonly highlightStart: number;
  readonly highlightEnd: number;
  /** The step's reason, and its key, which is what history saves. */
  readonly rule: Phrase;
  readonly ruleKey: MessageKey;
  readonly after: string;
  /** Where, in `after`, the highlighted part's replacement sits. */
  readonly resultStart: number;
  readonly resultEnd: number;
  readonly pictogram: Pictogram;
  /** Null where the step only rearranges. */
  readonly operation: StepOperation | null;
  /** Exact numbers in plain form. */
  readonly operands: readonly string[];
  /** For a step that is not a sum: its sentence, whose `result` value is the outcome. */
  readonly line?: Phrase;
  readonly time?: TimeWork;
  /** Its result is money, and so are the amounts in its sum. */
  readonly inMoney?: MoneyFormat;
  /** For a division that has been through `stepInForm`: how its result is shown. */
  readonly form?: AnswerForm;
  /** The rule says the whole change, as "10% of 80 is 8" does. */
  readonly ruleGivesResult?: boolean;
  /** For a step that rearranges an equation. */
  readonly balance?: Balance;
  /** For a step that writes an amount in other pieces. `from` may have "?" for its top. */
  readonly equivalent?: { readonly from: string; readonly to: string };
}

/** An unrounded number in plain form, where a decimal that never ends is a fraction too. */
export interface ExactNumber {
  readonly plain: string;
  /** The user saw it as it is written here: ⅓, and not ≈ 0.3333. */
  readonly seenAsWritten: boolean;
}

/** What an answer is, for using it again. `number` is what the calculator takes, in plain form. */
export type AnswerValue =
  | { readonly kind: 'number' | 'percent'; readonly number: string }
  | { readonly kind: 'measure'; readonly number: string; readonly unit?: Unit }
  | { readonly kind: 'money'; readonly number: string; readonly currency?: Currency }
  | { readonly kind: 'duration'; readonly minutes: number; readonly number: string }
  | { readonly kind: 'date'; readonly date: string; readonly number?: undefined }
  | { readonly kind: 'time'; readonly minutes: number; readonly number?: undefined };

export interface NamedAmount {
  readonly name: PhraseValue;
  readonly amount: PhraseValue;
  /** Given where `amount` was rounded. */
  readonly exact?: PhraseValue;
}

/** The answer to a question asked in words, rounded and ready to show. */
export interface AnswerSummary {
  /** The question and its answer in brief, for history. */
  readonly asked: PhraseValue;
  readonly found: PhraseValue;
  /** A first part of the answer. On its card it takes the place of `asked`. */
  readonly leadIn?: Phrase;
  readonly headlines: readonly PhraseValue[];
  /** `found` as the headline writes it, where a note takes the place of its "≈". */
  readonly headlineNumber?: string | MoneySum;
  readonly notes?: readonly Phrase[];
  /** Amounts that add up to the last one. */
  readonly receipt?: readonly { readonly label: Phrase; readonly amount: Money }[];
  /** What to measure out. */
  readonly amounts?: readonly NamedAmount[];
  /** In small print, under the pictures. */
  readonly footnotes?: readonly Phrase[];
  readonly pictures: readonly Picture[];
  readonly value?: AnswerValue;
}

export const ANSWER_KINDS = [
  'arithmetic',
  'unknown',
  'time',
  'percent',
  'tax',
  'everyday',
] as const;

/** The ways to write a sum's answer, in the order of their chips. */
export const ANSWER_FORMS = ['decimal', 'leftOver', 'fraction', 'percent', 'moreDigits'] as const;

export type AnswerForm = (typeof ANSWER_FORMS)[number];

export interface Explained {
  readonly ok: true;
  readonly kind: (typeof ANSWER_KINDS)[number];
  /** Unrounded, in plain form. */
  readonly result: string;
  readonly steps: readonly Step[];
  /** Fractions were typed, so values are shown as fractions. */
  readonly inFractions?: boolean;
  /** A typed number had two places, as a price has, so an answer of 3.7 is shown as 3.70. */
  readonly twoPlaces?: boolean;
  /** An equation with its solution put back in. */
  readonly check?: string;
  /** The value of each note and coin that pays it, largest first. */
  readonly pieces?: readonly string[];
  /** For a time of day: how many midnights were passed, negative when counting back. */
  readonly daysLater?: number;
  /** Which of two packs is cheaper. */
  readonly verdict?: 'first' | 'same' | 'second';
  readonly summary?: AnswerSummary;
}

export interface Refusal extends Phrase {
  /** The part of the sum that the message is about. */
  readonly textRange?: TextRange;
  /** The field of the question that the message is about. */
  readonly field?: string;
}

export interface Refused<Mend = SumQuestion> {
  readonly ok: false;
  readonly refusal: Refusal;
  /** One more sentence, which says why. */
  readonly detail?: Phrase;
  readonly mends: readonly Mend[];
  /** For mends that cannot simply be shown. */
  readonly mendLabels?: readonly Phrase[];
}

/** What typed text was read as. Where it is ambiguous, the mends are its possible readings. */
export type ParseResult<Value, Failure = Refused<Value>> =
  { readonly ok: true; readonly value: Value } | Failure;
