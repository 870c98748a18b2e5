/** Turns checked tokens into a tree that follows the precedence of the operators. */
import { holdsUnknown, ROOT, type Token, withValue, type WrittenNumber } from '@/services/numbers';
import type { BasicOperator } from '@/types/outcome';

import { checkSize } from './quantity';

/** A run of tokens; `to` is exclusive. */
export interface TokenRange {
  readonly from: number;
  readonly to: number;
}

export interface NumberNode extends TokenRange {
  readonly kind: 'number';
  /** The number alone, without any brackets around it. */
  readonly number: WrittenNumber;
}

export interface BinaryNode extends TokenRange {
  readonly kind: 'binary';
  readonly operator: BasicOperator | 'power';
  readonly left: SumNode;
  readonly right: SumNode;
}

export interface UnaryNode extends TokenRange {
  readonly kind: 'brackets' | 'signed' | 'root';
  readonly inner: SumNode;
}

interface UnknownNode extends TokenRange {
  readonly kind: 'unknown';
  /** The node is a whole fraction, such as `?|4`. */
  readonly inFraction: boolean;
}

export type SumNode = NumberNode | BinaryNode | UnaryNode | UnknownNode;

export const PRECEDENCE = {
  brackets: 0,
  power: 1,
  root: 1,
  multiply: 2,
  divide: 2,
  add: 3,
  subtract: 3,
} as const;

export const binaryNode = (
  operator: BinaryNode['operator'],
  left: SumNode,
  right: SumNode
): BinaryNode => ({ kind: 'binary', from: left.from, to: right.to, operator, left, right });

export const isAdditive = (
  node: SumNode | null
): node is BinaryNode & { operator: 'add' | 'subtract' } =>
  node?.kind === 'binary' && (node.operator === 'add' || node.operator === 'subtract');

export const isPercent = (node: SumNode): boolean => node.kind === 'number' && node.number.percent;

export const withoutBrackets = (node: SumNode): SumNode =>
  node.kind === 'brackets' ? withoutBrackets(node.inner) : node;

class SumParser {
  constructor(
    private readonly tokens: readonly Token[],
    private at: number
  ) {}

  private takes(mark: string): boolean {
    if (this.at === this.tokens.length || this.tokens[this.at].text !== mark) return false;
    this.at++;
    return true;
  }

  terms(): SumNode {
    let node = this.factors();
    for (;;) {
      if (this.takes('+')) node = binaryNode('add', node, this.factors());
      else if (this.takes('-')) node = binaryNode('subtract', node, this.factors());
      else return node;
    }
  }

  private factors(): SumNode {
    let node = this.signedPower();
    for (;;) {
      if (this.takes('*')) node = binaryNode('multiply', node, this.signedPower());
      else if (this.takes('/')) node = binaryNode('divide', node, this.signedPower());
      else return node;
    }
  }

  private signedPower(): SumNode {
    const from = this.at;
    if (this.takes('-')) {
      const inner = this.signedPower();
      return { kind: 'signed', from, to: inner.to, inner };
    }
    const base = this.single();
    return this.takes('^') ? binaryNode('power', base, this.signedPower()) : base;
  }

  private single(): SumNode {
    const from = this.at;
    const token = this.tokens[this.at++];
    if (holdsUnknown(token))
      return { kind: 'unknown', from, to: this.at, inFraction: token.kind === 'number' };
    if (token.numeral) {
      const number = withValue(token.numeral);
      checkSize(number.value, token);
      return { kind: 'number', from, to: this.at, number };
    }
    // A root takes one signed number or bracket, so a power after that is a power of the root.
    if (token.text === ROOT || token.kind === 'sign') {
      const inner = this.single();
      return { kind: token.text === ROOT ? 'root' : 'signed', from, to: inner.to, inner };
    }
    const inner = this.terms();
    return { kind: 'brackets', from, to: ++this.at, inner };
  }
}

/** Reads from the token at `from` up to the end or an "=". */
export const parseSum = (tokens: readonly Token[], from: number = 0): SumNode =>
  new SumParser(tokens, from).terms();
