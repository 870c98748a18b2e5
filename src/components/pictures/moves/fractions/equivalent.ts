/** Two equal fractions, with an arrow from top to top and from bottom to bottom, over their strips. */
import type { EquivalentPicture } from '@/types/moves';

import { arrowhead } from '../../paths';
import type { Drawing, PlacedShape, Room } from '../drawing';
import { type PlacedWhole, wholeShapes } from './cutWholes';
import { placeSlot, slotSize, slotState } from './slots';

const GAP = 5;
const BOW = 8;
const LEAST_PITCH = 17;

export function drawEquivalent(picture: EquivalentPicture, room: Room): Drawing {
  const { before, equals, after, factor, rows } = picture;
  const points = room.tight ? room.points : Math.round(1.5 * room.points);
  const fraction = slotSize([...before, ...after], room, points);
  const by = slotSize(factor, room);
  const reach = Math.max(by.width / 2 + GAP, 2 * room.points);
  const width = Math.max(room.width, 2 * (reach + fraction.width));
  const lift = 0.55 * points;
  const factorLift = lift + BOW + GAP / 2 + by.height / 2;
  const [x, y] = [width / 2, Math.ceil(Math.max(fraction.height / 2, factorLift + by.height / 2))];

  const arrows = [-1, 1].map((way): PlacedShape => {
    const [from, to, level] = [x - reach + GAP, x + reach - GAP, y + way * lift];
    const curve = `M${from} ${level}Q${x} ${level + way * 2 * BOW} ${to} ${level}`;
    const d = [curve, arrowhead([to, level], 90 - way * 25)];
    return {
      d,
      state: slotState(factor) === 'hidden' ? 'new' : slotState(factor),
      stroke: 'accent',
      growsFrom: [from, y],
    };
  });
  const spare = Math.floor((room.height - 2 * y - GAP) / 2);
  const pitch = Math.max(LEAST_PITCH, Math.min(spare, Math.round(2.2 * room.points)));
  const strips = rows.flatMap((row, line) =>
    row.map((whole, at): PlacedWhole => {
      const across = (width + GAP - 4) / row.length;
      return {
        whole,
        area: [2 + at * across, 2 * y + GAP + line * pitch, across - GAP, pitch - GAP],
      };
    })
  );
  return {
    width,
    height: 2 * y + GAP + rows.length * pitch,
    shapes: [...wholeShapes(strips), ...arrows],
    labels: [
      ...placeSlot(before, [x - reach, y], { points, align: 'right' }),
      { ...equals, at: [x, y] },
      ...placeSlot(after, [x + reach, y], { points, align: 'left' }),
      ...[-1, 1].flatMap((way) =>
        placeSlot(factor, [x, y + way * factorLift], { colour: 'accent' })
      ),
    ],
  };
}
