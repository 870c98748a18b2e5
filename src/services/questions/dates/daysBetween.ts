/** "How many days?": counting from one date to another. */
import {
  type DateJump,
  dateJump,
  dateJumps,
  daysFrom,
  goesByWeeks,
  WEEK,
  yearsIn,
} from '@/services/dates';
import { dateField, TODAY } from '@/services/forms';
import type { Step } from '@/types/outcome';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { dateIn, lengthOf, type Span } from './datePhrases';
import { spanPicture } from './datePictures';
import { DateRecorder } from './dateSteps';

function countOff(recorder: DateRecorder, { from, to, days }: DateJump): void {
  const { span } = recorder;
  const line = phrase('ask.daysBetween.line', {
    from: dateIn(span, from),
    to: dateIn(span, to),
    result: lengthOf(days),
  });
  recorder.record('date.step.onCalendar', from, String(days), { line });
}

function addJump(recorder: DateRecorder, soFar: number, jump: DateJump): number {
  const workedOut = recorder.workOutDays(jump);
  if (soFar === 0) {
    if (!workedOut) countOff(recorder, jump);
    return jump.days;
  }
  const rule =
    jump.name === 'month'
      ? phrase('ask.daysBetween.addMonth', { month: dateIn(recorder.span, jump.to, 'month') })
      : phrase('ask.daysBetween.addRest', { date: dateIn(recorder.span, jump.to) });
  return recorder.sum(workedOut ? 'ask.daysBetween.addThese' : rule, soFar, 'add', jump.days);
}

/** The years' days are added last, which keeps the other sums small. */
function stepsOf(span: Span, years: DateJump | undefined, rest: readonly DateJump[]): Step[] {
  const recorder = new DateRecorder(span);
  if (span.from === span.to) countOff(recorder, dateJump('days', span.from, span.to));
  if (years) recorder.workOutDays(years);
  const days = rest.reduce((soFar, jump) => addJump(recorder, soFar, jump), 0);
  if (years && days > 0) recorder.sum('ask.daysBetween.addYears', years.days, 'add', days);
  return recorder.steps;
}

function inLargerUnits(days: number, years?: DateJump): Phrase[] {
  if (days === 0) return [phrase('ask.daysBetween.sameDay')];
  if (days < WEEK) return [];
  const [length, rest] = years
    ? [lengthOf(yearsIn(years), 'year'), days - years.days]
    : [lengthOf(Math.floor(days / WEEK), 'week'), days % WEEK];
  return [
    rest === 0
      ? phrase('ask.daysBetween.exactly', { length })
      : phrase('ask.daysBetween.andDays', { length, days: lengthOf(rest) }),
  ];
}

export const daysBetween = defineQuestion({
  mode: 'daysBetween',
  topic: 'everyday',
  group: 'time',
  fields: { from: dateField('field.from', TODAY), to: dateField('field.to') },
  solve({ from, to }) {
    const days = daysFrom(from, to);
    const count = Math.abs(days);
    // A long way is counted forwards, as an age is from a birthday.
    const span = days < 0 && !goesByWeeks(from, to) ? { from: to, to: from } : { from, to };
    const jumps = dateJumps(span.from, span.to);
    const years = jumps.find(({ name }) => name === 'years');
    const rest = jumps.filter((jump) => jump !== years);

    const found =
      days < 0 ? phrase('ask.daysBetween.earlier', { length: lengthOf(count) }) : lengthOf(count);
    const ifToday = phrase(days < 0 ? 'ask.daysBetween.ago' : 'ask.daysBetween.ahead', { count });
    const headline: PhraseValue = days === 0 ? found : { date: from, ifToday, otherwise: found };
    return {
      result: String(days),
      steps: stepsOf(span, years, rest),
      summary: {
        asked: phrase('ask.daysBetween.asked', { from: dateIn(span, from), to: dateIn(span, to) }),
        found,
        headlines: [headline],
        notes: inLargerUnits(count, years),
        pictures: [spanPicture(span, jumps)],
        value: { kind: 'measure', number: String(count), unit: 'day' },
      },
    };
  },
});
