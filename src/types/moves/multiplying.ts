/** The pictures for multiplying, powers and roots, as a union by `kind`. */
import type { PictureItem, PictureLabel } from './items';

export interface ChartRow {
  /** The column of its first digit. */
  readonly start: number;
  readonly digits: readonly PictureLabel[];
  readonly point?: PictureItem;
}

/** A number in a place-value chart, and beneath it the same digits in their new places. */
export interface DigitChartPicture {
  readonly kind: 'digitChart';
  readonly heads: readonly PictureLabel[];
  /** How many columns stand before the decimal point. */
  readonly wholeColumns: number;
  readonly rows: readonly [before: ChartRow, after: ChartRow];
  /** They start in these columns and go `by` columns to the right, or left if that is negative. */
  readonly arrows: PictureItem & { readonly from: readonly number[]; readonly by: number };
}

/** It spans some of a drawing's parts, from one index to another, both included. */
export interface Bracket {
  readonly side: 'top' | 'bottom' | 'left' | 'right';
  readonly from: number;
  readonly to: number;
  /** How many other brackets stand between it and the drawing. */
  readonly depth: number;
  readonly label: PictureLabel;
}

export interface RowPart extends PictureItem {
  /** It is drawn as a second amount. */
  readonly second?: boolean;
  readonly crossed?: PictureItem;
}

/** Equal rows, in blocks from top to bottom. */
export interface EqualRowsPicture {
  readonly kind: 'equalRows';
  /** A count of dots, which may be 0. An `area` stands for more rows than can be drawn. */
  readonly inRow: number | 'bar' | 'area';
  readonly blocks: readonly (RowPart & { readonly rows: number })[];
  /** A small piece at the end of every bar. */
  readonly extra?: RowPart;
  readonly brackets: readonly Bracket[];
}

export interface DotRows extends PictureItem {
  readonly rows: number;
  readonly inRow: number;
}

/** Facts one under another, with arrows that say what changes from each to the next. */
export interface RelatedFactsPicture {
  readonly kind: 'relatedFacts';
  /** Numbers and signs, which line up in columns. */
  readonly rows: readonly (readonly PictureLabel[])[];
  readonly arrows: readonly {
    readonly under: number;
    readonly column: number;
    readonly label: PictureLabel;
  }[];
  /** The first fact. */
  readonly dots?: DotRows;
}

export interface GridSide {
  /** Given if it has several parts. */
  readonly whole?: PictureLabel;
  readonly parts: readonly PictureLabel[];
}

export interface ProductGridPicture {
  readonly kind: 'productGrid';
  readonly across: GridSide;
  readonly down: GridSide;
  readonly boxes: readonly (readonly PictureLabel[])[];
  /** What is added beside the grid: each row's total, or else every box. */
  readonly addends: readonly PictureLabel[];
  readonly total: PictureLabel;
}

export interface ProductRow {
  readonly digits: readonly PictureLabel[];
  readonly point?: PictureItem & { readonly places: number };
  readonly caption?: PictureLabel;
}

export interface ColumnProductPicture {
  readonly kind: 'columnProduct';
  readonly factors: readonly [top: ProductRow, multiplier: ProductRow];
  /** The partial products and, if there are several, their total. */
  readonly rows: readonly ProductRow[];
  /** Places are counted from the right. */
  readonly carries: readonly {
    readonly under: number;
    readonly place: number;
    readonly label: PictureLabel;
  }[];
  /** They take turns beside the columns. */
  readonly working: readonly PictureLabel[];
}

/** A power written out. An absent factor is an empty box. */
export interface EqualFactorsPicture {
  readonly kind: 'equalFactors';
  readonly factors: readonly PictureLabel[];
  /** How many of them have been multiplied. */
  readonly used: number;
  /** They take turns under the factors. */
  readonly working: readonly PictureLabel[];
  /** The amount after each factor. Each holds the one before in its corner. */
  readonly amounts: readonly DotRows[];
}

export interface SquareOfSide extends PictureItem {
  /** Its side as a share of the longest, and as a count of tiles. */
  readonly share: number;
  readonly tiles?: number;
  readonly bottomRow?: PictureItem;
  readonly area: PictureLabel;
  readonly side: PictureLabel;
}

export interface SquareSidesPicture {
  readonly kind: 'squareSides';
  readonly squares: readonly SquareOfSide[];
}

export type MultiplyingPicture =
  | DigitChartPicture
  | EqualRowsPicture
  | RelatedFactsPicture
  | ProductGridPicture
  | ColumnProductPicture
  | EqualFactorsPicture
  | SquareSidesPicture;
