/** The pictures for fractions, percentages and the balance. */
import type { Fill } from '../pictures';
import type { PictureItem, PictureLabel } from './items';

/** Labels that take turns in one place. */
export type LabelSlot = readonly PictureLabel[];

export type Span = readonly [from: number, to: number];

export interface Cuts {
  readonly columns: number;
  readonly rows: number;
}

/** A shaded part, in shares of its whole. An `empty` one shows where an amount was or will be. */
export interface Patch extends PictureItem {
  readonly across: Span;
  readonly down: Span;
  readonly fill: Fill;
}

/** A strip, bar or square that is one whole, in equal pieces. It is new when it has just been cut. */
export interface CutWhole extends PictureItem, Cuts {
  /** How it was cut before this move. */
  readonly earlier?: Cuts;
  readonly patches: readonly Patch[];
}

export interface StripRow {
  /** Left and right of the strips: their amount before and after its latest change. */
  readonly before: LabelSlot;
  readonly after: LabelSlot;
  readonly strips: readonly CutWhole[];
  /** Of each strip, as a share of the longest in the picture. */
  readonly length: number;
  /** Numbers the groups. A span is in wholes along the row, and lies on one strip. */
  readonly counts: readonly { readonly span: Span; readonly label: PictureLabel }[];
}

export interface StripsPicture {
  readonly kind: 'strips';
  /** The sum and its answer. Two named times tables may stand in their place for a while. */
  readonly heading: readonly PictureLabel[];
  readonly multiples: readonly (readonly PictureLabel[])[];
  readonly rows: readonly StripRow[];
}

/** Two equal fractions, with what is done to top and bottom, over their strips. */
export interface EquivalentPicture {
  readonly kind: 'equivalent';
  readonly before: LabelSlot;
  readonly equals: PictureLabel;
  readonly after: LabelSlot;
  readonly factor: LabelSlot;
  readonly rows: readonly (readonly CutWhole[])[];
}

/** A label on a brace along the first part of an edge. */
export interface BracedShare {
  readonly share: number;
  readonly label: PictureLabel;
}

/** A fraction of an amount. */
export interface AmountBarPicture {
  readonly kind: 'amountBar';
  readonly amount: PictureLabel;
  readonly bar: CutWhole;
  readonly parts: readonly PictureLabel[];
  readonly taken?: BracedShare;
}

export interface SquareLine {
  /** The shading that it speaks of. */
  readonly fill?: Fill;
  readonly name?: PictureLabel;
  readonly amount: LabelSlot;
}

export interface UnitSquarePicture {
  readonly kind: 'unitSquare';
  /** Missing for a percentage over 100. */
  readonly square?: CutWhole;
  readonly top?: BracedShare;
  readonly side?: BracedShare;
  /** They stand beside the square. */
  readonly lines: readonly SquareLine[];
}

/** The same for sides longer than one: rows of squares, each of them one whole. */
export interface RectanglePicture extends Pick<UnitSquarePicture, 'top' | 'side' | 'lines'> {
  readonly kind: 'rectangle';
  readonly squares: readonly (readonly CutWhole[])[];
}

export interface PanCounter extends PictureItem {
  readonly gone: boolean;
  /** Given for a box that holds the "?". */
  readonly label?: PictureLabel;
}

export interface Pan {
  /** Its side of the equation, which is a block unless there are counters. */
  readonly load: LabelSlot;
  readonly change: LabelSlot;
  /** In rows, from the bottom up. */
  readonly counters: readonly (readonly PanCounter[])[];
}

export interface BalancePicture {
  readonly kind: 'balance';
  readonly pans: readonly Pan[];
  /** 1 while the left pan is heavier, and −1 while the right one is. */
  readonly tilt: number;
}

/** The last few lines of a working. Fractions are too tall for all of them to stay. */
export interface LatestLinesPicture {
  readonly kind: 'latestLines';
  readonly lines: readonly LabelSlot[];
}

export type FractionsPicture =
  | StripsPicture
  | EquivalentPicture
  | AmountBarPicture
  | UnitSquarePicture
  | RectanglePicture
  | BalancePicture
  | LatestLinesPicture;
