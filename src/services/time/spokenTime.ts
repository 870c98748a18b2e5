/** Times as people say them, and the way back from those words. */
import { LANGUAGES, unhyphenated } from '@/services/words';
import { CHOICES, type Language } from '@/types/settings';

import { dialHour, dialText, HALF_DAY, hoursAndMinutes } from './clock';
import { tidyTime } from './tidyTime';

export function spokenTime(minutes: number, language: Language): string {
  const [hour, minute] = hoursAndMinutes(minutes);
  return LANGUAGES[language].spokenClock(dialHour(hour), minute, dialHour(hour + 1));
}

/** People leave out hyphens and macrons. */
const loosely = (words: string): string =>
  unhyphenated(words)
    .normalize('NFD')
    .replace(/\u0304/g, '')
    .replace(/(?<=[a-z])-/g, ' ');

const everySpokenTime = (): [words: string, figures: string][] =>
  CHOICES.language.flatMap((language) =>
    Array.from({ length: HALF_DAY }, (_, minutes): [string, string] => [
      loosely(tidyTime(unhyphenated(spokenTime(minutes, language)))),
      dialText(minutes),
    ])
  );

let figuresByWords: ReadonlyMap<string, string> | undefined;

/** "3:25" for tidied words that `spokenTime` gives in any language. */
export function figuresFor(words: string): string | undefined {
  if (!/ (past|to|nach|vor|karaka)\b/.test(words)) return undefined;
  figuresByWords ??= new Map(everySpokenTime());
  return figuresByWords.get(loosely(words));
}
