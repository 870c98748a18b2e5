/** Cuts typed or pasted text into numbers, signs and words. Every character lands in a token. */
import {
  CURRENCY,
  LETTER,
  matchAt,
  MONEY_WORDS,
  readAmount,
  ROOT,
  tokenise,
  type TypedAmount,
} from '@/services/numbers';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';

import { MEANINGS } from './spellings';

export interface Ambiguity {
  /** All of one kind are read the same way in one offer. */
  readonly kind:
    | 'number'
    | 'label'
    | 'letter'
    | 'slash'
    | 'dash'
    | 'dot'
    | 'and'
    | 'of'
    | 'off'
    | 'cents'
    | 'gap';
  readonly question: Phrase;
  readonly readings: readonly string[];
}

export interface TextToken {
  readonly kind: 'number' | 'sign' | 'letter' | 'punctuation' | 'strange';
  /** Empty for a part of the sum that was there before. */
  readonly typed: string;
  readonly plain: string;
  /** What parts it from the token before: nothing, a space or a line break. */
  readonly space: string;
  readonly amount?: TypedAmount;
  readonly ambiguity?: Ambiguity;
  readonly fault?: Phrase;
}

export type TextTokens = readonly TextToken[];

export const ambiguityOf = (
  kind: Ambiguity['kind'],
  key: KeyTaking<'typed'>,
  about: TextTokens,
  readings: readonly string[]
): Ambiguity => {
  const text = about.map(({ space, typed }) => (space && ' ') + typed).join('');
  return { kind, readings, question: phrase(key, { typed: { text: text.trim() } }) };
};

export const endsValue = (token?: TextToken): boolean =>
  token?.kind === 'number' || /^[)?%]$/.test(token?.plain ?? '');

export const startsValue = (token?: TextToken): boolean =>
  token?.kind === 'number' || /^[(?r∛]$/.test(token?.plain ?? '');

/** Typed with digits alone. */
export const isBareWhole = (token?: TextToken): boolean => /^\d+$/.test(token?.typed ?? '');

export const AND = /^[au]nd$/i;

export const plainOf = (tokens: TextTokens): string => tokens.map(({ plain }) => plain).join('');

/** Tokens for text that is already in plain form. */
export const plainTokens = (plain: string, typed: string = '', space: string = ''): TextToken[] =>
  tokenise(plain).map(({ kind, text }, at) => ({
    kind: kind === 'number' && text !== '|' ? kind : 'sign',
    typed,
    plain: text,
    space: at === 0 ? space : '',
  }));

/** The index after the number or bracket that starts at `from`; null if it is absent or unclosed. */
export function valueEnd(tokens: TextTokens, from: number): number | null {
  let depth = 0;
  for (let at = from; at < tokens.length; at++) {
    depth += Number(tokens[at].plain === '(') - Number(tokens[at].plain === ')');
    if (depth > 0 || tokens[at].plain === '|' || tokens[at].plain === ROOT) continue;
    if (depth < 0 || !endsValue(tokens[at])) return null;
    if (!/^[|%]$/.test(tokens[at + 1]?.plain)) return at + 1;
  }
  return null;
}

const ENDS_IN_LETTER = new RegExp(`${LETTER}$`, 'i');
const SPELLING = new RegExp(
  [...MEANINGS.keys()]
    .sort((a, b) => b.length - a.length)
    .map((text) =>
      ENDS_IN_LETTER.test(text) ? `${text}(?!${LETTER})` : text.replace(/[+*^()[\]{}?|]/g, '\\$&')
    )
    .join('|'),
  'iy'
);
const LONE_CURRENCY = new RegExp(CURRENCY, 'iy');
const WORD = new RegExp(`x(?=sqrt|cbrt)|${LETTER}+`, 'iy');
/** A German keyboard sends its dead ^ key, and then the raised digit too. */
const RAISED = /\^?(⁻?[⁰¹²³⁴-⁹]+)(?!√)/y;
/** Not straight after a digit, as in `0.333…` and `1_000`. */
const BLANK = /(?<!\d)(?:_+|…+|\.{3,})|\[ ?\]/y;
const ANY_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[^]/y;

/** What was typed at this offset, and its tokens. */
function tokensAt(text: string, at: number, space: string): [typed: string, tokens: TextToken[]] {
  const one = (kind: TextToken['kind'], typed: string, plain = ''): [string, TextToken[]] => [
    typed,
    [{ kind, typed, plain, space }],
  ];
  const amount = readAmount(text, at);
  if (amount)
    return [amount.typed, [{ kind: 'number', typed: amount.typed, plain: '', space, amount }]];

  const [raised, power] = matchAt(RAISED, text, at) ?? [];
  if (raised && power)
    return [raised, plainTokens(`^${power.normalize('NFKC').replace('−', '-')}`, raised, space)];

  const [blank] = matchAt(BLANK, text, at) ?? [];
  if (blank) return one('sign', blank, '?');

  const [spelling = ''] = matchAt(SPELLING, text, at) ?? [];
  const meaning = MEANINGS.get(spelling.toLowerCase());
  if (meaning === '') return [text[at + spelling.length] === ':' ? `${spelling}:` : spelling, []];
  if (meaning === 'of' || meaning === 'off') return one('sign', spelling, meaning);
  if (meaning) return [spelling, plainTokens(meaning, spelling, space)];

  const [currency] = matchAt(LONE_CURRENCY, text, at) ?? [];
  if (currency) return [currency, []];

  const [word] = matchAt(WORD, text, at) ?? [];
  if (word) return one(word.length === 1 ? 'letter' : 'strange', word);
  const [character] = matchAt(ANY_CHARACTER, text, at)!;
  return one('.,;'.includes(character) ? 'punctuation' : 'strange', character);
}

/** The text is normalised. Its numbers get their plain form later, when all of them are known. */
export function tokeniseText(text: string): TextToken[] {
  const all: TextToken[] = [];
  let space = '';
  for (let at = 0; at < text.length;) {
    const [typed, tokens] = /\s/.test(text[at]) ? [text[at], []] : tokensAt(text, at, space);
    all.push(...tokens);
    space = tokens.length > 0 ? '' : [space, typed].includes('\n') ? '\n' : ' ';
    at += typed.length;
  }
  return all;
}

/** "Two" shows as soon as it is typed, though it may become "two thirds". */
const KNOWN_WORDS = [...MEANINGS.keys(), ...MONEY_WORDS].flatMap((spelling) => {
  const words = spelling.split(/[ -]/);
  return /^\d/.test(MEANINGS.get(words[0]) ?? '') ? words : spelling;
});
const LONGEST_WORD = Math.max(...KNOWN_WORDS.map(({ length }) => length));

/** Leaves off what the next key may finish: the `ti` of "times", `1e-`, `1'` or the slash of `1 1/`. */
export function withoutHalfTypedEnd(text: string): string {
  for (let at = Math.max(0, text.length - LONGEST_WORD); at < text.length; at++) {
    if (!ENDS_IN_LETTER.test(text[at]) || ENDS_IN_LETTER.test(text.charAt(at - 1))) continue;
    const end = text.slice(at).toLowerCase();
    // `50p` is whole, but `5 p` is more often the start of "plus".
    if (KNOWN_WORDS.includes(end) && (end.length > 1 || /\d/.test(text.charAt(at - 1))))
      return text;
    if (KNOWN_WORDS.some((word) => word.startsWith(end))) return text.slice(0, at);
  }
  return text.replace(/(\d)(?:e[-+]|['’])$|(\d \d+)\/$/i, '$1$2');
}
