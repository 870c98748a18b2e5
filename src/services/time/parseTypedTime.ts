/** Times of day and durations, as people type them. */
import {
  isWhole,
  LIMITS,
  parseRational,
  parseTypedNumber,
  plus,
  rational,
  refused,
  tidyTyping,
  times,
} from '@/services/numbers';
import type { ParseResult, Refused } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

import { DAY, HOUR, timeText } from './clock';

export const LONGEST_MINUTES = LIMITS.hours * HOUR;
export const DURATION_TOO_LONG = phrase('time.tooLong', { most: { minutes: LONGEST_MINUTES } });

const TYPED_TIME =
  /^(\d{1,2}?) ?(?:[:.,;h]? ?(\d\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h|o['’]?clock)?$/;

export function parseTypedTime(typed: string): ParseResult<string, Refused<never>> {
  const text = tidyTyping(typed.slice(0, LIMITS.sumLength)).toLowerCase();
  if (text === '') return refused('time.empty');
  if (/^(12 )?(noon|midday|mittag)$/.test(text)) return { ok: true, value: '12:00' };
  if (/^(12 )?(midnight|mitternacht)$/.test(text)) return { ok: true, value: '00:00' };

  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text) ?? [];
  if (hourText === undefined) return refused('time.unreadable');
  const typedHour = Number(hourText);
  const minute = Number(minuteText);
  const contradicts = half === 'a' ? typedHour > 12 : half === 'p' && typedHour === 0;
  const hour = half && typedHour <= 12 ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  const minutes = hour * HOUR + minute;
  if (contradicts || minute >= HOUR || minutes > DAY) return refused('time.notOnClock');
  return { ok: true, value: timeText(minutes) };
}

export interface DurationInput {
  readonly hours: string;
  readonly minutes: string;
}

export const isBlankDuration = ({ hours, minutes }: DurationInput): boolean =>
  tidyTyping(hours + minutes) === '';

/** An empty box counts as 0, as long as the other one is filled. */
export function parseDuration(typed: DurationInput, separator: Separator): ParseResult<number> {
  const [hours, minutes] = [typed.hours, typed.minutes].map(tidyTyping);
  if (isBlankDuration(typed)) return refused('time.noLength');

  const parseBox = (text: string, unit: RegExp): ParseResult<string> =>
    parseTypedNumber(text.replace(unit, '') || '0', separator);
  const inMinutes = parseBox(minutes, / ?(m|mins?\.?|minutes?)$/i);
  const withHours = (hoursText: string, extra: number): ParseResult<number> => {
    const inHours = parseBox(hoursText, / ?(h|hrs?|hours?|std\.?)$/i);
    if (!inHours.ok || !inMinutes.ok) return refused('time.unreadableLength');
    if (`${inHours.value}${inMinutes.value}`.includes('-')) return refused('number.negative');
    const fromHours = times(parseRational(inHours.value), rational(BigInt(HOUR)));
    const total = plus(fromHours, parseRational(inMinutes.value));
    if (!isWhole(total)) return refused('time.partMinutes');
    const value = Number(total.numerator) + extra;
    return value > LONGEST_MINUTES ? refused(DURATION_TOO_LONG) : { ok: true, value };
  };

  const [, whole, mark, part] = /^(\d+)([:.,h])([0-5]\d)$/.exec(hours) ?? [];
  if (!mark) return withHours(hours, 0);
  const asClock = withHours(whole, Number(part));
  if (mark === ':' || mark === 'h' || part === '00' || !asClock.ok) return asClock;
  // 1.30 hours may mean an hour and a half, or 1.3 hours.
  const readings = [asClock, withHours(hours, 0)].flatMap((way) => (way.ok ? way.value : []));
  return refused('time.ambiguousHours', readings);
}
