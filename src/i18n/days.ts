/** Dates as headings. The names come from the language files, as not every device has them in Māori. */
import type { Translator } from './translator';

export function dayName(day: Date, today: Date, { t }: Translator): string {
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (day.toDateString() === today.toDateString()) return t('history.today');
  if (day.toDateString() === yesterday.toDateString()) return t('history.yesterday');
  const date = t('history.date', {
    weekday: { text: t('history.weekdays').split('/')[day.getDay()] },
    day: day.getDate(),
    month: { text: t('history.months').split('/')[day.getMonth()] },
  });
  return day.getFullYear() === today.getFullYear() ? date : `${date} ${day.getFullYear()}`;
}
