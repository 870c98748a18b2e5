/** Decides whether an equation can be solved here, and offers a form that can where it cannot. */
import { asTerm, catchRefusal, refuse, type Token, tokenise } from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import { EquationSolver } from './inverseOperations';
import { asHundredths, finish, reduce } from './reduceSum';
import { SumRewriter } from './sumRewriter';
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
function withoutDivisor(rewriter: SumRewriter, hidden: SumNode, total: NumberNode): string | null {
  const outer = withoutBrackets(hidden);
  if (outer.kind !== 'binary' || outer.operator !== 'divide' || outer.left.kind !== 'number')
    return null;
  const [dividend, quotient] = [outer.left.number, total.number];
  if (dividend.value.numerator === 0n || quotient.value.numerator === 0n) return null;
  return `${quotient.plain}*${rewriter.textOf(outer.right)}=${dividend.plain}`;
}

function solvable(question: SumQuestion): SumQuestion[] {
  if (question.text.includes('~')) return [];
  return catchRefusal(() => solve(question, tokenise(question.text), false)).ok ? [question] : [];
}

function findMarks(tokens: readonly Token[]): { unknown: Token; equals: Token } {
  const [unknown, secondUnknown] = tokens.filter((token) => token.text === '?');
  const [equals, secondEquals] = tokens.filter((token) => token.text === '=');
  if (secondEquals) refuse(phrase('sum.secondEquals'), { textRange: secondEquals });
  if (!unknown) refuse(phrase('sum.needsUnknown'), { textRange: equals });
  if (secondUnknown) refuse(phrase('sum.tooTricky'), { textRange: secondUnknown });
  if (!equals) refuse(phrase('sum.needsEquals'), { textRange: unknown });
  return { unknown, equals };
}

export function solve(
  question: SumQuestion,
  tokens: readonly Token[],
  inFractions: boolean
): Explained {
  const { text } = question;
  const { unknown, equals } = findMarks(tokens);
  const hiddenFirst = unknown.start < equals.start;
  const sides = [parseSum(tokens), parseSum(tokens, tokens.indexOf(equals) + 1)];
  const rewriter = new SumRewriter(text, tokens, inFractions);

  const total = reduce(rewriter, sides[hiddenFirst ? 1 : 0]) as NumberNode;
  const totalWasSum = rewriter.steps.length > 0;
  const hidden = reduce(rewriter, sides[hiddenFirst ? 0 : 1]);
  const operations = operationsAround(hidden);

  if (!operations.every(isLinear)) {
    const mend = withoutDivisor(rewriter, hidden, total);
    refuse(phrase('sum.tooTricky'), {
      textRange: unknown,
      mends: mend ? solvable({ mode: 'sum', text: mend }) : [],
    });
  }
  if (total.number.percent && operations.some(isShare)) {
    refuse(phrase('sum.tooTrickyPercent'), { textRange: rewriter.textRangeOf(total) });
  }
  if (totalWasSum) {
    const textRange = rewriter.textRangeOf(total);
    const mend = text.slice(0, textRange.start) + total.number.plain + text.slice(textRange.end);
    refuse(phrase('sum.tooTricky'), { textRange, mends: solvable({ mode: 'sum', text: mend }) });
  }

  const result =
    withoutBrackets(hidden).kind === 'unknown'
      ? finish(rewriter, total)
      : new EquationSolver(rewriter, hidden, asHundredths(rewriter, total)).solve().plain;
  const leads = unknown.start === 0 || '(='.includes(text[unknown.start - 1]);
  const check = text.replace('?', leads ? result : asTerm(result));
  return { ok: true, kind: 'unknown', result, steps: rewriter.steps, inFractions, check };
}
