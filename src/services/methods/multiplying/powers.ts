/** Powers written out, and what a power of zero, a negative one or a fractional one means. */
import {
  asTerm,
  asWorking,
  dividedBy,
  exactText,
  fractionText,
  ONE,
  parseNumber,
  type Rational,
  repeated,
  ROOT,
  times,
  unsigned,
  type WrittenNumber,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';

import {
  equation,
  isWholeUpTo,
  type MethodPlan,
  type MovePlan,
  planMethod,
  say,
  wrapMethod,
} from '../builders';
import { multiplyMethods } from './products';
import { higherRoot, squareRoot } from './roots';
import { notedFact, withFound } from './shared';

const MOST_FACTORS = 12n;
const LONGEST_RESULT = 30;
const MOST_DOTS = 128;

const powerText = (base: string, exponent: string | number): string =>
  `${asTerm(base)}^${exponent}`;

const raised = (value: Rational, count: number): Rational =>
  repeated(value, count).reduce(times, ONE);

/** In the form that the base was written in. */
const textLike = ({ fraction }: WrittenNumber, value: Rational): string =>
  asWorking((fraction ? fractionText : exactText)(value), true);

function rewriting(sentence: Phrase, asked: string, meaning: string): MovePlan {
  const fact = equation(asked, meaning);
  return { sentence, fact, note: fact.plain };
}

/** Another method, set out by this move in place of its own first. */
const startingWith = (start: MovePlan, method: MethodPlan): MethodPlan => ({
  ...method,
  moves: [start, ...method.moves.slice(1)],
  oneLine: method.oneLine && startingWith(start, method.oneLine),
});

/** How many factors are multiplied by each move. A long power takes them in twos or threes. */
function countsUpTo(count: number): number[] {
  const stride = count <= 6 ? 1 : Math.ceil(count / 5);
  const counts = [1];
  for (let done = 1; done < count; counts.push(done))
    done = Math.min(count, done + (done < stride ? 1 : stride));
  return counts;
}

function multiplyOn(base: WrittenNumber, done: number, more: number): MovePlan {
  const [sofar, next, result] = [done, more, done + more].map((count) =>
    count === 1 ? base.plain : textLike(base, raised(base.value, count))
  );
  const signs = done % 2 === 0 ? 'oneNegative' : 'twoNegatives';
  const plain = done === 1 ? 'firstTwo' : 'again';
  return {
    sentence:
      more > 1
        ? say('moves.multiplying.power.group', { more, next })
        : say(`moves.multiplying.power.${base.negative ? signs : plain}`),
    question: say('moves.multiplying.power.ask'),
    fact: {
      ...equation(`${sofar}*${asTerm(next)}`, result),
      calculation: { operator: 'multiply', operands: [sofar, next], result: '?' },
    },
  };
}

function writtenOut(base: WrittenNumber, count: number, asked: string): MethodPlan {
  const counts = countsUpTo(count);
  const factors = repeated(count === 1 ? base.plain : asTerm(base.plain), count);
  const start: MovePlan = {
    sentence: say('moves.multiplying.power.start', { base, times: count, count }),
    note: asked,
  };
  const alone: MovePlan = {
    sentence: say('moves.multiplying.staysSame'),
    question: say('moves.multiplying.power.ask'),
    fact: equation(asked, textLike(base, base.value)),
  };
  const products = counts
    .slice(1)
    .map((upTo, at) => multiplyOn(base, counts[at], upTo - counts[at]));
  const working = count === 1 ? [alone] : products;
  const size = Number(base.value.numerator);
  const asDots =
    size > 1 && counts.length === count && isWholeUpTo(raised(base.value, count), MOST_DOTS);

  return planMethod('moves.multiplying.name.writeOut', [start, ...working], (now) => ({
    kind: 'equalFactors',
    factors: factors.map((factor, at) =>
      now.marked(now.label(factor), working[Math.max(0, counts.findIndex((upTo) => at < upTo) - 1)])
    ),
    used: now.reached(working[0]) ? counts[products.filter(now.reached).length] : 0,
    working: working.map((move, at) => now.fact(move, working[at + 1])),
    // The dots grow across and down by turns.
    amounts: (asDots && count > 1 ? [start, ...products] : []).map((move, at) => ({
      ...now.item(move),
      inRow: size ** Math.ceil((at + 1) / 2),
      rows: size ** Math.floor((at + 1) / 2),
    })),
    says: withFound(
      say('moves.multiplying.power.says', { sum: factors.join('*') }),
      working.map((move) => now.found(move))
    ),
  }));
}

/** Each step down in the power divides by the base, and the step after the base itself gives 1. */
function downToZero(base: WrittenNumber, asked: string): MethodPlan {
  const values = [textLike(base, raised(base.value, 2)), base.plain, '1'];
  const start: MovePlan = { sentence: say('moves.multiplying.power.pattern') };
  const steps = [0, 1].map((at): MovePlan => ({
    sentence: say(`moves.multiplying.power.${at === 0 ? 'stepDown' : 'stepDownAgain'}`, { base }),
    question: say('moves.multiplying.askArrow'),
    fact: equation(`${values[at]}/${asTerm(base.plain)}`, values[at + 1]),
  }));
  return planMethod('moves.multiplying.name.pattern', [start, ...steps], (now) => {
    const { state } = now.reached(steps[0]) ? now.item() : now.item(steps[0]);
    const [square, single] = [
      [powerText(base.plain, 2), '=', values[0]],
      [powerText(base.plain, 1), '='],
    ].map((row) => row.map((part) => ({ ...now.label(part, steps[0]), state })));
    return {
      kind: 'relatedFacts',
      rows: [
        square,
        [...single, now.found(steps[0])],
        [now.label(asked), now.label('='), now.found(steps[1])],
      ],
      arrows: steps.map((step, under) => ({
        under,
        column: 2,
        label: { ...now.label(asTerm(base.plain), step), sign: '/' as const },
      })),
      says: withFound(
        say('moves.multiplying.easier.says', { sum: asked }),
        steps.map((step) => now.fact(step))
      ),
    };
  });
}

function negativePower(base: WrittenNumber, size: WrittenNumber, asked: string): MethodPlan[] {
  const meaning = `1/${powerText(base.plain, size.plain)}`;
  const start = rewriting(say('moves.multiplying.power.negative'), asked, meaning);
  return powerMethods(base, size).flatMap((method) => {
    const power = parseNumber(method.result);
    if (power.approximate) return [];
    const divide: MovePlan = {
      sentence: say('moves.multiplying.power.oneOver', { power }),
      question: say('moves.multiplying.power.askOneOver', { power }),
      ...notedFact(`1/${asTerm(power.plain)}`, textLike(base, dividedBy(ONE, power.value))),
    };
    return wrapMethod([start], method, [divide]);
  });
}

/** The bottom of the power asks for a root, and its top for a power of that root. */
function fractionalPower(base: WrittenNumber, exponent: Rational, asked: string): MethodPlan[] {
  const [top, bottom] = [exponent.numerator, exponent.denominator].map(Number);
  if (top === 1 && bottom > 2) return higherRoot(base, bottom, asked);
  if (top === 1) {
    const start = rewriting(say('moves.multiplying.power.half'), asked, ROOT + base.plain);
    return [startingWith(start, squareRoot(base))];
  }
  const asFraction = powerText(base.plain, `${top}|${bottom}`);
  const start: MovePlan = {
    sentence: say('moves.multiplying.power.rootFirst', { bottom }),
    note: asked === asFraction ? asked : `${asked}=${asFraction}`,
  };
  const roots =
    bottom === 2
      ? [squareRoot(base)]
      : higherRoot(base, bottom, powerText(base.plain, `1|${bottom}`));
  return roots.flatMap((method) => {
    const root = parseNumber(method.result);
    if (root.approximate) return [];
    const raise: MovePlan = {
      sentence: say('moves.multiplying.power.thenPower', { top }),
      question: say('moves.multiplying.power.ask'),
      ...notedFact(powerText(root.plain, top), textLike(base, raised(root.value, top))),
    };
    return wrapMethod([start], method, [raise]);
  });
}

export function powerMethods(base: WrittenNumber, exponent: WrittenNumber): MethodPlan[] {
  const size = unsigned(exponent);
  const { numerator, denominator } = size.value;
  if (numerator > MOST_FACTORS || denominator > MOST_FACTORS) return [];
  const count = Number(numerator);
  const asked = powerText(base.plain, exponent.plain);
  if (count === 0) return [downToZero(base, asked)];
  if (textLike(base, raised(base.value, count)).length > LONGEST_RESULT) return [];
  if (exponent.negative) return negativePower(base, size, asked);
  if (denominator > 1n) return fractionalPower(base, size.value, asked);
  if (count !== 2 || base.fraction || base.value.numerator <= 0n)
    return [writtenOut(base, count, asked)];
  const product = repeated(exactText(base.value), 2).join('*');
  const start = rewriting(say('moves.multiplying.power.square', { base }), asked, product);
  return multiplyMethods(base.value, base.value).map((method) => startingWith(start, method));
}
