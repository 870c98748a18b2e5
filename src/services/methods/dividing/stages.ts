/** A written division digit by digit: fit, take away, and carry or bring down. */
import {
  digitAt,
  dividedBy,
  floorTo,
  leadingPlace,
  placesOf,
  unitOf,
  writtenPlaces,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';

import { fact, missingFirst, type MovePlan, say, whole } from '../builders';
import { type Division, sumOf } from './ending';

/** The work for one digit of the answer: `digit` lots fit into `amount`, with `left` over. */
interface Stage {
  readonly place: number;
  readonly amount: bigint;
  readonly digit: bigint;
  readonly left: bigint;
}

/** One move may do several of these jobs. `goOn` makes the next stage's amount. */
export type WorkedStage = Stage & Readonly<Record<'fit' | 'take' | 'goOn', MovePlan>>;

/** The slowest pace is taken that keeps within its number of moves. */
const PACES = [
  { movesForDigit: 3, most: 8 },
  { movesForDigit: 2, most: 13 },
] as const;

function lastPlaceWorked({ a, b, form, answer }: Division): number {
  if (form === 'rounded') return -writtenPlaces(answer.figures) - 1;
  return form === 'exact' ? -placesOf(dividedBy(a, b)) : 0;
}

export function stagesOf(division: Division): Stage[] {
  const { a, b } = division;
  const last = lastPlaceWorked(division);
  const first = Math.max(last, leadingPlace(dividedBy(a, b)));
  return Array.from({ length: first - last + 1 }, (_, at) => {
    const place = first - at;
    const units = floorTo(dividedBy(a, unitOf(place)), 0).numerator;
    const [digit, left] = [(units / b.numerator) % 10n, units % b.numerator];
    return { place, digit, left, amount: digit * b.numerator + left };
  });
}

function fitMove({ b }: Division, { amount, digit }: Stage, instead?: Phrase): MovePlan {
  const question = say('moves.dividing.written.askFit', { b, amount });
  if (digit === 0n)
    return { sentence: say('moves.dividing.written.noFit', { b, amount }), question, finds: '0' };
  const sentence =
    instead ?? say('moves.dividing.written.fit', { b, amount, digit, count: Number(digit) });
  return { sentence, question, fact: missingFirst(whole(digit), 'multiply', b) };
}

/** The dividend's own digit or an added zero, each without and with the point before it. */
const NEXT_DIGIT = { given: ['next', 'tenths'], added: ['zero', 'zeroTenths'] } as const;

function workStage(
  division: Division,
  stage: Stage,
  isLast: boolean,
  short: boolean,
  movesForDigit: number
): WorkedStage {
  const { a, b, form } = division;
  const { place, amount, digit, left } = stage;
  const inOne = (move: MovePlan): WorkedStage => ({ ...stage, fit: move, take: move, goOn: move });
  const fitting = { b, amount, digit, count: Number(digit) };
  if (isLast && form === 'rounded')
    return inOne(fitMove(division, stage, say('moves.dividing.written.oneMore')));
  if (movesForDigit === 1)
    return inOne(
      fitMove(division, stage, say('moves.dividing.written.fitAndLeft', { ...fitting, left }))
    );

  const fit = fitMove(division, stage);
  if (short && digit === 0n && left > 0n && !isLast)
    return inOne({ ...fit, sentence: say('moves.dividing.written.noFitCarry', { b, amount }) });
  const used = amount - left;
  const into = NEXT_DIGIT[place <= -placesOf(a) ? 'added' : 'given'][Number(place === 0)];
  const next = { digit: digitAt(a, place - 1) };
  const bringDown = !isLast &&
    !short &&
    movesForDigit === 3 && { sentence: say(`moves.dividing.written.bringDown.${into}`, next) };
  if (digit === 0n || (short && left === 0n)) return { ...inOne(fit), goOn: bringDown || fit };

  const andOn = short
    ? say(`moves.dividing.written.carry.${into}`, { left })
    : say(`moves.dividing.written.takeAndBring.${into}`, { used, ...next });
  const take: MovePlan = {
    sentence: isLast || bringDown ? say('moves.dividing.take', { used }) : andOn,
    question: say('moves.dividing.askLeft', { used }),
    fact: fact(whole(amount), 'subtract', whole(used)),
  };
  return { ...stage, fit, take, goOn: bringDown || take };
}

export const movesIn = (stages: readonly WorkedStage[]): MovePlan[] => [
  ...new Set(stages.flatMap(({ fit, take, goOn }) => [fit, take, goOn])),
];

export function workStages(division: Division, stages: Stage[], short: boolean): WorkedStage[] {
  // The zeros at the end of 7200 ÷ 3 are written in one move.
  const count =
    division.form === 'exact'
      ? stages.map(({ amount }) => amount > 0n).lastIndexOf(true) + 1
      : stages.length;
  const zeros: MovePlan = {
    sentence: say('moves.dividing.written.zeros'),
    question: say('moves.dividing.written.askZeros'),
    finds: '0',
  };
  const atPace = (movesForDigit: number): WorkedStage[] =>
    stages.map((stage, at) =>
      at < count
        ? workStage(division, stage, at === count - 1, short, movesForDigit)
        : { ...stage, fit: zeros, take: zeros, goOn: zeros }
    );
  // An answer below 1 takes a move more to get started, and so does scaling both numbers.
  const opening = Number(stages[0].place < 0) + Number(division.asked !== sumOf(division));
  const pace = PACES.find(
    ({ movesForDigit, most }) => opening + movesIn(atPace(movesForDigit)).length <= most
  );
  return atPace(pace?.movesForDigit ?? 1);
}
