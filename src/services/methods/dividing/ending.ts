/** A division's last moves, which write its answer as the screen shows it. */
import {
  asDecimal,
  asWorking,
  dividedBy,
  exactText,
  floorTo,
  highestCommonFactor,
  minus,
  type Numeral,
  parseNumeral,
  type Rational,
  times,
  tokenise,
} from '@/services/numbers';
import type { Step } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import { equation, fact, type Fact, finding, type MovePlan, say, withoutEmpty } from '../builders';
import { withFactAsNote } from './labels';

export interface Ending {
  readonly form: 'exact' | 'rounded' | 'fraction' | 'leftOver';
  /** Without its sign. */
  readonly answer: Numeral;
}

export interface Division extends Ending {
  /** The numbers that are worked with, which may have been scaled. */
  readonly a: Rational;
  readonly b: Rational;
  /** The sum as it was set, and the same with its exact answer. */
  readonly asked: string;
  readonly solved: Fact;
}

function endingAt(shown: string): Ending {
  const answer = parseNumeral(shown);
  if (answer.fraction) return { form: 'fraction', answer };
  return { form: answer.approximate ? 'rounded' : 'exact', answer };
}

export function endingOf({ after, resultStart, resultEnd, form }: Step): Ending | undefined {
  const worked = after.slice(resultStart, resultEnd);
  const [size] = tokenise(worked).flatMap(({ numeral }) => numeral ?? []);
  if (size.percent) return undefined;
  if (form === 'leftOver') return { form, answer: size };
  // An answer is a decimal until another form is chosen.
  if (!form && worked === after && size.fraction) return endingAt(asDecimal(size.plain));
  return endingAt(asWorking(size.plain, form === 'fraction'));
}

export const sumOf = ({ a, b }: Pick<Division, 'a' | 'b'>): string =>
  `${exactText(a)}/${exactText(b)}`;

export function divisionOf(a: Rational, b: Rational, ending?: Ending): Division {
  const solved = fact(a, 'divide', b);
  const asked = sumOf({ a, b });
  return { ...(ending ?? endingAt(asDecimal(solved.result))), a, b, asked, solved };
}

export function wholesAndLeft({ a, b }: Division): [wholes: Rational, left: Rational] {
  const wholes = floorTo(dividedBy(a, b), 0);
  return [wholes, minus(a, times(wholes, b))];
}

export const answerMove = (
  { asked, answer, solved }: Division,
  sentence: Phrase,
  question: Phrase = say('moves.dividing.askAnswer')
): MovePlan =>
  withFactAsNote({ sentence, question, fact: { ...solved, ...equation(asked, answer.plain) } });

export function leftOverMove(
  division: Division,
  question: Phrase = say('moves.dividing.askWholes', { b: division.b })
): MovePlan {
  const [wholes, left] = wholesAndLeft(division);
  const result = (whole: string): Phrase =>
    say('moves.dividing.withRemainder', { sum: `${division.asked}=${whole}`, left });
  const finds = exactText(wholes);
  const sentence = say('moves.dividing.withLeftOver', { sum: division.asked, wholes, left });
  return { sentence, question, finds, note: result };
}

/** Puts what is left over the divisor, and simplifies that. Both numbers are whole. */
export function fractionMoves(division: Division, sentence: Phrase): MovePlan[] {
  const [wholes, left, b] = [...wholesAndLeft(division), division.b].map((n) => n.numerator);
  const factor = highestCommonFactor(left, b);
  const written = (top: string | bigint, bottom: bigint): string =>
    `${wholes > 0n ? `${wholes}|` : ''}${top}|${bottom}`;
  return withoutEmpty(
    {
      sentence,
      question: say('moves.dividing.fraction.askTop'),
      fact: finding(String(left), (top) => `${division.asked}=${written(top, b)}`),
    },
    factor > 1n && {
      sentence: say('moves.dividing.fraction.simplify', { factor }),
      question: say('moves.dividing.fraction.askSimpler'),
      fact: finding(
        String(left / factor),
        (top) => `${written(left, b)}=${written(top, b / factor)}`
      ),
    }
  ).map(withFactAsNote);
}
