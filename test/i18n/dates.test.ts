import { translatorFor, TRANSLATORS, written } from '../support/sums';

test('a date has its weekday and its month, and any year but this one', () => {
  const inEach = (date) =>
    TRANSLATORS.map(({ toFigures }) => toFigures({ date }).replace(/\s/g, ' '));
  expect(inEach('2027-01-25')).toEqual([
    'Monday 25 January',
    'Rāhina, te 25 o Kohitātea',
    'Montag, 25. Januar',
  ]);
  expect(inEach('1985-03-03')).toEqual([
    'Sunday 3 March 1985',
    'Rātapu, te 3 o Poutūterangi 1985',
    'Sonntag, 3. März 1985',
  ]);
});

test.each([
  ['en', '2027-01-25', 'Monday the twenty-fifth of January'],
  ['en', '1900-01-01', 'Monday the first of January nineteen hundred'],
  ['en', '1905-06-30', 'Friday the thirtieth of June nineteen oh five'],
  ['en', '2000-02-12', 'Saturday the twelfth of February two thousand'],
  ['en', '2009-10-04', 'Sunday the fourth of October two thousand and nine'],
  ['en', '2028-02-22', 'Tuesday the twenty-second of February twenty twenty-eight'],
  ['de', '2027-01-01', 'Freitag, erster Januar'],
  ['de', '2027-01-19', 'Dienstag, neunzehnter Januar'],
  ['de', '1985-03-03', 'Sonntag, dritter März neunzehnhundertfünfundachtzig'],
  ['de', '2001-12-31', 'Montag, einunddreißigster Dezember zweitausendeins'],
  ['mi', '2027-07-28', 'Rāapa, te rua tekau mā waru o Hōngongoi'],
  ['mi', '2005-06-10', 'Rāmere, te tekau o Pipiri, tau rua mano mā rima'],
])('in %s, %s is said "%s"', (language, date, said) => {
  expect(translatorFor(language).toSpeechText({ date })).toBe(said);
});

test('only the days beside today have names of their own', () => {
  const days = [5, 6, 7, 8, 9].map((day) =>
    written({ date: `2027-01-0${day}`, style: 'relative' })
  );
  expect(days.join()).toBe('Tuesday 5 January,Yesterday,Today,Tomorrow,Saturday 9 January');
});
