/** Pictures that several methods share. */
import { digitAt, exactText, framesOf, type Rational, times } from '@/services/numbers';
import { phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { type Equation, isWholeUpTo, isZero, methodLine } from './method';

export const MOST_ON_FRAMES = 20;
export const LARGEST_TABLE = 12;
const MOST_IN_BLOCKS = 9999;

/** Ten-frames or base-ten blocks, for a whole number that is small enough. */
export function amountPicture(value: Rational): Picture | undefined {
  if (value.numerator < 0n || !isWholeUpTo(value, MOST_IN_BLOCKS)) return undefined;
  if (value.numerator <= MOST_ON_FRAMES) return framesOf([value.numerator, 'first']);
  const [ones, tens, hundreds, thousands] = [0, 1, 2, 3].map((place) => digitAt(value, place));
  const says = phrase('picture.blocks', { number: String(value.numerator) });
  return { kind: 'blocks', thousands, hundreds, tens, ones, says };
}

export function dotsOf(rows: number, inRow: number, firstRows: number = rows): Picture {
  const says = methodLine('picture.dots', { rows: String(rows), size: String(inRow), times: '*' });
  return { kind: 'dots', rows, inRow, firstRows, says, captions: [says] };
}

export function groupsOf(groups: Rational, each: bigint, left: bigint): Picture | undefined {
  if (isZero(groups) || !isWholeUpTo(groups, LARGEST_TABLE)) return undefined;
  const says = methodLine('picture.groups', { groups, each: String(each), left: String(left) });
  return {
    kind: 'groups',
    groups: Number(groups.numerator),
    each: Number(each),
    left: Number(left),
    says,
  };
}

export function gridOf(down: Rational[], across: Rational[], sum: Equation): Picture {
  return {
    kind: 'grid',
    down: down.map(exactText),
    across: across.map(exactText),
    cells: down.map((row) => across.map((column) => exactText(times(row, column)))),
    says: methodLine('picture.grid', { sum }),
  };
}
