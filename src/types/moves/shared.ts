/** The pictures that methods of every family use. */
import type { PictureItem, PictureLabel } from './items';

export interface Jump extends PictureItem {
  /** Indexes of stops. */
  readonly from: number;
  readonly to: number;
  readonly size: PictureLabel;
  /** A short way back from the end of a long jump, drawn under that jump's arc. */
  readonly inside?: boolean;
}

export interface NumberLinePicture {
  readonly kind: 'numberLine';
  /** From left to right. */
  readonly stops: readonly PictureLabel[];
  /** Between each two stops: its share of the line, and its ticks as shares of itself. */
  readonly gaps: readonly { readonly share: number; readonly ticks: readonly number[] }[];
  readonly jumps: readonly Jump[];
  /** Stands under a brace that spans all the jumps. */
  readonly total?: PictureLabel;
}

/** Lines of working that fill up, for amounts that cannot be drawn. */
export interface WrittenPicture {
  readonly kind: 'written';
  readonly lines: readonly PictureLabel[];
}

export type SharedPicture = NumberLinePicture | WrittenPicture;
