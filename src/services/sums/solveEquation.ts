/** Decides whether an equation can be solved here, and offers a form that can where it cannot. */
import {
  asTerm,
  asWorking,
  catchRefusal,
  type FractionParts,
  holdsUnknown,
  isCount,
  liesWithin,
  parseNumeral,
  parseRational,
  radicandsIn,
  refuse,
  type Token,
  tokenise,
  type WrittenNumber,
} from '@/services/numbers';
import type { Explained, TextRange } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';

import { EquationSolver } from './inverseOperations';
import { SumReducer } from './reduceSum';
import { solveBySameSizePieces, unstacked, writeAsSum } from './sameSizePieces';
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

/** A side that divides a number by something unknown, as the texts of those two. */
function divisionIn(sum: SumReducer, side: SumNode): [string, string] | null {
  const outer = withoutBrackets(side);
  if (outer.kind === 'binary' && outer.operator === 'divide' && outer.left.kind === 'number')
    return [outer.left.number.plain, sum.textOf(outer.right)];
  const fraction = outer.kind === 'unknown' ? sum.tokens[outer.from].numeral?.fraction : null;
  return fraction?.denominator === '?' && !fraction.whole ? [fraction.numerator, '?'] : null;
}

/** `24 ÷ ? = 6` has the same solution as `6 × ? = 24`, as long as neither number is 0. */
function withoutDivisor(sum: SumReducer, hidden: SumNode, quotient: string): string | null {
  const division = divisionIn(sum, hidden);
  if (!division) return null;
  const [dividend, divisor] = division;
  if ([dividend, quotient].some((plain) => parseRational(plain).numerator === 0n)) return null;
  return `${quotient}*${divisor}=${dividend}`;
}

const solveText = (text: string): Explained => solve(new SumReducer(text, tokenise(text), true));

/** Offers the rewrite, with the reason that it is the same, only if it can be solved. */
function refuseAsTooTricky(part: TextRange, rewrite: string | null, why: Phrase): never {
  if (!rewrite || rewrite.includes('~') || !catchRefusal(() => solveText(rewrite)).ok)
    refuse('sum.tooTricky', part);
  refuse('sum.tooTricky', part, [{ mode: 'sum', text: rewrite }], why);
}

function findMarks(tokens: readonly Token[]): { unknown: Token; equals: Token } {
  const [unknown, secondUnknown] = tokens.filter(holdsUnknown);
  const [equals, secondEquals] = tokens.filter((token) => token.text === '=');
  if (secondEquals) refuse('sum.secondEquals', secondEquals);
  if (!unknown) refuse('sum.needsUnknown', equals);
  if (secondUnknown || /\?.*\?/.test(unknown.text))
    refuse('sum.tooTricky', secondUnknown ?? unknown);
  if (!equals) refuse('sum.needsEquals', unknown);
  if (radicandsIn(tokens).some((radicand) => liesWithin(unknown, radicand)))
    refuse('sum.tooTricky', unknown);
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
  const fraction = unknown.numeral?.fraction;
  const { plain } = total.number;

  if (!operations.every(isLinear) || fraction?.denominator === '?') {
    const why = totalWasSum
      ? phrase('sum.sameAs.totalAndTimes', { total: asWorking(plain, true) })
      : phrase('sum.sameAs.times');
    refuseAsTooTricky(unknown, withoutDivisor(sum, hidden, plain), why);
  }
  if (total.number.percent && operations.some(isShare)) {
    refuse('sum.tooTrickyPercent', sum.textRangeOf(total));
  }
  if (totalWasSum) {
    const side = sum.textRangeOf(total);
    const rewrite = text.slice(0, side.start) + plain + text.slice(side.end);
    refuseAsTooTricky(side, rewrite, phrase('sum.sameAs.total', { total: asWorking(plain, true) }));
  }

  const solved = (result: string, filledIn: string): Explained => {
    const check = text.slice(0, unknown.start) + filledIn + text.slice(unknown.end);
    return { ok: true, kind: 'unknown', result, steps: sum.steps, inFractions, check };
  };
  const isolate = (): WrittenNumber =>
    new EquationSolver(sum, hidden, sum.asHundredths(total)).solve();
  if (fraction) {
    const result = solveFraction(sum, fraction, isolate());
    // Only a count can stand in a stacked fraction.
    const around = isCount(parseNumeral(result)) ? unknown.text : `(${unstacked(fraction)})`;
    return solved(result, around.replace('?', asTerm(result)));
  }
  const result = withoutBrackets(hidden).kind === 'unknown' ? sum.finish(total) : isolate().plain;
  const leads = unknown.start === 0 || '(='.includes(text[unknown.start - 1]);
  return solved(result, leads ? result : asTerm(result));
}

/** The last steps, once a fraction that holds the "?" stands alone on its side. */
function solveFraction(sum: SumReducer, fraction: FractionParts, total: WrittenNumber): string {
  const count = solveBySameSizePieces(sum, fraction, total);
  if (count !== null) return count;
  writeAsSum(sum, fraction);
  const { result, steps } = solveText(sum.text);
  for (const step of steps) sum.steps.push({ ...step, index: sum.steps.length });
  return result;
}
