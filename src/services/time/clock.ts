/** Times of day as minutes after midnight. `DAY` is 24:00, the midnight that ends a day. */
import { phrase, type Phrase } from '@/types/phrase';

export const HOUR = 60;
export const HALF_DAY = 12 * HOUR;
export const DAY = 24 * HOUR;

export const wrapped = (value: number, cycle: number): number => ((value % cycle) + cycle) % cycle;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const hoursAndMinutes = (minutes: number): [hours: number, minutes: number] => [
  Math.floor(minutes / HOUR),
  minutes % HOUR,
];

export const timeText = (minutes: number): string =>
  hoursAndMinutes(wrapped(minutes, DAY)).map(twoDigits).join(':');

/** As `timeText`, for a time that the user gave: 24:00 stays 24:00. */
export const givenTimeText = (minutes: number): string =>
  minutes === DAY ? '24:00' : timeText(minutes);

export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3));

export const timeOfDay = (date: Date): number => date.getHours() * HOUR + date.getMinutes();

/** The hour as a 12-hour clock shows it. */
export const dialHour = (hour: number): number => hour % 12 || 12;

export type Half = 'am' | 'pm';

export const halfOf = (minutes: number): Half => (minutes < HALF_DAY ? 'am' : 'pm');

export const inHalf = (minutes: number, half: Half): number =>
  (minutes % HALF_DAY) + (half === 'pm' ? HALF_DAY : 0);

/** The first time after `start` at which a 12-hour dial shows `minutes`. */
export const nextOnDial = (start: number, minutes: number): number =>
  (start + HALF_DAY - wrapped(start - minutes, HALF_DAY)) % DAY;

/** Negative if the end comes first. 24:00 already leads into the next day, so none is added to it. */
export function minutesBetween(start: number, end: number, nextDay: boolean): number {
  if (start === DAY) return end;
  return end - start + (nextDay && end < DAY ? DAY : 0);
}

type DayPart = 'midnight' | 'noon' | 'night' | 'morning' | 'afternoon' | 'evening';

function dayPartOf(minutes: number): DayPart {
  if (minutes % DAY === 0) return 'midnight';
  if (minutes === HALF_DAY) return 'noon';
  const [hour] = hoursAndMinutes(minutes);
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "am" or "pm". A language without them names the part of the day. */
export function halfPhrase(minutes: number): Phrase {
  const part = dayPartOf(minutes - (minutes % HOUR));
  if (part === 'midnight' || part === 'night') return phrase(`time.half.${halfOf(minutes)}Night`);
  return phrase(`time.half.${part}`);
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
