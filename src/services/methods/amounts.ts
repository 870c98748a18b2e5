/** Pictures of one amount by itself. */
import { digitAt, framesOf, type Ratio } from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { isWholeUpTo } from './method';

export const MOST_ON_FRAMES = 20;
const MOST_IN_BLOCKS = 9999;

/** Ten-frames or base-ten blocks, for a whole number that is small enough. */
export function amountPicture(value: Ratio): Picture | undefined {
  if (value.top < 0n || !isWholeUpTo(value, MOST_IN_BLOCKS)) return undefined;
  if (value.top <= MOST_ON_FRAMES) return framesOf([value.top, 'first']);
  const [ones, tens, hundreds, thousands] = [0, 1, 2, 3].map((place) => digitAt(value, place));
  const says = { key: 'picture.blocks', values: { number: String(value.top) } } as const;
  return { kind: 'blocks', thousands, hundreds, tens, ones, says };
}
