/** Collects the steps of a question asked in words. Each step is a small sum of its own. */
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, Step } from '@/types/outcome';
import { asPhrase, type KeyOrPhrase } from '@/types/phrase';

import { exactText, parseRational } from './plainForm';
import { OPERATE, type Rational } from './rational';

export class StepRecorder {
  readonly steps: Step[] = [];

  /** `textOf` writes a result exactly; `shown` is how the step's card then shows its sum. */
  constructor(
    private readonly textOf: (value: Rational) => string = exactText,
    private readonly shown: (sum: string) => string = (sum) => sum
  ) {}

  record(rule: KeyOrPhrase, sum: string, result: string, more: Partial<Step> = {}): string {
    const reason = asPhrase(rule);
    const [before, after] = [sum, result].map(this.shown);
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
      ...more,
    });
    return result;
  }

  calculate(
    rule: KeyOrPhrase,
    a: string,
    operator: BasicOperator,
    b: string,
    textOf: (value: Rational) => string = this.textOf
  ): string {
    const result = textOf(OPERATE[operator](parseRational(a), parseRational(b)));
    return this.record(rule, a + KEY_SIGNS[operator] + b, result, {
      operation: operator === 'multiply' && a.endsWith('%') ? 'percentOf' : operator,
      operands: [a, b],
    });
  }
}
