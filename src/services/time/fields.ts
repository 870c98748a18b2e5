/** Checks the fields of a time question, and records its steps. */
import { refuse, type StepRecorder } from '@/services/numbers';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';

import { minutesOf, timeText } from './clock';
import { LONGEST_MINUTES, parseTypedTime } from './parseTypedTime';
import type { TimeJump } from '@/services/questions/time/timeJumps';

export function requireTime(field: string, time: string): number {
  const parsed = parseTypedTime(time);
  return parsed.ok ? minutesOf(parsed.value) : refuse(parsed.refusal, { field });
}

export function requireDuration(field: string, minutes: number): number {
  if (minutes < 0) refuse(phrase('number.negative'), { field });
  if (minutes > LONGEST_MINUTES) {
    refuse(phrase('time.tooLong', { most: { minutes: LONGEST_MINUTES } }), { field });
  }
  return Number.isInteger(minutes) ? minutes : refuse(phrase('time.partMinutes'), { field });
}

export function recordJump(
  recorder: StepRecorder,
  rule: KeyTaking,
  jump: TimeJump,
  line: Phrase
): void {
  recorder.record(rule, timeText(jump.from), timeText(jump.to), {
    pictogram: 'clock',
    operands: [String(jump.minutes)],
    line,
  });
}
