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

import { raiseToPower } from './powers';
import { applyOperator } from './quantity';
import { type NodeContext, orderRule, ROOT_CONTEXT } from './rules';
import type { SumRewriter } from './sumRewriter';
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

const pieFor = (rewriter: SumRewriter, operands: readonly WrittenNumber[]): Pictogram =>
  rewriter.inFractions && operands.some(fitsPie) ? 'pie' : 'none';

const squareFor = (percent: WrittenNumber): Pictogram => (fitsSquare(percent) ? 'grid100' : 'none');

export function asHundredths<Part extends SumNode>(
  rewriter: SumRewriter,
  part: Part
): Part | NumberNode {
  if (part.kind !== 'number' || !part.number.percent) return part;
  const decimal = { ...part.number, percent: false };
  return rewriter.replace(part, decimal, {
    rule: phrase('rule.hundredths'),
    operation: 'hundredths',
    operands: [part.number],
    pictogram: squareFor(part.number),
  });
}

/** Works out a percentage of an amount, in place of `part`. */
function asShare(
  rewriter: SumRewriter,
  [percent, whole]: readonly WrittenNumber[],
  part: SumNode,
  order: KeyTaking | null
): NumberNode {
  const result = applyOperator('multiply', percent, whole, rewriter.textRangeOf(part));
  const share = writeNumber(result, rewriter.inFractions).plain;
  const values = { percent: percent.plain, whole: whole.plain, share };
  return rewriter.replace(part, result, {
    rule: order ? phrase(order) : phrase('rule.share', values),
    operation: 'percentOf',
    operands: [percent, whole],
    pictogram: squareFor(percent),
    ruleGivesResult: !order,
  });
}

/** After + or −, a percentage is a share of what went before. Elsewhere it is hundredths. */
function resolvePercents(rewriter: SumRewriter, node: BinaryNode): BinaryNode {
  const { operator, left, right } = node;
  if (!isAdditive(node) || right.kind !== 'number' || !right.number.percent) {
    return binaryNode(operator, asHundredths(rewriter, left), asHundredths(rewriter, right));
  }
  if (left.kind !== 'number' || left.number.percent) return node;
  return binaryNode(operator, left, asShare(rewriter, [right.number, left.number], right, null));
}

function operationRule(
  rewriter: SumRewriter,
  operator: BinaryNode['operator'],
  operands: readonly WrittenNumber[]
): KeyTaking {
  if (operator === 'power') return 'rule.power';
  if (rewriter.inFractions && operands.every(({ fraction }) => fraction)) {
    return `rule.fractions.${operator}`;
  }
  return rewriter.steps.length === 0 ? `rule.only.${operator}` : `rule.last.${operator}`;
}

function reduceBinary(rewriter: SumRewriter, node: BinaryNode, context: NodeContext): SumNode {
  const { left: a, right: b } = node;
  if (node.operator === 'multiply' && a.kind === 'number' && b.kind === 'number') {
    const [percent, whole] = a.number.percent ? [a.number, b.number] : [b.number, a.number];
    if (percent.percent && !whole.percent)
      return asShare(rewriter, [percent, whole], node, orderRule(node.operator, context));
  }
  const resolved = isPercent(a) || isPercent(b) ? resolvePercents(rewriter, node) : node;
  const { operator, left, right } = resolved;
  if (right.kind !== 'number') return resolved;
  if (operator === 'divide' && right.number.value.numerator === 0n) {
    refuse(phrase('sum.zeroDivisor'), { textRange: rewriter.textRangeOf(right) });
  }
  if (left.kind !== 'number') return resolved;
  const textRange = rewriter.textRangeOf(resolved);
  const result =
    operator === 'power'
      ? raiseToPower(left.number, right.number, textRange)
      : applyOperator(operator, left.number, right.number, textRange);
  const operands = [left.number, right.number];
  return rewriter.replace(resolved, result, {
    rule: phrase(orderRule(operator, context) ?? operationRule(rewriter, operator, operands)),
    operation: operator,
    operands,
    pictogram: pieFor(rewriter, operands),
  });
}

/** A sign on a positive number is just a negative number. On a negative one it takes a step. */
function applySign(
  rewriter: SumRewriter,
  { from, to }: UnaryNode,
  { number }: NumberNode
): SumNode {
  if (!number.negative) return { kind: 'number', from, to, number: negated(number) };
  return rewriter.replace({ from, to }, negated(number), {
    rule: phrase('rule.twoSigns'),
    operation: 'negate',
    operands: [number],
    pictogram: 'none',
  });
}

/** One pass from left to right that works out everything of one precedence. */
function reduceAtPrecedence(
  rewriter: SumRewriter,
  node: SumNode,
  precedence: number,
  context: NodeContext
): SumNode {
  const { parent, waiting, enclosed } = context;
  switch (node.kind) {
    case 'number':
    case 'unknown':
      return node;
    case 'brackets': {
      if (precedence !== PRECEDENCE.brackets) return node;
      const inside = { parent: null, waiting: null, enclosed: enclosed || parent !== null };
      const inner = reduce(rewriter, node.inner, inside);
      if (inner.kind !== 'number') return { ...node, inner };
      return { kind: 'number', from: node.from, to: node.to, number: inner.number };
    }
    case 'signed': {
      const inner = reduceAtPrecedence(rewriter, node.inner, precedence, {
        parent: node,
        waiting,
        enclosed,
      });
      return inner.kind === 'number' ? applySign(rewriter, node, inner) : { ...node, inner };
    }
    case 'binary': {
      const left = reduceAtPrecedence(rewriter, node.left, precedence, {
        parent: node,
        waiting,
        enclosed,
      });
      const right = reduceAtPrecedence(rewriter, node.right, precedence, {
        parent: node,
        waiting: isAdditive(node) ? node.operator : waiting,
        enclosed,
      });
      const next = binaryNode(node.operator, left, right);
      return PRECEDENCE[node.operator] === precedence
        ? reduceBinary(rewriter, next, context)
        : next;
    }
  }
}

export function reduce(
  rewriter: SumRewriter,
  tree: SumNode,
  context: NodeContext = ROOT_CONTEXT
): SumNode {
  let node = tree;
  for (let precedence = 0; precedence <= PRECEDENCE.add && node.kind !== 'number'; precedence++)
    node = reduceAtPrecedence(rewriter, node, precedence, context);
  return node;
}

/** The text of the final value. A fraction that no step has touched may need one to tidy it. */
export function finish(rewriter: SumRewriter, last: NumberNode): string {
  const { plain, fraction, value, percent } = last.number;
  if (rewriter.steps.length > 0) return plain;
  const result = writeNumber(last.number, rewriter.inFractions).plain;
  if (!rewriter.inFractions || !fraction || result === plain) return result;
  const inLowestTerms = !percent && fraction.denominator === String(value.denominator);
  return rewriter.replace(last, last.number, {
    rule: phrase(inLowestTerms ? 'rule.takeOutWholes' : 'rule.simplify'),
    operation: 'simplify',
    operands: [last.number],
    pictogram: pieFor(rewriter, [last.number]),
  }).number.plain;
}
