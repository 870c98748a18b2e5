/** The way into the arithmetic: text in, answer and steps out, or a refusal thrown. */
import { LIMITS, previousAnswerToken, refuse, tokensOf } from '@/services/numbers';
import type { SumQuestion } from '@/types/question';
import type { Explained } from '@/types/working';

import { checkSum } from './checking';
import { finish, reduce } from './reducing';
import { Slate } from './slate';
import { solve } from './solving';
import { type Known, treeOf } from './tree';

// A step or a carried answer may be far longer than a typed sum, but has hardly more parts.
const MOST_CHARACTERS = 50_000;
const MOST_TOKENS = 2_500;

function refuseLength(): never {
  return refuse({ key: 'sum.tooLong', values: { most: String(LIMITS.sumLength) } });
}

export function hasTypedFraction({ text, carried }: SumQuestion): boolean {
  if (!text.includes('|')) return false;
  const tokens = tokensOf(text);
  const earlier = previousAnswerToken(tokens, carried);
  return tokens.some((token) => token !== earlier && token.text.includes('|'));
}

export function workSum(question: SumQuestion): Explained {
  const { text } = question;
  if (text.length > MOST_CHARACTERS) refuseLength();
  const tokens = tokensOf(text);
  if (tokens.length > MOST_TOKENS) refuseLength();
  checkSum(question, tokens);

  const inFractions = hasTypedFraction(question);
  if (text.includes('?') || text.includes('=')) return solve(question, tokens, inFractions);
  const slate = new Slate(text, tokens, inFractions);
  const result = finish(slate, reduce(slate, treeOf(tokens)) as Known);
  return { ok: true, kind: 'arithmetic', result, steps: slate.steps, inFractions };
}
