/** What lies on the balance during a step that does the same to both sides. */
import { asTerm, isCount, repeated, type WrittenNumber } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import type { Fill, Load } from '@/types/pictures';

import type { SumNode } from './syntaxTree';

/** The side of an equation that hides the "?", and the total that it equals. */
export type Sides<Side = string> = Readonly<Record<'hidden' | 'total', Side>>;

/** What is done to both sides. */
export interface Change {
  readonly operator: BasicOperator;
  readonly number: WrittenNumber;
  /** Where this very number is undone: the part that it is joined to, and their order. */
  readonly beside?: SumNode;
  readonly numberFirst?: boolean;
}

const MOST_COUNTERS = 20;
const ROW = 5;
const UNKNOWN: Load = { kind: 'unknown' };

const counters = (count: number, fill: Fill): Load[] => repeated({ kind: 'counter', fill }, count);

/** Rows of five, the full ones at the bottom. */
const stacked = (loads: Load[]): Load[][] =>
  loads.length > ROW ? [...stacked(loads.slice(ROW)), loads.slice(0, ROW)] : [loads];

function counterPans(total: number, change: Change): Sides<Load[][]> | null {
  const { operator, number, numberFirst } = change;
  if (!isCount(number) || total < 1 || total > MOST_COUNTERS) return null;
  const known = Number(number.value.numerator);
  if (operator === 'subtract' && known <= total) {
    const gone = counters(known, 'gone');
    const hidden = stacked(numberFirst ? [...gone, UNKNOWN] : [UNKNOWN, ...gone]);
    return { hidden, total: stacked([...gone, ...counters(total - known, 'first')]) };
  }
  const each = total / known;
  if (operator !== 'divide' || !Number.isInteger(each) || each > ROW || known > ROW) return null;
  // One row for each "?", with one share picked out.
  const shares = [counters(each, 'second'), ...repeated(counters(each, 'first'), known - 1)];
  return { hidden: repeated([UNKNOWN], known), total: shares };
}

/** Counters where a "?" stands with one small number, and otherwise labelled blocks. */
export function pansFor(sides: Sides, total: WrittenNumber, change?: Change): Sides<Load[][]> {
  const label = change && KEY_SIGNS[change.operator] + asTerm(change.number.plain);
  const onTop: Load[][] = label ? [[{ kind: 'change', text: label }]] : [];
  const pan = (text: string): Load[][] => [...onTop, [{ kind: 'block', text }]];
  const blocks = { hidden: pan(sides.hidden), total: pan(sides.total) };
  if (change?.beside?.kind !== 'unknown' || change.beside.inFraction) return blocks;

  const counted = isCount(total) && counterPans(Number(total.value.numerator), change);
  if (counted || change.operator !== 'subtract') return counted || blocks;
  const gone: Load = { kind: 'block', text: change.number.plain, gone: true };
  return { ...blocks, hidden: [change.numberFirst ? [gone, UNKNOWN] : [UNKNOWN, gone]] };
}
