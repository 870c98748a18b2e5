/** Names the real reason why a pair is the next thing to work out. */
import type { MessageKey } from '@/types/phrase';

import { type Branch, isAdditive, type Pair } from './tree';

/** What surrounds a branch. */
export interface Setting {
  /** The nearest operator or sign above it, within the same brackets. */
  readonly parent: Branch | null;
  /** The + or − that stands before its term, and so has to wait. */
  readonly waiting: 'add' | 'subtract' | null;
  /** It is in brackets, with more of the sum outside them. */
  readonly enclosed: boolean;
}

export const ALONE: Setting = { parent: null, waiting: null, enclosed: false };

/** Null where nothing else competes to go first. */
export function orderRule(
  work: Pair['work'],
  { parent, waiting, enclosed }: Setting
): MessageKey | null {
  if (parent === null) return enclosed ? 'rule.bracketsFirst' : null;
  if (work === 'power') {
    if (parent.kind !== 'pair') return 'rule.powerBeforeSign';
    return parent.work === 'power' ? 'rule.topPowerFirst' : 'rule.powersFirst';
  }
  if (work === 'add' || work === 'subtract') return 'rule.leftToRight';
  const later = waiting ?? (isAdditive(parent) ? parent.work : null);
  return later ? `rule.${work}Before.${later}` : 'rule.leftToRight';
}
