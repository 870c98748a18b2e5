/** Times of day and lengths of time, as people type them. */
import {
  isWhole,
  LIMITS,
  parseRational,
  parseTypedNumber,
  plus,
  rational,
  tidyTyping,
  times,
} from '@/services/numbers';
import type { ParseResult, Refused } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

import { DAY, HOUR, timeText } from './clock';

export const LONGEST_MINUTES = LIMITS.hours * HOUR;

const refusing = <Mend>(key: KeyTaking<'most'>, mends: Mend[] = []): Refused<Mend> => ({
  ok: false,
  refusal: phrase(key, { most: { minutes: LONGEST_MINUTES } }),
  mends,
});

const TYPED_TIME =
  /^(\d{1,2}?) ?(?:[:.,;h]? ?(\d\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?|uhr|h|o['’]?clock)?$/;

export function parseTypedTime(typed: string): ParseResult<string> {
  const text = tidyTyping(typed.slice(0, LIMITS.sumLength)).toLowerCase();
  if (text === '') return refusing('time.empty');
  if (/^(12 )?(noon|midday|mittag)$/.test(text)) return { ok: true, value: '12:00' };
  if (/^(12 )?(midnight|mitternacht)$/.test(text)) return { ok: true, value: '00:00' };

  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text) ?? [];
  if (hourText === undefined) return refusing('time.unreadable');
  const typedHour = Number(hourText);
  const minute = Number(minuteText);
  const contradicts = half === 'a' ? typedHour > 12 : half === 'p' && typedHour === 0;
  const hour = half && typedHour <= 12 ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  const minutes = hour * HOUR + minute;
  if (contradicts || minute >= HOUR || minutes > DAY) return refusing('time.notOnClock');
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
  const [hours, minutes] = [typed.hours, typed.minutes].map((text) => tidyTyping(text));
  if (isBlankDuration(typed)) return refusing('time.noLength');

  const read = (hoursText: string, extra: number): ParseResult<number> => {
    const inHours = parseTypedNumber(
      hoursText.replace(/ ?(h|hrs?|hours?|std\.?)$/i, '') || '0',
      separator
    );
    const inMinutes = parseTypedNumber(
      minutes.replace(/ ?(m|mins?\.?|minutes?)$/i, '') || '0',
      separator
    );
    if (!inHours.ok || !inMinutes.ok) return refusing('time.unreadableLength');
    if (`${inHours.value}${inMinutes.value}`.includes('-')) return refusing('number.negative');
    const total = plus(
      times(parseRational(inHours.value), rational(BigInt(HOUR))),
      parseRational(inMinutes.value)
    );
    if (!isWhole(total)) return refusing('time.partMinutes');
    const value = Number(total.numerator) + extra;
    return value > LONGEST_MINUTES ? refusing('time.tooLong') : { ok: true, value };
  };

  const [, whole, mark, part] = /^(\d+)([:.,h])([0-5]\d)$/.exec(hours) ?? [];
  if (!mark) return read(hours, 0);
  const asClock = read(whole, Number(part));
  if (mark === ':' || mark === 'h' || part === '00' || !asClock.ok) return asClock;
  // 1.30 hours may mean an hour and a half, or 1.3 hours.
  const asDecimal = read(hours, 0);
  return refusing('time.ambiguousHours', [
    asClock.value,
    ...(asDecimal.ok ? [asDecimal.value] : []),
  ]);
}
