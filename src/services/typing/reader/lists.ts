/** Numbers with no sign between them: a column, a list, or a worksheet's numbered line. */
import { GAP, readFigures } from '@/services/numbers';

import {
  ambiguityOf,
  endsValue,
  isBareWhole,
  startsValue,
  type TextToken,
  type TextTokens,
  tokeniseText,
} from './textTokens';

const LABELS = [
  /^\s?[•◦▪] ?(?=\S)/,
  /^\s?(?:q|question|aufgabe|nr\.?) ?\d{1,2}[a-z]?[.:)]\s/i,
  /^\s?(?:\d{0,2}[a-z]\)|\([a-z]\)|[a-z]\.)\s(?![-+*/×÷·:^=x] )(?=\S)/i,
  /^\s?(?:\d{1,2}|[a-z])\)(?:\s(?![-+*/×÷·:^=x] )(?=\S)|(?=\d+ ?[^\d\s]))/i,
  /^\s?\d{1,2}\.\s(?=[($£€√_?]|[a-z]{2}|-\d)/i,
];
/** `(2) 3 + 4` may be question 2, or may have lost its ×. */
const BRACKETED_LABEL = /^\s?(\(\d{1,2}\))\s(?=\d)/;

/** Several lines with labels, which must not be added up with what follows them. */
export const isNumberedList = (text: string): boolean =>
  text.split('\n').filter((line) => /^ ?(?:\d\d?\.|\(?(?:\d\d?|[a-z])\)) \S/i.test(line)).length >
  1;

/** For text that starts a sum, and so may start with the number or letter of a question. */
export function tokeniseLine(text: string): TextTokens {
  const [label = ''] = LABELS.flatMap((pattern) => pattern.exec(text) ?? []);
  const [doubtful, typed] = BRACKETED_LABEL.exec(text) ?? [];
  if (!doubtful) return tokeniseText(text.slice(label.length));
  const token: TextToken = { kind: 'sign', typed, plain: typed, space: '' };
  const ambiguity = ambiguityOf('label', 'typing.labelOrNumber', [token], ['', `${typed}*`]);
  return [{ ...token, ambiguity }, ...tokeniseText(text.slice(doubtful.length))];
}

/** A point or comma that is no part of a whole number: half typed, or the end of a sentence. */
function readPunctuation(token: TextToken, at: number, tokens: TextTokens): TextToken[] {
  const [previous, next] = [tokens[at - 1], tokens[at + 1]];
  if (token.kind !== 'punctuation') return [token];
  const parts = next?.kind === 'number' && (next.typed !== '' || next.space !== '');
  if (endsValue(previous) && parts) return [token];
  const isMark = token.typed !== ';';
  if (isMark && isBareWhole(previous) && !token.space)
    return [{ ...token, kind: 'sign', plain: '.' }];
  if ((!next || next.plain === '=') && endsValue(previous)) return [];
  const startsDecimal =
    isMark && !parts && !next?.typed && !endsValue(previous) && previous?.kind !== 'punctuation';
  return [startsDecimal ? { ...token, kind: 'sign', plain: '0.' } : { ...token, kind: 'strange' }];
}

export const withPunctuation = (tokens: TextTokens): TextTokens => tokens.flatMap(readPunctuation);

function areApart(left: TextToken | undefined, right: TextToken): boolean {
  if (!left || !endsValue(left) || !startsValue(right) || left.plain.endsWith('|')) return false;
  // Digits that are typed into the middle of a number are part of it.
  if (!right.typed && !right.space && /^$|\d$/.test(left.typed)) return false;
  return right.space === '\n' || right.kind === 'number';
}

/** The other things that just two numbers may be: `3, 4` may be 3.4, and `1. 25 + 17` question 1. */
function readPair(tokens: TextTokens, from: number, to: number): TextToken | null {
  const own = tokens.slice(from, to + 1);
  const [left, right] = [tokens[from], tokens[to]];
  if (
    own.some(
      ({ ambiguity, fault, kind, amount }) =>
        ambiguity || fault || (kind !== 'punctuation' && !amount)
    )
  )
    return null;
  const mark = own.length > 2 ? own[1].typed : '';
  const figures = left.typed + mark + right.typed;
  const joins = /^[\d.,]+$/.test(figures) && right.space !== '\n';
  const joined = joins ? readFigures(figures).map(({ plain }) => plain) : [];
  const isLabel =
    from === 0 &&
    mark === '.' &&
    isBareWhole(left) &&
    right.space === ' ' &&
    to < tokens.length - 1;
  if (!isLabel && joined.length === 0) return null;
  const added = `${left.plain}+${right.plain}`;
  const ambiguity = isLabel
    ? ambiguityOf('gap', 'typing.labelOrNumber', own.slice(0, 2), [
        right.plain,
        ...(joined.length > 0 ? joined : [added]),
      ])
    : ambiguityOf('gap', 'number.oneOrTwo', own, [added, ...joined]);
  return { ...left, plain: left.plain + GAP + right.plain, ambiguity };
}

/** Numbers that stand apart are never run together. The offer is to add them. */
export function withGaps(tokens: TextTokens): TextTokens {
  const leftOf = (at: number): number => at - (tokens[at - 1]?.kind === 'punctuation' ? 2 : 1);
  const gaps = [...tokens.keys()].filter((at) => areApart(tokens[leftOf(at)], tokens[at]));
  const pair = gaps.length === 1 && readPair(tokens, leftOf(gaps[0]), gaps[0]);
  if (pair) return [...tokens.slice(0, leftOf(gaps[0])), pair, ...tokens.slice(gaps[0] + 1)];

  const ambiguity = ambiguityOf('gap', 'typing.separateNumbers', [], ['+']);
  const gap: TextToken = { kind: 'sign', typed: ' ', plain: GAP, space: '', ambiguity };
  const hasGap = new Set(gaps);
  return tokens.flatMap((token, at) => (hasGap.has(at) ? [gap, token] : token));
}

const TOTAL = /total|sum|gesamt|tapeke/i;

/** Whether the words only name things: one unit on every amount, or an item before each price. */
export function wordsAreNames(tokens: TextTokens): boolean {
  const words = tokens
    .filter(({ kind }) => kind === 'strange')
    .map(({ typed }) => typed.toLowerCase());
  const numbers = [...tokens.keys()].filter((at) => tokens[at].kind === 'number');
  if (numbers.length < 2 || words.some((word) => TOTAL.test(word) || word === word.toUpperCase()))
    return false;
  const signs = tokens.filter(({ kind }) => kind === 'sign');
  if (signs.length === 0 && numbers.every((at) => (tokens[at + 1]?.space ?? '\n') === '\n'))
    return true;
  const oneUnit =
    new Set(words).size === 1 && numbers.every((at) => tokens[at + 1]?.kind === 'strange');
  return oneUnit && signs.every(({ plain }) => '+-='.includes(plain));
}
