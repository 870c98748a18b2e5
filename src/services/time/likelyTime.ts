/** Which half of the day a time is in, where its text does not say. */
import { type Half, HOUR, inHalf, nextOnDial } from './clock';
import type { TypedTime } from './parseTypedTime';

/** Daytime is the twelve hours after this: 6:00 am to 5:59 pm. */
export const END_OF_NIGHT = 6 * HOUR - 1;

export interface Clues {
  readonly uses24Hours: boolean;
  readonly tappedHalf?: Half;
  /** For an end, its start. */
  readonly after?: number;
}

/** None where the half of the day would be a guess. */
export function certainTime(
  { minutes, notation }: TypedTime,
  { uses24Hours, tappedHalf }: Clues
): number | undefined {
  if (notation === 'withHalf' || notation === '24-hour') return minutes;
  if (uses24Hours && notation !== 'spoken') return minutes;
  if (tappedHalf) return inHalf(minutes, tappedHalf);
  return notation === 'leadingZero' ? minutes : undefined;
}

export const likelyTime = (typed: TypedTime, clues: Clues): number =>
  certainTime(typed, clues) ?? nextOnDial(clues.after ?? END_OF_NIGHT, typed.minutes);
