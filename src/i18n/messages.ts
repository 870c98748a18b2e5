/** Looks messages up in the three language files. */
import type { MessageKey, Phrase, PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

import de from './de.json';
import en from './en.json';
import mi from './mi.json';

interface MessageTree {
  readonly [name: string]: MessageTree | string;
}

/** Functions, so that a file is not loaded until its language is used. */
const FILES: Readonly<Record<Language, () => typeof en>> = {
  en: () => en,
  mi: () => mi,
  de: () => de,
};

/** A message with its `{{placeholders}}` still in it. */
export function template(language: Language, key: MessageKey, count?: PhraseValue): string {
  let found: MessageTree | string = FILES[language]();
  for (const name of key.split('.')) {
    if (typeof found !== 'string')
      found = found[name] ?? found[`${name}_${count === 1 ? 'one' : 'other'}`];
  }
  return String(found);
}

export type Run = string | { readonly name: string; readonly value: PhraseValue };

/** A phrase as its words and its values, in the language's own order. */
export function runsOf(language: Language, { key, values = {} }: Phrase): Run[] {
  return template(language, key, values.count)
    .split(/\{\{(\w+)\}\}/)
    .map((part, at) => (at % 2 === 0 ? part : { name: part, value: values[part] }))
    .filter((run) => run !== '');
}
