/** Comparing as it is taught: the signs first, then write both alike, then find where they differ. */
import {
  compare,
  decimalText,
  digitAt,
  exactText,
  floorTo,
  type FractionParts,
  fractionText,
  highestCommonFactor,
  leadingPlace,
  parseNumber,
  StepRecorder,
  unitOf,
  withValue,
  writeNumeral,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';
import type { Step } from '@/types/outcome';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';

import { recordSentence, rewrite, rewriteAsDecimal } from './rewriting';

type Pair = readonly WrittenNumber[];

/** With smaller pieces than these, decimals are the easier way. */
const MOST_PIECES = 200n;

export const smallestFirst = (numbers: Pair): Pair =>
  [...numbers].sort((a, b) => compare(a.value, b.value));

function moreOf(counts: readonly string[]): Phrase {
  const [less, more] = smallestFirst(counts.map(parseNumber));
  return compare(less.value, more.value) === 0
    ? phrase('ask.compare.noDifference')
    : phrase('ask.compare.more', { result: more.plain, less: less.plain });
}

/** The first place from the left where the digits differ; −Infinity if there is none. */
function decidingPlace([{ value: a }, { value: b }]: Pair): number {
  if (compare(a, b) === 0) return -Infinity;
  let place = Math.max(leadingPlace(a), leadingPlace(b));
  while (digitAt(a, place) === digitAt(b, place)) place--;
  return place;
}

function compareDigits(recorder: StepRecorder, numbers: Pair): void {
  const place = decidingPlace(numbers);
  const decimals = numbers.map((number) => rewriteAsDecimal(recorder, number, place));
  const places = Math.max(...decimals.map(({ figures }) => writtenPlaces(figures)));
  for (const decimal of decimals) {
    if (place < 0 && !decimal.approximate && writtenPlaces(decimal.figures) < places)
      rewrite(recorder, 'ask.compare.rule.zeros', decimal, decimalText(decimal.value, places));
  }

  const rule = 'ask.compare.rule.digits';
  if (place === -Infinity)
    return recordSentence(recorder, rule, phrase('ask.compare.noDifference'));
  const [smaller, larger] = smallestFirst(numbers);
  const figures = numbers.map((number) => number.figures);
  if (figures.every(({ length }) => length === 1))
    return recordSentence(recorder, 'ask.compare.rule.counting', moreOf(figures));
  if (place > 0 && compare(smaller.value, unitOf(place)) < 0) {
    const line = phrase('ask.compare.reaches', { result: larger.plain, place: { place } });
    return recordSentence(recorder, 'ask.compare.rule.biggestPlace', line);
  }
  const [less, result] = [smaller, larger].map(({ value }) => String(digitAt(value, place)));
  recordSentence(recorder, rule, phrase('ask.compare.moreIn', { place: { place }, result, less }));
}

const simplified = (
  recorder: StepRecorder,
  rule: KeyTaking,
  number: WrittenNumber
): WrittenNumber =>
  rewrite(recorder, rule, number, fractionText(number.value), {
    operation: 'simplify',
    operands: [number.plain],
  });

const isImproper = ({ fraction }: WrittenNumber): boolean =>
  fraction !== null && BigInt(fraction.numerator) >= BigInt(fraction.denominator);

/** Both are fractions, and at most their tops differ. */
const haveSamePieces = ([a, b]: readonly FractionParts[]): boolean =>
  b !== undefined &&
  BigInt(a.whole) === BigInt(b.whole) &&
  BigInt(a.denominator) === BigInt(b.denominator);

/** Each pass either decides, or writes the numbers more alike and goes round again. */
function compareSizes(recorder: StepRecorder, numbers: Pair): void {
  const again = (change: (number: WrittenNumber, at: number) => WrittenNumber): void =>
    compareSizes(recorder, numbers.map(change));

  if (numbers.every(({ percent }) => percent)) {
    const [first, second] = numbers.map(({ figures }) => figures);
    recordSentence(
      recorder,
      'ask.compare.rule.percents',
      phrase('ask.compare.now', { first, second })
    );
    return again(({ figures }) => parseNumber(figures));
  }
  if (numbers.some(({ percent }) => percent)) {
    return again((number) => {
      if (!number.percent) return number;
      const method = { operation: 'hundredths', operands: [number.plain] } as const;
      return rewrite(recorder, 'rule.hundredths', number, exactText(number.value), method);
    });
  }

  const fractions = numbers.flatMap(({ fraction }) => fraction ?? []);
  if (fractions.length === 0) return compareDigits(recorder, numbers);
  if (haveSamePieces(fractions)) {
    const tops = fractions.map(({ numerator }) => numerator);
    return recordSentence(recorder, 'ask.compare.rule.tops', moreOf(tops));
  }
  if (numbers.some(isImproper))
    return again((number) =>
      isImproper(number) ? simplified(recorder, 'rule.takeOutWholes', number) : number
    );
  const wholes = numbers.map(({ value }) => exactText(floorTo(value, 0)));
  if (wholes[0] !== wholes[1])
    return recordSentence(recorder, 'ask.compare.rule.wholes', moreOf(wholes));
  if (fractions.length === 1) return compareDigits(recorder, numbers);

  const bottoms = fractions.map(({ denominator }) => BigInt(denominator));
  const pieces = (bottoms[0] * bottoms[1]) / highestCommonFactor(bottoms[0], bottoms[1]);
  if (pieces <= MOST_PIECES || bottoms.includes(pieces)) {
    return again((number, at) => {
      const { whole, numerator } = fractions[at];
      const factor = pieces / bottoms[at];
      const rule = phrase('rule.pieces.smaller', { factor: String(factor) });
      const to = `${whole && `${whole}|`}${BigInt(numerator) * factor}|${pieces}`;
      const equivalent = factor > 1n ? { from: number.plain, to } : undefined;
      return rewrite(recorder, rule, number, to, { equivalent });
    });
  }
  if (compare(numbers[0].value, numbers[1].value) !== 0) return compareDigits(recorder, numbers);
  again((number) => simplified(recorder, 'rule.simplify', number));
}

export function comparingSteps(numbers: Pair): Step[] {
  const recorder = new StepRecorder();
  const [smaller, larger] = smallestFirst(numbers);
  const belowZero = numbers.filter(({ value }) => value.numerator < 0n).length;
  const sizes = numbers.map((number) =>
    withValue(writeNumeral({ ...number, negative: false, approximate: false }))
  );

  if (belowZero === 2) {
    const line = phrase('ask.compare.now', { first: sizes[0].plain, second: sizes[1].plain });
    recordSentence(recorder, 'ask.compare.rule.bothBelow', line);
  }
  if (belowZero === 1)
    recordSentence(
      recorder,
      'ask.compare.rule.signs',
      phrase('ask.compare.onlyBelow', { number: smaller.plain })
    );
  else compareSizes(recorder, sizes);

  if (compare(smaller.value, larger.value) === 0) {
    const line = phrase('ask.compare.sameAs', { number: smaller.plain, result: larger.plain });
    recordSentence(recorder, 'ask.compare.rule.answer', line);
  } else {
    const reason = (['answer', 'belowIsSmaller', 'nearerZero'] as const)[belowZero];
    const line = phrase('ask.compare.biggerThan', { result: larger.plain, less: smaller.plain });
    recordSentence(recorder, `ask.compare.rule.${reason}`, line);
  }
  return recorder.steps;
}
