/** "What date?": counting days, weeks or months on or back from a date. */
import * as z from 'zod/mini';

import {
  type DateJump,
  dateJump,
  dateJumps,
  dayOf,
  daysAfter,
  goesByWeeks,
  isInYears,
  MONTHS_IN_YEAR,
  monthsAfter,
  monthsFrom,
  WEEK,
  yearOf,
} from '@/services/dates';
import { choiceField, dateField, onOrBackField, outsideYears, TODAY } from '@/services/forms';
import { listOf } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { AnswerSummary } from '@/types/outcome';
import { type KeyOrPhrase, phrase, type Phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { dateIn, lengthOf, type Span, wayOf } from './datePhrases';
import { barsOf, spanPicture } from './datePictures';
import { DateRecorder } from './dateSteps';

const UNITS = ['day', 'week', 'month'] as const;
/** More days than the calendar has, yet few enough months to make a date. */
const FAR_TOO_MANY = 200_000;

interface Landing extends Span {
  readonly length: Phrase;
  /** Only months are named, as the day is settled last. */
  readonly style?: 'month';
  /** The number in the date that one sum changes, if one sum is all that it takes. */
  readonly changes?: (date: string) => number;
}

/** A step whose outcome is a date. */
function land(recorder: DateRecorder, rule: KeyOrPhrase, landing: Landing): void {
  const { from, to, length, style, changes } = landing;
  const [date, result] = [from, to].map((end) => dateIn(recorder.span, end, style));
  const line = phrase(`ask.dateAfter.line.${wayOf(landing)}`, { length, date, result });
  if (!changes) return void recorder.record(rule, from, to, { line });
  const operation = to < from ? 'subtract' : 'add';
  const operands = [changes(from), Math.abs(changes(to) - changes(from))].map(String);
  const sum = operands.join(KEY_SIGNS[operation]);
  recorder.record(rule, sum, String(changes(to)), { line, operation, operands });
}

function landAfterJump(recorder: DateRecorder, jump: DateJump): void {
  const inWeeks = jump.name === 'weeks';
  const days = lengthOf(jump.days);
  const landing = { ...jump, length: inWeeks ? lengthOf(jump.days / WEEK, 'week') : days };
  if (jump.days > 0 && monthsFrom(jump.from, jump.to) === 0) {
    const rule = phrase(`ask.dateAfter.changeDay.${wayOf(jump)}`, { length: days });
    land(recorder, rule, { ...landing, changes: dayOf });
  } else land(recorder, inWeeks ? 'ask.dateAfter.byRows' : 'date.step.onCalendar', landing);
}

function recordByWeeks(recorder: DateRecorder, jumps: readonly DateJump[], days?: number): void {
  const [first] = jumps;
  if (days && first.name === 'weeks') {
    const rule = phrase('ask.dateAfter.weeksThatFit', { days });
    recorder.sum(rule, first.days / WEEK, 'multiply', WEEK);
    if (days > first.days) recorder.sum('ask.dateAfter.daysLeft', days, 'subtract', first.days);
  }
  jumps.forEach((jump) => landAfterJump(recorder, jump));
}

function recordByMonthEnds(recorder: DateRecorder, jumps: readonly DateJump[], days: number): void {
  let left = days;
  for (const jump of jumps) {
    const isLast = jump.days === left;
    if (!isLast || jump.name === 'years' || jump.name === 'months') recorder.workOutDays(jump);
    if (isLast) return landAfterJump(recorder, jump);
    const values = { length: lengthOf(jump.days), date: dateIn(recorder.span, jump.to) };
    left = recorder.sum(phrase('ask.dateAfter.useUp', values), left, 'subtract', jump.days);
  }
}

type Counted = Pick<AnswerSummary, 'pictures' | 'notes'>;

function countDays(recorder: DateRecorder, inWeeks: boolean): Counted {
  const { from, to } = recorder.span;
  const whole = dateJump('days', from, to);
  const jumps = dateJumps(from, to);
  if (whole.days === 0) landAfterJump(recorder, whole);
  else if (inWeeks) recorder.sum('ask.dateAfter.weeksAsDays', whole.days / WEEK, 'multiply', WEEK);
  if (goesByWeeks(from, to)) recordByWeeks(recorder, jumps, inWeeks ? undefined : whole.days);
  else recordByMonthEnds(recorder, jumps, whole.days);
  return { pictures: [spanPicture(recorder.span, jumps)] };
}

function countMonths(recorder: DateRecorder, count: number): Counted {
  const { span } = recorder;
  const { from, to } = span;
  const rest = count % MONTHS_IN_YEAR;
  const afterYears = monthsAfter(from, count - rest);
  const [years, months] = [
    { from, to: afterYears, length: lengthOf((count - rest) / MONTHS_IN_YEAR, 'year') },
    { from: afterYears, to, length: lengthOf(rest, 'month') },
  ].map((part) => ({
    ...part,
    style: 'month' as const,
    size: Math.abs(monthsFrom(part.from, part.to)),
    end: dateIn(span, part.to, 'month'),
  }));

  if (years.size > 0) {
    const rule = phrase('ask.dateAfter.yearsThatFit', { months: Math.abs(count) });
    recorder.sum(rule, years.size / MONTHS_IN_YEAR, 'multiply', MONTHS_IN_YEAR);
    if (months.size > 0)
      recorder.sum('ask.dateAfter.monthsLeft', Math.abs(count), 'subtract', years.size);
    land(recorder, 'ask.dateAfter.changeYear', { ...years, changes: yearOf });
  }
  if (months.size > 0) {
    const names = Array.from({ length: months.size }, (_, at) => ({
      date: monthsAfter(afterYears, Math.sign(count) * (at + 1)),
      style: months.style,
      withYear: false,
    }));
    land(recorder, phrase('ask.dateAfter.byMonths', { months: listOf(names) }), months);
  }
  const month = dateIn(span, to, 'month');
  const tooShort = phrase('ask.dateAfter.lastDay', { month, length: lengthOf(dayOf(to)) });
  const notes = dayOf(to) < dayOf(from) ? [tooShort] : [];
  land(recorder, notes[0] ?? 'ask.dateAfter.keepDay', {
    ...span,
    length: lengthOf(count, 'month'),
  });
  const parts = [years, months].filter(({ size }) => size > 0);
  return { notes, pictures: [barsOf(span, parts)] };
}

function dateReached(date: string, count: number, unit: (typeof UNITS)[number]): string | null {
  if (Math.abs(count) > FAR_TOO_MANY) return null;
  const days = unit === 'week' ? count * WEEK : count;
  const reached = unit === 'month' ? monthsAfter(date, count) : daysAfter(date, days);
  return isInYears(reached) ? reached : null;
}

export const dateAfter = defineQuestion({
  mode: 'dateAfter',
  topic: 'everyday',
  group: 'time',
  fields: {
    date: dateField('field.fromDate', TODAY),
    unit: choiceField('field.countIn', {
      schema: z.enum(UNITS),
      choices: () => UNITS,
      nameOf: (unit) => phrase(`ask.dateAfter.unit.${unit}`),
    }),
    // Last, so that its keypad's "work it out" ends the form.
    count: onOrBackField('field.howMany'),
  },
  solve({ date, count, unit }) {
    const to = dateReached(date, count, unit);
    if (!to) return { refusal: outsideYears('ask.dateAfter.tooFar'), field: 'count' };
    const span = { from: date, to };
    const recorder = new DateRecorder(span);
    const counted =
      unit === 'month' && count !== 0
        ? countMonths(recorder, count)
        : countDays(recorder, unit === 'week');
    const values = { length: lengthOf(count, unit), date: dateIn(span, date) };
    const found = dateIn(span, to);
    return {
      result: to,
      steps: recorder.steps,
      summary: {
        ...counted,
        asked: phrase(`ask.dateAfter.asked.${wayOf(span)}`, values),
        found,
        headlines: [found],
        value: { kind: 'date', date: to },
      },
    };
  },
});
