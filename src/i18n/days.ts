/** Dates in figures or in words. The names come from the language files, as devices lack Māori ones. */
import { dayOf, daysFrom, monthOf, weekdayOf, yearOf } from '@/services/dates';
import { LANGUAGES } from '@/services/words';
import { type DateValue, type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

import { template } from './messages';

const NEAR_DAYS = ['date.yesterday', 'date.today', 'date.tomorrow'] as const;

export function datePhrase(
  value: DateValue,
  { language, today }: { readonly language: Language; readonly today: string },
  inWords: boolean
): PhraseValue {
  if ('ifToday' in value) return value.date === today ? value.ifToday : value.otherwise;
  const { date, style, withYear = yearOf(date) !== yearOf(today) } = value;
  const near = style === 'relative' && NEAR_DAYS[daysFrom(today, date) + 1];
  if (near) return phrase(near);

  const nameIn = (list: KeyTaking, number: number): PhraseValue => ({
    text: template(language, list).split('/')[number - 1],
  });
  // As text, so that a year gets no gap between its digits.
  const numberAs = (part: 'dayOfMonth' | 'year', number: number): PhraseValue => ({
    text: inWords ? LANGUAGES[language][part](number) : String(number),
  });
  const month = nameIn('date.months', monthOf(date));
  const named =
    style === 'month'
      ? month
      : phrase(inWords ? 'date.said' : 'date.written', {
          weekday: nameIn('date.weekdays', weekdayOf(date)),
          day: numberAs('dayOfMonth', dayOf(date)),
          month,
        });
  if (!withYear) return named;
  const year = numberAs('year', yearOf(date));
  return phrase(inWords ? 'date.saidWithYear' : 'date.writtenWithYear', { date: named, year });
}
