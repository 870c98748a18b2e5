/** A span of days as a picture: on the calendar if it is short, or else as bars to scale. */
import {
  type DateJump,
  dateJump,
  dayOf,
  daysAfter,
  daysFrom,
  directionOf,
  goesByWeeks,
  monthsAfter,
  monthsFrom,
  WEEK,
  weeksOfMonth,
  yearsIn,
} from '@/services/dates';
import { equalPortions, inTurn } from '@/services/numbers';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { CalendarDay, Picture, PictureOf, Portion } from '@/types/pictures';

import { dateIn, lengthOf, type Span } from './datePhrases';

function calendarOf(span: Span): PictureOf<'calendar'> {
  const { from, to } = span;
  const [early, late] = [from, to].sort();
  const days = daysFrom(early, late);

  function dayAt(date: string): CalendarDay {
    const counted = directionOf(span) * daysFrom(from, date);
    const shading = counted > days - (days % WEEK) ? 'leftOver' : 'week';
    return {
      number: dayOf(date),
      shading: counted >= 1 && counted <= days ? shading : undefined,
      ringed: date === from || date === to,
    };
  }

  const months = Array.from({ length: monthsFrom(early, late) + 1 }, (_, at) => {
    const date = monthsAfter(early, at);
    const weeks = weeksOfMonth(date)
      .filter((week) => week.some((day) => day && day >= early && day <= late))
      .map((week) => week.map((day) => (day ? dayAt(day) : null)));
    return { title: { date, style: 'month', withYear: true } as const, weeks };
  });
  const says = phrase('date.picture.calendar', {
    length: lengthOf(days),
    from: dateIn(span, from),
    to: dateIn(span, to),
  });
  return { kind: 'calendar', months, says };
}

interface Part {
  readonly size: number;
  readonly length: Phrase;
  readonly end: PhraseValue;
}

/** Each bar is the whole span, with one part of it filled in. Time runs from left to right. */
export function barsOf(span: Span, parts: readonly Part[]): PictureOf<'bars'> {
  const sizeOf = (some: readonly Part[]): number => some.reduce((sum, { size }) => sum + size, 0);
  const whole = sizeOf(parts);
  const empty = (some: readonly Part[]): Portion[] =>
    some.length > 0 ? [{ share: sizeOf(some) / whole, fill: 'empty' }] : [];
  const bars = parts.map(({ size, length, end }, at) => {
    const portions = [
      ...empty(parts.slice(0, at)),
      ...equalPortions(BigInt(size), BigInt(whole), 'first'),
      ...empty(parts.slice(at + 1)),
    ];
    return {
      label: phrase('date.picture.part', { length, end }),
      portions: directionOf(span) < 0 ? portions.reverse() : portions,
    };
  });
  const says = phrase('date.picture.bars', { parts: inTurn(bars.map(({ label }) => label)) });
  return { kind: 'bars', bars, says };
}

export function spanPicture(span: Span, jumps: readonly DateJump[]): Picture {
  if (jumps.length === 0) return calendarOf(span);
  const dayOne = dateIn(span, daysAfter(span.from, directionOf(span)), 'relative');
  const captions = [phrase('date.picture.dayOne', { date: dayOne })];
  if (goesByWeeks(span.from, span.to)) return { ...calendarOf(span), captions };
  // Beside years, single months would be too thin to see.
  const [first, ...rest] = jumps;
  const drawn =
    first.name === 'years' && rest.length > 1
      ? [first, dateJump('days', first.to, span.to)]
      : jumps;
  const parts = drawn.map((jump) => {
    const days = lengthOf(jump.days);
    const length =
      jump.name === 'years'
        ? phrase('date.picture.years', { years: lengthOf(yearsIn(jump), 'year'), days })
        : days;
    return { size: jump.days, length, end: dateIn(span, jump.to) };
  });
  return { ...barsOf(span, parts), captions };
}
