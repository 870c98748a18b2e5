/** The steps that both date questions take. */
import { type DateJump, dayOf, monthsFrom, monthsIn, WEEK, yearsIn } from '@/services/dates';
import { StepRecorder } from '@/services/numbers';
import type { BasicOperator } from '@/types/outcome';
import { type KeyOrPhrase, phrase } from '@/types/phrase';

import { dateIn, lengthOf, type Span } from './datePhrases';

const COMMON_YEAR = 365;
const SHORT_MONTH = 30;

export class DateRecorder extends StepRecorder {
  constructor(readonly span: Span) {
    super();
  }

  sum(rule: KeyOrPhrase, a: number, operator: BasicOperator, b: number): number {
    return Number(this.calculate(rule, String(a), operator, String(b)));
  }

  /** Finds the days in a jump. False if no sum does that: they can be read off the calendar. */
  workOutDays(jump: DateJump): boolean {
    const [early, late] = [jump.from, jump.to].sort();
    const date = dateIn(this.span, jump.to);
    if (jump.name === 'weeks') {
      this.sum(phrase('date.step.weeks', { date }), jump.days / WEEK, 'multiply', WEEK);
    } else if (jump.name === 'years') {
      const rule = phrase('date.step.years', { date });
      const common = this.sum(rule, yearsIn(jump), 'multiply', COMMON_YEAR);
      if (jump.days > common) this.sum('date.step.leapDays', common, 'add', jump.days - common);
    } else if (jump.name === 'months') {
      this.workOutMonths(monthsIn(jump));
    } else if (monthsFrom(early, late) === 0) {
      const rule =
        jump.name === 'toMonthEnd'
          ? phrase('date.step.toMonthEnd', { month: dateIn(this.span, late, 'month') })
          : phrase('date.step.toDate', { date });
      this.sum(rule, dayOf(late), 'subtract', dayOf(early));
    } else return false;
    return true;
  }

  private workOutMonths(ends: readonly string[]): void {
    const [first, last] = [ends[0], ends[ends.length - 1]].map((end) =>
      dateIn(this.span, end, 'month')
    );
    const rule = phrase('date.step.months', { first, last });
    let days = this.sum(rule, ends.length, 'multiply', SHORT_MONTH);
    const long = ends.filter((end) => dayOf(end) > SHORT_MONTH);
    days = this.sum('date.step.longMonths', days, 'add', long.length);
    const february = ends.find((end) => dayOf(end) < SHORT_MONTH);
    if (!february) return;
    const shorter = phrase('date.step.february', { length: lengthOf(dayOf(february)) });
    this.sum(shorter, days, 'subtract', SHORT_MONTH - dayOf(february));
  }
}
