/** Finds the first thing that stops a sum being read, marks it, and offers the obvious mend. */
import {
  asDecimal,
  GAP,
  holdsUnknown,
  isOperator,
  isPlainNumber,
  LIMITS,
  type Numeral,
  refuse,
  ROOT,
  type Token,
} from '@/services/numbers';
import { KEY_FOR_SIGN } from '@/types/keys';
import { type KeyOrPhrase, type KeyTaking, phrase, type Phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

/** Steps and mends may nest a little deeper than typing can. */
const DEEPEST = 2 * LIMITS.bracketDepth;

/** What is wrong with a number that more digits cannot put right. */
export function faultInFigures(text: string): KeyTaking | null {
  if (/\.\d*\./.test(text)) return 'sum.secondPoint';
  return /\|.*\|.*\|/.test(text) ? 'sum.fractionParts' : null;
}

const strange = (text: string): Phrase => phrase('sum.strange', { sign: { text } });

function numberFault({ plain, figures, fraction }: Numeral): KeyOrPhrase {
  if (!fraction) return faultInFigures(figures) ?? strange(plain);
  if (figures.includes('.')) return 'sum.fractionParts';
  const finished = /^[\d?]+(\|[\d?]+)+$/.test(figures);
  return faultInFigures(figures) ?? (finished ? 'sum.zeroDivisor' : 'sum.fractionUnfinished');
}

const spliced = (question: SumQuestion, start: number, end: number, put: string): SumQuestion => ({
  ...question,
  text: question.text.slice(0, start) + put + question.text.slice(end),
});

/** A bar beside a decimal or a bracket can only mean "divide". */
function asDivision(question: SumQuestion, { text, start, end }: Token): SumQuestion[] {
  const [numerator, denominator, third] = text.split('|');
  const complete =
    (numerator || question.text[start - 1] === ')') && (denominator || question.text[end] === '(');
  if (denominator === undefined || third !== undefined || !complete || /^[\d?]+\|\d+$|%/.test(text))
    return [];
  const bindsElsewhere = /[/^]/.test(question.text.charAt(start - 1));
  if (numerator && denominator)
    return [spliced(question, start, end, `(${numerator}/${denominator})`)];
  return bindsElsewhere ? [] : [spliced(question, start, end, `${numerator}/${denominator}`)];
}

function checkToken(question: SumQuestion, token: Token): void {
  if (!token.numeral) {
    if (!KEY_FOR_SIGN[token.text]) refuse(strange(token.text), token);
  } else if (!isPlainNumber(token.text)) {
    // A fraction with a "?" for a part is sound if it would be with a number there.
    if (!holdsUnknown(token) || !isPlainNumber(token.text.replace(/\?/g, '1')))
      refuse(numberFault(token.numeral), token, asDivision(question, token));
    if (token.numeral.approximate) refuse(strange(token.text), token);
    if (token.numeral.percent) refuse('sum.tooTrickyPercent', token);
  }
}

/** Asks for the sign that is missing from the gap at this index of the tokens. */
export function gapFault(tokens: readonly Token[], at: number, carried?: string): Phrase {
  const [before, next, afterNext] = [tokens[at - 1], tokens[at + 1], tokens[at + 2]];
  if (!before?.endsValue || !next?.startsValue) return strange(GAP);
  const shown = ({ text }: Token): string => (text === carried ? asDecimal(text) : text);
  const signed = (next.kind === 'sign' || next.text === ROOT) && afterNext?.startsValue;
  const right = shown(next) + (signed ? shown(afterNext) : '');
  return phrase('sum.missingSign', { left: shown(before), right });
}

/**
 * Values and operators must take turns, so at each gap either a value ends or a value starts.
 * Both at once is a missing ×, as in `2(3)`. Neither is a missing number, as in `2+*3`.
 * At the two ends of the sum, one neighbour is absent.
 */
function checkPair(question: SumQuestion, left?: Token, right?: Token): void {
  // A number's own % is part of its token, so this one follows something else.
  if (right?.text === '%') {
    const key = left?.text === '?' ? 'sum.tooTrickyPercent' : 'sum.numberBefore';
    refuse(phrase(key, { sign: '%' }), right);
  }
  const valueEnds = left?.endsValue ?? false;
  const valueStarts = right?.startsValue ?? false;
  if (valueEnds !== valueStarts) return;
  if (left && right) {
    const textRange = { start: left.start, end: right.end };
    if (valueEnds) {
      const fault = phrase('sum.missingTimes', { left: left.text, right: right.text, times: '*' });
      refuse(fault, textRange, [spliced(question, left.end, left.end, '*')]);
    }
    if (left.text === '(' && right.text === ')') refuse('sum.emptyBrackets', textRange);
  }
  // A number is missing. Mark the sign that waits for it, or else the one that came too soon.
  if (left && (!right || isOperator(left.text) || left.text === ROOT)) {
    const sign = left.text;
    refuse(sign === '=' ? 'sum.otherSide' : phrase('sum.numberAfter', { sign }), left);
  }
  if (right) refuse(phrase('sum.numberBefore', { sign: right.text }), right);
  refuse('sum.empty');
}

/** Many calculators take the number first and √ after it. */
function checkRootOrder(question: SumQuestion, tokens: readonly Token[], root: Token): void {
  const at = tokens.indexOf(root);
  const before = tokens[at - 1];
  if (!before?.endsValue || tokens[at + 1]?.startsValue) return;
  const swapped = spliced(question, before.start, root.end, ROOT + before.text);
  refuse('sum.rootGoesFirst', root, before.numeral ? [swapped] : []);
}

/** Brackets must balance on each side of an "=". */
function checkBrackets(question: SumQuestion, tokens: readonly Token[]): void {
  const open: Token[] = [];
  let sideEnd = question.text.length;
  for (const token of tokens) {
    if (token.text === '(' && open.push(token) > DEEPEST) {
      refuse(phrase('sum.tooDeep', { most: LIMITS.bracketDepth }), token);
    } else if (token.text === ')' && !open.pop()) {
      const sideStart = question.text.lastIndexOf('=', token.start) + 1;
      refuse('sum.unopened', token, [
        spliced(question, sideStart, sideStart, '('),
        spliced(question, token.start, token.end, ''),
      ]);
    } else if (token.text === '=' && open.length > 0) {
      sideEnd = token.start;
      break;
    }
  }
  if (open.length === 0) return;
  const closed = spliced(question, sideEnd, sideEnd, ')'.repeat(open.length));
  refuse('sum.unclosed', open[open.length - 1], [closed]);
}

export function checkSum(question: SumQuestion, tokens: readonly Token[]): void {
  const gap = tokens.findIndex(({ text }) => text === GAP);
  if (gap >= 0) refuse(gapFault(tokens, gap, question.carried), tokens[gap]);
  let previous: Token | undefined;
  for (const token of tokens) {
    checkToken(question, token);
    if (token.text === ROOT) checkRootOrder(question, tokens, token);
    checkPair(question, previous, token);
    previous = token;
  }
  checkPair(question, previous);
  checkBrackets(question, tokens);
}
