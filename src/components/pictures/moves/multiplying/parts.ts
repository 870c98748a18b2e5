/** Measures and marks that the pictures for multiplying share. */
import type { PictureItem, PictureLabel } from '@/types/moves';

import { arrowhead, type Point, stroke } from '../../paths';
import type { PlacedShape, Room, Size } from '../drawing';

/** Room for any one of the labels. */
export function largestOf(labels: readonly PictureLabel[], room: Room, points?: number): Size {
  const sizes = labels.map((label) => room.sizeOf(label, points));
  return {
    width: Math.max(0, ...sizes.map(({ width }) => width)),
    height: Math.max(0, ...sizes.map(({ height }) => height)),
  };
}

export function straightArrow({ state }: PictureItem, from: Point, to: Point): PlacedShape {
  const heading = (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;
  return { d: [stroke(from, to), arrowhead(to, heading)], state, stroke: 'accent', weight: 2 };
}
