/** 30 × 40 and 0.3 × 4 from 3 × 4, changing one number at a time. */
import { lastPlace, type Rational, times, unitOf } from '@/services/numbers';
import type { PictureLabel } from '@/types/moves';

import { fact, type MethodPlan, type MovePlan, planMethod, say, smallerFirst } from '../builders';
import { isInTables, productText, significand, withFound } from './shared';

const RESULT_COLUMN = 4;

/** Applies where the digits alone make a table fact, and the numbers themselves do not. */
export function byEasierFact(a: Rational, b: Rational): MethodPlan | undefined {
  const asked = [a, b];
  const easy = asked.map(significand);
  if (!easy.every(isInTables)) return undefined;
  // Growing before shrinking keeps the numbers whole for longest.
  const changing = [0, 1]
    .filter((at) => lastPlace(asked[at]) !== 0)
    .sort((first, second) => lastPlace(asked[second]) - lastPlace(asked[first]));
  const pairAfter = (changes: number): Rational[] =>
    easy.map((factor, at) => (changing.slice(0, changes).includes(at) ? asked[at] : factor));

  const start: MovePlan = { sentence: say('moves.multiplying.easier.start') };
  const known: MovePlan = {
    sentence: say('moves.multiplying.easier.known'),
    question: say('moves.multiplying.easier.askKnown'),
    fact: fact(easy[0], 'multiply', easy[1]),
  };
  const changes = changing.map((at, done) => {
    const place = lastPlace(asked[at]);
    const factor = unitOf(Math.abs(place));
    const [operator, sign] = place > 0 ? (['multiply', '*'] as const) : (['divide', '/'] as const);
    const values = { from: easy[at], to: asked[at], factor };
    const move: MovePlan = {
      sentence: say(`moves.multiplying.easier.${operator}`, values),
      question: say('moves.multiplying.askArrow'),
      fact: fact(pairAfter(done).reduce(times), operator, factor),
    };
    return { move, column: 2 * at, factor, sign };
  });
  const working = [known, ...changes.map(({ move }) => move)];
  const [rows, inRow] = smallerFirst(easy[0], easy[1]).map(({ numerator }) => Number(numerator));

  return planMethod('moves.multiplying.name.easierFact', [start, ...working], (now) => ({
    kind: 'relatedFacts',
    rows: working.map((move, done): PictureLabel[] => {
      const from = done === changes.length ? undefined : move;
      const [first, second] = pairAfter(done);
      const sum = [first, '*', second, '='].map((part) => now.label(part, from));
      const { state } = now.reached(from ?? start) ? now.item() : sum[0];
      return [...sum.map((label) => ({ ...label, state })), now.found(move)];
    }),
    arrows: changes.flatMap(({ move, column, factor, sign }, under) =>
      [column, RESULT_COLUMN].map((at) => ({
        under,
        column: at,
        label: { ...now.label(factor, move), sign },
      }))
    ),
    dots: { ...now.item(known), rows, inRow },
    says: withFound(
      say('moves.multiplying.easier.says', { sum: productText(a, b) }),
      working.map((move) => now.fact(move))
    ),
  }));
}
