/** Lays a sum in plain form out as a row of things to draw. The sum may be unfinished. */
import {
  asDecimal,
  asWorking,
  GAP,
  isOperator,
  type Numeral,
  parseNumeral,
  previousAnswerToken,
  type Token,
  tokenise,
} from '@/services/numbers';
import type { TextRange } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

export interface Glyph extends TextRange {
  /** A number in plain form, or one character. */
  readonly text: string;
  /** An `operator` has space around it and may start a line. An `added` bracket was not typed. */
  readonly kind: 'number' | 'operator' | 'tight' | 'added';
  readonly numeral?: Numeral;
  /** How many exponents deep it stands. */
  readonly level: number;
}

/** How a number is rounded for display. */
type ShownAs = (token: Token) => string;

/** The index after the signed number, bracket or power that starts at `from`. */
function termEnd(tokens: readonly Token[], from: number): number {
  let at = from;
  while (tokens[at]?.kind === 'sign') at++;
  if (tokens[at]?.text === '(') {
    let depth = 0;
    do {
      depth += Number(tokens[at].text === '(') - Number(tokens[at].text === ')');
      at++;
    } while (depth > 0 && at < tokens.length && tokens[at].text !== '=');
  } else if (tokens[at]?.kind === 'number' || tokens[at]?.text === '?') {
    at++;
  }
  return tokens[at]?.text === '^' ? termEnd(tokens, at + 1) : at;
}

/** "≈" goes before a sign, and takes the place of an "=" that it follows. */
function markApproximate(glyphs: Glyph[], { level, ...number }: Glyph): void {
  const last = glyphs[glyphs.length - 1];
  const signed = last?.kind === 'tight' && last.text === '-';
  const at = glyphs.length - Number(signed);
  const { start } = glyphs[at] ?? number;
  if (glyphs[at - 1]?.text === '=') glyphs[at - 1] = { ...glyphs[at - 1], text: '~' };
  else glyphs.splice(at, 0, { start, end: number.end, text: '~', kind: 'added', level });
}

export const isStacked = ({ numeral }: Glyph): boolean => Boolean(numeral?.fraction);

/** Where the cursor goes on a glyph's left and right. What holds no typed character has one place. */
export function cursorRange({ text, kind, start, end }: Glyph): TextRange {
  if (text === '^' || (kind === 'added' && text === ')')) return { start: end, end };
  return { start, end: kind === 'added' ? start : end };
}

/** Whether a sum has a fraction or an exponent, which running text cannot hold. */
export const needsNotation = (sum: string): boolean =>
  tokenise(sum).some(({ numeral, text }, at) => numeral?.fraction || (text === '^' && at > 0));

export function glyphsOf(text: string, shownAs?: ShownAs): Glyph[] {
  const tokens = tokenise(text);
  const glyphs: Glyph[] = [];
  // Exponents and added brackets that are still open, innermost last.
  const open: { readonly until: number; readonly bracket?: Glyph }[] = [];
  let level = 0;

  function addBrackets(from: number, until: number): void {
    const span = { start: tokens[from].start, end: tokens[until - 1].end };
    const bracket: Glyph = { ...span, text: '(', kind: 'added', level };
    glyphs.push(bracket);
    open.push({ until, bracket: { ...bracket, text: ')' } });
  }

  tokens.forEach((token, at) => {
    const { start, end } = token;
    if (token.text === '^') {
      const until = termEnd(tokens, at + 1);
      open.push({ until });
      level++;
      // An exponent that is still to be typed shows as an empty box.
      if (until === at + 1 || tokens[at + 1].text === '^')
        glyphs.push({ start, end, text: '^', kind: 'tight', level });
    } else if (token.kind === 'number') {
      const shown = parseNumeral(shownAs?.(token) ?? token.text);
      if (shown.fraction && tokens[at + 1]?.text === '^') addBrackets(at, at + 1);
      const own = shown.figures + (shown.percent ? '%' : '');
      const number: Glyph = { start, end, text: own, kind: 'number', numeral: shown, level };
      if (shown.approximate) markApproximate(glyphs, number);
      glyphs.push(number);
    } else {
      const before = tokens[at - 1]?.text;
      if (token.kind === 'sign' && isOperator(before) && before !== '^')
        addBrackets(at, termEnd(tokens, at));
      const spaced =
        token.kind === 'mark' &&
        (isOperator(token.text) || token.text === '=' || token.text === GAP);
      glyphs.push({ start, end, text: token.text, kind: spaced ? 'operator' : 'tight', level });
    }
    while (open.length > 0 && open[open.length - 1].until <= at + 1) {
      const bracket = open.pop()?.bracket;
      if (bracket) glyphs.push(bracket);
      else level--;
    }
  });
  return glyphs;
}

/** A typed sum. Only an earlier answer inside it is rounded. */
export function typedGlyphs({ text, carried }: Omit<SumQuestion, 'mode'>): Glyph[] {
  const earlier = carried ? previousAnswerToken(tokenise(text), carried) : undefined;
  return glyphsOf(text, (token) =>
    token.start === earlier?.start ? asDecimal(token.text) : token.text
  );
}

export const workingGlyphs = (text: string, inFractions: boolean): Glyph[] =>
  glyphsOf(text, (token) => asWorking(token.text, inFractions));

/** The glyphs before a span, inside it, and after it. */
export function splitAround(glyphs: readonly Glyph[], span?: TextRange): Glyph[][] {
  const inside = glyphs.map(({ start, end }) => span && start >= span.start && end <= span.end);
  const first = inside.indexOf(true);
  if (first < 0) return [[...glyphs], [], []];
  const after = inside.lastIndexOf(true) + 1;
  return [glyphs.slice(0, first), glyphs.slice(first, after), glyphs.slice(after)];
}

/** Runs that stay on one line: an operator with the term after it. */
export function termsOf(glyphs: readonly Glyph[]): Glyph[][] {
  const terms: Glyph[][] = [];
  for (const glyph of glyphs) {
    if (terms.length === 0 || (glyph.kind === 'operator' && glyph.level === 0)) terms.push([]);
    terms[terms.length - 1].push(glyph);
  }
  return terms;
}
