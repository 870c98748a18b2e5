/** The date picker's pages. A year leads on to its months, and a month to its days. */
import { useState } from 'react';

import { useTranslator } from '@/i18n';
import {
  dateAt,
  dayOf,
  FIRST_YEAR,
  isInYears,
  monthOf,
  MONTHS_IN_YEAR,
  monthsAfter,
  monthsFrom,
  WEEK,
  weeksOfMonth,
  yearOf,
} from '@/services/dates';

export type CalendarView = 'days' | 'months' | 'years';

export interface CalendarCell {
  readonly id: string;
  readonly text: string;
  readonly label: string;
  /** It is, or holds, the field's date; today; the date that focus starts on. */
  readonly chosen: boolean;
  readonly current: boolean;
  readonly start: boolean;
  pick(): void;
}

interface Page {
  readonly heading: string;
  readonly columns: number;
  readonly cells: readonly (CalendarCell | null)[];
}

export interface CalendarPages extends Page {
  readonly view: CalendarView;
  readonly year: string;
  /** False until the user has left the view that it opened with. */
  readonly viewChanged: boolean;
  show(view: CalendarView): void;
  canTurn(way: 1 | -1): boolean;
  turn(way: 1 | -1): void;
}

const YEARS_ON_PAGE = 20;
const MONTHS_ON_PAGE = { days: 1, months: 12, years: 12 * YEARS_ON_PAGE };

export function useCalendarPages(
  chosen: string | undefined,
  onPick: (date: string) => void
): CalendarPages {
  const { t, today, toFigures, toSpeechText } = useTranslator();
  const opening = chosen ?? today;
  const [shown, setShown] = useState(isInYears(opening) ? opening : dateAt(FIRST_YEAR, 1));
  const [changedTo, show] = useState<CalendarView>();
  /** Looking through the years picks none of them. */
  const [browsed, setBrowsed] = useState(shown);
  const view = changedTo ?? 'days';
  const monthName = (date: string): string => toFigures({ date, style: 'month', withYear: false });

  const marks = (
    holds: (date: string) => boolean
  ): Pick<CalendarCell, 'chosen' | 'current' | 'start'> => ({
    chosen: chosen !== undefined && holds(chosen),
    current: holds(today),
    start: holds(shown),
  });

  const open = (next: CalendarView, date: string) => (): void => {
    setShown(date);
    show(next);
  };

  const dayCell = (date: string): CalendarCell => ({
    ...marks((other) => other === date),
    id: `day-${dayOf(date)}`,
    text: String(dayOf(date)),
    label: toSpeechText({ date }) + (date === today ? `. ${t('date.today')}` : ''),
    pick: () => onPick(date),
  });

  function monthCell(month: number): CalendarCell {
    const date = monthsAfter(shown, month - monthOf(shown));
    return {
      ...marks((other) => monthsFrom(date, other) === 0),
      id: `month-${month}`,
      text: monthName(date),
      label: monthName(date),
      pick: open('days', date),
    };
  }

  const yearCell = (year: number): CalendarCell => ({
    ...marks((other) => yearOf(other) === year),
    id: `year-${year}`,
    text: String(year),
    label: String(year),
    pick: open('months', monthsAfter(shown, (year - yearOf(shown)) * MONTHS_IN_YEAR)),
  });

  function page(): Page {
    if (view === 'days') {
      const cells = weeksOfMonth(shown)
        .flat()
        .map((date) => (date ? dayCell(date) : null));
      return { heading: monthName(shown), columns: WEEK, cells };
    }
    if (view === 'months') {
      const cells = Array.from({ length: MONTHS_IN_YEAR }, (_, at) => monthCell(at + 1));
      return { heading: String(yearOf(shown)), columns: 2, cells };
    }
    const first = yearOf(browsed) - (yearOf(browsed) % YEARS_ON_PAGE);
    const cells = Array.from({ length: YEARS_ON_PAGE }, (_, at) => yearCell(first + at));
    return { heading: `${first}–${first + YEARS_ON_PAGE - 1}`, columns: 4, cells };
  }

  const [onPage, setOnPage] = view === 'years' ? [browsed, setBrowsed] : [shown, setShown];
  const turned = (way: number): string => monthsAfter(onPage, way * MONTHS_ON_PAGE[view]);
  return {
    ...page(),
    view,
    year: String(yearOf(shown)),
    viewChanged: changedTo !== undefined,
    show(next) {
      setBrowsed(shown);
      show(next);
    },
    canTurn: (way) => isInYears(turned(way)),
    turn: (way) => setOnPage(turned(way)),
  };
}
