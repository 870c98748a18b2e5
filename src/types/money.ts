/** A currency only names amounts. Nothing is ever converted. */

export const CURRENCY_CODES = ['NZD', 'AUD', 'USD', 'CAD', 'GBP', 'EUR', 'CHF'] as const;

export type Currency = (typeof CURRENCY_CODES)[number];

export interface MoneyFormat {
  /** Absent where the question was asked with no sign. */
  readonly currency?: Currency;
  /** Which number of a product or quotient is not money, counted from 0. */
  readonly factorAt?: number;
}

export interface MoneySum extends MoneyFormat {
  /** An amount or a sum of amounts in plain form, as it is shown. */
  readonly money: string;
}

/** One amount. It is never shown as a fraction, but is worked with exactly. */
export interface Money extends MoneySum {
  readonly exact: string;
}

export const isMoney = (value: unknown): value is MoneySum =>
  typeof value === 'object' && value !== null && 'money' in value;

export type CashColour =
  | 'copper'
  | 'silver'
  | 'gold'
  | 'grey'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'teal'
  | 'blue'
  | 'purple'
  | 'pink'
  | 'brown';

/** A note or a coin. */
export interface Denomination {
  readonly kind: 'note' | 'coin';
  readonly cents: number;
  /** A note's length or a coin's diameter, roughly. */
  readonly millimetres: number;
  readonly colour: CashColour;
  /** For a coin of two metals. */
  readonly centre?: CashColour;
}

export interface Pile extends Denomination {
  readonly count: number;
}
