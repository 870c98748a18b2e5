/** Names the real reason why an operation is the next thing to work out. */
import type { KeyTaking } from '@/types/phrase';

import { type BinaryNode, isAdditive, type SumNode } from './syntaxTree';

/** What surrounds a node. */
export interface NodeContext {
  /** The nearest operator or sign above it, within the same brackets. */
  readonly parent: SumNode | null;
  /** The + or − that stands before its term, and so has to wait. */
  readonly waiting: 'add' | 'subtract' | null;
  /** It is in brackets, with more of the sum outside them. */
  readonly enclosed: boolean;
}

export const TOP_CONTEXT: NodeContext = { parent: null, waiting: null, enclosed: false };

/** Null where nothing else competes to go first. */
export function orderRule(
  operator: BinaryNode['operator'] | 'root',
  { parent, waiting, enclosed }: NodeContext
): KeyTaking | null {
  if (parent === null) return enclosed ? 'rule.bracketsFirst' : null;
  if (operator === 'root') {
    if (parent.kind === 'binary') return 'rule.rootsFirst';
    return parent.kind === 'root' ? 'rule.innerRootFirst' : 'rule.rootBeforeSign';
  }
  if (operator === 'power') {
    if (parent.kind !== 'binary') return 'rule.powerBeforeSign';
    return parent.operator === 'power' ? 'rule.topPowerFirst' : 'rule.powersFirst';
  }
  if (operator === 'add' || operator === 'subtract') return 'rule.leftToRight';
  const later = waiting ?? (isAdditive(parent) ? parent.operator : null);
  return later ? `rule.${operator}Before.${later}` : 'rule.leftToRight';
}
