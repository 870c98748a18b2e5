/** Times of day, as people type them and as the app writes them in each language. */
import { LIMITS, refused } from '@/services/numbers';
import type { ParseResult, Refused } from '@/types/outcome';

import { DAY, HALF_DAY, HOUR, twoDigits, wrapped } from './clock';
import { figuresFor } from './spokenTime';
import { tidyTime } from './tidyTime';

export interface TypedTime {
  /** As a 24-hour clock reads the text. */
  readonly minutes: number;
  /** As in `3:30 pm`, `15:30`, `03:30`, `3:30` and `half past 3`. */
  readonly notation: 'withHalf' | '24-hour' | 'leadingZero' | 'bare' | 'spoken';
}

/** Words that end a time, and the hours that they cover. Hours past 24 are after midnight. */
interface PartOfDay {
  readonly ending: RegExp;
  readonly from: number;
  readonly until: number;
}

const partOfDay = (words: string, from: number, until: number): PartOfDay => ({
  ending: new RegExp(`(?: |(?<=\\d))(?:in the |at |i te )?(?:${words})\\.?$`),
  from,
  until,
});

const PARTS_OF_DAY = [
  partOfDay('a(?:\\.? ?m)?|morning|morgens|früh|ata', 0, 12),
  partOfDay('vorm|vormittags', 1, 13),
  partOfDay('noon|midday|mittags?', 11, 15),
  partOfDay('p(?:\\.? ?m)?|afternoon|nachm|nachmittags|ahiahi', 12, 24),
  partOfDay('evening|abends|ahiahi p[oō]', 15, 25),
  partOfDay('night|tonight|nachts|p[oō]', 18, 30),
];

const NOON = /^(noon|midday|mittags?|poupoutanga o te r[aā])$/;
const MIDNIGHT = /^(12([:.]00)? ?)?(midnight|mitternacht|waenganui p[oō])$/;
const FIGURES =
  /^(\d{1,2}?) ?(?:(?:[:.,;h]|uhr)? ?(\d\d)(?::00)?|uhr (\d))? ?(?:uhr|h|hrs?\.?|hours|(o['’]? ?clock))?$/;

/** "9 to 5" is no time of day, and "half 4" is an hour later than "halb 4", so neither is read. */
const BESIDE_THE_HOUR: readonly (readonly [words: RegExp, minutes: (count: number) => number])[] = [
  [/^half past$/, () => 30],
  [/^halb$/, () => -30],
  [/^(?:(?:a )?quarter (?:past|after)|viertel nach)$/, () => 15],
  [/^(?:(?:a )?quarter to|viertel vor|dreiviertel)$/, () => -15],
  [/^([12]?\d) (?:min\w* )?(?:past|after|nach)$/, (count) => count],
  [/^([12]?\d) (?:min\w* to|(?:min\w* )?vor)$/, (count) => -count],
];

/** "quarter to 4" as "3:45". */
function spokenInFigures(text: string): string | undefined {
  const [, front = '', hour] = /^(.+) ([1-9]|1[0-2])(?: uhr)?$/.exec(text) ?? [];
  for (const [words, minutesFrom] of BESIDE_THE_HOUR) {
    const found = words.exec(front);
    if (!found) continue;
    const minutes = minutesFrom(Number(found[1]));
    return `${minutes < 0 ? Number(hour) - 1 || 12 : hour}:${twoDigits(wrapped(minutes, HOUR))}`;
  }
  return figuresFor(text);
}

type Parsed = ParseResult<TypedTime, Refused<never>>;

const read = (minutes: number, notation: TypedTime['notation']): Parsed => ({
  ok: true,
  value: { minutes, notation },
});

function inPartOfDay(hour: number, minute: number, { from, until }: PartOfDay): Parsed {
  const meant = from + wrapped(hour - from, 12);
  const onDial = hour >= 1 && hour <= 12;
  if (meant >= until || (!onDial && meant % 24 !== hour % 24)) return refused('time.wrongHalf');
  return read((onDial ? meant % 24 : hour) * HOUR + minute, 'withHalf');
}

export function parseTypedTime(typed: string): Parsed {
  if (typed.length > LIMITS.sumLength) return refused('form.tooLong');
  const text = tidyTime(typed).replace(/^(at|um) /, '');
  if (text === '') return refused('time.empty');
  if (NOON.test(text)) return read(HALF_DAY, 'withHalf');
  if (MIDNIGHT.test(text)) return read(DAY, 'withHalf');

  const part = PARTS_OF_DAY.find(({ ending }) => ending.test(text));
  const front = part ? text.replace(part.ending, '') : text;
  const spoken = spokenInFigures(front);
  const [, hourText, twoFigures, oneFigure, oClock] = FIGURES.exec(spoken ?? front) ?? [];
  if (hourText === undefined) return refused('time.unreadable');

  const [hour, minute] = [hourText, twoFigures ?? oneFigure ?? 0].map(Number);
  const minutes = hour * HOUR + minute;
  if (minute >= HOUR || minutes > DAY) return refused('time.notOnClock');
  if (part) return inPartOfDay(hour, minute, part);
  if (hour === 0 || hour > 12) return read(minutes, '24-hour');
  if (spoken || oClock) return read(minutes, 'spoken');
  return read(minutes, hourText.startsWith('0') ? 'leadingZero' : 'bare');
}
