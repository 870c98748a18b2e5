/** A number between its two round neighbours, always to scale, with the way to the nearer one. */
import type { NearerEndPicture } from '@/types/moves';

import { disc, each, type Point, stroke } from '../../paths';
import { type Drawing, type PlacedLabel, type Room } from '../drawing';
import { labelRows } from '../labelRows';

const PARTS = 10;
const [SHORT_TICK, LONG_TICK] = [5, 11];
const DOT = 5;

export function drawNearerEnd(picture: NearerEndPicture, room: Room): Drawing {
  const { number, share, scale, stretch } = picture;
  const [above, below] = [labelRows([number], room), labelRows(scale, room)];
  const width = Math.max(room.width, above.width, below.width);
  const margin = Math.max(below.widths[0], below.widths[2]) / 2;
  const xOf = (along: number): number => margin + along * (width - 2 * margin);
  const y = above.rowHeight + 1.5 * room.points;
  const under = y + LONG_TICK + DOT;
  const point: Point = [xOf(share), y];
  const [{ x: labelX }] = above.place([point[0]], width);
  const ticks = each(PARTS + 1, (at) => {
    const reach = at % (PARTS / 2) === 0 ? LONG_TICK : SHORT_TICK;
    return stroke([xOf(at / PARTS), y - reach], [xOf(at / PARTS), y + reach]);
  });

  return {
    width,
    height: under + below.rows * below.rowHeight,
    shapes: [
      { d: [stroke([xOf(0), y], [xOf(1), y]), ...ticks], weight: 2 },
      {
        d: stroke(point, [xOf(stretch.to === 'low' ? 0 : 1), y]),
        state: stretch.state,
        weight: 5,
        growsFrom: point,
      },
      { d: stroke([labelX, above.rowHeight], point), stroke: 'accent', weight: 2 },
      { d: disc(point, DOT), fill: 'accent', stroke: 'accent' },
    ],
    labels: [
      { ...number, at: [labelX, above.rowHeight / 2], colour: 'accent' },
      ...below.place([0, 0.5, 1].map(xOf), width).map(({ x, row }, at): PlacedLabel => ({
        ...scale[at],
        at: [x, under + (row + 0.5) * below.rowHeight],
      })),
    ],
  };
}
