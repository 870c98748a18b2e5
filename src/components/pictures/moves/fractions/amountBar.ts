/** A bar for an amount, with what each part holds beneath it, and under those the parts taken. */
import type { AmountBarPicture } from '@/types/moves';

import { type Drawing, type PlacedLabel, type Room, unmarked } from '../drawing';
import { wholeShapes } from './cutWholes';
import { brace, BRACE, placeSlot, slotSize, slotState } from './slots';

const EDGE = 2;
const LEAST_BAR = 24;

export function drawAmountBar(
  { amount, bar, parts, taken }: AmountBarPicture,
  room: Room
): Drawing {
  const result = taken ? [taken.label] : [];
  const [above, part, below] = [[amount], parts, result].map((slot) => slotSize(slot, room));
  const allParts = part.width * parts.length + 2 * EDGE;
  // Where they do not all fit, the first part stands for the rest.
  const labelled = room.tight && allParts > room.width ? parts.slice(0, 1) : parts;
  const width = Math.max(
    room.width,
    above.width,
    below.width,
    part.width * labelled.length + 2 * EDGE
  );
  const length = width - 2 * EDGE;
  const top = above.height + BRACE;
  const under = 2 * EDGE + part.height + (taken ? BRACE + below.height : 0);
  const height = Math.max(LEAST_BAR, Math.min(room.height - top - under, 3 * room.points));
  const partsEnd = top + height + 2 * EDGE + part.height;
  const end = EDGE + (taken?.share ?? 0) * length;
  return {
    width,
    height: top + height + under,
    shapes: [
      { d: brace([EDGE, top - 4], [EDGE + length, top - 4], [0, -5]), stroke: 'accent' },
      {
        d: brace([EDGE, partsEnd + 1], [end, partsEnd + 1], [0, 5]),
        stroke: 'accent',
        state: unmarked(slotState(result)),
      },
      ...wholeShapes([{ whole: bar, area: [EDGE, top, length, height] }]),
    ],
    labels: [
      { ...amount, at: [width / 2, above.height / 2] },
      ...labelled.map((label, at): PlacedLabel => ({
        ...label,
        at: [
          Math.max(part.width / 2, EDGE + ((at + 0.5) * length) / parts.length),
          partsEnd - part.height / 2,
        ],
      })),
      ...placeSlot(result, [Math.max(below.width, end) / 2, partsEnd + BRACE + below.height / 2]),
    ],
  };
}
