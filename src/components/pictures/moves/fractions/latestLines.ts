/** The last few lines of a working, each in the middle. */
import type { LatestLinesPicture } from '@/types/moves';

import type { Drawing, Room } from '../drawing';
import { placeSlot, slotSize } from './slots';

export function drawLatestLines({ lines }: LatestLinesPicture, room: Room): Drawing {
  const { width, height } = slotSize(lines.flat(), room);
  return {
    width,
    height: lines.length * height,
    shapes: [],
    labels: lines.flatMap((slot, at) => placeSlot(slot, [width / 2, (at + 0.5) * height])),
  };
}
