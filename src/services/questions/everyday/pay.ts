/** Pay for one shift or many. */
import * as z from 'zod/mini';

import { listField, priceField } from '@/services/forms';
import {
  asDecimal,
  dividedBy,
  equalPortions,
  exactText,
  minus,
  moneyPlaces,
  parseRational,
  plus,
  type Rational,
  rational,
  roundMoney,
  StepRecorder,
} from '@/services/numbers';
import {
  DAY,
  decimalHours,
  DURATION_TOO_LONG,
  HOUR,
  hoursAndMinutes,
  isDecimalHours,
  LONGEST_MINUTES,
} from '@/services/time';
import type { Money } from '@/types/money';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { LegendRow, Picture } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';
import { withEarlierForm } from '../earlierForm';
import { type Shift, SHIFT_FIELD } from './shiftField';
import { recordDurationSum, recordSpan } from '../time/durations';

const exactMinutes = ({ minutes }: Shift): Rational => parseRational(String(minutes));

/** 7.33 hours and 20 minutes make neither whole minutes nor a decimal that ends. */
function asDuration(exact: Rational): PhraseValue {
  const minutes = Number(exactText(exact));
  if (Number.isInteger(minutes) || isDecimalHours(minutes)) return { minutes };
  const hours = exactText(dividedBy(exact, rational(BigInt(HOUR))));
  return phrase('time.long.hours', { number: asDecimal(hours), count: 2 });
}

function hoursBar(total: Rational, rate: Money): Picture {
  const durationMin = Number(exactText(total));
  const [hours, minutes] = hoursAndMinutes(durationMin);
  const wholeShare = durationMin === 0 ? 0 : (hours * HOUR) / durationMin;
  const portions = equalPortions(BigInt(hours), BigInt(hours), 'first').map((hour) => ({
    ...hour,
    share: hour.share * wholeShare,
  }));
  // Too many hours to mark make one block, which must not pass for one hour.
  const title =
    portions.length < hours
      ? phrase('ask.pay.allHours', { hours, rate })
      : phrase('ask.pay.eachHour', { rate });
  const legend: LegendRow[] = [{ fill: 'first', title }];
  if (minutes > 0) {
    portions.push({ share: 1 - wholeShare, fill: 'second' });
    legend.push({
      fill: 'second',
      title: phrase('ask.pay.partHour', {
        length: asDuration(minus(total, rational(BigInt(hours * HOUR)))),
      }),
    });
  }
  const label = asDuration(total);
  const says = phrase('picture.hoursBar', { length: label });
  return { kind: 'bars', bars: [{ label, portions }], legend, says };
}

function recordAsHours(recorder: StepRecorder, duration: number): string {
  const [whole, minutes] = hoursAndMinutes(duration).map(String);
  if (minutes === '0') return whole;
  const part = recorder.calculate('ask.pay.minutesAsHours', minutes, 'divide', String(HOUR));
  return whole === '0' ? part : recorder.calculate('ask.pay.addHours', whole, 'add', part);
}

/** Gives the hours of all the shifts. Whole minutes are added first, then a payslip's decimals. */
function recordHours(recorder: StepRecorder, shifts: readonly Shift[]): string {
  shifts.forEach(({ times }, at) => {
    const steps = times ? recordSpan(times.start, times.span, times.rest).steps : [];
    const named = (rule: Phrase): Phrase =>
      shifts.length > 1 ? phrase('ask.pay.inShift', { number: at + 1, rule }) : rule;
    recorder.include(steps.map((step) => ({ ...step, rule: named(step.rule) })));
  });

  const lengths = shifts.map(({ minutes }) => minutes);
  const inMinutes = lengths.filter(Number.isInteger);
  const parts = lengths.filter((length) => !Number.isInteger(length)).map(decimalHours);
  if (inMinutes.length > 0) {
    const total = inMinutes.length > 1 ? recordDurationSum(recorder, inMinutes) : inMinutes[0];
    parts.unshift(recordAsHours(recorder, total));
  }
  return parts.reduce((sum, part) =>
    recorder.calculate('time.addDurations.hours', sum, 'add', part)
  );
}

function notesOn(shifts: readonly Shift[], length: PhraseValue): Phrase[] {
  if (shifts.length === 1 && !shifts[0].times) return [];
  const overnight = shifts.flatMap(({ times }, at) =>
    times && times.start + times.span > DAY
      ? phrase('ask.pay.overnight', { number: at + 1, count: shifts.length })
      : []
  );
  return [phrase('ask.pay.inAll', { length }), ...overnight];
}

const forShifts = defineQuestion({
  mode: 'pay',
  topic: 'everyday',
  group: 'money',
  fields: {
    shifts: listField('field.worked', SHIFT_FIELD, {
      addLabel: 'ask.pay.addShift',
      repeatLabel: 'ask.pay.sameShift',
      runningTotal: { amountOf: exactMinutes, shown: asDuration },
    }),
    hourlyRate: priceField('field.hourlyRate'),
  },
  solve({ shifts, hourlyRate }, { places, money }) {
    const total = shifts.map(exactMinutes).reduce(plus);
    if (Number(exactText(total)) > LONGEST_MINUTES)
      return { refusal: DURATION_TOO_LONG, field: 'shifts' };

    const rate = money(hourlyRate.value);
    const recorder = new StepRecorder();
    const hours = recordHours(recorder, shifts);
    const exact = recorder.calculate('ask.pay.timesRate', hours, 'multiply', rate);
    const toPay = roundMoney(recorder, exact, moneyPlaces(places));

    const values = {
      length: asDuration(total),
      rate,
      pay: toPay.shown,
    };
    return {
      result: exactText(parseRational(exact.exact)),
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.pay.asked', values),
        found: toPay.marked,
        headlines: [phrase('ask.pay.answer', values)],
        headlineNumber: toPay.shown,
        notes: [...notesOn(shifts, values.length), ...toPay.notes, phrase('ask.pay.note')],
        pictures: [hoursBar(total, rate)],
        value: { kind: 'money', number: toPay.toReuse },
      },
    };
  },
});

export const pay = withEarlierForm(
  forShifts,
  { durationMin: z.number(), hourlyRate: z.string() },
  ({ durationMin, ...rest }) => ({ ...rest, shifts: [durationMin] })
);
