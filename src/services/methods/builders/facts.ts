/** Number facts. Each knows which of its numbers is found, so that it can also be asked. */
import { asTerm, exactText, isPlainNumber, OPERATE, type Rational } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Calculation } from '@/types/moves';
import type { BasicOperator } from '@/types/outcome';

export interface Fact {
  /** `30+20=50`, and its right side. */
  readonly plain: string;
  readonly result: string;
  /** `20`, and `30+?=50`. A fact that only rewrites a sum finds nothing, and is asked as it is. */
  readonly found?: string;
  readonly asked: string;
  readonly calculation?: Calculation;
}

type TextOf = (value: Rational) => string;

/** Any fact, written around the number that it finds: ``finding('9', (top) => `3|4=${top}|12`)``. */
export function finding(found: string, write: (found: string) => string): Fact {
  const plain = write(found);
  return { plain, result: plain.slice(plain.lastIndexOf('=') + 1), found, asked: write('?') };
}

/** Finds its right side, if that is a single number. */
export function equation(left: string, result: string): Fact {
  if (isPlainNumber(result)) return finding(result, (found) => `${left}=${found}`);
  const plain = `${left}=${result}`;
  return { plain, result, asked: plain };
}

function calculated(
  operator: BasicOperator,
  values: readonly Rational[],
  textOf: TextOf,
  foundAt: number = values.length
): Fact {
  const numbers = [...values, values.reduce(OPERATE[operator])].map((value) => textOf(value));
  function around(found: string): Calculation {
    const all = numbers.map((number, at) => (at === foundAt ? found : number));
    return { operator, operands: all.slice(0, -1), result: all[values.length] };
  }
  function write(found: string): string {
    const { operands, result } = around(found);
    const terms = operands.map((operand, at) => (at === 0 ? operand : asTerm(operand)));
    return `${terms.join(KEY_SIGNS[operator])}=${result}`;
  }
  return { ...finding(numbers[foundAt], write), calculation: around('?') };
}

/** `30 + 20 = ?` */
export const fact = (
  a: Rational,
  operator: BasicOperator,
  b: Rational,
  textOf: TextOf = exactText
): Fact => calculated(operator, [a, b], textOf);

/** `? × 24 = 72` */
export const missingFirst: typeof fact = (a, operator, b, textOf = exactText) =>
  calculated(operator, [a, b], textOf, 0);

/** `30 + ? = 50` */
export const missingSecond: typeof fact = (a, operator, b, textOf = exactText) =>
  calculated(operator, [a, b], textOf, 1);

/** `3 + 20 + 2 = ?` */
export const totalFact = (parts: readonly Rational[], textOf: TextOf = exactText): Fact =>
  calculated('add', parts, textOf);
