/** Finds the first thing that stops a sum being read, marks it, and offers the obvious mend. */
import { isOperator, isPlainNumber, LIMITS, refuse, type Token } from '@/services/numbers';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

/** Steps and mends may nest a little deeper than typing can. */
const DEEPEST = 2 * LIMITS.bracketDepth;

/** What is wrong with a number that more digits cannot put right. */
export function faultInFigures(text: string): KeyTaking | null {
  if (/\.\d*\./.test(text)) return 'sum.secondPoint';
  return /\|.*\|.*\|/.test(text) ? 'sum.fractionParts' : null;
}

function numberFault(text: string): KeyTaking<'sign'> {
  if (!text.includes('|')) return faultInFigures(text) ?? 'sum.strange';
  if (text.includes('.')) return 'sum.fractionParts';
  const finished = /^~?\d+(\|\d+)+%?$/.test(text);
  return faultInFigures(text) ?? (finished ? 'sum.zeroDivisor' : 'sum.fractionUnfinished');
}

function refuseAt(key: KeyTaking<'sign'>, token: Token, mends: SumQuestion[] = []): never {
  const sign = key === 'sum.strange' ? { text: token.text } : token.text;
  return refuse(phrase(key, { sign }), {
    textRange: { start: token.start, end: token.end },
    mends,
  });
}

const spliced = (question: SumQuestion, start: number, end: number, put: string): SumQuestion => ({
  ...question,
  text: question.text.slice(0, start) + put + question.text.slice(end),
});

/** A bar beside a decimal, a "?" or a bracket can only mean "divide". */
function asDivision(question: SumQuestion, { text, start, end }: Token): SumQuestion[] {
  const [numerator, denominator, third] = text.split('|');
  const complete =
    (numerator || /[?)]/.test(question.text.charAt(start - 1))) &&
    (denominator || /[?(]/.test(question.text.charAt(end)));
  if (denominator === undefined || third !== undefined || !complete || /^\d+\|\d+$|%/.test(text))
    return [];
  const bindsElsewhere = /[/^]/.test(question.text.charAt(start - 1));
  if (numerator && denominator)
    return [spliced(question, start, end, `(${numerator}/${denominator})`)];
  return bindsElsewhere ? [] : [spliced(question, start, end, `${numerator}/${denominator}`)];
}

function checkToken(question: SumQuestion, token: Token): void {
  if (token.kind === 'number') {
    if (!isPlainNumber(token.text))
      refuseAt(numberFault(token.text), token, asDivision(question, token));
  } else if (!'+-*/^()?=%'.includes(token.text)) {
    refuseAt('sum.strange', token);
  }
}

/** Checks that two neighbours may stand together. One is missing at each end of the sum. */
function checkPair(question: SumQuestion, left?: Token, right?: Token): void {
  if (right?.text === '%') {
    refuseAt(left?.text === '?' ? 'sum.tooTrickyPercent' : 'sum.numberBefore', right);
  }
  if (!left?.endsValue !== !right?.startsValue) return;
  if (left && right) {
    const textRange = { start: left.start, end: right.end };
    if (left.endsValue) {
      refuse(phrase('sum.missingTimes', { left: left.text, right: right.text, times: '*' }), {
        textRange,
        mends: [spliced(question, left.end, left.end, '*')],
      });
    }
    if (left.text === '(' && right.text === ')') refuse(phrase('sum.emptyBrackets'), { textRange });
  }
  if (left && (!right || isOperator(left.text))) {
    refuseAt(left.text === '=' ? 'sum.otherSide' : 'sum.numberAfter', left);
  }
  if (right) refuseAt('sum.numberBefore', right);
  refuse(phrase('sum.empty'));
}

/** Brackets must balance on each side of an "=". */
function checkBrackets(question: SumQuestion, tokens: readonly Token[]): void {
  const open: Token[] = [];
  let sideEnd = question.text.length;
  for (const token of tokens) {
    if (token.text === '(' && open.push(token) > DEEPEST) {
      refuse(phrase('sum.tooDeep', { most: LIMITS.bracketDepth }), { textRange: token });
    } else if (token.text === ')' && !open.pop()) {
      const sideStart = question.text.lastIndexOf('=', token.start) + 1;
      refuseAt('sum.unopened', token, [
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
  refuseAt('sum.unclosed', open[open.length - 1], [closed]);
}

export function checkSum(question: SumQuestion, tokens: readonly Token[]): void {
  let previous: Token | undefined;
  for (const token of tokens) {
    checkToken(question, token);
    checkPair(question, previous, token);
    previous = token;
  }
  checkPair(question, previous);
  checkBrackets(question, tokens);
}
