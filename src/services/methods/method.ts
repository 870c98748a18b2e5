/** What a method is, and the small tools that every method is written with. */
import {
  asTerm,
  compare,
  exactText,
  OPERATE,
  plus,
  type Rational,
  rational,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import {
  type KeyTaking,
  type MessageKey,
  type Phrase,
  phrase,
  type PhraseValue,
  type ValuesFor,
} from '@/types/phrase';
import type { Picture } from '@/types/pictures';

/** A short sentence. Its arithmetic is the value `sum`, an equation in plain form. */
export interface MethodLine extends Phrase {
  readonly picture?: Picture;
}

export interface Method {
  readonly name: KeyTaking;
  readonly picture?: Picture;
  /** The last line ends at the step's answer. */
  readonly lines: readonly MethodLine[];
}

export function methodLine<Key extends MessageKey>(
  key: Key,
  ...[values]: ValuesFor<Key, PhraseValue | Rational>
): MethodLine {
  const written = Object.entries<PhraseValue | Rational>(values ?? {}).map(([name, value]) => [
    name,
    typeof value === 'object' && 'numerator' in value ? exactText(value) : value,
  ]);
  return phrase(key, ...([Object.fromEntries(written)] as ValuesFor<Key>));
}

/** `a + b = c`, with c worked out. */
export function numberSentence(
  a: Rational,
  operator: BasicOperator,
  b: Rational,
  textOf: (value: Rational) => string = exactText
): string {
  return `${textOf(a)}${KEY_SIGNS[operator]}${asTerm(textOf(b))}=${textOf(OPERATE[operator](a, b))}`;
}

export const totalSentence = (parts: readonly Rational[]): string =>
  `${parts.map(exactText).join('+')}=${exactText(parts.reduce(plus, ZERO))}`;

export const whole = (count: number | bigint): Rational => rational(BigInt(count));

export const isZero = (value: Rational): boolean => value.numerator === 0n;

export const isSame = (a: Rational, b: Rational): boolean => compare(a, b) === 0;

export const isWholeUpTo = (value: Rational, most: number): boolean =>
  value.denominator === 1n && value.numerator <= most;

export const smallerFirst = (a: Rational, b: Rational): [Rational, Rational] =>
  compare(a, b) < 0 ? [a, b] : [b, a];

/** Drops whatever does not apply to these numbers. */
export const withoutEmpty = <Item>(...items: readonly (Item | false | undefined)[]): Item[] =>
  items.filter((item): item is Item => Boolean(item));

/** A method that changes the numbers, hands them to an easier method, and changes the result back. */
export const wrapMethod = (
  name: KeyTaking,
  opening: readonly MethodLine[],
  inner: Method | undefined,
  closing: readonly MethodLine[]
): Method | undefined =>
  inner && {
    name,
    picture:
      inner.picture && name !== inner.name
        ? { ...inner.picture, captions: [methodLine('picture.easierSum')] }
        : inner.picture,
    lines: [...opening, ...inner.lines, ...closing],
  };
