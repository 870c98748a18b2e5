/** Which half of the day a time is in, where its text does not say. */
import { type Half, HOUR, inHalf, nextOnDial } from './clock';
import type { TypedTime } from './parseTypedTime';

/** Daytime is the twelve hours after this: 6:00 am to 5:59 pm. */
export const END_OF_NIGHT = 6 * HOUR - 1;

interface Clues {
  readonly uses24Hours: boolean;
  readonly tappedHalf?: Half;
  /** For an end, its start. */
  readonly after?: number;
}

export function likelyTime(
  { minutes, notation }: TypedTime,
  { uses24Hours, tappedHalf, after = END_OF_NIGHT }: Clues
): number {
  if (notation === 'withHalf' || notation === '24-hour') return minutes;
  if (uses24Hours && notation !== 'spoken') return minutes;
  if (tappedHalf) return inHalf(minutes, tappedHalf);
  return notation === 'leadingZero' ? minutes : nextOnDial(after, minutes);
}
