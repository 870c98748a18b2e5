/** Frees the "?" by undoing the outermost operation each time, keeping both sides equal. */
import {
  asTerm,
  INVERSE,
  negated,
  ONE,
  type Quantity,
  refuse,
  writeNumber,
  type WrittenNumber,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, TextRange } from '@/types/outcome';
import { phrase } from '@/types/phrase';

import { applyOperator } from './quantity';
import type { Reason, SumRewriter } from './sumRewriter';
import {
  type BinaryNode,
  isAdditive,
  type NumberNode,
  type SumNode,
  withoutBrackets,
} from './syntaxTree';

/** The side of an equation that hides the "?", and the total that it equals. */
export type Sides = Readonly<Record<'hidden' | 'total', string>>;

/** What is done to both sides. */
interface Change {
  readonly operator: BasicOperator;
  readonly number: WrittenNumber;
  /** Where this very number is undone: the part that it is joined to, and their order. */
  readonly beside?: SumNode;
  readonly numberFirst?: boolean;
}

type Calculation = readonly [WrittenNumber, BasicOperator, WrittenNumber];

const rangeFrom = (start: number, text: string): TextRange => ({ start, end: start + text.length });

/** The equation, as the side that hides the "?" and the total that it equals. */
export class EquationSolver {
  private readonly hiddenFirst: boolean;
  private sides: Sides;
  private total: WrittenNumber;

  constructor(
    private readonly rewriter: SumRewriter,
    /** What is still wrapped around the "?". */
    private hidden: SumNode,
    total: NumberNode
  ) {
    this.hiddenFirst = hidden.from < total.from;
    this.sides = { hidden: rewriter.textOf(hidden), total: rewriter.textOf(total) };
    this.total = total.number;
  }

  solve(): WrittenNumber {
    this.hidden = withoutBrackets(this.hidden);
    for (;;) {
      if (this.hidden.kind === 'binary') this.hidden = this.undoBinary(this.hidden);
      else if (this.hidden.kind === 'signed') this.hidden = this.undoSign(this.hidden.inner);
      else return this.total;
    }
  }

  /** What a refusal marks in the sum as it was typed. */
  private get textRange(): TextRange {
    return this.rewriter.textRangeOf(this.hidden);
  }

  private written(quantity: Quantity): WrittenNumber {
    return writeNumber(quantity, this.rewriter.inFractions);
  }

  private calculate(a: Quantity, operator: BasicOperator, b: Quantity): WrittenNumber {
    return this.written(applyOperator(operator, a, b, this.textRange, this.rewriter.digits));
  }

  /** Writes both sides anew. `changed` says which one holds the step's result. */
  private rewrite(sides: Sides, changed: keyof Sides, part: TextRange, reason: Reason): TextRange {
    const [left, right] = this.hiddenFirst
      ? [sides.hidden, sides.total]
      : [sides.total, sides.hidden];
    const isLeft = this.hiddenFirst === (changed === 'hidden');
    const result = rangeFrom(isLeft ? 0 : left.length + 1, sides[changed]);
    this.rewriter.record(`${left}=${right}`, part, result, reason);
    this.sides = sides;
    return result;
  }

  /** Where a part that holds the "?" now stands. There is only one, so its text finds it. */
  private find(part: SumNode): TextRange {
    const text = this.rewriter.textOf(part);
    return rangeFrom(this.rewriter.text.indexOf(text), text);
  }

  private undoSign(inner: SumNode): SumNode {
    const rest = withoutBrackets(inner);
    const { start, end } = this.find(inner);
    const reason = this.rewriter.rearranging(phrase('rule.bothSides.opposite'), {
      kind: 'opposite',
      operator: 'multiply',
      number: '-1',
      total: this.total.plain,
    });
    this.total = this.written(negated(this.total));
    const sides = { hidden: this.rewriter.textOf(rest), total: this.total.plain };
    this.rewrite(sides, 'total', { start: start - 1, end }, reason);
    return rest;
  }

  private undoBinary(node: BinaryNode): SumNode {
    const operator = node.operator as BasicOperator;
    const numberFirst = node.left.kind === 'number';
    const { number } = (numberFirst ? node.left : node.right) as NumberNode;
    const hidden = numberFirst ? node.right : node.left;
    const rest = withoutBrackets(hidden);
    const highlight = numberFirst
      ? { start: this.find(node).start, end: this.find(hidden).start - 1 }
      : { start: this.find(hidden).end, end: this.find(node).end };

    if (number.percent) {
      this.undoShare({ operator, number }, hidden, highlight);
    } else if (numberFirst && operator === 'subtract') {
      const rule = phrase('rule.findTaken', { start: number.plain, left: this.total.plain });
      const reason = this.rewriter.rearranging(rule, {
        kind: 'findTaken',
        start: number.plain,
        total: this.total.plain,
      });
      this.move(rest, [number, 'subtract', this.total], highlight, reason);
    } else if (isAdditive(node) && number.negative) {
      // Adding 3 is plainer than subtracting −3.
      this.onBothSides({ operator, number: negated(number) }, rest, highlight);
    } else {
      const change = { operator: INVERSE[operator], number, beside: hidden, numberFirst };
      this.onBothSides(change, rest, highlight);
    }
    return rest;
  }

  /** `? + 10%` first becomes `? × 1.1`. */
  private undoShare({ operator, number }: Change, hidden: SumNode, highlight: TextRange): void {
    const whole = { value: ONE, approximate: false, percent: true, error: 0 };
    const share = this.calculate(whole, operator, number);
    const factor = this.written({ ...share, percent: false });
    const text = this.rewriter.textOf(hidden);
    const term = isAdditive(hidden) ? `(${text})` : text;
    const rule = phrase('rule.shareAsTimes', { share: share.plain, factor: factor.plain });
    const multiplying = `*${asTerm(factor.plain)}`;
    const { end } = this.rewrite(
      { hidden: term + multiplying, total: this.total.plain },
      'hidden',
      highlight,
      this.rewriter.rearranging(rule, { kind: 'rewrite', via: `${term}*${asTerm(share.plain)}` })
    );
    const next = { start: end - multiplying.length, end };
    const change = { operator: 'divide', number: factor, beside: hidden } as const;
    this.onBothSides(change, withoutBrackets(hidden), next);
  }

  private onBothSides(change: Change, rest: SumNode, part: TextRange): void {
    const { operator, number, beside, numberFirst } = change;
    if (operator === 'divide' && number.value.numerator === 0n) {
      const anyNumber = this.total.value.numerator === 0n;
      refuse(anyNumber ? 'sum.anyNumber' : 'sum.noNumber', this.textRange);
    }
    const rule = phrase(`rule.bothSides.${operator}`, { number: number.plain });
    const reason = this.rewriter.rearranging(rule, {
      kind: 'bothSides',
      operator,
      number: number.plain,
      total: this.total.plain,
      besideUnknown: beside?.kind === 'unknown' && !beside.inFraction,
      numberFirst,
    });
    this.move(rest, [this.total, operator, number], part, reason);
  }

  /** Two steps: leave `rest` alone with a new sum opposite it, then work that sum out. */
  private move(rest: SumNode, [a, operator, b]: Calculation, part: TextRange, why: Reason): void {
    const hidden = this.rewriter.textOf(rest);
    const sum = a.plain + KEY_SIGNS[operator] + asTerm(b.plain);
    const sumRange = this.rewrite({ hidden, total: sum }, 'total', part, why);
    this.total = this.calculate(a, operator, b);
    this.rewrite({ hidden, total: this.total.plain }, 'total', sumRange, {
      rule: phrase(`rule.only.${operator}`),
      operation: operator,
      operands: [a, b],
      pictogram: 'none',
    });
  }
}
