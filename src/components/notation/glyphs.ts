/** Lays a sum in plain form out as a row of things to draw. The sum may be unfinished. */
import {
  asDecimal,
  asWorking,
  GAP,
  isOperator,
  liesWithin,
  type Numeral,
  operandEnd,
  parseNumeral,
  previousAnswerToken,
  radicandsIn,
  ROOT,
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
  /** A fraction that starts an exponent, which would read as a mixed number unless lifted clear. */
  readonly besideBase?: boolean;
  /** The roots whose bars pass over it, outermost first. */
  readonly under?: readonly Root[];
  /** For a root sign, its own root. */
  readonly root?: Root;
}

/** The range is what its bar covers. */
export interface Root extends TextRange {
  /** One glyph of each height under the bar, with how many other bars lie between the two. */
  readonly contents: Map<string, { readonly glyph: Glyph; readonly barsBetween: number }>;
}

/** How a number is rounded for display. */
type ShownAs = (token: Token) => string;

/** The index after the signed number, bracket or power that starts at `from`. */
function termEnd(tokens: readonly Token[], from: number): number {
  const at = operandEnd(tokens, from);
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

/** Whether a sum has a fraction, an exponent or a root, which running text cannot hold. */
export const needsNotation = (sum: string): boolean =>
  tokenise(sum).some(
    ({ numeral, text }, at) =>
      numeral?.fraction || (text === '^' && at > 0) || (text === ROOT && sum !== ROOT)
  );

/** Each glyph carries its own piece of a bar, so that a bar can pass through a mark. */
function withRoots(glyphs: readonly Glyph[], tokens: readonly Token[]): Glyph[] {
  const roots = radicandsIn(tokens).map((range): Root => ({ ...range, contents: new Map() }));
  return glyphs.map((glyph) => {
    const { text, level, besideBase, end } = glyph;
    const under = roots.filter((root) => liesWithin(glyph, root));
    const height = [level, besideBase, isStacked(glyph), text.includes('?'), under.length].join();
    under.forEach(({ contents }, at) =>
      contents.set(height, { glyph, barsBetween: under.length - 1 - at })
    );
    if (text === ROOT) return { ...glyph, under, root: roots.find(({ start }) => start === end) };
    return under.length > 0 ? { ...glyph, under } : glyph;
  });
}

export function glyphsOf(text: string, shownAs?: ShownAs): Glyph[] {
  const tokens = tokenise(text);
  const glyphs: Glyph[] = [];
  // Exponents and added brackets that are still open, innermost last.
  const open: { readonly until: number; readonly bracket?: Glyph }[] = [];
  // A power that follows one of these tokens is a power of a whole root.
  const endsOfRoots = new Set<number>();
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
    } else if (token.text === ROOT) {
      const until = operandEnd(tokens, at);
      if (tokens[until]?.text === '^' && !endsOfRoots.has(until - 1)) addBrackets(at, until);
      endsOfRoots.add(until - 1);
      glyphs.push({ start, end, text: ROOT, kind: 'tight', level });
      if (until === at + 1) glyphs.push({ start: end, end, text: '', kind: 'number', level });
    } else if (token.kind === 'number') {
      const shown = parseNumeral(shownAs?.(token) ?? token.text);
      if (shown.fraction && tokens[at + 1]?.text === '^' && !endsOfRoots.has(at))
        addBrackets(at, at + 1);
      const own = shown.figures + (shown.percent ? '%' : '');
      const number: Glyph = { start, end, text: own, kind: 'number', numeral: shown, level };
      if (shown.approximate) markApproximate(glyphs, number);
      const besideBase = level > 0 && isStacked(number) && glyphs.at(-1)?.level !== level;
      glyphs.push({ ...number, besideBase });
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
  return endsOfRoots.size > 0 ? withRoots(glyphs, tokens) : glyphs;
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
  const inside = glyphs.map((glyph) => span && liesWithin(glyph, span));
  const first = inside.indexOf(true);
  if (first < 0) return [[...glyphs], [], []];
  const after = inside.lastIndexOf(true) + 1;
  return [glyphs.slice(0, first), glyphs.slice(first, after), glyphs.slice(after)];
}

/** A bar on a second line would look like a fraction's, so a root that must wrap has only its brackets. */
export function withoutLongBars(
  glyphs: readonly Glyph[],
  isTooWide: (term: readonly Glyph[]) => boolean
): readonly Glyph[] {
  const long = termsOf(glyphs).flatMap((term) => {
    const root = term.find(({ kind, under }) => kind === 'operator' && under?.length)?.under?.[0];
    return root && isTooWide(term) ? root : [];
  });
  if (long.length === 0) return glyphs;
  const bare = glyphs.map((glyph) => ({
    ...glyph,
    under: glyph.under?.filter((root) => !long.includes(root)),
  }));
  return withoutLongBars(bare, isTooWide);
}

/** Runs that stay on one line: an operator with the term after it. */
export function termsOf(glyphs: readonly Glyph[]): Glyph[][] {
  const terms: Glyph[][] = [];
  for (const glyph of glyphs) {
    if (
      terms.length === 0 ||
      (glyph.kind === 'operator' && glyph.level === 0 && !glyph.under?.length)
    )
      terms.push([]);
    terms[terms.length - 1].push(glyph);
  }
  return terms;
}

const isSameRoot = (a?: Root, b?: Root): boolean =>
  a === b ||
  (a?.contents.size === b?.contents.size &&
    [...(a?.contents ?? [])].every(
      ([height, { barsBetween }]) => b?.contents.get(height)?.barsBetween === barsBetween
    ));

/** Whether two terms are drawn alike, wherever each stands in its sum. */
export const isSameTerm = (first: readonly Glyph[], second: readonly Glyph[]): boolean =>
  first.length === second.length &&
  first.every((a, at) => {
    const b = second[at];
    const moved = second[0].start - first[0].start;
    return (
      a.text === b.text &&
      a.kind === b.kind &&
      a.level === b.level &&
      a.besideBase === b.besideBase &&
      isSameRoot(a.root, b.root) &&
      a.under?.length === b.under?.length &&
      !a.under?.some((root, depth) => !isSameRoot(root, b.under?.[depth])) &&
      a.start + moved === b.start &&
      a.end + moved === b.end
    );
  });
