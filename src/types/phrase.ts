/** How the engine says things without knowing a language: a message key and its values. */

/** src/i18n fills this in from the English file, so lower floors get typed keys without it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Catalogue {}

type Paths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string
    ? Name extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Name
    : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<Catalogue>;

export type PhraseValue =
  /** A number or sum in plain form, drawn and spoken exactly as given. */
  | string
  /** A time of day, `HH:MM`. */
  | { readonly time: string }
  /** A length of time. */
  | { readonly minutes: number }
  /** The name of a fraction's pieces, given its denominator: 6 is "sixths". */
  | { readonly pieces: string }
  /** The name of a place: 1 is "tens" and −1 "tenths". */
  | { readonly place: number }
  /** Text that is shown untouched, such as what a user typed. */
  | { readonly text: string }
  | { readonly list: readonly PhraseValue[]; readonly joiner: ',' | '+' | 'then' }
  | Phrase;

export type PhraseValues = Readonly<Record<string, PhraseValue>>;

export interface Phrase {
  readonly key: MessageKey;
  readonly values?: PhraseValues;
  /** Chooses between the message's `_one` and `_other` forms. */
  readonly count?: number;
}
