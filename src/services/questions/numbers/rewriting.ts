/** Steps that are a sentence about a number, not a sum. */
import {
  asDecimal,
  dividedBy,
  figuresValue,
  isWhole,
  parseNumber,
  PLACES_SHOWN_WHOLE,
  placesOf,
  type Rational,
  rounded,
  type StepRecorder,
  unitOf,
  type WrittenNumber,
} from '@/services/numbers';
import type { Step } from '@/types/outcome';
import { type KeyOrPhrase, phrase, type Phrase } from '@/types/phrase';

export function recordSentence(recorder: StepRecorder, rule: KeyOrPhrase, line: Phrase): void {
  recorder.record(rule, '', '', { line });
}

/** The same number written another way. It takes a step only if that looks different. */
export function rewrite(
  recorder: StepRecorder,
  rule: KeyOrPhrase,
  number: WrittenNumber,
  result: string,
  method?: Partial<Pick<Step, 'operation' | 'operands' | 'equivalent'>>
): WrittenNumber {
  if (result === number.plain) return number;
  const line = phrase('workings.rewritten', { number: number.plain, result });
  return parseNumber(recorder.record(rule, number.plain, result, { line, ...method }));
}

/** Rounding must leave the digits down to this place as they are, and show that more follow. */
function placesPast(size: Rational, place: number): number {
  const all = placesOf(size);
  if (all <= PLACES_SHOWN_WHOLE) return all;
  let places = Math.min(all, Math.max(2, 1 - place));
  while (places < all && isWhole(dividedBy(rounded(size, places), unitOf(place)))) places++;
  return places;
}

/** A fraction as a decimal, whose digits are its true ones at least down to `place`. */
export function rewriteAsDecimal(
  recorder: StepRecorder,
  number: WrittenNumber,
  place: number
): WrittenNumber {
  const { fraction, plain, figures } = number;
  if (!fraction) return number;
  const decimal = asDecimal(plain, placesPast(figuresValue(number), place));
  const operands = [fraction.numerator, fraction.denominator];
  const isDivision = plain === figures && fraction.whole === '';
  const method = isDivision ? ({ operation: 'divide', operands } as const) : undefined;
  return rewrite(recorder, 'rule.asDecimal', number, decimal, method);
}
