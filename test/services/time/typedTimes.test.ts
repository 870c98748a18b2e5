import * as fc from 'fast-check';

import { DAY, givenTimeText, parseDuration, parseTypedTime } from '@/services/time';

import { check, translatorFor, written } from '../../support/sums';

const languages = fc.constantFrom('en', 'mi', 'de');

test.each([
  ['09:45', '9:45', '09.45', '945', '9,45 Uhr', '9h45', 'quarter to ten', 'Viertel vor 10'],
  ['21:45', ' 9:45 PM ', '9.45p.m.', '945p', '9:45 in the evening', '9:45 at night', '21:45 pm'],
  ['09:30', '9 Uhr 30', 'um 9.30 Uhr', 'halb zehn', 'half past 9', '9:30 vorm.'],
  ['09:05', '9 Uhr 5', 'five past nine', '5 nach 9'],
  ['17:30', '1730hrs', '17:30 h', '1730', 'halb 6 abends', '5.30 Uhr nachmittags'],
  ['17:00', '17', '5 o’clock in the afternoon', 'at 5pm'],
  ['12:00', 'noon', '12noon', '12:00 midday', '12 Uhr mittags', '12 pm'],
  ['12:30', '12:30pm', 'halb eins'],
  ['00:30', '12:30 am', 'halb 1 nachts', '12:30 at night'],
  ['24:00', '24:00', 'midnight', '12midnight', 'Mitternacht', '24 Uhr'],
])('ways to write %s', (time, ...texts) => {
  const read = texts.map((text) => givenTimeText(parseTypedTime(text).value?.minutes));
  expect(read).toEqual(texts.map(() => time));
});

test.each([
  ['15:45', 'quarter to four', 'Viertel vor vier', 'hauwhā ki te whā karaka'],
  ['03:30', 'half past three', 'halb vier', 'haurua i te toru karaka'],
  [
    '12:25',
    'twenty-five past twelve',
    'fünf vor halb eins',
    'rua tekau mā rima meneti i te tekau mā rua karaka',
  ],
  ['00:59', 'one minute to one', 'eine Minute vor eins', 'kotahi meneti ki te kotahi karaka'],
  ['13:00', "one o'clock", 'ein Uhr', 'kotahi karaka'],
])('people say %s as "%s"', (time, ...words) => {
  const said = ['en', 'de', 'mi'].map((language) =>
    translatorFor(language).toSpeechText({ time, style: 'spoken' })
  );
  expect(said).toEqual(words);
});

test.each(['en', 'mi', 'de'])('every time as it is said in %s is read back', (language) => {
  const { toFigures } = translatorFor(language);
  const misread = Array.from({ length: DAY }, (_, minutes) =>
    toFigures({ time: givenTimeText(minutes + 1), style: 'spokenWithDayPart' })
  ).filter((words, minutes) => parseTypedTime(words).value?.minutes !== minutes + 1);
  expect(misread).toEqual([]);
});

test.each([
  ['25:70', 'not on the clock'],
  ['13:00 am', 'not in that part of the day'],
  ['5 noon', 'not in that part of the day'],
  ['9:5', 'Type a time like'],
  ['9 to 5', 'Type a time like'],
  ['half 4', 'Type a time like'],
  ['9two9', 'Type a time like'],
  ['$9.45', 'Type a time like'],
])('the time %j is refused', (text, message) => {
  expect(written(parseTypedTime(text).refusal)).toContain(message);
});

test.each([
  ['7', '45', { value: 465 }],
  ['', '90', { value: 90 }],
  ['1,5', '', { value: 90 }],
  ['7.75', '', { value: 465 }],
  ['1:30', '', { value: 90 }],
  ['1:30 Std.', '', { value: 90 }],
  [':30', '', { value: 30 }],
  ['', ':30', { value: 30 }],
  ['1h 30m', '', { value: 90 }],
  ['', '1h30', { value: 90 }],
  ['90 min', '', { value: 90 }],
  ['1½ hours', '', { value: 90 }],
  ['an hour and a half', '', { value: 90 }],
  ['eine Stunde und 30 Minuten', '', { value: 90 }],
  ['eine halbe Stunde', '', { value: 30 }],
  ['2 Stunden', '30 Minuten', { value: 150 }],
  ['2 h', '5 min', { value: 125 }],
  ['1.30', '', { mends: [90, 78] }],
  ['7.30h', '', { mends: [450, 438] }],
  ['', '7,30 Std', { mends: [450, 438] }],
  ['.30', '', { mends: [30, 18] }],
  ['7.33', '', { mends: [453, 440] }],
  ['7.67', '', { mends: [460] }],
  ['', '1:30', { mends: [90] }],
  ['', '1.5', { mends: [] }],
  ['-1', '', { mends: [] }],
  ['50%', '', { mends: [] }],
  ['1000', '', { mends: [] }],
])('%j hours and %j minutes', (hours, minutes, reading) => {
  expect(parseDuration({ hours, minutes }, 'point')).toMatchObject(reading);
});

test('each language reads back every time that it writes, on either clock', () => {
  for (const language of ['en', 'mi', 'de']) {
    for (const uses24Hours of [true, false]) {
      const { toInputText } = translatorFor(language, { uses24Hours });
      const texts = Array.from({ length: DAY + 1 }, (_, at) =>
        toInputText({ time: givenTimeText(at) })
      );
      expect(texts.filter((text, at) => parseTypedTime(text).value?.minutes !== at)).toEqual([]);
      expect(/[ap]m/i.test(texts.join())).toBe(language === 'en' && !uses24Hours);
    }
  }
});

test('each language reads back the durations that it writes, from either box', () => {
  const boxes = fc.constantFrom('hours', 'minutes');
  check(
    fc.property(languages, fc.nat(999 * 60), boxes, (language, minutes, box) => {
      const text = translatorFor(language).toFigures({ minutes });
      expect(parseDuration({ hours: '', minutes: '', [box]: text }, 'point').value).toBe(minutes);
    })
  );
});
