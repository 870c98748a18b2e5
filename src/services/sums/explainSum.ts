/** The way into the arithmetic: text in, answer and steps out, or a refusal. */
import {
  catchRefusal,
  LIMITS,
  previousAnswerToken,
  refuse,
  type Token,
  tokenise,
  writtenPlaces,
} from '@/services/numbers';
import type { Explained, Refused } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import { checkSum } from './checkSum';
import { withEnoughDigits } from './quantity';
import { SumReducer } from './reduceSum';
import { solve } from './solveEquation';
import { type NumberNode, parseSum } from './syntaxTree';

// A step or a carried answer may be far longer than a typed sum, but has hardly more parts.
const MOST_CHARACTERS = 50_000;
const MOST_TOKENS = 2_500;
const TOO_LONG = phrase('sum.tooLong', { most: LIMITS.sumLength });

export function hasTypedFraction(sum: SumQuestion, tokens: Token[] = tokenise(sum.text)): boolean {
  const earlier = previousAnswerToken(tokens, sum.carried);
  return tokens.some((token) => token !== earlier && token.numeral?.fraction);
}

export const hasTwoPlaces = (tokens: readonly Token[]): boolean =>
  tokens.some(({ numeral }) => numeral && !numeral.percent && writtenPlaces(numeral.figures) === 2);

/** For a sum that the engine made itself, and so knows to be sound. */
export function workOut(question: SumQuestion): Explained {
  const { text } = question;
  if (text.length > MOST_CHARACTERS) refuse(TOO_LONG);
  const tokens = tokenise(text);
  if (tokens.length > MOST_TOKENS) refuse(TOO_LONG);
  checkSum(question, tokens);

  const inFractions = hasTypedFraction(question, tokens);
  const twoPlaces = hasTwoPlaces(tokens);
  return withEnoughDigits((digits) => {
    const sum = new SumReducer(text, tokens, inFractions, digits);
    if (text.includes('?') || text.includes('=')) return { ...solve(sum), twoPlaces };
    const result = sum.finish(sum.reduce(parseSum(tokens)) as NumberNode);
    return { ok: true, kind: 'arithmetic', result, steps: sum.steps, inFractions, twoPlaces };
  });
}

export const explainSum = (question: SumQuestion): Explained | Refused =>
  catchRefusal(() => workOut(question));
