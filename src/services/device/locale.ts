/** What the device says about its user's language and clock. */
import { getCalendars, getLocales } from 'expo-localization';

import { CHOICES, type Language } from '@/types/settings';

export function deviceLanguage(): Language {
  const codes = getLocales().map((locale) => locale.languageCode as Language);
  return codes.find((code) => CHOICES.language.includes(code)) ?? 'en';
}

/** Browsers do not report the setting, so there it comes from the locale. */
export const deviceUses24Hours = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** The country, such as "NZ". */
export const deviceRegion = (): string | null => getLocales()[0].regionCode;
