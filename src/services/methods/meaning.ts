/** What an answer means: each digit's worth, the amount, and its place among round numbers. */
import {
  absRational,
  asDecimal,
  exactText,
  floorTo,
  fractionParts,
  lastPlace,
  leadingPlace,
  LIMITS,
  lineBetween,
  parseRational,
  partsOf,
  piesOf,
  placesIn,
  plus,
  squareOf,
  times,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { isZero } from './method';
import { amountPicture } from './methodPictures';

export interface PlacedDigit {
  readonly place: number;
  readonly digit: string;
  /** What the digit stands for: 60 for the 6 in 67. */
  readonly worth: string;
  /** The same, as it is said: four tenths for the 4 in 0.4. */
  readonly spoken: string;
}

export interface Meaning {
  /** Empty for a fraction, and for a number too long to take in digit by digit. */
  readonly digits: readonly PlacedDigit[];
  readonly amount?: Picture;
  readonly line: Picture;
}

const MOST_PLACES = 15;

function digitsOf(figures: string): PlacedDigit[] {
  if (fractionParts(figures)) return [];
  const size = parseRational(figures);
  const places = placesIn(size);
  if (places.length > MOST_PLACES) return [];
  return places.map((place) => {
    const digit = writtenAt(size, place);
    const worth = exactText(times(parseRational(digit), unitOf(place)));
    const named = place < 0 && place >= -3 && digit !== '0';
    return { place, digit, worth, spoken: named ? `${digit}|${unitOf(place).denominator}` : worth };
  });
}

function lineAround(shown: string): Picture {
  const unit = shown.endsWith('%') ? '%' : '';
  const value = parseRational(shown.replace('%', ''));
  const size = absRational(value);
  const pieces = Number(fractionParts(partsOf(shown).figures)?.denominator);
  // 67 lies between tens and 1402 between hundreds, but a round 60 between 0 and 100.
  const near = Math.max(leadingPlace(size) - 1, Math.min(leadingPlace(size), 2));
  const place = pieces ? 0 : Math.max(near, lastPlace(size) + 1);
  const low = floorTo(value, place);
  const [from, to] = [low, plus(low, unitOf(place))].map((end) => exactText(end) + unit);
  const picture = isZero(value)
    ? lineBetween(`-5${unit}`, shown, `5${unit}`)
    : lineBetween(from, shown, to, pieces <= LIMITS.pieBottom ? pieces : undefined);
  return { ...picture, captions: [picture.says] };
}

export function meaningOf(shown: string): Meaning {
  const { figures, percent } = partsOf(shown);
  const digits = digitsOf(figures);
  const value = parseRational(shown);
  const hundredths = `${exactText(times(value, unitOf(2)))}%`;
  const square =
    figures.includes('|') && !percent ? undefined : squareOf(hundredths, asDecimal(hundredths));
  return {
    digits,
    amount:
      (percent ? undefined : (piesOf([shown]) ?? amountPicture(value))) ??
      (square && { ...square, captions: [square.says] }),
    line: lineAround(shown),
  };
}
