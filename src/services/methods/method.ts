/** What a method is, and the small tools that every method is written with. */
import {
  asTerm,
  compare,
  exactText,
  OPERATE,
  plus,
  type Ratio,
  ratio,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { MessageKey, Phrase, PhraseValue } from '@/types/phrase';
import type { Picture } from '@/types/pictures';
import type { Basic } from '@/types/working';

/** A short sentence. Its arithmetic is the value `sum`, an equation in plain form. */
export interface MethodLine extends Phrase {
  readonly picture?: Picture;
}

export interface Method {
  readonly name: MessageKey;
  readonly picture?: Picture;
  /** The last line ends at the step's answer. */
  readonly lines: readonly MethodLine[];
}

export type LineValues = Readonly<Record<string, PhraseValue | Ratio>>;

export function line(key: MessageKey, values: LineValues = {}, picture?: Picture): MethodLine {
  const written = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'object' && 'top' in value ? exactText(value) : value,
  ]);
  return { key, values: Object.fromEntries(written), picture };
}

/** `a + b = c`, with c worked out. */
export function fact(
  a: Ratio,
  work: Basic,
  b: Ratio,
  textOf: (value: Ratio) => string = exactText
): string {
  return `${textOf(a)}${KEY_SIGNS[work]}${asTerm(textOf(b))}=${textOf(OPERATE[work](a, b))}`;
}

export const totalFact = (parts: readonly Ratio[]): string =>
  `${parts.map(exactText).join('+')}=${exactText(parts.reduce(plus, ZERO))}`;

export const whole = (count: number | bigint): Ratio => ratio(BigInt(count));

export const isZero = (value: Ratio): boolean => value.top === 0n;

export const isSame = (a: Ratio, b: Ratio): boolean => compare(a, b) === 0;

export const isWholeUpTo = (value: Ratio, most: number): boolean =>
  value.bottom === 1n && value.top <= most;

export const smallerFirst = (a: Ratio, b: Ratio): [Ratio, Ratio] =>
  compare(a, b) < 0 ? [a, b] : [b, a];

/** Drops whatever does not apply to these numbers. */
export const fitting = <Item>(...items: readonly (Item | false | undefined)[]): Item[] =>
  items.filter((item): item is Item => Boolean(item));

/** A method that changes the numbers, hands them to an easier method, and changes the result back. */
export const around = (
  name: MessageKey,
  opening: readonly MethodLine[],
  inner: Method | undefined,
  closing: readonly MethodLine[]
): Method | undefined =>
  inner && {
    name,
    picture:
      inner.picture && name !== inner.name
        ? { ...inner.picture, captions: [line('picture.easierSum')] }
        : inner.picture,
    lines: [...opening, ...inner.lines, ...closing],
  };
