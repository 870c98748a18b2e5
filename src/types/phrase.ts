/** How the engine says things without knowing a language: a message key and its values. */

export type PhraseValue =
  /** A number or sum in plain form, drawn and spoken exactly as given. */
  | string
  /** A time of day, `HH:MM`. */
  | { readonly time: string }
  /** A length of time. */
  | { readonly minutes: number }
  /** The name of a fraction's pieces, given its bottom: 6 is "sixths". */
  | { readonly pieces: string }
  /** Text that is shown untouched, such as what a user typed. */
  | { readonly text: string };

export type PhraseValues = Readonly<Record<string, PhraseValue>>;

export interface Phrase<Key extends string> {
  readonly key: Key;
  readonly values?: PhraseValues;
  /** Chooses between the message's `_one` and `_other` forms. */
  readonly count?: number;
}
