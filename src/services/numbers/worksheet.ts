/** Collects the steps of a question asked in words. Each step is a small sum of its own. */
import { KEY_SIGNS } from '@/types/keys';
import type { MessageKey, Phrase } from '@/types/phrase';
import type { Basic, Step } from '@/types/working';

import { exactText, valueOf } from './plain';
import { OPERATE, type Ratio } from './ratio';

export class Worksheet {
  readonly steps: Step[] = [];

  /** `textOf` writes a result exactly; `shown` is how the step's card then shows its sum. */
  constructor(
    private readonly textOf: (value: Ratio) => string = exactText,
    private readonly shown: (sum: string) => string = (sum) => sum
  ) {}

  note(rule: MessageKey | Phrase, sum: string, result: string, more: Partial<Step> = {}): string {
    const { key, values }: Phrase = typeof rule === 'string' ? { key: rule } : rule;
    const [before, after] = [sum, result].map(this.shown);
    this.steps.push({
      index: this.steps.length,
      before,
      highlightStart: 0,
      highlightEnd: before.length,
      ruleKey: key,
      ruleValues: values,
      after,
      resultStart: 0,
      resultEnd: after.length,
      pictogram: 'none',
      work: null,
      operands: [],
      ...more,
    });
    return result;
  }

  work(rule: MessageKey | Phrase, a: string, work: Basic, b: string): string {
    const result = this.textOf(OPERATE[work](valueOf(a), valueOf(b)));
    return this.note(rule, a + KEY_SIGNS[work] + b, result, {
      work: work === 'multiply' && a.endsWith('%') ? 'percentOf' : work,
      operands: [a, b],
    });
  }
}
