/** What a move's picture is made of. Every move of a method holds the same items, in other states. */
import type { PhraseValue } from '../phrase';

/** An `absent` item keeps its room but is not drawn. `hidden` is `found`, in the learner's turn. */
export type ItemState = 'absent' | 'plain' | 'new' | 'found' | 'hidden';

export interface PictureItem {
  readonly state: ItemState;
}

export interface PictureLabel extends PictureItem {
  /** Missing while it is absent. While it is hidden, "?" stands for the number. */
  readonly value?: PhraseValue;
  /** The value with 0 for each digit. It takes the same room, and gives nothing away. */
  readonly sizedAs: PhraseValue;
  /** An operation's sign before the value, as on a jump of +20. */
  readonly sign?: '+' | '-' | '*' | '/';
  /** Part of the apparatus, such as a column head, and no statement about this sum. */
  readonly guide?: boolean;
}
