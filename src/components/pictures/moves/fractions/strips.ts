/** Fraction strips. Every whole is equally long, so that pieces can be compared by eye. */
import type { StripRow, StripsPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { each, type Point } from '../../paths';
import type { Drawing, Room } from '../drawing';
import { roundedBox } from '../marks';
import { type Area, wholeShapes } from './cutWholes';
import { placeSlot, slotSize } from './slots';
import { drawHeading } from './stripsHeading';

const GAP = 5;
const ROW_GAP = 8;
const LEAST_WIDTH = 140;
const LEAST_PITCH = 17;
const MOST_IN_LINE = 4;

/** How many strips stand in a line, and the distance from one line to the next. */
interface Stacking {
  readonly inLine: number;
  readonly pitch: number;
  readonly heights: readonly number[];
}

const labelHeight = ({ before, after }: StripRow, room: Room): number =>
  slotSize([...before, ...after], room).height;

/** The longest strips that fit, and then the tallest. */
function chooseStacking(rows: readonly StripRow[], height: number, room: Room): Stacking {
  const counts = rows.flatMap((row) => row.counts.map(({ label }) => label));
  const least = Math.max(LEAST_PITCH, slotSize(counts, room, room.smallPoints).height + GAP);
  const most = Math.max(least, Math.round(2.4 * room.points));
  const labels = rows.map((row) => labelHeight(row, room));
  const stackings = each(MOST_IN_LINE, (index) =>
    each(most - least + 1, (less): Stacking => {
      const [inLine, pitch] = [index + 1, most - less];
      const heights = rows.map(({ strips }, at) =>
        Math.max(labels[at], Math.ceil(strips.length / inLine) * pitch + ROW_GAP)
      );
      return { inLine, pitch, heights };
    })
  ).flat();
  const lowest = Math.max(height, total(stackings[stackings.length - 1].heights));
  return stackings.filter(({ heights }) => total(heights) <= lowest)[0];
}

/** Each group's number on a plain ground, or none if one of them has no room. */
function placeCounts(
  { counts }: StripRow,
  areas: readonly Area[],
  room: Room
): Pick<Drawing, 'shapes' | 'labels'> {
  const points = room.smallPoints;
  const placed = counts.map(({ span: [from, to], label }) => {
    const [x, y, width, height] = areas[Math.floor(from)];
    const own = room.sizeOf(label, points);
    const size = { width: own.width - 4, height: own.height - 4 };
    const at: Point = [x + ((from + to) / 2 - Math.floor(from)) * width, y + height / 2];
    return { label: { ...label, points, at }, size, fits: size.width <= (to - from) * width };
  });
  if (!placed.every(({ fits }) => fits)) return { shapes: [], labels: [] };
  return {
    labels: placed.map(({ label }) => label),
    shapes: placed.map(({ label: { state, at }, size }) => ({
      state,
      d: roundedBox([at[0] - size.width / 2, at[1] - size.height / 2], size),
      fill: 'card',
      weight: 0,
    })),
  };
}

export function drawStrips(picture: StripsPicture, room: Room): Drawing {
  const { rows } = picture;
  const [left, right] = (['before', 'after'] as const).map(
    (side) =>
      slotSize(
        rows.flatMap((row) => row[side]),
        room
      ).width + GAP
  );
  const head = drawHeading(picture, {
    ...room,
    width: Math.max(room.width, left + LEAST_WIDTH + right),
  });
  const { width, height: headHeight } = head;
  const { inLine, pitch, heights } = chooseStacking(rows, room.height - headHeight, room);
  const across = (width - left - right + GAP) / inLine;

  const placed = rows.map((row, index) => {
    const top = headHeight + total(heights.slice(0, index));
    const first = top + (heights[index] - Math.ceil(row.strips.length / inLine) * pitch + GAP) / 2;
    const areas = row.strips.map((_, at): Area => [
      left + (at % inLine) * across,
      first + Math.floor(at / inLine) * pitch,
      (across - GAP) * row.length,
      pitch - GAP,
    ]);
    // Beside the first strip, since the others may come later.
    const y = Math.max(top + labelHeight(row, room) / 2, first + (pitch - GAP) / 2);
    const counts = placeCounts(row, areas, room);
    return {
      wholes: row.strips.map((whole, at) => ({ whole, area: areas[at] })),
      shapes: counts.shapes,
      labels: [
        ...placeSlot(row.before, [left - GAP, y], { align: 'right' }),
        ...placeSlot(row.after, [width - right + GAP, y], { align: 'left' }),
        ...counts.labels,
      ],
    };
  });
  return {
    width,
    height: headHeight + total(heights),
    shapes: [
      ...head.shapes,
      ...wholeShapes(
        placed.flatMap(({ wholes }) => wholes),
        [0, pitch]
      ),
      ...placed.flatMap(({ shapes }) => shapes),
    ],
    labels: [...head.labels, ...placed.flatMap(({ labels }) => labels)],
  };
}
