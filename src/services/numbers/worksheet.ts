/** Collects the steps of a question asked in words. Each step is a small sum of its own. */
import { KEY_SIGNS } from '@/types/keys';
import type { MessageKey, Phrase } from '@/types/phrase';
import type { Basic, Step } from '@/types/working';

import { exactText, valueOf } from './plain';
import { OPERATE, type Ratio } from './ratio';

export class Worksheet {
  readonly steps: Step[] = [];

  constructor(private readonly textOf: (value: Ratio) => string = exactText) {}

  note(rule: MessageKey | Phrase, before: string, after: string, more: Partial<Step> = {}): string {
    const { key, values }: Phrase = typeof rule === 'string' ? { key: rule } : rule;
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
    return after;
  }

  work(rule: MessageKey | Phrase, a: string, work: Basic, b: string): string {
    const result = this.textOf(OPERATE[work](valueOf(a), valueOf(b)));
    return this.note(rule, a + KEY_SIGNS[work] + b, result, {
      work: work === 'multiply' && a.endsWith('%') ? 'percentOf' : work,
      operands: [a, b],
    });
  }
}
