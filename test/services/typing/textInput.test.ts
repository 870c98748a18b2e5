import { afterTyping, applyCursorMove, applyPress } from '@/services/typing';

import { outcomeOf, pasteText, typeText } from '../../support/keyboard';
import { written } from '../../support/sums';

const between = (start, end) => ({ mode: 'difference', start, end, nextDay: false });

describe.each([
  ['typed', typeText],
  ['pasted', pasteText],
])('%s', (_, enter) => {
  test.each([
    ['1,000,000/4', '250000'],
    ['1,234.50+1', '1235.50'],
    ['1.234,50 + 1.000', '2234.50'],
    ['2,500 + 0.5', '2500.5'],
    ['2,5*2', '5'],
    ['1 000/4', '250'],
    ['1e3+1', '1001'],
    ['2.5E-2*4', '0.1'],
    ['$5+50c', '5.50'],
    ['5€50 + 3 x 20 ct', '6.10'],
    ['5,- - 3', '2'],
    ['5,-3', '2'],
    ['1 1/2+1', '2|1|2'],
    ['1 109/132', '1|109|132'],
    ['3/7 + 2/7', '5|7'],
    ['1f2+1|3', '5|6'],
    ['17/5', '3.4'],
    ['1/4', '0.25'],
    ['8/4/2', '1'],
    ['6 ÷ 1/2', '12'],
    ['6 : -1/2', '-12'],
    ['4^2/8', '2'],
    ['900/10%', '9000'],
    ['¹⁄₂', '1|2'],
    ['6÷2+1', '4'],
    ['20:10', '2'],
    ['5²+1', '26'],
    ['2**3', '8'],
    ['3x4', '12'],
    ['2 x -3', '-6'],
    ['4x=20', '5'],
    ['20=4x', '5'],
    ['2x+3=11', '4'],
    ['2x-3=7', '5'],
    ['3y + 1 = 7', '2'],
    ['n+3=5', '2'],
    ['3+?=5', '2'],
    ['sqrt(16)+9', '13'],
    ['√9', '3'],
    ['√9^2', '9'],
    ['√√16', '2'],
    ['Wurzel aus 16', '4'],
    ['1) 25+17', '42'],
    ['b) 25+17', '42'],
    ['3. What is 25+17?', '42'],
    ['(+5) + (−3)', '2'],
    ['20% of 50', '10'],
    ['20 % von 80', '16'],
    ['¾ of 20', '15'],
    ['half of 20', '10'],
    ['12 / half of 6', '4'],
    ['6 ÷ 1/2 of 4', '3'],
    ['100 / 20% of 50 + 1', '11'],
    ['8 ÷ half of half of 16', '2'],
    ['20% off 50', '40'],
    ['20 % Rabatt auf 50 €', '40'],
    ['$5 off $20', '15'],
    ['1/3 off 60', '40'],
    ['10 + 20% off 50', '50'],
    ['20% off 50 + 10% off 30', '67'],
    ['50 abzüglich 20%', '40'],
    ['five plus three', '8'],
    ['Twenty-one + forty two', '63'],
    ['siebenundsechzig mal zwei', '134'],
    ['rua tekau mā tahi tāpiri whā', '25'],
    ['a third of nine', '3'],
    ['drei Viertel von 20', '15'],
    ['two and a half', '2|1|2'],
    ['20-5-10', '5'],
    ['100/10/2', '5'],
    ['5 plus 3', '8'],
    ['12 divided by 4', '3'],
    ['Wie viel ist 12 geteilt durch 4?', '3'],
    ['5 tāpiri 3', '8'],
    ['What is 2+3?', '5'],
    ['=2+3', '5'],
    ['2+3*4=', '14'],
  ])('%s gives %s', (text, answer) => {
    expect(outcomeOf(enter(text))).toBe(answer);
  });

  test.each([
    ['2,500*4', 'number.ambiguous', '2500*4', '2.500*4'],
    ['1.299 €', 'number.ambiguous', '1299', '1.299'],
    ['1 200/400', 'number.twoWays', '1|200|400', '1200|400'],
    ['1. 25 + 17', 'typing.labelOrNumber', '25+17', '1.25+17'],
    ['(1) 25 + 17', 'typing.labelOrNumber', '25+17', '(1)*25+17'],
    ['3, 4', 'number.oneOrTwo', '3+4', '3.4'],
    ['12 34', 'number.oneOrTwo', '12+34', '1234'],
    ['3, 4, 5', 'typing.separateNumbers', '3+4+5'],
    ['3/4 1/2', 'typing.separateNumbers', '3|4+1|2'],
    ['2x - 3', 'typing.timesOrUnknown', '2*-3', '2*?-3'],
    ['1-1/2 * 4', 'number.oneOrTwo', '1|1|2*4', '1-1|2*4'],
    ['8 : 2/3^2', 'typing.powerOfWhat', '8/(2/3^2)', '8/2|3^2'],
    ['9^1/2', 'typing.fractionOrDivide', '9^1|2', '9^1/2'],
    ['3 von 4', 'number.twoWays', '3*4', '3/4'],
    ['drei von vier', 'number.twoWays', '3*4', '3/4'],
    ['1 250/333', 'number.twoWays', '1|250|333', '1250|333'],
    ['10 - 2 and 1/2', 'number.oneOrTwo', '10-2|1|2', '10-2+1|2'],
    ['20% off 50 + 30', 'number.twoWays', '(50-20%)+30', '(50+30)-20%'],
    ['20% off 2,500', 'number.ambiguous', '2500-20%', '2.500-20%'],
    ['20% off', 'sum.numberAfter'],
    ['3 off 4', 'sum.strange'],
    ['10% off 20% off 50', 'sum.strange'],
    ['two hundred and five', 'sum.strange'],
    ['0.333...', 'sum.strange'],
    ['1_000 + 5', 'sum.strange'],
    ['12/03/2024', 'typing.looksLikeDate', '12/3/2024'],
    ['12/25/24', 'typing.looksLikeDate', '12/25/24'],
    ['12/03', 'typing.looksLikeDate', '12/3'],
    ['2024-03-12', 'typing.looksLikeDate', '2024-3-12'],
    ['3.4.2024 + 7', 'typing.looksLikeDate'],
    ['24.12.2026-8.1.2027', 'typing.looksLikeDate'],
    ['24.12.', 'typing.looksLikeDate', '24.12'],
    ['24.12. - 6.1.', 'typing.looksLikeDate'],
    ['25 January 2027', 'typing.looksLikeDate'],
    ['24. Dezember + 14', 'typing.looksLikeDate'],
    ['Jan 7 to Feb 25', 'typing.looksLikeDate'],
    ['te 25 o Kohitātea', 'typing.looksLikeDate'],
    ['5 marbles + 3 marbles', 'sum.strange', '5+3'],
    ['1·5', 'typing.timesOrPoint', '1*5', '1.5'],
    ['1·05 + 2·50', 'typing.timesOrPoint', '1*5+2*50', '1.05+2.50'],
    ['£1·50 · 4', 'typing.timesOrPoint', '1*50*4', '1.50*4'],
    ['2·5% of 80', 'typing.timesOrPoint', '2*5%*80', '2.5%*80'],
    ['£5 + $3', 'typing.mixedMoney', '5+3'],
    ['22:00 - 6:00', 'typing.looksLikeTime', between('22:00', '06:00'), between('06:00', '22:00')],
    ['50p + 20', 'number.twoWays', '0.50+20', '50+20'],
    [
      '9:45 - 8:30',
      'typing.looksLikeTime',
      between('08:30', '09:45'),
      between('09:45', '08:30'),
      '9/45-8/30',
    ],
    ['9am to 5:30 pm', 'typing.looksLikeTime', between('09:00', '17:30')],
    ['1h 30m + 45 min', 'typing.looksLikeTime', { mode: 'addDurations', durationsMin: [90, 45] }],
    ['17:10 - 25 min', 'typing.looksLikeTime', { mode: 'countBack', end: '17:10', partsMin: [25] }],
    ['5 kg + 3 kg', 'sum.strange', '5+3'],
    ['5 km + 300 m', 'sum.strange'],
    ['5!', 'sum.strange'],
    ['2+3 ti', 'sum.strange'],
    ['1.2.3+1', 'typing.notANumber'],
    [`${'9'.repeat(31)}+1`, 'number.tooLong'],
    ['7/0', 'sum.zeroDivisor'],
    ['2(3)', 'sum.missingTimes', '2*(3)'],
  ])('%s gets %s', (text, ...question) => {
    expect(outcomeOf(enter(text))).toEqual(question);
  });

  test('the other mark is a question with the comma setting too', () => {
    expect(outcomeOf(enter('1.000+250', 'comma'))).toEqual([
      'number.ambiguous',
      '1000+250',
      '1.000+250',
    ]);
  });
});

test.each([
  ['12.\n5', '12+5'],
  ['$3.50\r\n$1,200.00\r\n-2\r\n', '3.50+1200.00-2'],
  ['100\t200\t300', '100+200+300'],
  ['5,-\n3,20 €', '5+3.20'],
  ['Milk 3.50\nBread 2.20', '3.50+2.20'],
])('the column %j is offered as %s', (text, sum) => {
  expect(outcomeOf(pasteText(text)).slice(1)).toEqual([sum]);
});

test.each([
  '12 divided by 4',
  '1,000,000.5+2,5',
  '1 1/2 + 1e-3',
  'What is sqrt(16) plus 5 €',
  '2x-3',
  'twenty-five percent off eighty',
  'ein Drittel von neun',
])('no message shows on the way to %s', (text) => {
  const messages = [...text].map((_, at) => typeText(text.slice(0, at + 1)).message);
  expect(messages.filter(Boolean)).toEqual([]);
});

test.each([
  ['2,', '2.'],
  ['.', '0.'],
  ['1f', '1|'],
  ['4x', '4*'],
  ['5 pl', '5'],
  ['2,500⌫', '2.50'],
  ['1 1/2⌫⌫⌫⌫', '1'],
  ['2+3=x4', '5*4'],
  ['2+3= times 4', '5*4'],
  ['2+3=-1', '5-1'],
  ['2+3=7', '7'],
  ['2+3=x+1', '?+1'],
  ['2+1=⌫05', '2+105'],
])('typing %s shows %s', (text, sum) => {
  expect(typeText(text).draft.text).toBe(sum);
});

test('the numbers of a list are not added to its lines', () => {
  expect(outcomeOf(pasteText('1. 3+4\n2. 5+6'))).toEqual(['typing.numberedList']);
});

test('a missing top beside a fraction makes a fraction', () => {
  expect(pasteText('1/2 = x/4').draft.text).toBe('1|2=?|4');
  expect(typeText('?/4=1/2').draft.text).toBe('?|4=1|2');
});

test('typing inside a number goes on with that number', () => {
  const inside = afterTyping(typeText('15+2'), (state) => applyCursorMove(state, 1));
  const sums = [...'0,x'].map((key) => typeText(key, 'point', inside).draft.text);
  expect(sums).toEqual(['105+2', '1.5+2', '1*5+2']);
});

test('a strange character is named until it is taken back, whatever else is pressed', () => {
  const state = typeText('2+#3⏎⏎');
  const others = [
    applyPress(state, '4', false),
    afterTyping(state, (before) => applyCursorMove(before, 0)),
    pasteText('+1', 'point', state),
  ];
  for (const { answer, message } of [state, ...others]) {
    expect([answer, written(message.refusal)]).toEqual([null, "“#” can't be part of a sum."]);
  }
  expect(outcomeOf(typeText('⌫⌫3', 'point', state))).toBe('5');
});

test('a paste is one value where it lands, and never joins the number beside it', () => {
  const after = (typed, text) => outcomeOf(pasteText(text, 'point', typeText(typed)));
  expect(after('6/', '1/2')).toBe('12');
  expect(after('9^', '1/2')).toBe('3');
  expect(after('12', '34')).toEqual(['typing.separateNumbers', '12+34']);
});

test('a paste that cannot be read holds back "=" until it is deleted', () => {
  const state = pasteText('hello', 'point', typeText('2+3'));
  expect(outcomeOf(state)).toEqual(['sum.strange']);
  expect(outcomeOf(typeText('⌫', 'point', state))).toBe('5');
});

test('over-long text is refused unread', () => {
  expect(outcomeOf(pasteText('1 '.repeat(1e6)))).toEqual(['sum.tooLong']);
  expect(outcomeOf(pasteText(`${'√'.repeat(1900)}9`))).toEqual(['sum.tooLong']);
});
