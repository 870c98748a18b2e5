/** In a sentence, a rounded number has the word "about" in place of its ≈. */
import { isPlainNumber, parseNumeral, writeNumeral } from '@/services/numbers';
import { LANGUAGES } from '@/services/words';
import { isMoney } from '@/types/money';
import type { PhraseValue } from '@/types/phrase';
import type { Language } from '@/types/settings';
import { isMeasure } from '@/types/units';

import type { Run } from './messages';

/** The value without its ≈, if it is one rounded number or amount. */
function unmarked(value: PhraseValue): PhraseValue | undefined {
  if (isMeasure(value)) {
    const measure = unmarked(value.measure);
    return typeof measure === 'string' ? { ...value, measure } : undefined;
  }
  const text = isMoney(value) ? value.money : value;
  if (typeof text !== 'string' || !parseNumeral(text).approximate || !isPlainNumber(text))
    return undefined;
  const { plain } = writeNumeral({ ...parseNumeral(text), approximate: false });
  return isMoney(value) ? { ...value, money: plain } : plain;
}

export function withAbout(runs: readonly Run[], language: Language): Run[] {
  const { about } = LANGUAGES[language];
  const worded: Run[] = [];
  for (const run of runs) {
    const value = typeof run === 'object' && unmarked(run.value);
    if (typeof run === 'string' || !value) {
      worded.push(run);
      continue;
    }
    const before = typeof worded.at(-1) === 'string' ? String(worded.pop()) : '';
    const opens = run === runs[0] || /[.?]\s$/.test(before);
    const word = opens ? about[0].toUpperCase() + about.slice(1) : about;
    worded.push(`${before}${word} `, { ...run, value });
  }
  return worded;
}
