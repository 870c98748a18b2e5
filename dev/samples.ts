/** Made-up questions for the benchmark, from a seed so that runs can be repeated or varied. */
import { explain } from '@/services/questions';
import { createHistoryEntry } from '@/store/slices/history';

let state = Number(process.env.SUMLIGHT_SEED ?? 1);
const below = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
const number = () => (below(4) === 0 ? `${below(200)}.${1 + below(99)}` : String(2 + below(998)));

export function sumOf(operators: number): string {
  if (operators === 0) return number();
  const inside = operators > 1 && below(4) === 0 ? 1 : 0;
  return (
    sumOf(operators - 1 - inside) +
    '+-*/'[below(4)] +
    (inside ? `(${number()}+${number()})` : number())
  );
}

/** One to three operators, as homework has. */
export const ordinarySums = (count: number) =>
  Array.from({ length: count }, () => sumOf(1 + below(3)));

export function sumOfLength(length: number, term: () => string = () => '+-'[below(2)] + sumOf(1)) {
  let text = number();
  for (let next = term(); text.length + next.length <= length; next = term()) text += next;
  return text;
}

export const hardestSums = () => ({
  roots: sumOfLength(400, () => `+${2 + below(8)}^.${1 + below(9)}`),
  percents: sumOfLength(400, () => `${'+-'[below(2)]}${1 + below(9)}%`),
  fractions: sumOfLength(400, () => `+1|${11 + below(88)}`),
  equation: `?*${sumOfLength(396, () => `${'+-*/'[below(4)]}${2 + below(8)}`)}=7`,
});

export const historyOf = (count: number) =>
  ordinarySums(count).map((text, at) => {
    const question = { mode: 'sum', text } as const;
    return createHistoryEntry(count - at, question, explain(question));
  });

const clockTime = (hour: number) => `${hour + below(4)}:${10 + below(50)}`;

export const wordedQuestions = (count: number) =>
  Array.from({ length: count }, () => [
    { mode: 'difference', start: clockTime(10), end: clockTime(15), nextDay: false },
    { mode: 'elapsed', start: clockTime(10), durationMin: below(59_940) },
    { mode: 'percentOff', amount: number(), rate: String(below(100)) },
    { mode: 'removeTax', amount: number(), rate: String(below(30)) },
    { mode: 'split', total: number(), people: String(1 + below(20)) },
    { mode: 'enough', price: number(), paid: number() },
  ]).flat();
