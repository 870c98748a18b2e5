/** Chooses the moves for a step of a Time question. */
import { HOUR } from '@/services/time';
import type { Step, TimeWork } from '@/types/outcome';

import type { MethodPlan } from '../builders';
import { byWholeHours, withinHour } from './clockJumps';
import { byDurationJumps } from './durationJumps';
import { byExchanging, byRunningTotal } from './totals';

function planFor(work: TimeWork): MethodPlan {
  switch (work.kind) {
    case 'jump':
      return Math.abs(work.to - work.from) < HOUR ? withinHour(work) : byWholeHours(work);
    case 'break':
      return byDurationJumps(work.span, [-work.rest]);
    case 'exchange':
      return byExchanging(work.minutes);
    case 'total': {
      const { parts, inMinutes } = work;
      if (inMinutes) return byRunningTotal(parts, 'minutes');
      if (parts.every((part) => part % HOUR === 0)) return byRunningTotal(parts, 'hours');
      const [first, ...rest] = [...parts].sort(
        (a, b) => Number(b % HOUR === 0) - Number(a % HOUR === 0) || b - a
      );
      return byDurationJumps(first, rest);
    }
  }
}

/** The moves find hours and minutes one at a time, so the result is the step's own. */
export const timeMethods = ({ time, after }: Step): MethodPlan[] =>
  time ? [{ ...planFor(time), result: after }] : [];
