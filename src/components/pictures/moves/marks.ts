/** Marks that look the same on every picture. */
import { RADII } from '@/theme';
import type { PictureItem } from '@/types/moves';

import { type Point, stroke } from '../paths';
import type { PlacedShape, Size } from './drawing';

/** Its top left corner is at the point. */
export function roundedBox([x, y]: Point, { width, height }: Size): string {
  const radius = Math.min(RADII.small, width / 2, height / 2);
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (right: number, below: number): string =>
    `a${radius} ${radius} 0 0 1 ${right * radius} ${below * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** A pale band behind the column or row being worked on. List it before what stands on it. */
export const band = ({ state }: PictureItem, corner: Point, size: Size): PlacedShape => ({
  d: roundedBox(corner, size),
  state,
  fill: 'messageBox',
  stroke: 'stepHighlightEdge',
  keepsColours: true,
});

/** A stroke through what is exchanged or taken away. */
export const crossing = ({ state }: PictureItem, [x, y]: Point, size: Size): PlacedShape => ({
  d: stroke([x - size.width / 2, y + size.height / 2], [x + size.width / 2, y - size.height / 2]),
  state,
  stroke: 'annotation',
  weight: 2,
});
