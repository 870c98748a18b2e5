/** Collects the steps of a question asked in words. Each step is a small sum of its own. */
import { KEY_SIGNS } from '@/types/keys';
import type { Money } from '@/types/money';
import type { BasicOperator, Step } from '@/types/outcome';
import { asPhrase, type KeyOrPhrase } from '@/types/phrase';

import { moneyIn } from './money';
import { exactText, parseRational } from './plainForm';
import { OPERATE, type Rational } from './rational';

/** A number in plain form, or an amount of money. */
export type Operand = string | Money;

const exactly = (number: Operand): string => (typeof number === 'string' ? number : number.exact);
const shown = (number: Operand): string => (typeof number === 'string' ? number : number.money);

export class StepRecorder {
  readonly steps: Step[] = [];

  /** `textOf` writes a result exactly, unless it is money. */
  constructor(private readonly textOf: (value: Rational) => string = exactText) {}

  /** Where the result is money, so are the numbers in the sum. */
  record<Result extends Operand>(
    rule: KeyOrPhrase,
    sum: Operand,
    result: Result,
    more: Partial<Step> = {}
  ): Result {
    const reason = asPhrase(rule);
    const [before, after] = [sum, result].map(shown);
    this.steps.push({
      index: this.steps.length,
      before,
      highlightStart: 0,
      highlightEnd: before.length,
      ruleKey: reason.key,
      rule: reason,
      after,
      resultStart: 0,
      resultEnd: after.length,
      pictogram: 'none',
      operation: null,
      operands: [],
      ...(typeof result !== 'string' && { inMoney: { currency: result.currency } }),
      ...more,
    });
    return result;
  }

  /** Takes over steps that were recorded elsewhere. */
  include(steps: readonly Step[]): void {
    for (const step of steps) this.steps.push({ ...step, index: this.steps.length });
  }

  /** The result is money if either number is. */
  calculate(
    rule: KeyOrPhrase,
    a: string,
    operator: BasicOperator,
    b: string,
    textOf?: (value: Rational) => string
  ): string;
  calculate<Kind extends Operand>(
    rule: KeyOrPhrase,
    a: Kind | string,
    operator: BasicOperator,
    b: Kind | string
  ): Kind;
  calculate(
    rule: KeyOrPhrase,
    a: Operand,
    operator: BasicOperator,
    b: Operand,
    textOf: (value: Rational) => string = this.textOf
  ): Operand {
    const operands = [a, b].map(exactly);
    const value = OPERATE[operator](parseRational(operands[0]), parseRational(operands[1]));
    const operation = operator === 'multiply' && operands[0].endsWith('%') ? 'percentOf' : operator;
    const sum = shown(a) + KEY_SIGNS[operator] + shown(b);
    const amount = [a, b].find((number) => typeof number !== 'string');
    if (!amount) return this.record(rule, sum, textOf(value), { operation, operands });

    const { currency } = amount;
    const inMoney = {
      currency,
      factorAt: [a, b].findIndex((number) => typeof number === 'string'),
    };
    return this.record(rule, sum, moneyIn(currency)(value), { operation, operands, inMoney });
  }
}
