/** Decides whether an equation can be solved here, and offers a form that can where it cannot. */
import { asTerm, catchRefusal, refuse, type Token, tokenise } from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

import { EquationSolver } from './inverseOperations';
import { SumReducer } from './reduceSum';
import {
  type BinaryNode,
  isAdditive,
  isPercent,
  type NumberNode,
  parseSum,
  type SumNode,
  withoutBrackets,
} from './syntaxTree';

/** The operations still wrapped around the "?" once everything else is worked out. */
function operationsAround(node: SumNode): BinaryNode[] {
  if (node.kind === 'number' || node.kind === 'unknown') return [];
  if (node.kind !== 'binary') return operationsAround(node.inner);
  return [node, ...operationsAround(node.left.kind === 'number' ? node.right : node.left)];
}

const isLinear = ({ operator, left }: BinaryNode): boolean =>
  operator !== 'power' && !(operator === 'divide' && left.kind === 'number');

const isShare = (node: BinaryNode): boolean => isAdditive(node) && isPercent(node.right);

/** `24 ÷ ? = 6` has the same solution as `6 × ? = 24`, as long as neither number is 0. */
function withoutDivisor(sum: SumReducer, hidden: SumNode, total: NumberNode): string | null {
  const outer = withoutBrackets(hidden);
  if (outer.kind !== 'binary' || outer.operator !== 'divide' || outer.left.kind !== 'number')
    return null;
  const [dividend, quotient] = [outer.left.number, total.number];
  if (dividend.value.numerator === 0n || quotient.value.numerator === 0n) return null;
  return `${quotient.plain}*${sum.textOf(outer.right)}=${dividend.plain}`;
}

/** The text as a mend, if it can be solved. */
function solvable(text: string | null): SumQuestion[] {
  if (!text || text.includes('~')) return [];
  const { ok } = catchRefusal(() => solve(new SumReducer(text, tokenise(text), false)));
  return ok ? [{ mode: 'sum', text }] : [];
}

function findMarks(tokens: readonly Token[]): { unknown: Token; equals: Token } {
  const [unknown, secondUnknown] = tokens.filter((token) => token.text === '?');
  const [equals, secondEquals] = tokens.filter((token) => token.text === '=');
  if (secondEquals) refuse('sum.secondEquals', secondEquals);
  if (!unknown) refuse('sum.needsUnknown', equals);
  if (secondUnknown) refuse('sum.tooTricky', secondUnknown);
  if (!equals) refuse('sum.needsEquals', unknown);
  return { unknown, equals };
}

export function solve(sum: SumReducer): Explained {
  const { text, tokens, inFractions } = sum;
  const { unknown, equals } = findMarks(tokens);
  const hiddenFirst = unknown.start < equals.start;
  const sides = [parseSum(tokens), parseSum(tokens, tokens.indexOf(equals) + 1)];

  const total = sum.reduce(sides[hiddenFirst ? 1 : 0]) as NumberNode;
  const totalWasSum = sum.steps.length > 0;
  const hidden = sum.reduce(sides[hiddenFirst ? 0 : 1]);
  const operations = operationsAround(hidden);

  if (!operations.every(isLinear)) {
    refuse('sum.tooTricky', unknown, solvable(withoutDivisor(sum, hidden, total)));
  }
  if (total.number.percent && operations.some(isShare)) {
    refuse('sum.tooTrickyPercent', sum.textRangeOf(total));
  }
  if (totalWasSum) {
    const textRange = sum.textRangeOf(total);
    const mend = text.slice(0, textRange.start) + total.number.plain + text.slice(textRange.end);
    refuse('sum.tooTricky', textRange, solvable(mend));
  }

  const result =
    withoutBrackets(hidden).kind === 'unknown'
      ? sum.finish(total)
      : new EquationSolver(sum, hidden, sum.asHundredths(total)).solve().plain;
  const leads = unknown.start === 0 || '(='.includes(text[unknown.start - 1]);
  const check = text.replace('?', leads ? result : asTerm(result));
  return { ok: true, kind: 'unknown', result, steps: sum.steps, inFractions, check };
}
