/** The three language files, behind i18next. */
import { createInstance } from 'i18next';

import type { MessageKey, Phrase, PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

import de from './de.json';
import en from './en.json';
import mi from './mi.json';

type English = typeof en;

declare module '@/types/phrase' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Catalogue extends English {}
}

const FILES: Readonly<Record<Language, () => English>> = {
  en: () => en,
  mi: () => mi,
  de: () => de,
};

const i18n = createInstance();
void i18n.init({ resources: {}, lng: 'en', fallbackLng: false, initAsync: false });

/** A message with its `{{placeholders}}` still in it. Values never pass through i18next. */
export function template(language: Language, key: MessageKey, count?: number): string {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', FILES[language]());
  }
  return i18n.t(key, { lng: language, count, skipInterpolation: true });
}

export type Run = string | { readonly name: string; readonly value: PhraseValue };

/** A phrase as its words and its values, in the language's own order. */
export function runsOf(language: Language, { key, values = {}, count }: Phrase): Run[] {
  return template(language, key, count)
    .split(/\{\{(\w+)\}\}/)
    .map((part, at) => (at % 2 === 0 ? part : { name: part, value: values[part] }))
    .filter((run) => run !== '');
}
