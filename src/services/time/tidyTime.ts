/** What the parsers of times and of durations both do first. */
import { tidyTyping } from '@/services/numbers';

const ONE_TO_TWELVE = [
  'one|ein|eine|eins',
  'two|zwei',
  'three|drei',
  'four|vier',
  'five|fünf',
  'six|sechs',
  'seven|sieben',
  'eight|acht',
  'nine|neun',
  'ten|zehn',
  'eleven|elf',
  'twelve|zwölf',
].map((words) => words.split('|'));

function inFigures(word: string): string {
  const at = ONE_TO_TWELVE.findIndex((words) => words.includes(word));
  return at < 0 ? word : String(at + 1);
}

/** In lower case, with small numbers as figures. A price keeps a mark, so that it is not read. */
export const tidyTime = (typed: string): string =>
  tidyTyping(typed.replace(/[$€£¥₹]/g, '¤'))
    .normalize()
    .toLowerCase()
    .replace(/[a-zöü\d]+/g, inFigures);
