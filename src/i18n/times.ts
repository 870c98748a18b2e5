/** Times of day and durations, as phrases in figures or in words. */
import {
  DAY,
  dayPartPhrase,
  decimalHours,
  dialHour,
  dialText,
  halfPhrase,
  hoursAndMinutes,
  minutesOf,
  spokenTime,
} from '@/services/time';
import { LANGUAGES } from '@/services/words';
import { phrase, type Phrase, type PhraseValue, type TimeValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

function timeInFigures(time: string, uses24Hours: boolean): PhraseValue {
  if (uses24Hours) return { text: time };
  if (minutesOf(time) === DAY) return dayPartPhrase(DAY);
  const half = halfPhrase(minutesOf(time));
  return phrase('time.withHalf', { time: { text: dialText(minutesOf(time)) }, half });
}

export function timePhrase(
  { time, style }: TimeValue,
  language: Language,
  uses24Hours: boolean,
  inWords: boolean
): PhraseValue {
  const minutes = minutesOf(time);
  const [hour, minute] = hoursAndMinutes(minutes);
  if (style === 'spoken') return { text: spokenTime(minutes, language) };
  if (style === 'spokenWithDayPart') return dayPartPhrase(minutes, spokenTime(minutes, language));
  const { clock, saysAmPm } = LANGUAGES[language];
  if (inWords && style === 'h24') return { text: clock(hour, minute) };
  if (inWords) return dayPartPhrase(minutes, clock(dialHour(hour), minute));
  if (style === 'short' && !uses24Hours && !saysAmPm) return { text: dialText(minutes) };
  return timeInFigures(time, style === 'h24' || (uses24Hours && style !== 'h12'));
}

/** With a language the numbers and units are words; without one, figures and short units. */
export function durationPhrase(length: number, inWords?: Language): Phrase {
  const style = inWords ? 'long' : 'short';
  if (!Number.isInteger(length))
    return phrase(`time.${style}.hours`, { number: decimalHours(length), count: 2 });
  const unit = (name: 'hours' | 'minutes', count: number): Phrase =>
    phrase(`time.${style}.${name}`, {
      number: inWords ? { text: LANGUAGES[inWords].counting(count) } : count,
      count,
    });
  const [hours, minutes] = hoursAndMinutes(length);
  if (hours === 0) return unit('minutes', minutes);
  if (minutes === 0) return unit('hours', hours);
  return phrase(`time.${style}.both`, {
    hours: unit('hours', hours),
    minutes: unit('minutes', minutes),
  });
}
