/** What an answer means: each digit's worth, the amount, and its place among round numbers. */
import {
  absRational,
  asDecimal,
  exactText,
  floorTo,
  isWhole,
  lastPlace,
  leadingPlace,
  LIMITS,
  lineBetween,
  type Numeral,
  parseNumber,
  parseRational,
  piesOf,
  placesIn,
  plus,
  type Rational,
  squareOf,
  times,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { amountPicture } from './amountPicture';
import { isZero } from './builders';

export interface PlacedDigit {
  readonly place: number;
  readonly digit: string;
  /** What the digit stands for: 60 for the 6 in 67. */
  readonly worth: string;
  /** The same, as it is said: four tenths for the 4 in 0.4. */
  readonly spoken: string;
}

export interface Meaning {
  readonly negative: boolean;
  /** Empty for a fraction, and for a number too long to take in digit by digit. */
  readonly digits: readonly PlacedDigit[];
  readonly amount?: Picture;
  readonly line: Picture;
}

const MOST_PLACES = 15;

function digitsOf(size: Rational): PlacedDigit[] {
  const places = placesIn(size);
  if (places.length > MOST_PLACES) return [];
  return places.map((place) => {
    const digit = writtenAt(size, place);
    const worth = exactText(times(parseRational(digit), unitOf(place)));
    const named = place < 0 && place >= -3 && digit !== '0';
    return { place, digit, worth, spoken: named ? `${digit}|${unitOf(place).denominator}` : worth };
  });
}

/** `value` is the number as it is read: 15 for 15%. */
function lineAround({ plain: shown, percent, fraction }: Numeral, value: Rational): Picture {
  const unit = percent ? '%' : '';
  const size = absRational(value);
  // 4/2 lies among round numbers, as 2 does.
  const pieces = isWhole(value) ? NaN : Number(fraction?.denominator);
  // 67 lies between tens and 1402 between hundreds, but a round 60 between 0 and 100.
  const near = Math.max(leadingPlace(size) - 1, Math.min(leadingPlace(size), 2));
  const place = pieces ? 0 : Math.max(near, lastPlace(size) + 1);
  const low = floorTo(value, place);
  const [from, to] = [low, plus(low, unitOf(place))].map((end) => exactText(end) + unit);
  const picture = isZero(value)
    ? lineBetween(`-5${unit}`, shown, `5${unit}`)
    : lineBetween(from, shown, to, pieces <= LIMITS.pieDenominator ? pieces : undefined);
  return { ...picture, captions: [picture.says] };
}

export function meaningOf(shown: string): Meaning {
  const number = parseNumber(shown);
  const { value, negative, percent, fraction } = number;
  const hundredths = times(value, unitOf(2));
  const asRead = percent ? hundredths : value;
  const shaded = `${exactText(hundredths)}%`;
  const square = fraction && !percent ? undefined : squareOf(shaded, asDecimal(shaded));
  const amount = percent ? undefined : (piesOf([number]) ?? amountPicture(value));
  return {
    negative,
    digits: fraction ? [] : digitsOf(absRational(asRead)),
    amount: amount ?? (square && { ...square, captions: [square.says] }),
    line: lineAround(number, asRead),
  };
}
