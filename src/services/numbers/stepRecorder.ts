/** Collects the steps of a question asked in words. Each step is a small sum of its own. */
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, Step } from '@/types/outcome';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';

import { exactText, parseRational } from './plainForm';
import { OPERATE, type Rational } from './rational';

export class StepRecorder {
  readonly steps: Step[] = [];

  /** `textOf` writes a result exactly; `shown` is how the step's card then shows its sum. */
  constructor(
    private readonly textOf: (value: Rational) => string = exactText,
    private readonly shown: (sum: string) => string = (sum) => sum
  ) {}

  record(rule: KeyTaking | Phrase, sum: string, result: string, more: Partial<Step> = {}): string {
    const reason = typeof rule === 'string' ? phrase(rule) : rule;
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

  calculate(rule: KeyTaking | Phrase, a: string, work: BasicOperator, b: string): string {
    const result = this.textOf(OPERATE[work](parseRational(a), parseRational(b)));
    return this.record(rule, a + KEY_SIGNS[work] + b, result, {
      operation: work === 'multiply' && a.endsWith('%') ? 'percentOf' : work,
      operands: [a, b],
    });
  }
}
