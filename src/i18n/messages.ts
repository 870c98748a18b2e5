/** Looks messages up in the three language files. */
import type { MessageKey, Phrase, PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';

import type de from './de.json';
import type en from './en.json';
import type mi from './mi.json';

interface MessageTree {
  readonly [name: string]: MessageTree | string;
}

/** Metro runs a default import at start-up. This way, a file waits until its language is used. */
const FILES: Readonly<Record<Language, () => typeof en>> = {
  en: (): typeof en => require('./en.json'),
  mi: (): typeof mi => require('./mi.json'),
  de: (): typeof de => require('./de.json'),
};

const loaded: Partial<Record<Language, MessageTree>> = {};

/** A message with its `{{placeholders}}` still in it. */
export function template(language: Language, key: MessageKey, count?: PhraseValue): string {
  let found: MessageTree | string = (loaded[language] ??= FILES[language]());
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
