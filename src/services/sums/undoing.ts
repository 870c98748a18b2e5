/** Frees the "?" by undoing the outermost operation each time, keeping both sides equal. */
import { asTerm, ONE, opposite, refuse } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { MessageKey, PhraseValues } from '@/types/phrase';
import type { Basic, Span } from '@/types/working';

import { combined, type Quantity, quantityText } from './quantity';
import type { Reason, Slate } from './slate';
import { type Branch, isAdditive, type Known, type Pair, unwrapped } from './tree';

type Written = Quantity & { readonly text: string };

const INVERSE = {
  add: 'subtract',
  subtract: 'add',
  multiply: 'divide',
  divide: 'multiply',
} as const;

const spanFrom = (start: number, text: string): Span => ({ start, end: start + text.length });

const rearranging = (ruleKey: MessageKey, ruleValues?: PhraseValues): Reason => ({
  ruleKey,
  ruleValues,
  work: null,
  operands: [],
  pictogram: 'balance',
});

/** The equation, as the side that hides the "?" and the total that it equals. */
export class Scales {
  constructor(
    private readonly slate: Slate,
    private readonly hiddenFirst: boolean,
    public total: Written
  ) {}

  undoAll(side: Branch): void {
    let branch = unwrapped(side);
    while (branch.kind === 'signed' || branch.kind === 'pair') {
      branch = branch.kind === 'pair' ? this.undoPair(branch) : this.undoSign(branch.inner);
    }
  }

  private written(quantity: Quantity): Written {
    return { ...quantity, text: quantityText(quantity, this.slate.inFractions) };
  }

  /** Writes both sides anew. `changed` says which one holds the step's result. */
  private rewrite(
    sides: { readonly hidden: string; readonly total: string },
    changed: 'hidden' | 'total',
    highlight: Span,
    reason: Reason
  ): Span {
    const [first, second] = this.hiddenFirst
      ? [sides.hidden, sides.total]
      : [sides.total, sides.hidden];
    const isFirst = this.hiddenFirst === (changed === 'hidden');
    const result = spanFrom(isFirst ? 0 : first.length + 1, sides[changed]);
    this.slate.record(`${first}=${second}`, highlight, result, reason);
    return result;
  }

  /** Where a part that holds the "?" now stands. There is only one, so its text finds it. */
  private find(part: Branch): Span {
    const text = this.slate.textOf(part);
    return spanFrom(this.slate.text.indexOf(text), text);
  }

  private undoSign(inner: Branch): Branch {
    const rest = unwrapped(inner);
    const { start, end } = this.find(inner);
    this.total = this.written({ ...this.total, value: opposite(this.total.value) });
    const sides = { hidden: this.slate.textOf(rest), total: this.total.text };
    this.rewrite(sides, 'total', { start: start - 1, end }, rearranging('rule.bothSides.opposite'));
    return rest;
  }

  private undoPair(both: Pair): Branch {
    const work = both.work as Basic;
    const numberFirst = both.left.kind === 'known';
    const number = (numberFirst ? both.left : both.right) as Known;
    const hidden = numberFirst ? both.right : both.left;
    const rest = unwrapped(hidden);
    const highlight = numberFirst
      ? { start: this.find(both).start, end: this.find(hidden).start - 1 }
      : { start: this.find(hidden).end, end: this.find(both).end };
    const place = this.slate.placeOf(both);

    if (number.percent) {
      this.undoShare(work, number, hidden, highlight, place);
    } else if (numberFirst && work === 'subtract') {
      const reason = rearranging('rule.findTaken', { start: number.text, left: this.total.text });
      this.move(rest, [number, 'subtract', this.total], highlight, reason, place);
    } else if (isAdditive(both) && number.value.top < 0n) {
      // Adding 3 is plainer than subtracting −3.
      const size = { ...number, value: opposite(number.value), text: number.text.slice(1) };
      this.onBothSides(work, size, rest, highlight, place);
    } else {
      this.onBothSides(INVERSE[work], number, rest, highlight, place);
    }
    return rest;
  }

  /** `? + 10%` first becomes `? × 1.1`. */
  private undoShare(
    work: Basic,
    percent: Known,
    hidden: Branch,
    highlight: Span,
    place: Span
  ): void {
    const whole = { value: ONE, about: false, percent: true };
    const share = this.written(combined(work, whole, percent, place));
    const factor = this.written({ ...share, percent: false });
    const text = this.slate.textOf(hidden);
    const multiplying = `*${asTerm(factor.text)}`;
    const { end } = this.rewrite(
      { hidden: (isAdditive(hidden) ? `(${text})` : text) + multiplying, total: this.total.text },
      'hidden',
      highlight,
      rearranging('rule.shareAsTimes', { share: share.text, factor: factor.text })
    );
    const next = { start: end - multiplying.length, end };
    this.onBothSides('divide', factor, unwrapped(hidden), next, place);
  }

  private onBothSides(
    work: Basic,
    number: Written,
    rest: Branch,
    highlight: Span,
    place: Span
  ): void {
    if (work === 'divide' && number.value.top === 0n) {
      refuse({ key: this.total.value.top === 0n ? 'sum.anyNumber' : 'sum.noNumber', place });
    }
    const reason = rearranging(`rule.bothSides.${work}`, { number: number.text });
    this.move(rest, [this.total, work, number], highlight, reason, place);
  }

  /** Two steps: leave `rest` alone with a new sum opposite it, then work that sum out. */
  private move(
    rest: Branch,
    [a, work, b]: readonly [Written, Basic, Written],
    highlight: Span,
    reason: Reason,
    place: Span
  ): void {
    const hidden = this.slate.textOf(rest);
    const sum = a.text + KEY_SIGNS[work] + asTerm(b.text);
    const sumPlace = this.rewrite({ hidden, total: sum }, 'total', highlight, reason);
    this.total = this.written(combined(work, a, b, place));
    this.rewrite({ hidden, total: this.total.text }, 'total', sumPlace, {
      ruleKey: `rule.only.${work}`,
      work,
      operands: [a.text, b.text],
      pictogram: 'none',
    });
  }
}
