/** Decides whether each `3/4`, typed with no spaces, is a fraction or a division. */
import { isSimpleFraction, LIMITS, ROOT } from '@/services/numbers';

import {
  ambiguityOf,
  AND,
  isBareWhole,
  plainOf,
  type TextToken,
  type TextTokens,
  valueEnd,
} from './textTokens';

/** Inches go down to sixty-fourths: `1-5/64`. */
const FINEST_MEASURE = 64;
const LARGEST_USUAL_NUMERATOR = 99;

/** `1/2 = ?/4` asks how many quarters. */
const FRACTION_EQUATION = /^(\d+\|\d+=\?\/\d+|\?\/\d+=\d+\|\d+)$/;

const isSlash = (token?: TextToken): boolean => token?.typed === '/';

/** Not part of a chain such as `8/4/2`. With a 0 below it divides, and gets that message. */
function mayBeFraction(tokens: TextTokens, at: number): boolean {
  const [top, slash, bottom, next] = tokens.slice(at, at + 4);
  if (!isSlash(slash) || !isBareWhole(top) || !isBareWhole(bottom)) return false;
  const previous = tokens[at - 1];
  const chained = (isSlash(previous) && !top.space) || (isSlash(next) && !next.space);
  const bound = /[|∛]$/.test(previous?.plain) || next?.plain === '|';
  return !slash.space && !bottom.space && bottom.plain !== '0' && !chained && !bound;
}

/** `3/7 + 2/7` is a sum of fractions. `17/5`, `1/4` alone and `1/3 × 4.50` are divisions. */
function isInFractions(tokens: TextTokens, starts: readonly number[]): boolean {
  if (tokens.some(({ plain }) => plain.includes('.'))) return false;
  if (tokens.some(({ plain, typed }) => typed && plain.includes('|'))) return true;
  return starts.some((at) => {
    const [top, bottom] = [Number(tokens[at].plain), Number(tokens[at + 2].plain)];
    if (starts.length === 1)
      return top < bottom && bottom <= LIMITS.pieDenominator && tokens.length > 4;
    return top < bottom || (top % bottom !== 0 && top <= LARGEST_USUAL_NUMERATOR);
  });
}

/** `1-1/2` is how recipes and rulers write 1½. */
function mayBeMixed(tokens: TextTokens, at: number): boolean {
  const [dash, top, bottom] = [tokens[at - 1], tokens[at], tokens[at + 2]];
  return (
    dash?.typed === '-' &&
    !dash.space &&
    !top.space &&
    isBareWhole(tokens[at - 2]) &&
    !isSlash(tokens[at - 3]) &&
    !/^[|^]$/.test(tokens[at - 3]?.plain) &&
    Number(bottom.plain) <= FINEST_MEASURE &&
    isSimpleFraction(top.plain, bottom.plain)
  );
}

export function withFractions(tokens: TextTokens): TextTokens {
  const starts = [...tokens.keys()].filter((at) => mayBeFraction(tokens, at));
  const inFractions = isInFractions(tokens, starts);
  // Each token's replacements, so that indexes hold while tokens are merged.
  const result = tokens.map((token) => [token]);

  for (const at of starts) {
    const own = tokens.slice(at, at + 3);
    const [top, slash, bottom] = own;
    const [previous, next] = [tokens[at - 1], tokens[at + 3]];
    const operator =
      previous?.plain === '-' && /^[/^]$/.test(tokens[at - 2]?.plain) ? tokens[at - 2] : previous;
    const [fraction, division] = [...'|/'].map((bar) => top.plain + bar + bottom.plain);
    const merge = (from: number, more: Partial<TextToken>): void => {
      result.fill([], from, at + 3);
      result[from] = [{ ...tokens[from], typed: division, plain: fraction, ...more }];
    };
    const askAtSlash = (): void => {
      result[at + 1] = [
        { ...slash, ambiguity: ambiguityOf('slash', 'typing.fractionOrDivide', own, ['|', '/']) },
      ];
    };

    if (next?.plain === '^') {
      const end = valueEnd(tokens, at + (tokens[at + 4]?.plain === '-' ? 5 : 4));
      if (operator?.plain !== '/' || end === null) continue;
      // In `8 : 2/3^2`, the power is on the 3 or on the whole fraction.
      const ambiguity = ambiguityOf('slash', 'typing.powerOfWhat', own, [`(${division}`, fraction]);
      merge(at, { plain: division, ambiguity });
      const bracket = { ...slash, plain: '', ambiguity: { ...ambiguity, readings: [')', ''] } };
      result[end - 1] = [tokens[end - 1], bracket];
    } else if (result[at].length > 1) {
      continue;
    } else if (previous?.plain === ROOT) {
      // Text does not show how far the bar of `√9/16` goes.
      askAtSlash();
    } else if (operator?.plain === '^') {
      // `4^2/8` divides. Nobody writes a power of 1, so `9^1/2` may well be a root.
      if (!operator.typed) merge(at, {});
      else if (top.plain === '1') askAtSlash();
    } else if (mayBeMixed(tokens, at)) {
      const whole = tokens[at - 2].plain;
      const readings = [`${whole}|${fraction}`, `${whole}-${fraction}`];
      const ambiguity = ambiguityOf(
        'dash',
        'number.oneOrTwo',
        tokens.slice(at - 2, at + 3),
        readings
      );
      if (result[at - 2].length === 1) merge(at - 2, { plain: readings[1], ambiguity });
    } else if (next?.plain === '%') {
      if (isSimpleFraction(top.plain, bottom.plain)) askAtSlash();
    } else if (
      inFractions ||
      operator?.plain === '/' ||
      /^off?$/.test(next?.plain) ||
      (AND.test(previous?.typed) && isSimpleFraction(top.plain, bottom.plain))
    ) {
      merge(at, {});
    }
  }
  if (FRACTION_EQUATION.test(plainOf(result.flat())))
    return result.flat().map((token) => (isSlash(token) ? { ...token, plain: '|' } : token));
  return result.flat();
}
