/** Counters for a balance on which the "?" stands with one small whole number. */
import { isCount, parseNumeral, repeated } from '@/services/numbers';
import type { BothSidesChange } from '@/types/outcome';

const MOST_COUNTERS = 20;
const ROW = 5;

export interface CounterPlan {
  readonly unknown: boolean;
  readonly leaves: boolean;
}

/** Rows from the bottom up, on the pan with the "?" and on the other. What stays lies lowest. */
export type PanCounters = Readonly<Record<'hidden' | 'other', CounterPlan[][]>>;

const UNKNOWN: CounterPlan = { unknown: true, leaves: false };

const counters = (count: number, leaves: boolean): CounterPlan[] =>
  repeated({ unknown: false, leaves }, count);

const inRows = (all: CounterPlan[]): CounterPlan[][] =>
  all.length > ROW ? [all.slice(0, ROW), ...inRows(all.slice(ROW))] : [all];

export function panCounters(change: BothSidesChange): PanCounters | undefined {
  const numbers = [change.number, change.total];
  if (!change.besideUnknown || !numbers.map(parseNumeral).every(isCount)) return undefined;
  const [known, total] = numbers.map(Number);
  if (total < known || known < 1 || total > MOST_COUNTERS) return undefined;
  if (change.operator === 'subtract') {
    const leaving = counters(known, true);
    const inFront = change.numberFirst && known < ROW;
    return {
      hidden: inRows(inFront ? [...leaving, UNKNOWN] : [UNKNOWN, ...leaving]),
      other: inRows([...counters(total - known, false), ...leaving]),
    };
  }
  const each = total / known;
  if (change.operator !== 'divide' || !Number.isInteger(each) || each > ROW || known > ROW)
    return undefined;
  // One row for each "?", and one row stays.
  return {
    hidden: [[UNKNOWN], ...repeated([{ ...UNKNOWN, leaves: true }], known - 1)],
    other: [counters(each, false), ...repeated(counters(each, true), known - 1)],
  };
}
