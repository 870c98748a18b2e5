/** One number as a decimal, a fraction and a percentage. */
import {
  asDecimal,
  fitsPie,
  fractionText,
  hasTooManyDigits,
  isWhole,
  parseNumber,
  PLACES_SHOWN_WHOLE,
  placesOf,
  unsigned,
  writeNumber,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';
import type { ExactNumber } from '@/types/outcome';

export interface NumberForm {
  readonly name: 'decimal' | 'fraction' | 'percent';
  /** Rounded, if it would be too long to take in. */
  readonly shown: string;
  readonly exact: string;
  /** It is the form that the number came in. */
  readonly given: boolean;
}

/** With nothing to say how it was seen, a fraction that never ends stays one only if it is simple. */
function likelySeen(plain: string): ExactNumber {
  const number = parseNumber(plain);
  return { plain, seenAsWritten: placesOf(number.value) < Infinity || fitsPie(unsigned(number)) };
}

function formGiven(number: WrittenNumber, seenAsWritten: boolean): NumberForm['name'] {
  const { percent, fraction, approximate } = number;
  if (percent) return 'percent';
  return fraction && !approximate && seenAsWritten ? 'fraction' : 'decimal';
}

/** 2.50 and 2/4 stay as they were written. */
function asGiven(number: WrittenNumber, seenAsWritten: boolean): NumberForm {
  const { plain, figures, fraction } = number;
  const name = formGiven(number, seenAsWritten);
  const places = writtenPlaces(figures);
  const kept = fraction || places > PLACES_SHOWN_WHOLE ? null : places;
  const shown = name === 'fraction' ? plain : asDecimal(plain, kept);
  return { name, shown, exact: kept === null ? plain : shown, given: true };
}

export function formsOf(source: ExactNumber | string): NumberForm[] {
  const { plain, seenAsWritten } = typeof source === 'string' ? likelySeen(source) : source;
  const number = parseNumber(plain);
  const { value, approximate } = number;
  const given = asGiven(number, seenAsWritten);
  return (['decimal', 'fraction', 'percent'] as const).flatMap((name) => {
    if (name === given.name) return given;
    if (name === 'fraction') {
      const exact = isWhole(value) ? `${value.numerator}|1` : fractionText(value);
      return approximate || hasTooManyDigits(exact)
        ? []
        : { name, shown: exact, exact, given: false };
    }
    const exact = writeNumber({ ...number, percent: name === 'percent' }, false).plain;
    return { name, shown: asDecimal(exact), exact, given: false };
  });
}
