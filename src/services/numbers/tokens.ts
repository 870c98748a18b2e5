/** Cuts a sum in plain form into numbers and single signs. The sum may be unfinished. */
import { KEY_SIGNS } from '@/types/keys';
import type { TextRange } from '@/types/outcome';

import { isPlainNumber, type Numeral, parseNumeral } from './plainForm';

export interface Token extends TextRange {
  readonly text: string;
  /** `sign` is a minus that makes what follows negative; `mark` is any other character. */
  readonly kind: 'number' | 'sign' | 'mark';
  readonly numeral: Numeral | null;
  readonly startsValue: boolean;
  readonly endsValue: boolean;
}

/** Stands where a sign was deleted, so that the values on either side of it stay apart. */
export const GAP = '_';

/** The square root of the number or bracket after it. */
export const ROOT = KEY_SIGNS.root;

const isFigure = (character: string): boolean =>
  (character >= '0' && character <= '9') || character === '.' || character === '|';

/** A "?" is part of a number only where a fraction bar joins it on, as in `?|4`. */
const continuesNumber = (before: string, next: string): boolean =>
  before === '?' ? next === '|' : isFigure(next) || (next === '?' && before === '|');

export const isOperator = (text: string | undefined): boolean =>
  text === '+' || text === '-' || text === '*' || text === '/' || text === '^';

export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (let start = 0; start < text.length; start = previous.end) {
    let end = start + 1;
    let kind: Token['kind'] = 'mark';
    if (
      isFigure(text[start]) ||
      text[start] === '~' ||
      (text[start] === '?' && text[end] === '|')
    ) {
      kind = 'number';
      while (end < text.length && continuesNumber(text[end - 1], text[end])) end++;
      if (end < text.length && text[end] === '%') end++;
    } else if (text[start] === '-' && !previous?.endsValue) {
      kind = 'sign';
    }
    const own = text.slice(start, end);
    const startsValue = kind !== 'mark' || own === '(' || own === '?' || own === ROOT;
    const endsValue = kind === 'number' || own === ')' || own === '?' || own === '%';
    const numeral = kind === 'number' ? parseNumeral(own) : null;
    previous = { text: own, kind, numeral, start, end, startsValue, endsValue };
    tokens.push(previous);
  }
  return tokens;
}

/** The index after the number or bracket at `from`, with any signs and roots in front of it. */
export function operandEnd(tokens: readonly Token[], from: number): number {
  let at = from;
  while (tokens[at]?.kind === 'sign' || tokens[at]?.text === ROOT) at++;
  if (tokens[at]?.text !== '(') return tokens[at]?.startsValue ? at + 1 : at;
  let depth = 0;
  do {
    depth += Number(tokens[at].text === '(') - Number(tokens[at].text === ')');
    at++;
  } while (depth > 0 && at < tokens.length && tokens[at].text !== '=');
  return at;
}

/** What each root's bar covers, from the left. It is empty while that has still to be typed. */
export const radicandsIn = (tokens: readonly Token[]): TextRange[] =>
  tokens.flatMap(({ text, end }, at) =>
    text === ROOT ? { start: end, end: tokens[operandEnd(tokens, at) - 1].end } : []
  );

export const liesWithin = (part: TextRange, whole: TextRange): boolean =>
  part.start >= whole.start && part.end <= whole.end;

/** The "?" itself, or a fraction that has it for a part. */
export const holdsUnknown = ({ text }: Token): boolean => text.includes('?');

/** A number as it stands after an operator: a negative one goes in brackets. */
export const asTerm = (plain: string): string =>
  parseNumeral(plain).negative ? `(${plain})` : plain;

/** The earlier answer inside a sum, with any % that was typed after it. */
export const previousAnswerToken = (
  tokens: readonly Token[],
  carried?: string
): Token | undefined =>
  carried && isPlainNumber(carried)
    ? tokens.find(({ text }) => text === carried || text === `${carried}%`)
    : undefined;
