/** A second reckoning of dates: every day is listed by the rhyme and the leap rule, with no Date. */
import * as fc from 'fast-check';

const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
const daysIn = (year, month) =>
  month === 2 ? 28 + Number(isLeap(year)) : [4, 6, 9, 11].includes(month) ? 30 : 31;
const dateText = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join('-');

export const ALL_DAYS = [];
const firstOfMonth = {};
for (let year = 1900; year < 2200; year++)
  for (let month = 1; month <= 12; month++) {
    const start = dateText(year, month);
    firstOfMonth[start] = ALL_DAYS.length;
    for (let day = 1, last = daysIn(year, month); day <= last; day++)
      ALL_DAYS.push(`${start}-${day < 10 ? '0' : ''}${day}`);
  }

/** 1 January 1900, a Monday, is 0. */
export const dayNumber = (date) => firstOfMonth[date.slice(0, 7)] + Number(date.slice(8)) - 1;

/** Undefined outside 1900 to 2199. */
export function reckonedAfter(date, count, unit) {
  if (unit === 'day' || unit === 'week')
    return ALL_DAYS[dayNumber(date) + count * (unit === 'week' ? 7 : 1)];
  const [year, month, day] = date.split('-').map(Number);
  const months = year * 12 + month - 1 + count * (unit === 'year' ? 12 : 1);
  const landed: [number, number] = [Math.floor(months / 12), (months % 12) + 1];
  return ALL_DAYS[dayNumber(dateText(...landed, Math.min(day, daysIn(...landed))))];
}

const datesIn = (years, months = fc.integer({ min: 1, max: 12 })) =>
  fc
    .tuple(years, months, fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(1, 28, 29, 31)))
    .map(([year, month, day]) => dateText(year, month, Math.min(day, daysIn(year, month))));

/** Many are month ends, and many lie close together around a leap day. */
export const dates = fc.oneof(
  datesIn(fc.integer({ min: 1900, max: 2199 })),
  datesIn(fc.constantFrom(1900, 2000, 2027, 2028, 2100, 2199)),
  { arbitrary: datesIn(fc.constant(2028), fc.constantFrom(2, 3)), weight: 2 }
);

const lengthIn = ({ key, values }) => [values.count, key.split('.').at(-1)];

/** Where only months are named, the day is no part of the claim. */
const lands =
  (way) =>
  ({ length, date, result }) => {
    const [count, unit] = lengthIn(length);
    const named = (day) => dayNumber(result.style === 'month' ? `${day.slice(0, 7)}-01` : day);
    return `${named(reckonedAfter(date.date, way * count, unit))}=${named(result.date)}`;
  };

function inLargerUnits({ length, days }, { question }) {
  const [early, late] = [question.from, question.to].sort();
  const [count, unit] = lengthIn(length);
  return `${dayNumber(reckonedAfter(early, count, unit))}+${days?.values.count ?? 0}=${dayNumber(late)}`;
}

const apart = ({ from, to, result, length = result }) =>
  `${Math.abs(dayNumber(to.date) - dayNumber(from.date))}=${length.values.count}`;

export const DATE_CLAIMS = {
  'ask.dateAfter.line.after': lands(1),
  'ask.dateAfter.line.before': lands(-1),
  'ask.dateAfter.lastDay': ({ month, length }) => {
    const [year, number] = month.date.split('-').map(Number);
    return `${daysIn(year, number)}=${length.values.count}`;
  },
  'ask.daysBetween.line': apart,
  'ask.daysBetween.exactly': inLargerUnits,
  'ask.daysBetween.andDays': inLargerUnits,
  'date.picture.calendar': apart,
};
