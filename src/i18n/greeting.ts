import { type Language, LONGEST_TEXT, type Settings } from '@/types/settings';

import { template } from './messages';

/** A greeting that still starts with the usual hello gets the new language's hello. */
export function translateGreeting({ greeting, language }: Settings, into: Language): string {
  const [hello, newHello] = [language, into].map(
    (code) => `${template(code, 'calculator.hello')},`
  );
  const translated = newHello + greeting.slice(hello.length);
  return greeting.startsWith(hello) && translated.length <= LONGEST_TEXT.greeting
    ? translated
    : greeting;
}
