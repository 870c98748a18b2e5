/** The four operations with signs: a method for the sizes, wrapped in the rule for the sign. */
import { asTerm, INVERSE, OPERATE, unsigned, type WrittenNumber } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';

import { addMethods, subtractMethods } from './adding';
import {
  type AdditiveOperator,
  equation,
  isZero,
  type MethodPlan,
  type MovePlan,
  say,
  wrapMethod,
} from './builders';
import { divideMethods, type Ending } from './dividing';
import { fractionMethods } from './fractions';
import { multiplyMethods } from './multiplying';

const DECIMAL_METHODS = {
  add: addMethods,
  subtract: subtractMethods,
  multiply: multiplyMethods,
  divide: divideMethods,
} as const;

const sumText = (a: WrittenNumber, operator: BasicOperator, b: WrittenNumber): string =>
  a.plain + KEY_SIGNS[operator] + asTerm(b.plain);

function sizeMethods(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber,
  ending?: Ending
): MethodPlan[] {
  const [first, second] = [unsigned(a), unsigned(b)];
  const asParts = fractionMethods(first, operator, second);
  if (a.fraction || b.fraction) return asParts;
  return [...asParts, ...DECIMAL_METHODS[operator](first.value, second.value, ending)];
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
    return additiveMethods(...turned).map((method) => wrapMethod([turn], method));
  }
  const belowZero = a.negative || OPERATE[operator](a.value, b.value).numerator < 0n;
  return belowZero ? [] : sizeMethods(a, operator, b);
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
  return methods.map((method) => {
    const putBack: MovePlan = {
      sentence: say(differ ? 'moves.signs.oneNegative' : 'moves.signs.twoNegatives'),
      question: say('moves.signs.askSigned'),
      fact: equation(asked, (differ ? '-' : '') + method.result),
      note: (found) => `${asked}=${found}`,
    };
    return wrapMethod([leaveOut], method, [putBack]);
  });
}
