/** An amount as wholes and pieces, and the moves that write it in another way. */
import { highestCommonFactor, type WrittenNumber } from '@/services/numbers';
import type { Phrase, PhraseValue } from '@/types/phrase';
import type { Fill } from '@/types/pictures';

import { equation, finding, type MovePlan, say } from '../builders';

/** Not simplified: two quarters is 2 pieces of size 4. `text` is how it is written. */
export interface Pieces {
  readonly wholes: bigint;
  readonly count: bigint;
  readonly size: bigint;
  readonly text: string;
}

/** So many pieces in one fill. */
export type Shading = readonly [count: bigint, fill: Fill];

/** An amount as it stands after a move. */
export interface Stage {
  readonly move: MovePlan;
  /** A move that prepares for it. */
  readonly lead?: MovePlan;
  readonly amount: Pieces;
  /** Writes the amount around the number found. Without it, the amount keeps its label. */
  readonly write?: (found: string) => string;
  /** Where its strips show more than the amount itself. Only drawn shading is worked out. */
  readonly shading?: () => Shading[];
  readonly cutAs?: Pieces;
  /** Stands before its strips, where the amount before it would not describe them. */
  readonly madeFrom?: string;
}

export const oneFraction = (count: bigint, size: bigint): Pieces => ({
  wholes: 0n,
  count,
  size,
  text: `${count}|${size}`,
});

export function mixedNumber(wholes: bigint, count: bigint, size: bigint): Pieces {
  const front = wholes > 0n ? `${wholes}|` : '';
  return { wholes, count, size, text: count > 0n ? `${front}${count}|${size}` : String(wholes) };
}

function byValue({ plain, value: { numerator, denominator } }: WrittenNumber): Pieces {
  const [wholes, count] = [numerator / denominator, numerator % denominator];
  return { wholes, count, size: denominator, text: plain };
}

export function asWritten(number: WrittenNumber): Pieces {
  if (!number.fraction) return byValue(number);
  const { whole, numerator, denominator } = number.fraction;
  const [wholes, count, size] = [whole, numerator, denominator].map(BigInt);
  return { wholes, count, size, text: number.plain };
}

/** As it is written, except that 5 over 1 and 0 over 4 have no pieces. */
export function piecesOf(number: WrittenNumber): Pieces {
  const written = asWritten(number);
  return written.count === 0n || written.size === 1n ? byValue(number) : written;
}

export const allPieces = ({ wholes, count, size }: Pieces): bigint => wholes * size + count;

export const commonSize = (a: Pieces, b: Pieces): bigint =>
  (a.size * b.size) / highestCommonFactor(a.size, b.size);

/** The value for a message that names pieces, such as "twelfths". */
export const named = (size: bigint): { pieces: PhraseValue } => ({
  pieces: { pieces: String(size) },
});

export const amountAfter = (start: Pieces, stages: readonly Stage[]): Pieces =>
  stages.at(-1)?.amount ?? start;

export const movesOf = (stages: readonly Stage[]): MovePlan[] =>
  stages.flatMap(({ lead, move }) => (lead ? [lead, move] : move));

export const askPieces = (size: bigint): Phrase => say('moves.fractions.ask.pieces', named(size));

/** Any equal form is a right answer, so the learner is asked for just one part of the amount. */
export function stage(
  left: string,
  amount: Pieces,
  sentence: Phrase,
  question: Phrase = say('moves.fractions.ask.missing'),
  asked: 'top' | 'wholes' = 'top'
): Stage {
  const parts = amount.text.split('|');
  const foundAt = asked === 'top' ? Math.max(0, parts.length - 2) : 0;
  const write = (found: string): string =>
    parts.map((part, at) => (at === foundAt ? found : part)).join('|');
  const fact = finding(parts[foundAt], (found) => `${left}=${write(found)}`);
  return { move: { sentence, question, fact }, amount, write };
}

/** For a decimal, or an odd way to write a number, such as 5 over 1. */
export function asWholesAndPieces({ wholes, count, size, text }: Pieces): Stage[] {
  const amount = mixedNumber(wholes, count, size);
  if (amount.text === text) return [];
  const way = count > 0n && text.includes('.') ? 'asFraction' : 'moreSimply';
  return [stage(text, amount, say(`moves.fractions.${way}`))];
}

export const asDecimal = (amount: Pieces, decimal: string): Stage => ({
  amount,
  write: (found) => found,
  move: {
    sentence: say('moves.fractions.asDecimal'),
    question: say('moves.fractions.ask.decimal'),
    fact: equation(amount.text, decimal),
  },
});

export function asOneFraction(start: Pieces, size: bigint = start.size): Stage[] {
  const amount = oneFraction((allPieces(start) * size) / start.size, size);
  if (amount.text === start.text) return [];
  if (size === 1n) return [stage(start.text, amount, say('moves.fractions.overOne'))];
  const sentence = say('moves.fractions.allIn', { number: start.text, ...named(size) });
  return [stage(start.text, amount, sentence, askPieces(size))];
}

export function cutInto(start: Pieces, size: bigint, drawn: boolean): Stage[] {
  const factor = size / start.size;
  if (factor === 1n || start.count === 0n) return [];
  const sentence = drawn
    ? say('moves.fractions.cutEach', { factor, ...named(size) })
    : say('moves.fractions.topAndBottom.multiply', { factor });
  const amount = mixedNumber(start.wholes, start.count * factor, size);
  return [stage(start.text, amount, sentence, askPieces(size))];
}

export function joinPieces({ wholes, count, size, text }: Pieces, factor: bigint): Stage {
  const amount = mixedNumber(wholes, count / factor, size / factor);
  const sentence = say('moves.fractions.topAndBottom.divide', { factor });
  return stage(text, amount, sentence, askPieces(amount.size));
}

export function makeWholes({ wholes, count, size, text }: Pieces, made: bigint): Stage {
  const amount = mixedNumber(wholes + made, count - made * size, size);
  const sentence =
    size > 1n ? say('moves.fractions.makeWholes', { size }) : say('moves.fractions.moreSimply');
  const question = say(`moves.fractions.ask.${amount.count > 0n ? 'leftOver' : 'wholes'}`);
  return stage(text, amount, sentence, question);
}

const TABLE_FACTORS = [10n, 12n, 11n, 9n, 8n, 7n, 6n, 5n, 4n, 3n, 2n];
const MOST_DIVISIONS = 3;

/** A factor beyond the times tables is taken out a bit at a time. */
function toLowestTerms(start: Pieces, divisions: number = MOST_DIVISIONS): Stage[] {
  const common = highestCommonFactor(start.count, start.size);
  if (common === 1n || start.count === 0n) return [];
  const easy = divisions > 1 && TABLE_FACTORS.find((factor) => common % factor === 0n);
  const joined = joinPieces(start, easy || common);
  return [joined, ...toLowestTerms(joined.amount, divisions - 1)];
}

/** Takes out any wholes, then makes the pieces as big as they can be. */
export function simplified(start: Pieces): Stage[] {
  const made = start.count / start.size;
  const stages = made > 0n ? [makeWholes(start, made)] : [];
  return [...stages, ...toLowestTerms(amountAfter(start, stages))];
}
