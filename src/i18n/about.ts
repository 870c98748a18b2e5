/** In a sentence, a rounded number has the word "about" in place of its ≈. */
import { isPlainNumber, parseNumeral, writeNumeral } from '@/services/numbers';
import { LANGUAGES } from '@/services/words';
import type { Language } from '@/types/settings';

import type { Run } from './messages';

const isRounded = (run: Run): run is { name: string; value: string } =>
  typeof run === 'object' &&
  typeof run.value === 'string' &&
  parseNumeral(run.value).approximate &&
  isPlainNumber(run.value);

export function withAbout(runs: readonly Run[], language: Language): Run[] {
  const { about } = LANGUAGES[language];
  const worded: Run[] = [];
  for (const run of runs) {
    if (!isRounded(run)) {
      worded.push(run);
      continue;
    }
    const before = typeof worded.at(-1) === 'string' ? String(worded.pop()) : '';
    const opens = run === runs[0] || /[.?]\s$/.test(before);
    const word = opens ? about[0].toUpperCase() + about.slice(1) : about;
    const value = writeNumeral({ ...parseNumeral(run.value), approximate: false }).plain;
    worded.push(`${before}${word} `, { ...run, value });
  }
  return worded;
}
