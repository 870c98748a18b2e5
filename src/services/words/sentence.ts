/** A whole sum in words, finished or not. */
import { GAP, holdsUnknown, type Numeral, ROOT, type Token, tokenise } from '@/services/numbers';
import { KEY_FOR_SIGN, type SignKey } from '@/types/keys';
import type { Language } from '@/types/settings';

import { LANGUAGES, piecesIn, sizeInWords } from './spelling';

export type LinkName =
  | Exclude<SignKey, 'point' | 'fraction'>
  | 'gap'
  | 'negative'
  | 'negativeOf'
  | 'squared'
  | 'cubed'
  | 'aboutEquals';

export interface Spoken {
  readonly words: string;
  /** An operator or bracket, which is set apart from the numbers in print and in speech. */
  readonly link: boolean;
}

const NAMED_POWERS: Readonly<Record<string, LinkName | undefined>> = { 2: 'squared', 3: 'cubed' };

/** "Squared" or "cubed", where the token at `at` starts a power that ends right there. */
const namedPower = (tokens: readonly Token[], at: number): LinkName | undefined =>
  tokens[at]?.text === '^' && tokens[at + 2]?.text !== '^' && tokens[at - 2]?.text !== '^'
    ? NAMED_POWERS[tokens[at + 1]?.text]
    : undefined;

/** The eye sees where a fraction ends. The ear needs brackets before a power, and around an "over". */
function withFractionBrackets(tokens: Token[], language: Language): Token[] {
  function needsBrackets({ numeral }: Token, at: number): boolean {
    if (!numeral?.fraction) return false;
    if (tokens[at + 1]?.text === '^') return true;
    const follows = tokens[at - (tokens[at - 1]?.kind === 'sign' ? 2 : 1)]?.text;
    const { fraction } = numeral;
    const saidWithOver = Number(fraction.denominator) > 1 && !piecesIn(fraction, language);
    return (follows === '/' || follows === '^' || follows === ROOT) && saidWithOver;
  }
  if (!tokens.some(needsBrackets)) return tokens;
  return tokenise(
    tokens.map((token, at) => (needsBrackets(token, at) ? `(${token.text})` : token.text)).join('')
  );
}

/** `withUnit` may say a number in its own way, given its place among the sum's numbers. */
export function sumInWords(
  text: string,
  language: Language,
  linkWords: (name: LinkName) => string,
  withUnit?: (numeral: Numeral, at: number) => string | undefined
): Spoken[] {
  const { about, opening } = LANGUAGES[language];
  const tokens = withFractionBrackets(tokenise(text), language);
  const spoken: Spoken[] = [];
  // A sign is said together with the number that it belongs to.
  let sign = '';
  let numbers = 0;
  tokens.forEach((token, at) => {
    const power = namedPower(tokens, at);
    if (at > 1 && namedPower(tokens, at - 1)) return;
    if (token.kind === 'sign' && (tokens[at + 2]?.text === '^' || tokens[at + 1]?.text === ROOT)) {
      spoken.push({ words: linkWords('negativeOf'), link: true });
    } else if (token.text === GAP) {
      spoken.push({ words: linkWords('gap'), link: true });
    } else if (token.text === ROOT && opening && at === 0 && tokens.length > 1) {
      spoken.push({ words: opening.root(linkWords('root')), link: true });
    } else if (token.text === '?') {
      const words = linkWords('unknown');
      spoken.push({ words: opening && at === 0 ? opening.unknown(words) : words, link: false });
    } else if (token.kind === 'sign' && tokens[at + 1]?.kind === 'number') {
      sign = `${linkWords('negative')} `;
    } else if (token.numeral) {
      const afterEquals = tokens[at - (sign ? 2 : 1)]?.text === '=';
      const lead = token.numeral.approximate && !afterEquals ? `${about} ` : '';
      const unknown = holdsUnknown(token) ? linkWords('unknown') : undefined;
      const size = withUnit?.(token.numeral, numbers++);
      const words = lead + sign + (size ?? sizeInWords(token.numeral, language, unknown));
      const opens = opening && at === 0 && tokens.length > 1;
      spoken.push({ words: opens ? opening.number(words) : words, link: false });
      sign = '';
    } else if (power && spoken.length > 0) {
      // "Squared" stays with what it squares.
      const { words, link } = spoken[spoken.length - 1];
      spoken[spoken.length - 1] = { words: `${words} ${linkWords(power)}`, link };
    } else {
      const next = tokens[at + (tokens[at + 1]?.kind === 'sign' ? 2 : 1)];
      const roughly = token.text === '=' && next?.numeral?.approximate && 'aboutEquals';
      // Alone, as in a message about the key, a minus has nothing to make negative.
      const name =
        token.kind === 'sign' && tokens.length > 1
          ? 'negative'
          : (KEY_FOR_SIGN[token.text] as LinkName);
      spoken.push({ words: linkWords(roughly || name), link: true });
    }
  });
  return spoken;
}
