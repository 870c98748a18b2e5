/** How the engine says things without knowing a language: a message key and its values. */
import type { MoneySum } from './money';
import type { Placeholders } from './placeholders';
import type { Measure } from './units';

export type MessageKey = keyof Placeholders;

/** The messages that need no values but these. */
export type KeyTaking<Name = never> = {
  [Key in MessageKey]: Placeholders[Key] extends Name ? Key : never;
}[MessageKey];

/** `date` is `YYYY-MM-DD`. It is put into words on the day that it is shown, so "today" stays true. */
export type DateValue =
  | {
      readonly date: string;
      /** Its month alone, or "Today", "Yesterday" or "Tomorrow" where it is one of them. */
      readonly style?: 'month' | 'relative';
      /** Unless this is given, only the present year is left out. */
      readonly withYear?: boolean;
    }
  | { readonly date: string; readonly ifToday: Phrase; readonly otherwise: Phrase };

export interface TimeValue {
  /** `HH:MM` */
  readonly time: string;
  /** `short` drops a long name for the part of the day, and `spoken` is "quarter to four". */
  readonly style?: 'short' | 'h12' | 'h24' | 'spoken' | 'spokenWithDayPart';
}

export type PhraseValue =
  /** A number or sum in plain form, drawn and spoken exactly as given. */
  | string
  /** A count or a limit. */
  | number
  | MoneySum
  | TimeValue
  /** A duration. */
  | { readonly minutes: number }
  /** The name of a fraction's pieces, given its denominator: 6 is "sixths". */
  | { readonly pieces: string }
  /** The name of a place: 1 is "tens" and −1 "tenths". */
  | { readonly place: number }
  | Measure
  /** Text that is shown untouched, such as what a user typed. */
  | { readonly text: string }
  | { readonly list: readonly PhraseValue[]; readonly joiner: ',' | '+' | 'then' }
  | DateValue
  | Phrase;

export interface Phrase {
  readonly key: MessageKey;
  /** `count` chooses between a message's `_one` and `_other` forms. */
  readonly values?: Readonly<Record<string, PhraseValue>>;
  /** Exists only as a type, so that no phrase is made without the check in `phrase`. */
  readonly checked: unique symbol;
}

/** One value for each of the message's placeholders, or no argument if it has none. */
export type ValuesFor<Key extends MessageKey, Value = PhraseValue> = Placeholders[Key] extends never
  ? []
  : [values: Readonly<Record<Placeholders[Key], Value>>];

export function phrase<Key extends MessageKey>(key: Key, ...values: ValuesFor<Key>): Phrase;
export function phrase(key: MessageKey, values?: Phrase['values']): Omit<Phrase, 'checked'> {
  return { key, values };
}

/** A message that needs no values may be given by its key alone. */
export type KeyOrPhrase = KeyTaking | Phrase;

export const asPhrase = (message: KeyOrPhrase): Phrase =>
  typeof message === 'string' ? phrase(message) : message;
