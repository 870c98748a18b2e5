/** The four operations with signs: a method for the sizes, wrapped in the rule for the sign. */
import {
  asTerm,
  compare,
  INVERSE,
  isCount,
  isWhole,
  OPERATE,
  unsigned,
  type WrittenNumber,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import {
  addMethods,
  belowZeroOnLine,
  countUp,
  lotsBelowZero,
  MOST_ON_FRAMES,
  subtractMethods,
} from './adding';
import {
  type AdditiveOperator,
  equation,
  isWholeUpTo,
  isZero,
  type MethodPlan,
  type MovePlan,
  say,
  withoutEmpty,
  wrapMethod,
  writtenLike,
} from './builders';
import { divideMethods, type Ending } from './dividing';
import { fractionMethods } from './fractions';
import { multiplyMethods } from './multiplying';

/** Up to this size, a sum that goes below zero is best seen on the line. */
const MOST_ON_LINE = 100;
const MOST_JUMPS = 5;

const ADDITIVE_METHODS = { add: addMethods, subtract: subtractMethods } as const;
const DECIMAL_METHODS = { multiply: multiplyMethods, divide: divideMethods } as const;

const sumText = (a: WrittenNumber, operator: BasicOperator, b: WrittenNumber): string =>
  a.plain + KEY_SIGNS[operator] + asTerm(b.plain);

const isDecimal = ({ fraction, value }: WrittenNumber): boolean => !fraction && !isWhole(value);

/** A plain whole number, of either sign, whose size lies between these two. */
const hasSizeIn = (number: WrittenNumber, least: number, most: number): boolean => {
  const size = unsigned(number);
  return isCount(size) && size.value.numerator >= least && isWholeUpTo(size.value, most);
};

/** The last move of a method that found only the answer's figures. */
const answerMove = (sentence: Phrase, asked: string, answer: string): MovePlan => ({
  sentence,
  question: say('moves.signs.askSigned'),
  fact: equation(asked, answer),
  note: (found) => `${asked}=${found}`,
});

function sizeMethods(
  a: WrittenNumber,
  operator: keyof typeof DECIMAL_METHODS,
  b: WrittenNumber,
  ending?: Ending
): MethodPlan[] {
  const [first, second] = [unsigned(a), unsigned(b)];
  const asParts = fractionMethods(first, operator, second);
  if (a.fraction || b.fraction || a.percent) return asParts;
  return [...asParts, ...DECIMAL_METHODS[operator](first.value, second.value, ending)];
}

/** Nothing is negative. Two percentages add as percentages, so their methods never end at a decimal. */
function aboveZeroMethods(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): MethodPlan[] {
  if (a.fraction || b.fraction || a.percent) return fractionMethods(a, operator, b);
  return ADDITIVE_METHODS[operator](a.value, b.value, writtenLike(a, b));
}

/** `b` is not negative. The line shows why, and the sign rule helps with a hard gap or total. */
function belowZeroMethods(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): MethodPlan[] {
  const textOf = writtenLike(a, b);
  const line = belowZeroOnLine({ a: a.value, operator, b: b.value, textOf });
  const end = OPERATE[operator](a.value, b.value);
  const [small, big] = [unsigned(a), b].sort((first, second) => compare(first.value, second.value));
  const areUpTo = (most: number): boolean =>
    [small, big].every(({ value }) => isWholeUpTo(value, most));
  // For small numbers the sign rule only invites turning 3 − 8 into 8 − 3.
  if (areUpTo(MOST_ON_FRAMES) || isZero(small.value) || isZero(end)) return [line];

  const sizes = a.negative && operator === 'subtract' ? 'add' : 'subtract';
  const asked = sumText(a, operator, b);
  const reason = say(a.negative ? `moves.signs.fromBelow.${operator}` : 'moves.signs.takesMore');
  const isBelow = end.numerator < 0n;
  const byRule = aboveZeroMethods(big, sizes, small)
    .slice(0, 1)
    .map((method): MethodPlan => {
      const ends = say(`moves.signs.${isBelow ? 'endsBelow' : 'endsAbove'}`, {
        size: method.result,
      });
      const last = answerMove(ends, asked, (isBelow ? '-' : '') + method.result);
      const plan = wrapMethod([{ sentence: reason, note: asked }], method, [last]);
      return { ...plan, name: 'moves.adding.name.signRule' };
    });
  // A line cannot be read if it has a decimal at one stop and a fraction at the next.
  if ([a, b].some(({ fraction }) => fraction) && [a, b].some(isDecimal)) return byRule;
  return areUpTo(MOST_ON_LINE) ? [line, ...byRule] : [...byRule, line];
}

function additiveMethods(
  a: WrittenNumber,
  operator: AdditiveOperator,
  b: WrittenNumber
): MethodPlan[] {
  if (b.negative) {
    const turned = [a, INVERSE[operator], unsigned(b)] as const;
    const fact = equation(sumText(a, operator, b), sumText(...turned));
    const turn = { sentence: say(`moves.signs.negative.${operator}`), fact, note: fact.plain };
    const byRule = additiveMethods(...turned).map((method) => wrapMethod([turn], method));
    // The gap from −2 up to 5 shows why 5 − (−2) is 5 + 2.
    const isGap =
      operator === 'subtract' &&
      !a.negative &&
      [a, b].every((number) => hasSizeIn(number, 1, MOST_ON_FRAMES));
    return withoutEmpty(
      isGap && countUp({ a: a.value, operator, b: b.value, textOf: writtenLike(a, b) }),
      ...byRule
    );
  }
  const belowZero = a.negative || OPERATE[operator](a.value, b.value).numerator < 0n;
  return (belowZero ? belowZeroMethods : aboveZeroMethods)(a, operator, b);
}

export function basicMethods(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber,
  ending?: Ending
): MethodPlan[] {
  if (operator === 'add' || operator === 'subtract') return additiveMethods(a, operator, b);
  const methods = sizeMethods(a, operator, b, ending);
  if ((!a.negative && !b.negative) || isZero(a.value) || isZero(b.value)) return methods;
  const asked = sumText(a, operator, b);
  const differ = a.negative !== b.negative;
  const leaveOut: MovePlan = { sentence: say('moves.signs.sizesFirst'), note: asked };
  const byRule = methods.map((method) => {
    const rule = say(differ ? 'moves.signs.oneNegative' : 'moves.signs.twoNegatives');
    const putBack = answerMove(rule, asked, (differ ? '-' : '') + method.result);
    return wrapMethod([leaveOut], method, [putBack]);
  });
  const [lot, lots] = a.negative ? [a, b] : [b, a];
  const areFewLots =
    operator === 'multiply' &&
    differ &&
    hasSizeIn(lots, 2, MOST_JUMPS) &&
    hasSizeIn(lot, 1, MOST_ON_FRAMES);
  return withoutEmpty(areFewLots && lotsBelowZero(asked, lots.value.numerator, lot), ...byRule);
}
