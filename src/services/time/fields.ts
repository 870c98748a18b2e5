/** Checks the fields of a time question, and records its steps. */
import { refuse, type Worksheet } from '@/services/numbers';
import type { MessageKey, Phrase } from '@/types/phrase';

import { minutesOf, timeText } from './clock';
import type { Leg } from './journey';
import { LONGEST_MINUTES, readTime } from './reading';

export function timeIn(field: string, time: string): number {
  const reading = readTime(time);
  return reading.ok ? minutesOf(reading.value) : refuse({ ...reading.refusal, field });
}

export function requireDuration(field: string, minutes: number): number {
  if (minutes < 0) refuse({ key: 'number.negative', field });
  if (minutes > LONGEST_MINUTES) {
    refuse({ key: 'time.tooLong', values: { most: { minutes: LONGEST_MINUTES } }, field });
  }
  return Number.isInteger(minutes) ? minutes : refuse({ key: 'time.partMinutes', field });
}

export function noteLeg(sheet: Worksheet, rule: MessageKey, leg: Leg, line: Phrase): void {
  sheet.note(rule, timeText(leg.from), timeText(leg.to), {
    pictogram: 'clock',
    operands: [String(leg.minutes)],
    line,
  });
}
