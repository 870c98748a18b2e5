/** Dates on the calendar, written `YYYY-MM-DD`. They have no time or zone, and sort as text. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { inUtc } from './utc';

export const WEEK = 7;
export const MONTHS_IN_YEAR = 12;
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

const written = (date: Date): string => date.toISOString().split('T')[0];

export const yearOf = (date: string): number => Number(date.slice(0, -6));
/** January is 1. */
export const monthOf = (date: string): number => Number(date.slice(-5, -3));
export const dayOf = (date: string): number => Number(date.slice(-2));
/** Monday is 1. */
export const weekdayOf = (date: string): number => getISODay(inUtc(date));

/** A day or month past the last one runs on into the next month or year. */
export const dateAt = (year: number, month: number, day: number = 1): string =>
  written(new Date(new Date(0).setUTCFullYear(year, month - 1, day)));

export const isRealDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dateAt(yearOf(text), monthOf(text), dayOf(text)) === text;

export const isInYears = (date: string): boolean =>
  yearOf(date) >= FIRST_YEAR && yearOf(date) <= LAST_YEAR;

export const daysAfter = (date: string, days: number): string =>
  written(addDays(inUtc(date), days));

/** In a month that is too short for the same day, it is the last day. */
export const monthsAfter = (date: string, months: number): string =>
  written(addMonths(inUtc(date), months));

export const monthEnd = (date: string): string => written(lastDayOfMonth(inUtc(date)));

export const monthLength = (date: string): number => dayOf(monthEnd(date));

/** Negative if `to` is earlier. */
export const daysFrom = (from: string, to: string): number =>
  differenceInCalendarDays(inUtc(to), inUtc(from));

/** How many pages of the calendar are turned, whatever the days. Negative if `to` is earlier. */
export const monthsFrom = (from: string, to: string): number =>
  differenceInCalendarMonths(inUtc(to), inUtc(from));

export const inRows = <Item>(items: readonly Item[], length: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length)
  );

/** A date's month in rows from Monday to Sunday, with null for the days of other months. */
export function weeksOfMonth(date: string): (string | null)[][] {
  const [year, month, days] = [yearOf(date), monthOf(date), monthLength(date)];
  const before = weekdayOf(dateAt(year, month)) - 1;
  const cells = Array.from({ length: Math.ceil((before + days) / WEEK) * WEEK }, (_, at) =>
    at < before || at >= before + days ? null : dateAt(year, month, at - before + 1)
  );
  return inRows(cells, WEEK);
}
