/** What a newer release saved and this one cannot show. Every write puts it back as it was. */
import type { SavedKey } from './savedData';

/** An entry of a list, or one setting as `{ [name]: value }`. */
export type UnrecognisedPart = Readonly<Record<string, unknown>>;

export type Unrecognised = Readonly<Partial<Record<SavedKey, readonly UnrecognisedPart[]>>>;

export const isRecord = (data: unknown): data is UnrecognisedPart =>
  typeof data === 'object' && data !== null && !Array.isArray(data);

/** Each entry that was read, with all its fields: also those that checking it left out. */
export const originals = new WeakMap<object, object>();

export const withAllFields = (entry: object): object => originals.get(entry) ?? entry;

const idOf = (entry: object): number => ('id' in entry && Number(entry.id)) || 0;

export const newestFirst = (a: object, b: object): number => idOf(b) - idOf(a);

/** Ids follow the clock, so that a deleted entry's id is never given out again. */
export const unusedId = (entries: readonly object[], parts: readonly object[] = []): number =>
  Math.max(Date.now(), ...[...entries, ...parts].map((entry) => idOf(entry) + 1));

/** A key's value as it is to be written. */
export function withUnrecognised(key: SavedKey, value: unknown, all: Unrecognised): unknown {
  const parts = all[key] ?? [];
  if (!Array.isArray(value)) return parts.length > 0 ? Object.assign({}, value, ...parts) : value;
  const entries = [...value.map(withAllFields), ...parts];
  return key === 'history' ? entries.sort(newestFirst) : entries;
}
