/** Written methods are read digit by digit, so their digits take whatever room is spare. */
import type { Drawing, Room } from './drawing';

const SCALES = [1.35, 1.22, 1.1];

/** Draws with the largest digits that fit, and never with smaller ones than the room's labels. */
export function withLargerDigits(
  room: Room,
  draw: (digits: Room) => Drawing,
  scales: readonly number[] = SCALES
): Drawing {
  const fits = ({ width, height }: Drawing): boolean =>
    width <= room.width && height <= room.height;
  const plain = draw(room);
  if (room.tight || !fits(plain)) return plain;
  for (const scale of scales) {
    const points = Math.round(scale * room.points);
    const larger = draw({
      ...room,
      points,
      sizeOf: (label, own = points) => room.sizeOf(label, own),
    });
    if (fits(larger))
      return { ...larger, labels: larger.labels.map((label) => ({ points, ...label })) };
  }
  return plain;
}
