/** Dates and lengths of time, as values in the date questions' sentences. */
import { type DateJump, yearOf } from '@/services/dates';
import { type DateValue, phrase, type Phrase } from '@/types/phrase';

export type Span = Pick<DateJump, 'from' | 'to'>;

export const lengthOf = (count: number, unit: 'day' | 'week' | 'month' | 'year' = 'day'): Phrase =>
  phrase(`date.length.${unit}`, { count: Math.abs(count) });

export const wayOf = ({ from, to }: Span): 'before' | 'after' => (to < from ? 'before' : 'after');

/** A span that leaves its year names the year of every date, this year's too. */
export const dateIn = (
  { from, to }: Span,
  date: string,
  style?: 'month' | 'relative'
): DateValue => (yearOf(from) === yearOf(to) ? { date, style } : { date, style, withYear: true });
