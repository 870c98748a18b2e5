/** For the benchmark: each form's question as it is usually asked, and at its largest. */
import { LIMITS } from '@/services/numbers';
import { definitionOf, explain, type FormMode, type FormQuestion } from '@/services/questions';
import { LONGEST_MINUTES } from '@/services/time';
import { createHistoryEntry } from '@/store/slices/history';

export const SIZES = ['ordinary', 'largest'] as const;
export const CURRENCY = 'GBP';

const HUGE = '9876543210987654321098765432.19';
const LARGE = '1234567890123456789012345678.97';
const RATE = '87.6543210987654321098765432109';

const rows = (row: (at: number) => unknown) =>
  Array.from({ length: LIMITS.listRows }, (_, at) => row(at));
const prices = rows((at) => `${3 + ((at * 37) % 190)}.${11 + at}`);
const minutes = rows((at) => 611 + 7 * at);
const AMOUNTS = ['275 g', '1|1|2 cup', '3|4 tsp', '3', '330 ml'];

const onPrice = [
  { amount: '64', rate: '15' },
  { amount: HUGE, rate: RATE },
];
const story = [
  { first: '6', whole: '24' },
  { first: LARGE, whole: HUGE },
];

const SAMPLES: Record<FormMode, object[]> = {
  elapsed: [
    { start: '09:40', durationMin: 95 },
    { start: '09:47', durationMin: LONGEST_MINUTES - 1 },
  ],
  countBack: [
    { end: '09:00', partsMin: [10, 35] },
    { end: '09:13', partsMin: minutes },
  ],
  difference: [
    { start: '09:40', end: '14:15', nextDay: false },
    { start: '00:07', end: '23:53', nextDay: false, breakMin: 119 },
  ],
  addDurations: [{ durationsMin: [95, 50] }, { durationsMin: minutes }],
  tellTime: [{ time: '15:45' }, { time: '23:37' }],
  daysBetween: [
    { from: '2027-03-04', to: '2027-04-19' },
    { from: '1900-01-02', to: '2199-12-30' },
  ],
  dateAfter: [
    { date: '2027-03-04', unit: 'day', count: 30 },
    { date: '1900-01-02', unit: 'day', count: 109_500 },
  ],
  enough: [
    { prices: ['4.20', '2.99', '6.50'], paid: '20' },
    { prices, paid: '9999.99' },
  ],
  coins: [{ amount: '7.30' }, { amount: `${LIMITS.cash - 1}.88` }],
  of: [
    { percent: '15', whole: '64' },
    { percent: RATE, whole: HUGE },
  ],
  percentOff: onPrice,
  percentOn: onPrice,
  whatPercent: [
    { part: '12', whole: '48' },
    { part: LARGE, whole: HUGE },
  ],
  change: [
    { from: '48', to: '60' },
    { from: LARGE, to: HUGE },
  ],
  findWhole: [
    { percent: '15', part: '12' },
    { percent: RATE, part: LARGE },
  ],
  addTax: onPrice,
  removeTax: onPrice,
  cheaper: [
    ['750', '4.20', '1.2', '6.50'],
    [HUGE, LARGE, LARGE, HUGE],
  ].map(([firstSize, firstPrice, secondSize, secondPrice]) => ({
    ...{ firstSize, firstUnit: 'g', firstPrice },
    ...{ secondSize, secondUnit: 'kg', secondPrice },
  })),
  split: [
    { total: '86.40', people: '4' },
    { total: HUGE, people: '997', tip: '12.5%' },
  ],
  pay: [
    { shifts: [465], hourlyRate: '23.50' },
    { shifts: rows((at) => [`08:${10 + at}`, '17:05', 35]), hourlyRate: '23.57' },
  ],
  convert: [
    { amount: '750', from: 'g', to: 'kg' },
    { amount: LARGE, from: 'oz', to: 'kg' },
  ],
  recipe: [
    { serves: '4', cookingFor: '6', ingredients: [['250 g', 'flour']] },
    {
      serves: '7',
      cookingFor: '997',
      ingredients: rows((at) => [AMOUNTS[at % AMOUNTS.length], 'stoneground wholemeal flour']),
    },
  ],
  compare: [
    { first: '0.7', second: '2|3' },
    { first: '98765432109876|12345678901234', second: RATE },
  ],
  round: [
    { value: '3462', place: 2 },
    { value: HUGE, place: 2 },
  ],
  average: [{ values: ['4', '7', '10'] }, { values: prices }],
  putTogether: story,
  takeAway: story,
  howManyMore: story,
  equalGroups: story,
  shareOut: [story[0], { first: '1234567890123456789012345678', whole: HUGE }],
};

export function sampleOf(mode: FormMode, size: (typeof SIZES)[number]) {
  const money = definitionOf(mode).holdsMoney && { currency: CURRENCY };
  return { mode, ...money, ...SAMPLES[mode][SIZES.indexOf(size)] } as FormQuestion;
}

/** The largest questions of these forms, in turn. */
export function historyOfLargest(modes: FormMode[], count: number) {
  const entries = modes.map((mode) => {
    const question = sampleOf(mode, 'largest');
    return createHistoryEntry(0, question, explain(question));
  });
  return Array.from({ length: count }, (_, at) => ({
    ...entries[at % modes.length],
    id: count - at,
  }));
}
