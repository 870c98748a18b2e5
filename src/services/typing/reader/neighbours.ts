/** Tokens whose meaning depends on what stands beside them. */
import { isPlainNumber, ROOT } from '@/services/numbers';
import { phrase } from '@/types/phrase';

import {
  ambiguityOf,
  endsValue,
  plainOf,
  plainTokens,
  startsValue,
  type TextToken,
  type TextTokens,
  valueEnd,
} from './textTokens';

const has = (tokens: TextTokens, sign: string): boolean =>
  tokens.some(({ plain }) => plain.includes(sign));

const isTyped = (token: TextToken | undefined, sign: string): boolean =>
  token?.plain === sign && token.typed !== '';

/** A spreadsheet's `=2+3`, a textbook's `(+3)`, and the ends of `2 + 3 = ?` and `What is 2 + 3?`. */
export function withoutFraming(all: TextTokens): TextTokens {
  const tokens = all.filter((token, at) =>
    isTyped(token, '=')
      ? at > 0
      : !(isTyped(token, '+') && all[at - 1]?.plain === '(' && all[at + 1]?.kind === 'number')
  );
  if (!isTyped(tokens.at(-1), '?')) return tokens;
  if (tokens.at(-1)?.typed === '?' && endsValue(tokens.at(-2))) return tokens.slice(0, -1);
  const sum = tokens.slice(0, -2);
  const asks = isTyped(tokens.at(-2), '=') && !has(sum, '?') && sum.length > 1;
  return asks ? sum : tokens;
}

/** A last "=" stays only where the key would type it: after a side with a "?", or a lone number. */
export function withoutLastEquals(tokens: TextTokens): TextTokens {
  if (!isTyped(tokens.at(-1), '=')) return tokens;
  const sum = tokens.slice(0, -1);
  const lone = isPlainNumber(plainOf(sum)) && !sum.some(({ ambiguity }) => ambiguity);
  return lone || (has(sum, '?') && !has(sum, '=')) ? tokens : sum;
}

/** An x between two values multiplies. Otherwise it is the missing number, as other letters may be. */
export function withLetters(tokens: TextTokens, beforeEquals: boolean): TextTokens {
  const isEquation = has(tokens.slice(0, -1), '=');
  const hasUnknown = has(tokens, '?');
  const result: TextToken[] = [];

  function read(token: TextToken, next?: TextToken, afterNext?: TextToken): TextToken[] {
    const as = (plain: string): TextToken[] => plainTokens(plain, token.typed, token.space);
    const followsValue = endsValue(result.at(-1));
    if (token.typed.toLowerCase() !== 'x') {
      const isUnknown = !startsValue(next) && (isEquation || !followsValue);
      return isUnknown ? as(followsValue ? '*?' : '?') : [{ ...token, kind: 'strange' }];
    }
    if (!followsValue) return as(startsValue(next) ? '*' : '?');
    if (hasUnknown || startsValue(next) || next?.kind === 'letter') return as('*');
    if (!next || next.kind === 'punctuation') return as(isEquation || beforeEquals ? '*?' : '*');
    if (next.plain !== '-' || isEquation) return as('*?');
    // `2 x -3` is spaced as a product. `2x - 3` is not.
    if (token.space && next.space && !afterNext?.space) return as('*');
    const ambiguity = ambiguityOf('letter', 'typing.timesOrUnknown', [token], ['*', '*?']);
    return [{ ...as('*')[0], ambiguity }];
  }

  tokens.forEach((token, at) =>
    result.push(
      ...(token.kind === 'letter' ? read(token, tokens[at + 1], tokens[at + 2]) : [token])
    )
  );
  return result;
}

/** `50p` is 0.50. In `50p + 20`, the 20 may be pence too. */
export function withCents(tokens: TextTokens): TextTokens {
  const hasBareAmount = tokens.some(
    ({ kind, amount, plain }, at) =>
      kind === 'number' &&
      !amount?.hasCurrency &&
      !plain.endsWith('%') &&
      !/^[*/^]$/.test(tokens[at - 1]?.plain) &&
      !/^[*%]$/.test(tokens[at + 1]?.plain)
  );
  return tokens.map((token) => {
    const inCents = token.amount?.inCents;
    if (!hasBareAmount || !inCents || token.ambiguity || inCents === token.plain) return token;
    const readings = [token.plain, inCents];
    return { ...token, ambiguity: ambiguityOf('cents', 'number.twoWays', [token], readings) };
  });
}

const isRaisedDot = (token?: TextToken): boolean => /^[·⋅∙•]$/.test(token?.typed ?? '');

/** `1·5` is a product in Germany and 1.5 in British print. With spaces, or in `2·3·4`, it is times. */
export const withRaisedDots = (tokens: TextTokens): TextTokens =>
  tokens.map((token, at) => {
    const [left, right] = [tokens[at - 1], tokens[at + 1]];
    if (!isRaisedDot(token) || !left?.amount || !right?.amount || token.space || right.space)
      return token;
    // The number after it has lost any zeros that it starts with.
    const [, zeros, digits] = /^(0*)(\d+)/.exec(right.typed) ?? [];
    const mayBeDecimal =
      /^\d+$/.test(left.plain) &&
      /\d$/.test(left.typed) &&
      right.plain.replace('%', '') === digits &&
      ![tokens[at - 2], tokens[at + 2]].some(
        (far) => far?.plain === '|' || (isRaisedDot(far) && !far.space)
      );
    if (!mayBeDecimal) return token;
    const readings = ['*', `.${zeros}`];
    return {
      ...token,
      ambiguity: ambiguityOf('dot', 'typing.timesOrPoint', [left, token, right], readings),
    };
  });

/** Plain form has no sign for a cube root, so it is read as a power. */
export function withCubeRoots(tokens: TextTokens, finished: boolean): TextTokens {
  const result = [...tokens];
  for (let at = result.length - 1; at >= 0; at--) {
    const root = result[at];
    if (root.plain !== '∛') continue;
    const end = valueEnd(result, at + 1);
    if (end === null) {
      const unclosed = result[at + 1]?.plain === '(';
      const fault = phrase(unclosed ? 'sum.unclosed' : 'sum.numberAfter', {
        sign: { text: root.typed },
      });
      result[at] = { ...root, plain: '', fault: finished ? fault : undefined };
      continue;
    }
    const crowded =
      endsValue(result[at - 1]) ||
      [ROOT, '∛'].includes(result[at - 1]?.plain) ||
      result[end]?.plain === '^';
    const [open, close] = crowded ? '()' : ['', ''];
    result.splice(end, 0, ...plainTokens(`^(1/3)${close}`, root.typed));
    result[at + 1] = { ...result[at + 1], space: crowded ? '' : root.space };
    result.splice(at, 1, ...plainTokens(open, root.typed, root.space));
  }
  return result;
}
