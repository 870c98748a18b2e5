/** Works a tree out in school order, one step at a time. Parts that hold a "?" are left standing. */
import { fitsPie, fitsSquare, opposite, refuse } from '@/services/numbers';
import type { MessageKey } from '@/types/phrase';
import type { Pictogram } from '@/types/working';

import { raised } from './powers';
import { combined, quantityText } from './quantity';
import { ALONE, orderRule, type Setting } from './rules';
import type { Slate } from './slate';
import {
  type Branch,
  isAdditive,
  isPercent,
  type Known,
  known,
  type Pair,
  pair,
  RANK,
  type Wrapped,
} from './tree';

const pieFor = (slate: Slate, operands: readonly string[]): Pictogram =>
  slate.inFractions && operands.some(fitsPie) ? 'pie' : 'none';

const squareFor = (percent: Known): Pictogram => (fitsSquare(percent.text) ? 'grid100' : 'none');

export function asHundredths<Part extends Branch>(slate: Slate, part: Part): Part | Known {
  if (part.kind !== 'known' || !part.percent) return part;
  const operands = [part.text];
  return slate.replace(
    part,
    { ...part, percent: false },
    {
      ruleKey: 'rule.hundredths',
      work: 'hundredths',
      operands,
      pictogram: squareFor(part),
    }
  );
}

/** Works out a percentage of an amount, in place of `part`. */
function asShare(
  slate: Slate,
  percent: Known,
  whole: Known,
  part: Branch,
  ruleKey: MessageKey | null
): Known {
  const share = combined('multiply', percent, whole, slate.placeOf(part));
  const operands = [percent.text, whole.text];
  return slate.replace(part, share, {
    ruleKey: ruleKey ?? 'rule.share',
    ruleValues: {
      percent: percent.text,
      whole: whole.text,
      share: quantityText(share, slate.inFractions),
    },
    work: 'percentOf',
    operands,
    pictogram: squareFor(percent),
  });
}

/** After + or −, a percentage is a share of what went before. Elsewhere it is hundredths. */
function withPercentsRead(slate: Slate, both: Pair): Pair {
  const { work, left, right } = both;
  if (!(isAdditive(both) && right.kind === 'known' && right.percent)) {
    return pair(work, asHundredths(slate, left), asHundredths(slate, right));
  }
  if (left.kind !== 'known' || left.percent) return both;
  return pair(work, left, asShare(slate, right, left, right, null));
}

function loneRule(slate: Slate, work: Pair['work'], operands: readonly string[]): MessageKey {
  if (work === 'power') return 'rule.power';
  if (slate.inFractions && operands.every((text) => text.includes('|'))) {
    return `rule.fractions.${work}`;
  }
  return slate.steps.length === 0 ? `rule.only.${work}` : `rule.last.${work}`;
}

function reducePair(slate: Slate, both: Pair, setting: Setting): Branch {
  const { left: a, right: b } = both;
  if (
    both.work === 'multiply' &&
    a.kind === 'known' &&
    b.kind === 'known' &&
    a.percent !== b.percent
  ) {
    return asShare(
      slate,
      a.percent ? a : b,
      a.percent ? b : a,
      both,
      orderRule(both.work, setting)
    );
  }
  const read = isPercent(a) || isPercent(b) ? withPercentsRead(slate, both) : both;
  const { work, left, right } = read;
  if (right.kind !== 'known') return read;
  if (work === 'divide' && right.value.top === 0n) {
    refuse({ key: 'sum.zeroDivisor', place: slate.placeOf(right) });
  }
  if (left.kind !== 'known') return read;
  const place = slate.placeOf(read);
  const result = work === 'power' ? raised(left, right, place) : combined(work, left, right, place);
  const operands = [left.text, right.text];
  return slate.replace(read, result, {
    ruleKey: orderRule(work, setting) ?? loneRule(slate, work, operands),
    work,
    operands,
    pictogram: pieFor(slate, operands),
  });
}

/** A sign on a positive number is just a negative number. On a negative one it takes a step. */
function applySign(slate: Slate, signed: Wrapped, inner: Known): Known {
  const quantity = { value: opposite(inner.value), about: inner.about, percent: inner.percent };
  if (inner.value.top >= 0n) {
    const text = inner.value.top === 0n ? inner.text : `-${inner.text}`;
    return known(quantity, text, signed.from, signed.to);
  }
  return slate.replace(signed, quantity, {
    ruleKey: 'rule.twoSigns',
    work: 'negate',
    operands: [inner.text],
    pictogram: 'none',
  });
}

/** One pass from left to right that works out everything of one rank. */
function sweep(slate: Slate, branch: Branch, rank: number, setting: Setting): Branch {
  if (branch.kind === 'pair' && branch.soonest > rank) return branch;
  const { parent, waiting, enclosed } = setting;
  switch (branch.kind) {
    case 'known':
    case 'unknown':
      return branch;
    case 'brackets': {
      if (rank !== RANK.brackets) return branch;
      const inner = reduce(slate, branch.inner, {
        ...ALONE,
        enclosed: enclosed || parent !== null,
      });
      if (inner.kind !== 'known') return { ...branch, inner };
      return known(inner, inner.text, branch.from, branch.to);
    }
    case 'signed': {
      const inner = sweep(slate, branch.inner, rank, { parent: branch, waiting, enclosed });
      return inner.kind === 'known' ? applySign(slate, branch, inner) : { ...branch, inner };
    }
    case 'pair': {
      const left = sweep(slate, branch.left, rank, { parent: branch, waiting, enclosed });
      const right = sweep(slate, branch.right, rank, {
        parent: branch,
        waiting: isAdditive(branch) ? branch.work : waiting,
        enclosed,
      });
      const both =
        left === branch.left && right === branch.right ? branch : pair(branch.work, left, right);
      return RANK[branch.work] === rank ? reducePair(slate, both, setting) : both;
    }
  }
}

export function reduce(slate: Slate, tree: Branch, setting: Setting = ALONE): Branch {
  let branch = tree;
  for (let rank = 0; rank <= RANK.add && branch.kind !== 'known'; rank++)
    branch = sweep(slate, branch, rank, setting);
  return branch;
}

/** The text of the final value. A fraction that no step has touched may need one to tidy it. */
export function finish(slate: Slate, last: Known): string {
  if (slate.steps.length > 0) return last.text;
  const result = quantityText(last, slate.inFractions);
  if (!slate.inFractions || !last.text.includes('|') || result === last.text) return result;
  const sameBottom = last.text.endsWith(`|${last.value.bottom}`);
  return slate.replace(last, last, {
    ruleKey: sameBottom ? 'rule.takeOutWholes' : 'rule.simplify',
    work: 'simplify',
    operands: [last.text],
    pictogram: pieFor(slate, [last.text]),
  }).text;
}
