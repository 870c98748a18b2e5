/** Turns checked tokens into a tree that follows the ranks of the operators. */
import { type Token, valueOf } from '@/services/numbers';
import type { Basic } from '@/types/working';

import { checkSize, type Quantity } from './quantity';

/** A run of tokens; `to` is exclusive. */
export interface Reach {
  readonly from: number;
  readonly to: number;
}

export interface Known extends Reach, Quantity {
  readonly kind: 'known';
  /** The number alone, without any brackets around it. */
  readonly text: string;
}

export interface Pair extends Reach {
  readonly kind: 'pair';
  readonly work: Basic | 'power';
  readonly left: Branch;
  readonly right: Branch;
  /** The first rank that has anything to do in here. */
  readonly soonest: number;
}

export interface Wrapped extends Reach {
  readonly kind: 'brackets' | 'signed';
  readonly inner: Branch;
}

export type Branch = Known | Pair | Wrapped | (Reach & { readonly kind: 'unknown' });

export const known = (quantity: Quantity, text: string, from: number, to: number): Known => ({
  kind: 'known',
  from,
  to,
  text,
  value: quantity.value,
  about: quantity.about,
  percent: quantity.percent,
});

export const RANK = { brackets: 0, power: 1, multiply: 2, divide: 2, add: 3, subtract: 3 } as const;

function soonestIn(branch: Branch): number {
  if (branch.kind === 'pair') return branch.soonest;
  return branch.kind === 'known' ? RANK.add : RANK.brackets;
}

export const pair = (work: Pair['work'], left: Branch, right: Branch): Pair => ({
  kind: 'pair',
  from: left.from,
  to: right.to,
  work,
  left,
  right,
  soonest: Math.min(RANK[work], soonestIn(left), soonestIn(right)),
});

export const isAdditive = (branch: Branch | null): branch is Pair & { work: 'add' | 'subtract' } =>
  branch?.kind === 'pair' && (branch.work === 'add' || branch.work === 'subtract');

export const isPercent = (branch: Branch): boolean => branch.kind === 'known' && branch.percent;

export const unwrapped = (branch: Branch): Branch =>
  branch.kind === 'brackets' ? unwrapped(branch.inner) : branch;

class TreeReader {
  constructor(
    private readonly tokens: readonly Token[],
    private at: number
  ) {}

  private takes(mark: string): boolean {
    if (this.at === this.tokens.length || this.tokens[this.at].text !== mark) return false;
    this.at++;
    return true;
  }

  terms(): Branch {
    let branch = this.factors();
    for (;;) {
      if (this.takes('+')) branch = pair('add', branch, this.factors());
      else if (this.takes('-')) branch = pair('subtract', branch, this.factors());
      else return branch;
    }
  }

  private factors(): Branch {
    let branch = this.signedPower();
    for (;;) {
      if (this.takes('*')) branch = pair('multiply', branch, this.signedPower());
      else if (this.takes('/')) branch = pair('divide', branch, this.signedPower());
      else return branch;
    }
  }

  private signedPower(): Branch {
    const from = this.at;
    if (this.takes('-')) {
      const inner = this.signedPower();
      return { kind: 'signed', from, to: inner.to, inner };
    }
    const base = this.single();
    return this.takes('^') ? pair('power', base, this.signedPower()) : base;
  }

  private single(): Branch {
    const from = this.at;
    const token = this.tokens[this.at++];
    const { text } = token;
    if (text === '?') return { kind: 'unknown', from, to: this.at };
    if (text === '(') {
      const inner = this.terms();
      return { kind: 'brackets', from, to: ++this.at, inner };
    }
    const value = valueOf(text);
    checkSize(value, token);
    return known(
      { value, about: text[0] === '~', percent: text.endsWith('%') },
      text,
      from,
      this.at
    );
  }
}

/** Reads from the token at `from` up to the end or an "=". */
export const treeOf = (tokens: readonly Token[], from: number = 0): Branch =>
  new TreeReader(tokens, from).terms();
