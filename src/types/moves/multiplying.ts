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

export type MultiplyingPicture = DigitChartPicture;
