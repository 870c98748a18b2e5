/** Pay for hours and minutes worked. */
import {
  equalPortions,
  exactText,
  markedMoney,
  moneyText,
  parseRational,
  requireAmount,
  roundMoney,
  StepRecorder,
} from '@/services/numbers';
import { HOUR, hoursAndMinutes, requireDuration } from '@/services/time';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { LegendRow, Picture } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';

function hoursBar(length: number, rate: string): Picture {
  const [hours, minutes] = hoursAndMinutes(length);
  const wholeShare = length === 0 ? 0 : (hours * HOUR) / length;
  const portions = equalPortions(BigInt(hours), BigInt(hours), 'first').map((hour) => ({
    ...hour,
    share: hour.share * wholeShare,
  }));
  const legend: LegendRow[] = [{ fill: 'first', title: phrase('ask.pay.eachHour', { rate }) }];
  if (minutes > 0) {
    portions.push({ share: 1 - wholeShare, fill: 'second' });
    legend.push({
      fill: 'second',
      title: phrase('ask.pay.partHour', { length: { minutes } }),
    });
  }
  const label = { minutes: length };
  const says = phrase('picture.hoursBar', { length: label });
  return { kind: 'bars', bars: [{ label, portions }], legend, says };
}

export function workOutPay(question: QuestionOfMode<'pay'>, fixed: number | null): Explained {
  const length = requireDuration('durationMin', question.durationMin);
  const rate = moneyText(requireAmount('hourlyRate', question.hourlyRate));
  const [whole, minutes] = hoursAndMinutes(length).map(String);

  const recorder = new StepRecorder();
  let hours = whole;
  if (minutes !== '0') {
    hours = recorder.calculate('ask.pay.minutesAsHours', minutes, 'divide', String(HOUR));
    if (whole !== '0') hours = recorder.calculate('ask.pay.addHours', whole, 'add', hours);
  }
  const exact = recorder.calculate('ask.pay.timesRate', hours, 'multiply', rate);
  const reusableValue = roundMoney(recorder, exact, fixed);

  const values = {
    length: { minutes: length },
    rate,
    pay: markedMoney(reusableValue, parseRational(exact), fixed),
  };
  return {
    ok: true,
    kind: 'everyday',
    result: exactText(parseRational(exact)),
    steps: recorder.steps,
    summary: {
      asked: phrase('ask.pay.asked', values),
      found: values.pay,
      headlines: [phrase('ask.pay.answer', values)],
      notes: [phrase('ask.pay.note')],
      pictures: [hoursBar(length, rate)],
      reusableValue,
    },
  };
}
