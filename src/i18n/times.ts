/** Times of day and lengths of time, as phrases in figures or in words. */
import { dayPartOf, dialHour, hoursAndMinutes, minutesOf, twoDigits } from '@/services/time';
import { LANGUAGES } from '@/services/words';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

export function timeInFigures(time: string, uses24Hours: boolean): PhraseValue {
  if (uses24Hours) return { text: time };
  const [hour, minute] = hoursAndMinutes(minutesOf(time));
  const half = phrase(hour < 12 ? 'time.am' : 'time.pm');
  return phrase('time.withHalf', {
    time: { text: `${dialHour(hour)}:${twoDigits(minute)}` },
    half,
  });
}

export function timeInWords(time: string, language: Language): Phrase {
  const [hour, minute] = hoursAndMinutes(minutesOf(time));
  const text = LANGUAGES[language].clock(dialHour(hour), minute);
  return phrase(`time.dayPart.${dayPartOf(minutesOf(time))}`, { time: { text } });
}

/** With a language the numbers and units are words; without one, figures and short units. */
export function durationPhrase(length: number, inWords?: Language): Phrase {
  const style = inWords ? 'long' : 'short';
  const unit = (name: 'hours' | 'minutes', count: number): Phrase =>
    phrase(`time.${style}.${name}`, {
      number: inWords ? { text: LANGUAGES[inWords].counting(count) } : String(count),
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
