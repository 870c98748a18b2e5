/** Works a tree out in school order, one step at a time. Parts that hold a "?" are left standing. */
import { fitsPie, fitsSquare, opposite, refuse } from '@/services/numbers';
import type { Pictogram } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';

import { raiseToPower } from './powers';
import { applyOperator, quantityText } from './quantity';
import { type NodeContext, orderRule, ROOT_CONTEXT } from './rules';
import type { SumRewriter } from './sumRewriter';
import {
  type BinaryNode,
  binaryNode,
  isAdditive,
  isPercent,
  type NumberNode,
  numberNode,
  PRECEDENCE,
  type SumNode,
  type UnaryNode,
} from './syntaxTree';

const pieFor = (rewriter: SumRewriter, operands: readonly string[]): Pictogram =>
  rewriter.inFractions && operands.some(fitsPie) ? 'pie' : 'none';

const squareFor = (percent: NumberNode): Pictogram =>
  fitsSquare(percent.text) ? 'grid100' : 'none';

export function asHundredths<Part extends SumNode>(
  rewriter: SumRewriter,
  part: Part
): Part | NumberNode {
  if (part.kind !== 'number' || !part.percent) return part;
  const operands = [part.text];
  return rewriter.replace(
    part,
    { ...part, percent: false },
    {
      rule: phrase('rule.hundredths'),
      operation: 'hundredths',
      operands,
      pictogram: squareFor(part),
    }
  );
}

/** Works out a percentage of an amount, in place of `part`. */
function asShare(
  rewriter: SumRewriter,
  percent: NumberNode,
  whole: NumberNode,
  part: SumNode,
  ruleKey: KeyTaking | null
): NumberNode {
  const share = applyOperator('multiply', percent, whole, rewriter.textRangeOf(part));
  const operands = [percent.text, whole.text];
  return rewriter.replace(part, share, {
    rule: ruleKey
      ? phrase(ruleKey)
      : phrase('rule.share', {
          percent: percent.text,
          whole: whole.text,
          share: quantityText(share, rewriter.inFractions),
        }),
    operation: 'percentOf',
    operands,
    pictogram: squareFor(percent),
  });
}

/** After + or −, a percentage is a share of what went before. Elsewhere it is hundredths. */
function withPercentsRead(rewriter: SumRewriter, both: BinaryNode): BinaryNode {
  const { operator, left, right } = both;
  if (!(isAdditive(both) && right.kind === 'number' && right.percent)) {
    return binaryNode(operator, asHundredths(rewriter, left), asHundredths(rewriter, right));
  }
  if (left.kind !== 'number' || left.percent) return both;
  return binaryNode(operator, left, asShare(rewriter, right, left, right, null));
}

function loneRule(
  rewriter: SumRewriter,
  operator: BinaryNode['operator'],
  operands: readonly string[]
): KeyTaking {
  if (operator === 'power') return 'rule.power';
  if (rewriter.inFractions && operands.every((text) => text.includes('|'))) {
    return `rule.fractions.${operator}`;
  }
  return rewriter.steps.length === 0 ? `rule.only.${operator}` : `rule.last.${operator}`;
}

function reducePair(rewriter: SumRewriter, both: BinaryNode, context: NodeContext): SumNode {
  const { left: a, right: b } = both;
  if (
    both.operator === 'multiply' &&
    a.kind === 'number' &&
    b.kind === 'number' &&
    a.percent !== b.percent
  ) {
    return asShare(
      rewriter,
      a.percent ? a : b,
      a.percent ? b : a,
      both,
      orderRule(both.operator, context)
    );
  }
  const read = isPercent(a) || isPercent(b) ? withPercentsRead(rewriter, both) : both;
  const { operator, left, right } = read;
  if (right.kind !== 'number') return read;
  if (operator === 'divide' && right.value.numerator === 0n) {
    refuse(phrase('sum.zeroDivisor'), { textRange: rewriter.textRangeOf(right) });
  }
  if (left.kind !== 'number') return read;
  const textRange = rewriter.textRangeOf(read);
  const result =
    operator === 'power'
      ? raiseToPower(left, right, textRange)
      : applyOperator(operator, left, right, textRange);
  const operands = [left.text, right.text];
  return rewriter.replace(read, result, {
    rule: phrase(orderRule(operator, context) ?? loneRule(rewriter, operator, operands)),
    operation: operator,
    operands,
    pictogram: pieFor(rewriter, operands),
  });
}

/** A sign on a positive number is just a negative number. On a negative one it takes a step. */
function applySign(rewriter: SumRewriter, signed: UnaryNode, inner: NumberNode): NumberNode {
  const quantity = {
    value: opposite(inner.value),
    approximate: inner.approximate,
    percent: inner.percent,
  };
  if (inner.value.numerator >= 0n) {
    const text = inner.value.numerator === 0n ? inner.text : `-${inner.text}`;
    return numberNode(quantity, text, signed.from, signed.to);
  }
  return rewriter.replace(signed, quantity, {
    rule: phrase('rule.twoSigns'),
    operation: 'negate',
    operands: [inner.text],
    pictogram: 'none',
  });
}

/** One pass from left to right that works out everything of one precedence. */
function sweep(
  rewriter: SumRewriter,
  node: SumNode,
  precedence: number,
  context: NodeContext
): SumNode {
  if (node.kind === 'binary' && node.soonest > precedence) return node;
  const { parent, waiting, enclosed } = context;
  switch (node.kind) {
    case 'number':
    case 'unknown':
      return node;
    case 'brackets': {
      if (precedence !== PRECEDENCE.brackets) return node;
      const inner = reduce(rewriter, node.inner, {
        ...ROOT_CONTEXT,
        enclosed: enclosed || parent !== null,
      });
      if (inner.kind !== 'number') return { ...node, inner };
      return numberNode(inner, inner.text, node.from, node.to);
    }
    case 'signed': {
      const inner = sweep(rewriter, node.inner, precedence, { parent: node, waiting, enclosed });
      return inner.kind === 'number' ? applySign(rewriter, node, inner) : { ...node, inner };
    }
    case 'binary': {
      const left = sweep(rewriter, node.left, precedence, { parent: node, waiting, enclosed });
      const right = sweep(rewriter, node.right, precedence, {
        parent: node,
        waiting: isAdditive(node) ? node.operator : waiting,
        enclosed,
      });
      const both =
        left === node.left && right === node.right ? node : binaryNode(node.operator, left, right);
      return PRECEDENCE[node.operator] === precedence ? reducePair(rewriter, both, context) : both;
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
    node = sweep(rewriter, node, precedence, context);
  return node;
}

/** The text of the final value. A fraction that no step has touched may need one to tidy it. */
export function finish(rewriter: SumRewriter, last: NumberNode): string {
  if (rewriter.steps.length > 0) return last.text;
  const result = quantityText(last, rewriter.inFractions);
  if (!rewriter.inFractions || !last.text.includes('|') || result === last.text) return result;
  const sameBottom = last.text.endsWith(`|${last.value.denominator}`);
  return rewriter.replace(last, last, {
    rule: phrase(sameBottom ? 'rule.takeOutWholes' : 'rule.simplify'),
    operation: 'simplify',
    operands: [last.text],
    pictogram: pieFor(rewriter, [last.text]),
  }).text;
}
