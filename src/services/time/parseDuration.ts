/** Durations, as people type them into a box for hours and a box for minutes. */
import {
  catchRefusal,
  dividedBy,
  exactText,
  isWhole,
  LIMITS,
  parseRational,
  parseTypedNumber,
  placesOf,
  plus,
  type Rational,
  rational,
  refuse,
  refused,
  rounded,
  times,
} from '@/services/numbers';
import type { ParseResult } from '@/types/outcome';
import { type KeyOrPhrase, phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

import { HOUR } from './clock';
import { tidyTime } from './tidyTime';

export const LONGEST_MINUTES = LIMITS.hours * HOUR;
export const DURATION_TOO_LONG = phrase('time.tooLong', { most: { minutes: LONGEST_MINUTES } });

const ONE_HOUR = rational(BigInt(HOUR));
/** Few enough digits that such hours, saved as a number of minutes, come back exactly. */
const HOUR_PLACES = 6;

/** A payslip's hours in plain form, from their minutes: 439.8 gives `7.33`. */
export const decimalHours = (minutes: number): string =>
  String(Number((minutes / HOUR).toFixed(HOUR_PLACES)));

export const isDecimalHours = (minutes: number): boolean =>
  Number.isFinite(minutes) &&
  exactText(times(parseRational(decimalHours(minutes)), ONE_HOUR)) === String(minutes);

export interface DurationInput {
  readonly hours: string;
  readonly minutes: string;
  /** Text for the hours that the user has said is a decimal, so that they are not asked again. */
  readonly knownDecimal?: string;
}

export const isBlankDuration = ({ hours, minutes }: DurationInput): boolean =>
  [hours, minutes].every((text) => text.length <= LIMITS.sumLength && tidyTime(text) === '');

const IN_WORDS: readonly (readonly [words: RegExp, figures: string])[] = [
  [/^(half an hour|(a )?half[ -]hour|(1 )?halbe stunde)$/, '30 min'],
  [/^((a )?quarter (of an )?hour|(1 )?viertelstunde)$/, '15 min'],
  [/^(3[ -]quarters of an hour|(1 )?dreiviertelstunde)$/, '45 min'],
  [/^(anderthalb|eineinhalb) stunden?$/, '90 min'],
  [/^an hour/, '1 hour'],
  [/^(\d+) (and a half hours?|hours? and a half)$/, '$1 h 30'],
];

const NUMBER = '[.,]?\\d(?:[\\d.,/⁄ ]*[\\d.,])?';
const HOURS = '(?:hours?|hrs?|h[aā]ora|h|stunden?|stdn?)\\.?';
const MINUTES = '(?:minute[ns]?|mins?|meneti|m)\\.?';
const WITH_COLON = new RegExp(`^(\\d*) ?: ?([0-5]\\d)(?::00)? ?(${HOURS})?$`);
const WITH_UNITS = new RegExp(
  `^\\+?(?:(${NUMBER}) ?${HOURS}(?:,? (?:and |und |[&+] )?)?)?(?:(${NUMBER}) ?(${MINUTES})?)?$`
);

/** Each number of minutes that some text may mean. With a doubt, the user is asked. */
interface Readings {
  readonly minutes: readonly Rational[];
  readonly doubt?: KeyOrPhrase;
}

const together = (first: Readings, second: Readings): Readings => ({
  minutes: first.minutes.flatMap((a) => second.minutes.map((b) => plus(a, b))),
  doubt: first.doubt ?? second.doubt,
});

const asOnClock = (hours: string, minutes: string): Rational =>
  rational(BigInt(hours) * BigInt(HOUR) + BigInt(minutes));

function readNumber(text: string, unit: 'hours' | 'minutes', separator: Separator): Readings {
  const parsed = parseTypedNumber(text, separator);
  if (!parsed.ok && parsed.mends.length === 0) refuse(parsed.refusal);
  const values = (parsed.ok ? [parsed.value] : parsed.mends).map(parseRational);
  const minutes =
    unit === 'hours' ? values.map((hours) => times(hours, ONE_HOUR)) : values.filter(isWhole);
  if (minutes.length === 0) refuse('time.partMinutes');
  return { minutes, doubt: parsed.ok ? undefined : parsed.refusal };
}

/** 1.30 hours may mean an hour and a half, or 1.3 hours. */
function readHours(text: string, separator: Separator): Readings {
  const [, whole, part] = /^(\d*) ?[.,] ?([0-5]\d)$/.exec(text) ?? [];
  if (!part || part === '00') return readNumber(text, 'hours', separator);
  const { minutes } = readNumber(`${whole}.${part}`, 'hours', 'point');
  return { minutes: [asOnClock(whole, part), ...minutes], doubt: 'time.ambiguousHours' };
}

/** A unit that is typed counts, whichever box it is in. */
function readBox(input: DurationInput, box: 'hours' | 'minutes', separator: Separator): Readings {
  if (input[box].length > LIMITS.sumLength) refuse('form.tooLong');
  if (input[box] === input.knownDecimal) return readNumber(input[box], box, separator);
  const text = IN_WORDS.reduce(
    (words, [pattern, figures]) => words.replace(pattern, figures),
    tidyTime(input[box])
  );
  if (/^- ?[\d.,]/.test(text)) refuse('number.negative');

  const [, whole, part, hourUnit] = WITH_COLON.exec(text) ?? [];
  if (part) {
    const maybeSeconds = box === 'minutes' && whole !== '' && !hourUnit;
    const doubt = maybeSeconds ? phrase('time.maybeSeconds') : undefined;
    return { minutes: [asOnClock(whole, part)], doubt };
  }
  const [, hours, last = '0', minuteUnit] =
    WITH_UNITS.exec(text) ?? refuse('time.unreadableLength');
  if (box === 'hours' && !hours && !minuteUnit) return readHours(last, separator);
  return together(readHours(hours ?? '0', separator), readNumber(last, 'minutes', separator));
}

/**
 * In minutes. An empty box counts as 0, as long as the other one is filled. Hours that fall
 * between two minutes are kept exactly if `takesDecimals`; otherwise the nearer minute is offered.
 */
export function parseDuration(
  input: DurationInput,
  separator: Separator,
  takesDecimals: boolean = false
): ParseResult<number> {
  if (isBlankDuration(input)) return refused('time.noLength');
  const readings = catchRefusal(() =>
    together(readBox(input, 'hours', separator), readBox(input, 'minutes', separator))
  );
  if ('refusal' in readings) return refused(readings.refusal);

  const isUsable = (minutes: Rational): boolean =>
    isWhole(minutes) || (takesDecimals && placesOf(dividedBy(minutes, ONE_HOUR)) <= HOUR_PLACES);
  const offers = readings.minutes
    .map((minutes) => Number(exactText(isUsable(minutes) ? minutes : rounded(minutes, 0))))
    .filter((minutes) => minutes <= LONGEST_MINUTES);
  if (offers.length === 0) return refused(DURATION_TOO_LONG);
  if (readings.doubt) return refused(readings.doubt, offers);
  if (!isUsable(readings.minutes[0])) return refused('time.nearerMinute', offers);
  return { ok: true, value: offers[0] };
}
