/** Times of day as minutes after midnight, and where the hands of a clock point. */
import { phrase, type Phrase } from '@/types/phrase';

export const HOUR = 60;
export const HALF_DAY = 12 * HOUR;
export const DAY = 24 * HOUR;

export type Hand = 'hour' | 'minute';

/** The minutes in one full turn of each hand. */
export const TURN: Readonly<Record<Hand, number>> = { hour: HALF_DAY, minute: HOUR };

export const wrapped = (value: number, cycle: number): number => ((value % cycle) + cycle) % cycle;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const hoursAndMinutes = (minutes: number): [hours: number, minutes: number] => [
  Math.floor(minutes / HOUR),
  minutes % HOUR,
];

export const timeText = (minutes: number): string =>
  hoursAndMinutes(wrapped(minutes, DAY)).map(twoDigits).join(':');

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3));

/** The hour as a 12-hour clock shows it. */
export const dialHour = (hour: number): number => hour % 12 || 12;

export type Half = 'am' | 'pm';

export const halfOf = (minutes: number): Half => (minutes < HALF_DAY ? 'am' : 'pm');

export const inHalf = (minutes: number, half: Half): number =>
  (minutes % HALF_DAY) + (half === 'pm' ? HALF_DAY : 0);

export const handAngle = (minutes: number, hand: Hand): number =>
  (wrapped(minutes, TURN[hand]) * 360) / TURN[hand];

/**
 * The time after a hand is dragged to an angle. It goes the short way round, so the minute hand
 * carries the hour across 12, and the hour hand carries morning into afternoon.
 */
export function draggedTo(minutes: number, hand: Hand, angle: number): number {
  const turned = wrapped(angle - handAngle(minutes, hand) + 180, 360) - 180;
  const notch = hand === 'hour' ? HOUR : 1;
  return wrapped(minutes + Math.round((turned * TURN[hand]) / 360 / notch) * notch, DAY);
}

type DayPart = 'midnight' | 'noon' | 'night' | 'morning' | 'afternoon' | 'evening';

function dayPartOf(minutes: number): DayPart {
  if (minutes === 0) return 'midnight';
  if (minutes === HALF_DAY) return 'noon';
  const [hour] = hoursAndMinutes(minutes);
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function dialText(minutes: number): string {
  const [hour, minute] = hoursAndMinutes(minutes);
  return `${dialHour(hour)}:${twoDigits(minute)}`;
}

/** "5:42 in the evening", "noon". */
export const dayPartPhrase = (minutes: number, text: string = dialText(minutes)): Phrase =>
  phrase(`time.dayPart.${dayPartOf(minutes)}`, { time: { text } });

export const totalMinutes = (durations: readonly number[]): number =>
  durations.reduce((a, b) => a + b, 0);
