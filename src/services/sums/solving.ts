/** Decides whether an equation can be solved here, and offers a form that can where it cannot. */
import { asTerm, orRefused, refuse, type Token, tokensOf } from '@/services/numbers';
import type { SumQuestion } from '@/types/question';
import type { Explained } from '@/types/working';

import { quantityText } from './quantity';
import { asHundredths, finish, reduce } from './reducing';
import { Slate } from './slate';
import {
  type Branch,
  isAdditive,
  isPercent,
  type Known,
  type Pair,
  treeOf,
  unwrapped,
} from './tree';
import { Scales } from './undoing';

/** The operations still wrapped around the "?" once everything else is worked out. */
function pairsAround(branch: Branch): Pair[] {
  const pairs: Pair[] = [];
  for (let at = branch; at.kind !== 'known' && at.kind !== 'unknown';) {
    if (at.kind === 'pair') {
      pairs.push(at);
      at = at.left.kind === 'known' ? at.right : at.left;
    } else {
      at = at.inner;
    }
  }
  return pairs;
}

const isLinear = ({ work, left }: Pair): boolean =>
  work !== 'power' && !(work === 'divide' && left.kind === 'known');

const isShare = (both: Pair): boolean => isAdditive(both) && isPercent(both.right);

/** `24 ÷ ? = 6` has the same solution as `6 × ? = 24`, as long as neither number is 0. */
function withoutDivisor(slate: Slate, hidden: Branch, total: Known): string | null {
  const outer = unwrapped(hidden);
  if (outer.kind !== 'pair' || outer.work !== 'divide' || outer.left.kind !== 'known') return null;
  if (outer.left.value.top === 0n || total.value.top === 0n) return null;
  return `${total.text}*${slate.textOf(outer.right)}=${outer.left.text}`;
}

function solvable(question: SumQuestion): SumQuestion[] {
  if (question.text.includes('~')) return [];
  return orRefused(() => solve(question, tokensOf(question.text), false)).ok ? [question] : [];
}

function findMarks(tokens: readonly Token[]): { unknown: Token; equals: Token } {
  const [unknown, secondUnknown] = tokens.filter((token) => token.text === '?');
  const [equals, secondEquals] = tokens.filter((token) => token.text === '=');
  if (secondEquals) refuse({ key: 'sum.secondEquals', place: secondEquals });
  if (!unknown) refuse({ key: 'sum.needsUnknown', place: equals });
  if (secondUnknown) refuse({ key: 'sum.tooTricky', place: secondUnknown });
  if (!equals) refuse({ key: 'sum.needsEquals', place: unknown });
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
  const sides = [treeOf(tokens), treeOf(tokens, tokens.indexOf(equals) + 1)];
  const slate = new Slate(text, tokens, inFractions);

  const total = reduce(slate, sides[hiddenFirst ? 1 : 0]) as Known;
  const totalWasSum = slate.steps.length > 0;
  const hidden = reduce(slate, sides[hiddenFirst ? 0 : 1]);
  const pairs = pairsAround(hidden);

  if (!pairs.every(isLinear)) {
    const mend = withoutDivisor(slate, hidden, total);
    refuse(
      { key: 'sum.tooTricky', place: unknown },
      mend ? solvable({ mode: 'sum', text: mend }) : []
    );
  }
  if (total.percent && pairs.some(isShare)) {
    refuse({ key: 'sum.tooTrickyPercent', place: slate.placeOf(total) });
  }
  if (totalWasSum) {
    const place = slate.placeOf(total);
    const mend = text.slice(0, place.start) + total.text + text.slice(place.end);
    refuse({ key: 'sum.tooTricky', place }, solvable({ mode: 'sum', text: mend }));
  }

  let result: string;
  if (unwrapped(hidden).kind === 'unknown') {
    result = finish(slate, total);
  } else {
    const scales = new Scales(slate, hiddenFirst, asHundredths(slate, total));
    scales.undoAll(hidden);
    result = quantityText(scales.total, inFractions);
  }
  const leads = unknown.start === 0 || '(='.includes(text[unknown.start - 1]);
  const check = text.replace('?', leads ? result : asTerm(result));
  return { ok: true, kind: 'unknown', result, steps: slate.steps, inFractions, check };
}
