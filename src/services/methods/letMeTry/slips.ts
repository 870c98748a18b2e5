/** Checks a learner's number, and names the slip behind one that is not right. */
import {
  absRational,
  compare,
  exactText,
  isPlainNumber,
  minus,
  ONE,
  OPERATE,
  opposite,
  parseNumber,
  parseRational,
  PLACES_SHOWN_WHOLE,
  placesOf,
  type Rational,
  rounded,
  times,
  unitOf,
  writtenPlaces,
} from '@/services/numbers';
import type { Calculation } from '@/types/moves';
import type { BasicOperator } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';

import { withCarriesForgotten, withSmallerFromLarger } from './columnSlips';
import type { AnyTurn } from './stepTurn';

export type Slip =
  | 'sign'
  | `otherOperation.${BasicOperator}`
  | 'smallerFromLarger'
  | 'carry'
  | 'tenTimesBig'
  | 'tenTimesSmall'
  | 'swapped'
  | 'oneOut'
  | 'more'
  | 'less';

type Asked = Pick<AnyTurn, 'answer' | 'calculation'>;

/** A decimal that does not end may be rounded, to this many places or more. */
const FEWEST_PLACES = 2;
const TEN = unitOf(1);

const equal = (a: Rational, b: Rational): boolean => compare(a, b) === 0;

/** The numbers of a calculation that the learner can see. */
const givenIn = ({ operands, result }: Calculation): Rational[] =>
  [...operands, result].filter(isPlainNumber).map(parseRational);

function operationThatGives(value: Rational, given: Rational[]): BasicOperator | undefined {
  // With a 0 or a 1, several operations just give the other number back.
  if (given.length !== 2 || given.some((each) => each.numerator === 0n || equal(each, value)))
    return undefined;
  const [a, b] = given;
  return (Object.keys(OPERATE) as BasicOperator[]).find((operator) =>
    equal(OPERATE[operator](a, b), value)
  );
}

function slipInCalculating(value: Rational, calculation: Calculation): Slip | undefined {
  const given = givenIn(calculation);
  const used = operationThatGives(value, given);
  if (used) return `otherOperation.${used}`;
  if (calculation.result !== '?') return undefined;
  const isTyped = (result: Rational): boolean => equal(result, value);
  if (withSmallerFromLarger(calculation.operator, given).some(isTyped)) return 'smallerFromLarger';
  return withCarriesForgotten(calculation.operator, given).some(isTyped) ? 'carry' : undefined;
}

function hasSameDigits(a: Rational, b: Rational): boolean {
  const [first, second] = [a, b]
    .map(exactText)
    .map((text) => `${text.replace(/\d/g, '0')} ${[...text].sort()}`);
  return first === second;
}

/** Null if the number is right, in any equal form. Both are in plain form. */
export function slipIn(typed: string, { answer, calculation }: Asked): Slip | null {
  const { value: wanted, percent } = parseNumber(answer);
  const number = parseNumber(typed);
  if (equal(number.value, wanted)) return null;
  // Where a percentage is asked for, its sign may be left off.
  const value = percent && !number.percent ? parseRational(`${typed}%`) : number.value;
  const places = writtenPlaces(number.figures) + (percent || number.percent ? 2 : 0);
  const mayRound =
    placesOf(wanted) > PLACES_SHOWN_WHOLE && places >= FEWEST_PLACES && value.numerator !== 0n;
  if (equal(value, mayRound ? rounded(wanted, places) : wanted)) return null;
  // A step may show its operands rounded, and the learner can work only with what is shown.
  const asShown =
    calculation?.result === '?' && givenIn(calculation).reduce(OPERATE[calculation.operator]);
  if (equal(value, wanted) || (asShown && equal(value, asShown))) return null;

  if (equal(value, opposite(wanted))) return 'sign';
  const inCalculating = calculation && slipInCalculating(value, calculation);
  if (inCalculating) return inCalculating;
  if (equal(value, times(wanted, TEN))) return 'tenTimesBig';
  if (equal(times(value, TEN), wanted)) return 'tenTimesSmall';
  if (!number.fraction && hasSameDigits(value, wanted)) return 'swapped';
  if (equal(absRational(minus(value, wanted)), percent ? unitOf(-2) : ONE)) return 'oneOut';
  return compare(wanted, value) > 0 ? 'more' : 'less';
}

/** Null if the number is right. A hint holds no number but the one that was typed. */
export function hintAbout(typed: string, turn: AnyTurn): Phrase | null {
  if (!isPlainNumber(typed)) return phrase(`letMeTry.hint.${typed ? 'unfinished' : 'empty'}`);
  const slip = slipIn(typed, turn);
  if (!slip) return null;
  const hint = phrase(`letMeTry.hint.${slip}`, { typed });
  const isUnnamed = slip === 'more' || slip === 'less';
  return isUnnamed && turn.picture ? phrase('letMeTry.hint.seePicture', { hint }) : hint;
}
