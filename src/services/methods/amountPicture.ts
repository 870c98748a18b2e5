import { digitAt, exactText, framesOf, isWhole, type Rational } from '@/services/numbers';
import { phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

const MOST_ON_FRAMES = 20;
const MOST_IN_BLOCKS = 9999;

/** Ten-frames or base-ten blocks, for a whole number that is small enough. */
export function amountPicture(value: Rational): Picture | undefined {
  if (!isWhole(value) || value.numerator < 0n || value.numerator > MOST_IN_BLOCKS) return undefined;
  if (value.numerator <= MOST_ON_FRAMES) return framesOf([value.numerator, 'first']);
  const [ones, tens, hundreds, thousands] = [0, 1, 2, 3].map((place) => digitAt(value, place));
  const says = phrase('picture.blocks', { number: exactText(value) });
  return { kind: 'blocks', thousands, hundreds, tens, ones, says };
}
