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
} from '@/services/time';
import { LANGUAGES } from '@/services/words';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

export function timeInFigures(time: string, uses24Hours: boolean): PhraseValue {
  if (uses24Hours) return { text: time };
  if (minutesOf(time) === DAY) return dayPartPhrase(DAY);
  const half = halfPhrase(minutesOf(time));
  return phrase('time.withHalf', { time: { text: dialText(minutesOf(time)) }, half });
}

export function timeInWords(time: string, language: Language): Phrase {
  const [hour, minute] = hoursAndMinutes(minutesOf(time));
  return dayPartPhrase(minutesOf(time), LANGUAGES[language].clock(dialHour(hour), minute));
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
