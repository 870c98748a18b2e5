/** What a method is, and the small tools that every method is written with. */
import {
  asTerm,
  exactText,
  OPERATE,
  plus,
  type Rational,
  type WrittenNumber,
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

import { withoutEmpty } from '../builders/amounts';

export * from '../builders/amounts';

/** `30+20=50` and its right side, in plain form. */
export type Equation = Readonly<Record<'plain' | 'result', string>>;

/** A short sentence. Its arithmetic is the value `sum`, which ends at `result`. */
export interface MethodLine extends Phrase {
  readonly result?: string;
  readonly picture?: Picture;
}

export interface Method {
  readonly name: KeyTaking;
  /** The step's answer in plain form, as the last line writes it. */
  readonly result: string;
  readonly picture?: Picture;
  readonly lines: readonly MethodLine[];
}

type LineValue = PhraseValue | bigint | Rational | WrittenNumber | Equation;
type Lines = readonly (MethodLine | false)[];

function asPhraseValue(value: LineValue): PhraseValue {
  if (typeof value === 'bigint') return String(value);
  if (typeof value !== 'object') return value;
  if ('plain' in value) return value.plain;
  return 'numerator' in value ? exactText(value) : value;
}

export function methodLine<Key extends MessageKey>(
  key: Key,
  ...[given]: ValuesFor<Key, LineValue>
): MethodLine {
  const values: Readonly<Record<string, LineValue>> = given ?? {};
  const written = Object.entries(values).map(([name, value]) => [name, asPhraseValue(value)]);
  const line = phrase(key, ...([Object.fromEntries(written)] as ValuesFor<Key>));
  const { sum } = values;
  return typeof sum === 'object' && 'result' in sum ? { ...line, result: sum.result } : line;
}

export function createMethod(name: KeyTaking, picture: Picture | undefined, all: Lines): Method {
  const lines = withoutEmpty(...all);
  const [result] = lines.flatMap((line) => line.result ?? []).slice(-1);
  return { name, result, picture, lines };
}

export function equation(left: string, result: string): Equation {
  return { plain: `${left}=${result}`, result };
}

/** `a + b = c`, with c worked out. */
export const fact = (
  a: Rational,
  operator: BasicOperator,
  b: Rational,
  textOf: (value: Rational) => string = exactText
): Equation =>
  equation(textOf(a) + KEY_SIGNS[operator] + asTerm(textOf(b)), textOf(OPERATE[operator](a, b)));

/** A line whose only value is one fact. */
export const factLine = (key: KeyTaking<'sum'>, ...parts: Parameters<typeof fact>): MethodLine =>
  methodLine(key, { sum: fact(...parts) });

export const equationLine = (key: KeyTaking<'sum'>, left: string, result: string): MethodLine =>
  methodLine(key, { sum: equation(left, result) });

export const totalFact = (parts: readonly Rational[]): Equation =>
  equation(parts.map(exactText).join('+'), exactText(parts.reduce(plus, ZERO)));

export const withLines = (opening: Lines, method: Method, closing: Lines = []): Method =>
  createMethod(method.name, method.picture, [...opening, ...method.lines, ...closing]);

/** A method for easier numbers. Its caption warns that the picture does not show the sum itself. */
export function viaEasierSum(method: Method, caption?: Phrase): Method {
  const captions = [caption ?? methodLine('picture.easierSum')];
  const picture = method.picture && { ...method.picture, captions };
  return { ...method, name: 'methodName.easier', picture };
}
