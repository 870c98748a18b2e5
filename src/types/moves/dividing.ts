/** The pictures for dividing, as a union by `kind`. */
import type { PictureItem, PictureLabel } from './items';

/** A pile of counters, dealt into groups. */
export interface SharingPicture {
  readonly kind: 'sharing';
  readonly groups: number;
  /** How many are still in the pile. These take turns. */
  readonly pile: readonly PictureLabel[];
  /** A round's counters lie in the pile while it is absent. */
  readonly rounds: readonly (PictureItem & { readonly each: number })[];
  readonly left: PictureItem & { readonly count: number };
  /** The cuts through what is left, and those pieces once they are in the groups. */
  readonly cutting?: { readonly cuts: PictureItem; readonly pieces: PictureItem };
  /** The mark on the group that shows the answer. */
  readonly answer: PictureItem;
}

/** A bar that fills up from the left. Each `share` is a part of its length. */
export interface LotsBarPicture {
  readonly kind: 'lotsBar';
  /** Names for the whole bar. These take turns. */
  readonly whole: readonly PictureLabel[];
  readonly cells: readonly (PictureItem & {
    readonly share: number;
    readonly size?: PictureLabel;
  })[];
  /** Thin lines that cut the bar into this many tens, hundreds or tenths. */
  readonly units?: PictureItem & { readonly count: number };
  /** Over the right end. */
  readonly left?: PictureLabel;
  /** Braces beneath, each from the left end. These take turns. */
  readonly spans: readonly { readonly share: number; readonly label: PictureLabel }[];
}

export interface Chunk {
  readonly share: number;
  /** "30 lots of 24", 720, and what is left after that. */
  readonly lots: PictureLabel;
  readonly taken: PictureLabel;
  readonly left: PictureLabel;
}

export interface ChunksPicture {
  readonly kind: 'chunks';
  readonly amount: PictureLabel;
  readonly divisor: PictureLabel;
  readonly chunks: readonly Chunk[];
  readonly total: PictureLabel;
}

/** The work for one digit of the answer. Its numbers end in its column. */
export interface DivisionStage {
  readonly column: number;
  /** What is divided here, as 86 is in 864, and the band behind it. */
  readonly amount: PictureLabel;
  readonly band: PictureItem;
  /** For subtractions written beneath. Where the digit is 0, nothing is taken. */
  readonly broughtDown?: PictureLabel;
  readonly taken?: PictureLabel;
  readonly left?: PictureLabel;
  /** For short division: what was carried into this column, and the facts in use. */
  readonly carried?: PictureLabel;
  readonly facts: readonly PictureLabel[];
}

/** One of the divisor's facts, whole and in parts. Its state is that of its mark. */
export interface ListedFact extends PictureItem {
  readonly fact: PictureLabel;
  readonly times: PictureLabel;
  readonly product: PictureLabel;
}

/** Short or long division. A language that writes it on one line always has the subtractions. */
export interface DivisionPicture {
  readonly kind: 'division';
  readonly short: boolean;
  readonly divisor: PictureLabel;
  /** A digit for each column. Those after the first `given` are zeros that get added. */
  readonly dividend: readonly PictureLabel[];
  readonly given: number;
  readonly wholeColumns: number;
  /** Its last digit stands over the last stage. */
  readonly quotient: readonly PictureLabel[];
  readonly point: PictureItem;
  readonly remainder?: PictureLabel;
  /** The line before the digit that decides the rounding. */
  readonly roundingLine?: PictureItem;
  readonly stages: readonly DivisionStage[];
  readonly list: readonly ListedFact[];
  /** What stays in view where there is no room for everything. */
  readonly inUse: { readonly stage: number; readonly fact: number };
}

export type DividingPicture = SharingPicture | LotsBarPicture | ChunksPicture | DivisionPicture;
