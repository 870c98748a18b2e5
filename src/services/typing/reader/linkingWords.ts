/** "And", "of" and "off", which tie two numbers more closely than a sign does. */
import { phrase } from '@/types/phrase';

import { ambiguityOf, AND, plainOf, type TextToken, type TextTokens, valueEnd } from './textTokens';

const isTypedAs = (token: TextToken | undefined, plain: RegExp): boolean =>
  !!token?.typed && plain.test(token.plain);

const WHOLE = /^\d+$/;
const FRACTION = /^\d+\|\d+$/;

/** `2 and 1/2` is a mixed number. Among other signs, its "and" may add instead. */
export const withAnd = (tokens: TextTokens): TextTokens =>
  tokens.map((token, at) => {
    const links = isTypedAs(tokens[at - 1], WHOLE) && isTypedAs(tokens[at + 1], FRACTION);
    if (!links || !AND.test(token.typed)) return token;
    if (tokens.length === 3) return { ...token, plain: '|' };
    const own = tokens.slice(at - 1, at + 2);
    return {
      ...token,
      plain: '|',
      ambiguity: ambiguityOf('and', 'number.oneOrTwo', own, ['|', '+']),
    };
  });

/** A part "of" something multiplies. After a whole number it may also be "out of". */
export function withOf(tokens: TextTokens): TextTokens {
  const result = tokens.map((token) => [token]);
  tokens.forEach((token, at) => {
    if (token.plain !== 'of') return;
    const mayDivide = isTypedAs(tokens[at - 1], WHOLE) && tokens[at - 2]?.plain !== '|';
    const ambiguity = mayDivide
      ? ambiguityOf('of', 'number.twoWays', tokens.slice(at - 1, at + 2), ['*', '/'])
      : undefined;
    result[at] = [{ ...token, plain: '*', ambiguity }];

    // `12 ÷ half of 6` divides by 3.
    const divide = tokens.findIndex(
      ({ plain }, from) => plain === '/' && valueEnd(tokens, from + 1) === at
    );
    let end = valueEnd(tokens, at + 1);
    while (end !== null && tokens[end]?.plain === 'of') end = valueEnd(tokens, end + 1);
    if (divide < 0 || end === null || !tokens[divide + 1].typed || !tokens[end - 1].typed) return;
    result[divide + 1].unshift({ ...token, plain: '(' });
    result[end - 1].push({ ...token, plain: ')' });
  });
  return result.flat();
}

/** `20% off 50` is `50 − 20%`. What comes off is a percent, a fraction or money. */
export function withOff(tokens: TextTokens, finished: boolean): TextTokens {
  const at = tokens.findIndex(({ plain }) => plain === 'off');
  if (at < 0) return tokens;
  const [off, price, ...after] = tokens.slice(at);
  const sign = (plain: string, more?: Partial<TextToken>): TextToken => ({
    ...off,
    plain,
    ...more,
  });
  const from = at - (tokens[at - 1]?.plain === '%' ? 2 : 1);
  const [before, discount] = [tokens.slice(0, from), tokens.slice(from, at)];
  const isFraction = discount.length === 1 && FRACTION.test(discount[0].plain);
  const isDiscount =
    isTypedAs(tokens[from], /^\d/) &&
    !/^[/^|]$/.test(before.at(-1)?.plain ?? '') &&
    (discount.length === 2 || isFraction || discount[0].amount?.hasCurrency);
  const isPrice = isTypedAs(price, /^[\d?]/) && /^[-+*/=)]?$/.test(after[0]?.plain ?? '');

  if (!isDiscount || !isPrice) {
    const waits = isDiscount && !price;
    const fault = phrase(waits ? 'sum.numberAfter' : 'sum.strange', { sign: { text: off.typed } });
    const unread = sign('', { fault: waits && !finished ? undefined : fault });
    return withOff([...tokens.slice(0, at), unread, ...tokens.slice(at + 1)], finished);
  }
  const takenOff = [sign('-'), ...discount, ...(isFraction ? [sign('*'), price] : [])];
  if (before.length + after.length === 0) return [price, ...takenOff];
  const bracketed = [...before, sign('('), price, ...takenOff, sign(')')];
  const addsMore = /^([-+][\d.]+)+$/.test(plainOf(after)) && after.every(({ typed }) => typed);
  if (discount.length === 1 || discount[0].ambiguity || discount[0].fault || !addsMore)
    return withOff([...bracketed, ...after], finished);

  // In `20% off 50 + 30`, it comes off the 50 or off the total.
  const text = plainOf(takenOff);
  const either = (...readings: string[]): TextToken =>
    sign(readings[0], {
      ambiguity: ambiguityOf('off', 'number.twoWays', tokens.slice(from), readings),
    });
  return [...before, sign('('), price, either(`${text})`, ''), ...after, either('', `)${text}`)];
}
