/** What an answer means: each digit's worth, the amount, and its place among round numbers. */
import {
  asDecimal,
  exactText,
  floorTo,
  fractionParts,
  leadingPlace,
  lineBetween,
  minus,
  partsOf,
  piesOf,
  placesIn,
  plus,
  squareOf,
  times,
  unitOf,
  unsigned,
  valueOf,
  writtenAt,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { amountPicture } from './amounts';
import { isSame } from './method';

export interface PlacedDigit {
  readonly place: number;
  readonly digit: string;
  /** What the digit stands for: 60 for the 6 in 67. */
  readonly worth: string;
  /** The same, as it is said: four tenths for the 4 in 0.4. */
  readonly spoken: string;
}

export interface Meaning {
  /** Empty for a fraction. */
  readonly digits: readonly PlacedDigit[];
  /** The last two whole digits, where a language may say them in the other order. */
  readonly lastPair?: { readonly tens: PlacedDigit; readonly ones: PlacedDigit };
  readonly amount?: Picture;
  readonly line: Picture;
}

function digitsOf(figures: string): PlacedDigit[] {
  if (fractionParts(figures)) return [];
  const size = valueOf(figures);
  return placesIn(size).map((place) => {
    const digit = writtenAt(size, place);
    const worth = exactText(times(valueOf(digit), unitOf(place)));
    const named = place < 0 && place >= -3 && digit !== '0';
    return { place, digit, worth, spoken: named ? `${digit}|${unitOf(place).bottom}` : worth };
  });
}

function lineAround(shown: string): Picture {
  const unit = shown.endsWith('%') ? '%' : '';
  const value = valueOf(shown.replace('%', ''));
  const leading = leadingPlace(unsigned(value));
  // 67 lies between tens, 1402 between hundreds, and a fraction between whole numbers.
  const place = shown.includes('|') ? 0 : Math.max(leading - 1, Math.min(leading, 2));
  const floor = floorTo(value, place);
  const low = isSame(floor, value) ? minus(floor, unitOf(place)) : floor;
  const [from, to] = [low, plus(floor, unitOf(place))].map((end) => exactText(end) + unit);
  const picture = lineBetween(from, shown, to);
  return { ...picture, captions: [picture.says] };
}

export function meaningOf(shown: string): Meaning {
  const { figures, percent } = partsOf(shown);
  const digits = digitsOf(figures);
  const [tens, ones] = [1, 0].map((place) => digits.find((digit) => digit.place === place));
  const paired = tens && ones && ones.digit !== '0' && Number(tens.digit + ones.digit) > 12;
  const value = valueOf(shown);
  const hundredths = `${exactText(times(value, unitOf(2)))}%`;
  const square =
    figures.includes('|') && !percent ? undefined : squareOf(hundredths, asDecimal(hundredths));
  return {
    digits,
    lastPair: paired ? { tens, ones } : undefined,
    amount:
      (percent ? undefined : (piesOf([shown]) ?? amountPicture(value))) ??
      (square && { ...square, captions: [square.says] }),
    line: lineAround(shown),
  };
}
