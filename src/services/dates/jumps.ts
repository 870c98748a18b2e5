/** The way from one date to another, forwards or backwards, cut into jumps that are easy to count. */
import {
  daysAfter,
  daysFrom,
  monthEnd,
  MONTHS_IN_YEAR,
  monthsAfter,
  monthsFrom,
  WEEK,
  yearOf,
} from './calendar';

export interface DateJump {
  /** `intoMonth` joins a date and the end of the month before it. */
  readonly name: 'days' | 'weeks' | 'toMonthEnd' | 'month' | 'months' | 'intoMonth' | 'years';
  readonly from: string;
  readonly to: string;
  /** Never negative. */
  readonly days: number;
}

/** Up to this many weeks are counted on the calendar itself. */
const MOST_WEEKS = 8;
/** More whole months than this are counted together. */
const MOST_SINGLE_MONTHS = 3;

export const dateJump = (name: DateJump['name'], from: string, to: string): DateJump => ({
  name,
  from,
  to,
  days: Math.abs(daysFrom(from, to)),
});

export const directionOf = ({ from, to }: Pick<DateJump, 'from' | 'to'>): 1 | -1 =>
  to < from ? -1 : 1;

export const yearsIn = ({ from, to }: DateJump): number => Math.abs(yearOf(to) - yearOf(from));

export const goesByWeeks = (from: string, to: string): boolean =>
  Math.abs(daysFrom(from, to)) <= MOST_WEEKS * WEEK;

/** The last day of each month that a jump from one month's end to another's covers, earliest first. */
export function monthsIn({ from, to }: DateJump): string[] {
  const [early, late] = [from, to].sort();
  return Array.from({ length: monthsFrom(early, late) }, (_, at) =>
    monthEnd(monthsAfter(early, at + 1))
  );
}

function byWeeks(from: string, to: string): DateJump[] {
  const afterWeeks = daysAfter(from, Math.trunc(daysFrom(from, to) / WEEK) * WEEK);
  return [dateJump('weeks', from, afterWeeks), dateJump('days', afterWeeks, to)];
}

function byMonthEnds(from: string, to: string): DateJump[] {
  if (monthsFrom(from, to) === 0) return [dateJump('days', from, to)];
  if (to < from)
    return byMonthEnds(to, from)
      .map((jump) => ({ ...jump, from: jump.to, to: jump.from }))
      .reverse();
  const whole = dateJump('months', monthEnd(from), monthEnd(monthsAfter(to, -1)));
  const singly = monthsIn(whole).map((end, at, ends) =>
    dateJump('month', ends[at - 1] ?? whole.from, end)
  );
  return [
    dateJump('toMonthEnd', from, whole.from),
    ...(singly.length > MOST_SINGLE_MONTHS ? [whole] : singly),
    dateJump('intoMonth', whole.to, to),
  ];
}

function byYears(from: string, to: string): DateJump[] {
  const direction = directionOf({ from, to });
  const after = (years: number): string => monthsAfter(from, years * MONTHS_IN_YEAR);
  const years = yearOf(to) - yearOf(from);
  const overshoots = direction * daysFrom(after(years), to) < 0;
  const anniversary = after(overshoots ? years - direction : years);
  return [dateJump('years', from, anniversary), ...byMonthEnds(anniversary, to)];
}

/** A short way goes by weeks. A long one goes by years, and then from one month's end to the next. */
export const dateJumps = (from: string, to: string): DateJump[] =>
  (goesByWeeks(from, to) ? byWeeks : byYears)(from, to).filter(({ days }) => days > 0);
