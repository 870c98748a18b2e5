/** Pictures that several methods share. */
import { digitAt, exactText, framesOf, type Rational, times } from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { type Equation, isWholeUpTo, isZero, methodLine } from './lines/method';

export const MOST_ON_FRAMES = 20;
export const LARGEST_TABLE = 12;
const MOST_IN_BLOCKS = 9999;

/** Ten-frames or base-ten blocks, for a whole number that is small enough. */
export function amountPicture(value: Rational): Picture | undefined {
  if (value.numerator < 0n || !isWholeUpTo(value, MOST_IN_BLOCKS)) return undefined;
  if (value.numerator <= MOST_ON_FRAMES) return framesOf([value.numerator, 'first']);
  const [ones, tens, hundreds, thousands] = [0, 1, 2, 3].map((place) => digitAt(value, place));
  const says = methodLine('picture.blocks', { number: value });
  return { kind: 'blocks', thousands, hundreds, tens, ones, says };
}

export function dotsOf(rows: number, inRow: number, firstRows: number = rows): Picture {
  const says = methodLine('picture.dots', { rows, size: inRow, times: '*', count: rows });
  return { kind: 'dots', rows, inRow, firstRows, says, captions: [says] };
}

/** A small whole amount shared into equal groups. */
export function groupsOf(amount: Rational, among: Rational): Picture | undefined {
  if (isZero(among) || !isWholeUpTo(among, LARGEST_TABLE)) return undefined;
  const [all, groups] = [amount.numerator, among.numerator].map(Number);
  const counts = { groups, each: Math.floor(all / groups), left: all % groups };
  return { kind: 'groups', ...counts, says: methodLine('picture.groups', counts) };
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
