/** Where the hands of a clock point, and what touching its face does. */
import { DAY, HALF_DAY, HOUR, hoursAndMinutes, wrapped } from './clock';

export type Hand = 'hour' | 'minute';

/** The minutes in one full turn of each hand. */
export const TURN: Readonly<Record<Hand, number>> = { hour: HALF_DAY, minute: HOUR };

export const handAngle = (minutes: number, hand: Hand): number =>
  (wrapped(minutes, TURN[hand]) * 360) / TURN[hand];

export const handsAt = (minutes: number): Record<Hand, number> => ({
  hour: handAngle(minutes, 'hour'),
  minute: handAngle(minutes, 'minute'),
});

/** A place on the face: degrees clockwise from 12, and how far it is from the centre. */
export interface DialPoint {
  readonly angle: number;
  readonly distance: number;
}

/** The hand nearest to a touch, anywhere along its length. Where they overlap, the shorter one. */
export function touchedHand(
  minutes: number,
  { angle, distance }: DialPoint,
  lengthOf: (hand: Hand) => number
): Hand {
  function gapTo(hand: Hand): number {
    const apart = ((angle - handAngle(minutes, hand)) * Math.PI) / 180;
    const along = distance * Math.cos(apart);
    const pastEnds = Math.max(0, -along, along - lengthOf(hand));
    return Math.hypot(pastEnds, distance * Math.sin(apart));
  }
  // The hour hand is the wider by this much on each side.
  return gapTo('hour') - 2 <= gapTo('minute') ? 'hour' : 'minute';
}

/**
 * The time after a hand is dragged to an angle. It goes the short way round, so the minute hand
 * carries the hour across 12, and the hour hand carries morning into afternoon.
 */
export function draggedTo(minutes: number, hand: Hand, angle: number): number {
  const turned = wrapped(angle - handAngle(minutes, hand) + 180, 360) - 180;
  const notch = hand === 'hour' ? HOUR : 1;
  return wrapped(minutes + Math.round((turned * TURN[hand]) / 360 / notch) * notch, DAY);
}

/** The time after a tap on the numeral at an angle: that hour, with the same minutes. */
export function withTappedHour(minutes: number, angle: number): number {
  const tapped = Math.round(angle / 30) * HOUR + hoursAndMinutes(minutes)[1];
  return draggedTo(minutes, 'hour', handAngle(tapped, 'hour'));
}
