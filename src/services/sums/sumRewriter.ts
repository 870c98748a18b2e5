/** The sum as it stands. Every change to it is recorded as a step. */
import { type Quantity, type Token, writeNumber, type WrittenNumber } from '@/services/numbers';
import type { EquationChange, Step, TextRange } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import { MOST_DIGITS } from './quantity';
import type { NumberNode, TokenRange } from './syntaxTree';

type Described = 'rule' | 'ruleGivesResult' | 'operation' | 'pictogram' | 'balance' | 'equivalent';
export type Reason = Pick<Step, Described> & { readonly operands: readonly WrittenNumber[] };

export class SumRewriter {
  readonly steps: Step[] = [];
  /** What now stands in each token's place. A result takes the first place of those it replaces. */
  private readonly pieces: string[];

  constructor(
    public text: string,
    readonly tokens: readonly Token[],
    readonly inFractions: boolean,
    /** How many digits an inexact value is worked to. */
    readonly digits: number = MOST_DIGITS
  ) {
    this.pieces = tokens.map((token) => token.text);
  }

  /** Where a part stood in the sum as it was typed. */
  textRangeOf({ from, to }: TokenRange): TextRange {
    return { start: this.tokens[from].start, end: this.tokens[to - 1].end };
  }

  /** How a part reads now. */
  textOf({ from, to }: TokenRange): string {
    return this.pieces.slice(from, to).join('');
  }

  record(after: string, highlight: TextRange, result: TextRange, reason: Reason): void {
    this.steps.push({
      index: this.steps.length,
      before: this.text,
      highlightStart: highlight.start,
      highlightEnd: highlight.end,
      ruleKey: reason.rule.key,
      rule: reason.rule,
      after,
      resultStart: result.start,
      resultEnd: result.end,
      pictogram: reason.pictogram,
      operation: reason.operation,
      operands: reason.operands.map(({ plain }) => plain),
      ruleGivesResult: reason.ruleGivesResult,
      balance: reason.balance,
      equivalent: reason.equivalent,
    });
    this.text = after;
  }

  /** The reason for a step that rearranges the equation as it now stands. */
  rearranging(rule: Phrase, change: EquationChange): Reason {
    const [left, right] = this.text.split('=');
    const balance = { sides: [left, right], change, inFractions: this.inFractions } as const;
    return { rule, operation: null, operands: [], pictogram: 'balance', balance };
  }

  /** Puts a value in place of a part, as one step. */
  replace(part: TokenRange, quantity: Quantity, reason: Reason): NumberNode {
    const { from, to } = this.widened(part, quantity.value.numerator === 0n);
    let start = 0;
    for (let at = 0; at < from; at++) start += this.pieces[at].length;
    let end = start;
    for (let at = from; at < to; at++) {
      end += this.pieces[at].length;
      this.pieces[at] = '';
    }
    const number = writeNumber(quantity, this.inFractions);
    const written = this.needsBrackets(number, from, to) ? `(${number.plain})` : number.plain;
    this.pieces[from] = written;
    const after = this.text.slice(0, start) + written + this.text.slice(end);
    this.record(after, { start, end }, { start, end: start + written.length }, reason);
    return { kind: 'number', from: part.from, to: part.to, number };
  }

  private markAt(at: number): string {
    return at >= 0 && at < this.tokens.length ? this.tokens[at].text : '';
  }

  /** Widens a part over the brackets that it finishes, and over a sign that would make −0. */
  private widened({ from, to }: TokenRange, isZero: boolean): TokenRange {
    if (this.markAt(from - 1) === '(' && this.markAt(to) === ')') {
      return this.widened({ from: from - 1, to: to + 1 }, isZero);
    }
    if (isZero && from > 0 && this.tokens[from - 1].kind === 'sign' && this.markAt(to) !== '^') {
      return this.widened({ from: from - 1, to }, isZero);
    }
    return { from, to };
  }

  private needsBrackets(number: WrittenNumber, from: number, to: number): boolean {
    if (!number.negative) return false;
    const leads = from === 0 || this.markAt(from - 1) === '(' || this.markAt(from - 1) === '=';
    return !leads || this.markAt(to) === '^';
  }
}
