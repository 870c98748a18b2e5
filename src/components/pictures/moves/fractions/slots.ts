/** Labels that take turns in one place, and the braces that point labels at lengths. */
import type { ItemState, LabelSlot } from '@/types/moves';

import { type Point, stroke } from '../../paths';
import type { PlacedLabel, Room, Size } from '../drawing';

export const BRACE = 10;

/** Room for any of its labels. */
export function slotSize(slot: LabelSlot, room: Room, points?: number): Size {
  const sizes = slot.map((label) => room.sizeOf(label, points));
  return {
    width: Math.max(0, ...sizes.map(({ width }) => width)),
    height: Math.max(0, ...sizes.map(({ height }) => height)),
  };
}

export const placeSlot = (
  slot: LabelSlot,
  at: Point,
  more?: Pick<PlacedLabel, 'align' | 'points' | 'colour'>
): PlacedLabel[] => slot.map((label) => ({ ...label, ...more, at }));

/** The state of the label that it holds now. */
export const slotState = (slot: LabelSlot): ItemState =>
  slot.find(({ state }) => state !== 'absent')?.state ?? 'absent';

/** A square brace between two points, standing off from them by an offset. */
export const brace = (from: Point, to: Point, [x, y]: Point): string =>
  stroke(from, [from[0] + x, from[1] + y], [to[0] + x, to[1] + y], to);
