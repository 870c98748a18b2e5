import {
  type Rational,
  withSecondPlace,
  writeNumber,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';

/** Writes a value as these numbers are written: as a fraction, a percentage or a price. */
export function writtenLike(...numbers: WrittenNumber[]): (value: Rational) => string {
  const percent = numbers.every((number) => number.percent);
  const inFractions = numbers.some(({ fraction }) => fraction);
  const twoPlaces = numbers.some(({ figures }) => writtenPlaces(figures) === 2);
  return (value) => {
    // The sum's own numbers stay as they were set, since no move explains another form of them.
    const given = inFractions && numbers.find((number) => number.value === value);
    if (given) return given.plain;
    const { plain } = writeNumber({ value, percent, approximate: false, error: 0 }, inFractions);
    return withSecondPlace(plain, twoPlaces);
  };
}
