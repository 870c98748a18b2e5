/** Text such as `9:45 - 8:30`, which belongs on the Time tab although a colon can also divide. */
import { type FormMode, type FormQuestion, shownSum } from '@/services/questions';
import {
  givenTimeText,
  HALF_DAY,
  likelyTime,
  minutesOf,
  parseDuration,
  parseTypedTime,
  totalMinutes,
} from '@/services/time';
import { phrase, type PhraseValue } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';
import type { Separator } from '@/types/settings';

export type TimeQuestion = Extract<FormQuestion, { mode: FormMode<'time'> }>;

const WITH_COLON = /(?<![\d.,:])(\d\d?):([0-5]\d)(?![.,]?\d)/g;
const TIME_OF_DAY = /\d[\d:.,]{0,7} ?(?:[ap]\.?m|uhr)(?![a-z])/i;
const DURATION = /\d[\d:.,]{0,7} ?(?:h|hrs?|hours?|std|stunden?|mins?|minute[sn]?)(?![a-z])/i;
const LINK = /\s?([-+\n]|\b(?:plus|minus|to|until|till|bis)\b)\s?/i;
const LAST_HOUR = 24;

/** The first part that looks like a time. `20:10` alone comes out even, so it is a division. */
export function timeIn(text: string): string | undefined {
  const pairs = [...text.matchAll(WITH_COLON)];
  const pair = pairs.find(([typed, hours, minutes]) => {
    const onClock = Number(hours) <= LAST_HOUR;
    const uneven = Number(hours) % Number(minutes) !== 0;
    return /\b0/.test(typed) || (pairs.length > 1 ? onClock || uneven : onClock && uneven);
  });
  return (TIME_OF_DAY.exec(text) ?? pair ?? DURATION.exec(text))?.[0];
}

/** A time with no am or pm is read as the Time tab reads it. `start` is given for an end. */
function timeOf(term: string, uses24Hours: boolean, start?: string): string | undefined {
  const parsed = parseTypedTime(term);
  if (!parsed.ok || DURATION.test(term)) return undefined;
  const after = start ? minutesOf(start) : undefined;
  return givenTimeText(likelyTime(parsed.value, { uses24Hours, after }));
}

function spanOf(from: string, to: string, uses24Hours: boolean): TimeQuestion[] {
  const start = timeOf(from, uses24Hours);
  const end = timeOf(to, uses24Hours, start);
  return start && end
    ? [{ mode: 'difference', start, end, nextDay: false, breakMin: undefined }]
    : [];
}

function durationOf(term: string, separator: Separator): number[] {
  if (TIME_OF_DAY.test(term) || !/[:a-z]/i.test(term)) return [];
  const parsed = parseDuration({ hours: term, minutes: '' }, separator);
  return parsed.ok ? [parsed.value] : [];
}

/** The Time questions that the text may be asking, the likeliest first. */
export function timeQuestionsIn(
  text: string,
  separator: Separator,
  shows24Hours: boolean
): TimeQuestion[] {
  const parts = text
    .trim()
    .replace(/^(?:from|von) |\s?=? ?\??$/gi, '')
    .split(LINK);
  const terms = parts.filter((_, at) => at % 2 === 0);
  const adds = parts.every((link, at) => at % 2 === 0 || /[+\n]|plus/i.test(link));
  const durations = terms.flatMap((term) => durationOf(term, separator));
  const questions: TimeQuestion[] = [];
  if (adds && terms.length > 1 && durations.length === terms.length)
    questions.push({ mode: 'addDurations', durationsMin: durations });

  const uses24Hours = shows24Hours && !/\d ?[ap]\.?m/i.test(text);
  const [first, second] = terms.length === 2 ? terms.map((term) => timeOf(term, uses24Hours)) : [];
  if (!first) return questions;
  const [durationMin] = durationOf(terms[1], separator);
  const subtracts = /-|minus/i.test(parts[1]);
  if (!adds && second) {
    // A dash takes the earlier time away in `9:45 - 8:30`, but means "to" in `22:00 - 6:00`.
    const back = subtracts && first > second ? spanOf(terms[1], terms[0], uses24Hours) : [];
    const onward = spanOf(terms[0], terms[1], uses24Hours);
    const overnight = minutesOf(first) - minutesOf(second) >= HALF_DAY;
    questions.push(...(overnight ? [...onward, ...back] : [...back, ...onward]));
  } else if (durationMin !== undefined && adds) {
    questions.push({ mode: 'elapsed', start: first, durationMin });
  } else if (durationMin !== undefined && subtracts) {
    questions.push({ mode: 'countBack', end: first, partsMin: [durationMin] });
  }
  return questions;
}

/** What the button for a mend shows. */
export function shownMend(mend: SumQuestion | TimeQuestion): PhraseValue {
  switch (mend.mode) {
    case 'sum':
      return shownSum(mend);
    case 'addDurations':
      return { list: mend.durationsMin.map((minutes) => ({ minutes })), joiner: '+' };
    case 'difference':
      return phrase('time.difference.asked', {
        from: { time: mend.start },
        to: { time: mend.end },
      });
  }
  const time = mend.mode === 'elapsed' ? mend.start : mend.end;
  return phrase(`time.${mend.mode}.asked`, {
    time: { time },
    length: { minutes: 'partsMin' in mend ? totalMinutes(mend.partsMin) : mend.durationMin },
  });
}
