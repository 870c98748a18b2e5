/** The pictures for adding, subtracting and rounding, as a union by `kind`. */
import type { ItemState, PictureItem, PictureLabel } from './items';

/** A counter or base-ten block. It is new in the move in which it arrives or goes. */
export interface SumCounter extends PictureItem {
  readonly amount: 'first' | 'second';
  readonly gone?: boolean;
}

export interface TenFrameCounter extends SumCounter {
  /** Counted through all the frames, in pairs from the bottom. It is null for one put aside. */
  readonly cell: number | null;
  /** Where it was, if this move slid it. */
  readonly cameFrom?: number | null;
}

export interface TenFramesPicture {
  readonly kind: 'tenFrames';
  /** What a counter is worth: 0 is a one, 2 a hundred. */
  readonly place: number;
  /** The last frame starts with the second number, so it stands apart. */
  readonly adding: boolean;
  /** One under each frame. */
  readonly totals: readonly PictureLabel[];
  readonly counters: readonly TenFrameCounter[];
  readonly marked: PictureItem & { readonly cells: readonly number[] };
  /** The working so far, beside the frames. */
  readonly lines: readonly PictureLabel[];
}

export interface SumDigit extends PictureLabel {
  readonly crossed: ItemState;
}

export interface SumColumn {
  readonly place: number;
  readonly head: PictureLabel;
  readonly band: PictureItem;
  /** Two rows of up to ten. Both are empty where the numbers are too long to draw. */
  readonly blocks: readonly (readonly SumCounter[])[];
  /** A carried digit, or what the top digit became with each exchange. */
  readonly small: readonly SumDigit[];
  /** A total of ten or more, which stands in the answer's row until it is carried. */
  readonly toCarry: PictureLabel;
}

export interface ColumnSumPicture {
  readonly kind: 'columnSum';
  readonly sign: '+' | '-';
  /** From left to right, as are the three rows of digits. */
  readonly columns: readonly SumColumn[];
  readonly top: readonly SumDigit[];
  readonly bottom: readonly PictureLabel[];
  readonly answer: readonly PictureLabel[];
  /** Stands before the answer's row once that is read as one number. */
  readonly equals: PictureLabel;
  /** The indexes of the columns that this move exchanges between. */
  readonly exchange?: { readonly from: number; readonly to: number };
}

export interface NearerEndPicture {
  readonly kind: 'nearerEnd';
  readonly number: PictureLabel;
  /** How far along the line the number is. */
  readonly share: number;
  /** The lower end, halfway and the upper end. */
  readonly scale: readonly PictureLabel[];
  readonly stretch: PictureItem & { readonly to: 'low' | 'high' };
}

export type AddingPicture = TenFramesPicture | ColumnSumPicture | NearerEndPicture;
