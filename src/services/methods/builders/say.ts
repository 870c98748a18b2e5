/** Phrases whose values may be the engine's own numbers. */
import { exactText, type Rational, unitOf, type WrittenNumber } from '@/services/numbers';
import type { PictureLabel } from '@/types/moves';
import {
  type MessageKey,
  phrase,
  type Phrase,
  type PhraseValue,
  type ValuesFor,
} from '@/types/phrase';

export type Sayable = PhraseValue | bigint | Rational | WrittenNumber;

export function asPhraseValue(value: Sayable): PhraseValue {
  if (typeof value === 'bigint') return String(value);
  if (typeof value !== 'object') return value;
  if ('plain' in value) return value.plain;
  return 'numerator' in value ? exactText(value) : value;
}

export function say<Key extends MessageKey>(key: Key, ...[given]: ValuesFor<Key, Sayable>): Phrase {
  const values: Readonly<Record<string, Sayable>> = given ?? {};
  const written = Object.entries(values).map(([name, value]) => [name, asPhraseValue(value)]);
  return phrase(key, ...([Object.fromEntries(written)] as ValuesFor<Key>));
}

/** What these labels show now. A description made from it can give away no more than the eye sees. */
export const shownIn = (labels: readonly (PictureLabel | undefined)[]): PhraseValue[] =>
  labels.flatMap((label) => label?.value ?? []);

/** 100s, 10s, 1s and 0.1. Letters would not do, as an O reads as zero. */
export const columnHead = (place: number): Sayable =>
  place < 0 ? unitOf(place) : say('moves.columnHead', { unit: unitOf(place) });
