/** "Show me how": a method is a list of moves. All of it is plain data. */
import type { BasicOperator } from '../outcome';
import type { KeyTaking, Phrase } from '../phrase';
import type { AddingPicture } from './adding';
import type { DividingPicture } from './dividing';
import type { FractionsPicture } from './fractions';
import type { PictureLabel } from './items';
import type { MultiplyingPicture } from './multiplying';
import type { SharedPicture } from './shared';

export type * from './adding';
export type * from './dividing';
export type * from './fractions';
export type * from './items';
export type * from './multiplying';
export type * from './shared';

export type AnyPicture =
  SharedPicture | AddingPicture | MultiplyingPicture | DividingPicture | FractionsPicture;

/** A picture with its spoken description. */
export type Described<Picture = AnyPicture> = Picture & { readonly says: Phrase };

export type MovePicture = Described & {
  /** They take turns on one line above the drawing. */
  readonly notes: readonly PictureLabel[];
};

/** What is on the screen at one time. */
export interface ShownMove {
  readonly sentence: Phrase;
  /** In plain form: `30+20=50`. */
  readonly fact?: string;
  /** As it stands after the move, with what is new marked. */
  readonly picture: MovePicture;
}

/** A fact taken apart, with "?" as one of its operands or as its result. */
export interface Calculation {
  readonly operator: BasicOperator;
  readonly operands: readonly string[];
  readonly result: string;
}

/** A move as "Let me try" shows it: a question, with "?" for the number in the fact and picture. */
export interface Turn extends ShownMove {
  /** The hidden number, in plain form. */
  readonly answer: string;
  /** For naming a slip, where the fact is one of the four operations. */
  readonly calculation?: Calculation;
}

export interface Move extends ShownMove {
  /** Given if the move finds a number. */
  readonly turn?: Turn;
}

export interface Method {
  readonly name: KeyTaking;
  /** The step's answer in plain form, as the last move writes it. */
  readonly result: string;
  readonly moves: readonly Move[];
}
