/** Works a tree out in school order, one step at a time. Parts that hold a "?" are left standing. */
import {
  fitsPie,
  fitsSquare,
  negated,
  refuse,
  writeNumber,
  type WrittenNumber,
} from '@/services/numbers';
import type { Pictogram } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';

import { raiseToPower, squareRoot } from './powers';
import { applyOperator } from './quantity';
import { type NodeContext, orderRule, TOP_CONTEXT } from './rules';
import { SumRewriter } from './sumRewriter';
import {
  type BinaryNode,
  binaryNode,
  isAdditive,
  isPercent,
  type NumberNode,
  PRECEDENCE,
  type SumNode,
  type UnaryNode,
} from './syntaxTree';

type Operands = readonly WrittenNumber[];

const squareFor = (percent: WrittenNumber): Pictogram => (fitsSquare(percent) ? 'grid100' : 'none');

export class SumReducer extends SumRewriter {
  reduce(tree: SumNode, context: NodeContext = TOP_CONTEXT): SumNode {
    let node = tree;
    for (let precedence = 0; precedence <= PRECEDENCE.add && node.kind !== 'number'; precedence++)
      node = this.reduceAt(precedence, node, context);
    return node;
  }

  /** The text of the final value. A fraction that no step has touched may need one to tidy it. */
  finish(last: NumberNode): string {
    const { plain, fraction, value, percent } = last.number;
    if (this.steps.length > 0) return plain;
    const result = writeNumber(last.number, this.inFractions).plain;
    if (!this.inFractions || !fraction || result === plain) return result;
    const inLowestTerms = !percent && fraction.denominator === String(value.denominator);
    return this.replace(last, last.number, {
      rule: phrase(inLowestTerms ? 'rule.takeOutWholes' : 'rule.simplify'),
      operation: 'simplify',
      operands: [last.number],
      pictogram: this.pieFor([last.number]),
    }).number.plain;
  }

  asHundredths<Part extends SumNode>(part: Part): Part | NumberNode {
    if (part.kind !== 'number' || !part.number.percent) return part;
    const decimal = { ...part.number, percent: false };
    return this.replace(part, decimal, {
      rule: phrase('rule.hundredths'),
      operation: 'hundredths',
      operands: [part.number],
      pictogram: squareFor(part.number),
    });
  }

  /** One pass from left to right that works out everything of one precedence. */
  private reduceAt(precedence: number, node: SumNode, context: NodeContext): SumNode {
    const { parent, waiting, enclosed } = context;
    switch (node.kind) {
      case 'number':
      case 'unknown':
        return node;
      case 'brackets': {
        if (precedence !== PRECEDENCE.brackets) return node;
        const inside = { parent: null, waiting: null, enclosed: enclosed || parent !== null };
        const inner = this.reduce(node.inner, inside);
        if (inner.kind !== 'number') return { ...node, inner };
        return { kind: 'number', from: node.from, to: node.to, number: inner.number };
      }
      case 'signed': {
        const inner = this.reduceAt(precedence, node.inner, { parent: node, waiting, enclosed });
        return inner.kind === 'number' ? this.applySign(node, inner) : { ...node, inner };
      }
      case 'root': {
        const inner = this.reduceAt(precedence, node.inner, { parent: node, waiting, enclosed });
        return precedence === PRECEDENCE.root && inner.kind === 'number'
          ? this.takeRoot(node, inner, context)
          : { ...node, inner };
      }
      case 'binary': {
        const { operator } = node;
        const left = this.reduceAt(precedence, node.left, { parent: node, waiting, enclosed });
        const right = this.reduceAt(precedence, node.right, {
          parent: node,
          waiting: isAdditive(node) ? node.operator : waiting,
          enclosed,
        });
        const next = binaryNode(operator, left, right);
        return PRECEDENCE[operator] === precedence ? this.reduceBinary(next, context) : next;
      }
    }
  }

  /** A sign on a positive number is just a negative number. On a negative one it takes a step. */
  private applySign({ from, to }: SumNode, { number }: NumberNode): SumNode {
    if (!number.negative) return { kind: 'number', from, to, number: negated(number) };
    return this.replace({ from, to }, negated(number), {
      rule: phrase('rule.twoSigns'),
      operation: 'negate',
      operands: [number],
      pictogram: 'none',
    });
  }

  private takeRoot(root: UnaryNode, radicand: NumberNode, context: NodeContext): NumberNode {
    const { number } = this.asHundredths(radicand);
    return this.replace(root, squareRoot(number, this.textRangeOf(root), this.digits), {
      rule: phrase(orderRule('root', context) ?? 'rule.root'),
      operation: 'root',
      operands: [number],
      pictogram: 'none',
    });
  }

  private reduceBinary(node: BinaryNode, context: NodeContext): SumNode {
    const { operator, left: a, right: b } = node;
    const order = orderRule(operator, context);
    if (operator === 'multiply' && a.kind === 'number' && b.kind === 'number') {
      const [percent, whole] = a.number.percent ? [a.number, b.number] : [b.number, a.number];
      if (percent.percent && !whole.percent) return this.asShare([percent, whole], node, order);
    }
    const resolved = isPercent(a) || isPercent(b) ? this.resolvePercents(node) : node;
    const { left, right } = resolved;
    if (right.kind !== 'number') return resolved;
    if (operator === 'divide' && right.number.value.numerator === 0n) {
      refuse('sum.zeroDivisor', this.textRangeOf(right));
    }
    if (left.kind !== 'number') return resolved;
    const textRange = this.textRangeOf(resolved);
    const result =
      operator === 'power'
        ? raiseToPower(left.number, right.number, textRange, this.digits)
        : applyOperator(operator, left.number, right.number, textRange, this.digits);
    const operands = [left.number, right.number];
    return this.replace(resolved, result, {
      rule: phrase(order ?? this.operationRule(operator, operands)),
      operation: operator,
      operands,
      // The ½ in 2^½ is not half of anything.
      pictogram: operator === 'power' ? 'none' : this.pieFor(operands),
    });
  }

  /** After + or −, a percentage is a share of what went before. Elsewhere it is hundredths. */
  private resolvePercents(node: BinaryNode): BinaryNode {
    const { operator, left, right } = node;
    if (!isAdditive(node) || right.kind !== 'number' || !right.number.percent) {
      return binaryNode(operator, this.asHundredths(left), this.asHundredths(right));
    }
    if (left.kind !== 'number' || left.number.percent) return node;
    return binaryNode(operator, left, this.asShare([right.number, left.number], right, null));
  }

  /** Works out a percentage of an amount, in place of `part`. */
  private asShare([percent, whole]: Operands, part: SumNode, order: KeyTaking | null): NumberNode {
    const result = applyOperator('multiply', percent, whole, this.textRangeOf(part), this.digits);
    const share = writeNumber(result, this.inFractions).plain;
    const values = { percent: percent.plain, whole: whole.plain, share };
    return this.replace(part, result, {
      rule: order ? phrase(order) : phrase('rule.share', values),
      operation: 'percentOf',
      operands: [percent, whole],
      pictogram: squareFor(percent),
      ruleGivesResult: !order,
    });
  }

  private operationRule(operator: BinaryNode['operator'], operands: Operands): KeyTaking {
    if (operator === 'power') return 'rule.power';
    if (this.inFractions && operands.every(({ fraction }) => fraction)) {
      return `rule.fractions.${operator}`;
    }
    return this.steps.length === 0 ? `rule.only.${operator}` : `rule.last.${operator}`;
  }

  private pieFor(operands: Operands): Pictogram {
    return this.inFractions && operands.some(fitsPie) ? 'pie' : 'none';
  }
}
