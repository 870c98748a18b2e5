/** Frees the "?" by undoing the outermost operation each time, keeping both sides equal. */
import { asTerm, ONE, opposite, refuse } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, TextRange } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';

import { applyOperator, type Quantity, quantityText } from './quantity';
import type { Reason, SumRewriter } from './sumRewriter';
import {
  type BinaryNode,
  isAdditive,
  type NumberNode,
  type SumNode,
  withoutBrackets,
} from './syntaxTree';

type Written = Quantity & { readonly text: string };

const INVERSE = {
  add: 'subtract',
  subtract: 'add',
  multiply: 'divide',
  divide: 'multiply',
} as const;

const spanFrom = (start: number, text: string): TextRange => ({ start, end: start + text.length });

const rearranging = (rule: Phrase): Reason => ({
  rule,
  operation: null,
  operands: [],
  pictogram: 'balance',
});

/** The equation, as the side that hides the "?" and the total that it equals. */
export class EquationSolver {
  constructor(
    private readonly rewriter: SumRewriter,
    private readonly hiddenFirst: boolean,
    public total: Written
  ) {}

  undoAll(side: SumNode): void {
    let node = withoutBrackets(side);
    while (node.kind === 'signed' || node.kind === 'binary') {
      node = node.kind === 'binary' ? this.undoPair(node) : this.undoSign(node.inner);
    }
  }

  private written(quantity: Quantity): Written {
    return { ...quantity, text: quantityText(quantity, this.rewriter.inFractions) };
  }

  /** Writes both sides anew. `changed` says which one holds the step's result. */
  private rewrite(
    sides: { readonly hidden: string; readonly total: string },
    changed: 'hidden' | 'total',
    highlight: TextRange,
    reason: Reason
  ): TextRange {
    const [first, second] = this.hiddenFirst
      ? [sides.hidden, sides.total]
      : [sides.total, sides.hidden];
    const isFirst = this.hiddenFirst === (changed === 'hidden');
    const result = spanFrom(isFirst ? 0 : first.length + 1, sides[changed]);
    this.rewriter.record(`${first}=${second}`, highlight, result, reason);
    return result;
  }

  /** Where a part that holds the "?" now stands. There is only one, so its text finds it. */
  private find(part: SumNode): TextRange {
    const text = this.rewriter.textOf(part);
    return spanFrom(this.rewriter.text.indexOf(text), text);
  }

  private undoSign(inner: SumNode): SumNode {
    const rest = withoutBrackets(inner);
    const { start, end } = this.find(inner);
    this.total = this.written({ ...this.total, value: opposite(this.total.value) });
    const sides = { hidden: this.rewriter.textOf(rest), total: this.total.text };
    this.rewrite(
      sides,
      'total',
      { start: start - 1, end },
      rearranging(phrase('rule.bothSides.opposite'))
    );
    return rest;
  }

  private undoPair(both: BinaryNode): SumNode {
    const operator = both.operator as BasicOperator;
    const numberFirst = both.left.kind === 'number';
    const number = (numberFirst ? both.left : both.right) as NumberNode;
    const hidden = numberFirst ? both.right : both.left;
    const rest = withoutBrackets(hidden);
    const highlight = numberFirst
      ? { start: this.find(both).start, end: this.find(hidden).start - 1 }
      : { start: this.find(hidden).end, end: this.find(both).end };
    const textRange = this.rewriter.textRangeOf(both);

    if (number.percent) {
      this.undoShare(operator, number, hidden, highlight, textRange);
    } else if (numberFirst && operator === 'subtract') {
      const reason = rearranging(
        phrase('rule.findTaken', { start: number.text, left: this.total.text })
      );
      this.move(rest, [number, 'subtract', this.total], highlight, reason, textRange);
    } else if (isAdditive(both) && number.value.numerator < 0n) {
      // Adding 3 is plainer than subtracting −3.
      const size = { ...number, value: opposite(number.value), text: number.text.slice(1) };
      this.onBothSides(operator, size, rest, highlight, textRange);
    } else {
      this.onBothSides(INVERSE[operator], number, rest, highlight, textRange);
    }
    return rest;
  }

  /** `? + 10%` first becomes `? × 1.1`. */
  private undoShare(
    operator: BasicOperator,
    percent: NumberNode,
    hidden: SumNode,
    highlight: TextRange,
    textRange: TextRange
  ): void {
    const whole = { value: ONE, approximate: false, percent: true };
    const share = this.written(applyOperator(operator, whole, percent, textRange));
    const factor = this.written({ ...share, percent: false });
    const text = this.rewriter.textOf(hidden);
    const multiplying = `*${asTerm(factor.text)}`;
    const { end } = this.rewrite(
      { hidden: (isAdditive(hidden) ? `(${text})` : text) + multiplying, total: this.total.text },
      'hidden',
      highlight,
      rearranging(phrase('rule.shareAsTimes', { share: share.text, factor: factor.text }))
    );
    const next = { start: end - multiplying.length, end };
    this.onBothSides('divide', factor, withoutBrackets(hidden), next, textRange);
  }

  private onBothSides(
    operator: BasicOperator,
    number: Written,
    rest: SumNode,
    highlight: TextRange,
    textRange: TextRange
  ): void {
    if (operator === 'divide' && number.value.numerator === 0n) {
      refuse(phrase(this.total.value.numerator === 0n ? 'sum.anyNumber' : 'sum.noNumber'), {
        textRange,
      });
    }
    const reason = rearranging(phrase(`rule.bothSides.${operator}`, { number: number.text }));
    this.move(rest, [this.total, operator, number], highlight, reason, textRange);
  }

  /** Two steps: leave `rest` alone with a new sum opposite it, then work that sum out. */
  private move(
    rest: SumNode,
    [a, operator, b]: readonly [Written, BasicOperator, Written],
    highlight: TextRange,
    reason: Reason,
    textRange: TextRange
  ): void {
    const hidden = this.rewriter.textOf(rest);
    const sum = a.text + KEY_SIGNS[operator] + asTerm(b.text);
    const sumRange = this.rewrite({ hidden, total: sum }, 'total', highlight, reason);
    this.total = this.written(applyOperator(operator, a, b, textRange));
    this.rewrite({ hidden, total: this.total.text }, 'total', sumRange, {
      rule: phrase(`rule.only.${operator}`),
      operation: operator,
      operands: [a.text, b.text],
      pictogram: 'none',
    });
  }
}
