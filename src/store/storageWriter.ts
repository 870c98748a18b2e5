/** Reads saved data, and writes each change through in order. */
import type { KeyValueStorage } from '@/services/storage';

import type { SavedJson, SavedKey } from './savedData';

export class StorageWriter {
  /** Keys whose read was rejected. They may hold good data, so nothing is written over them. */
  private readonly unread = new Set<SavedKey>();
  /** For each key that is being written, the newest value still to write. */
  private readonly waiting = new Map<SavedKey, unknown>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** A key that cannot be read is left out, and is not tried again. */
  async read(keys: readonly SavedKey[]): Promise<SavedJson> {
    const found: SavedJson = {};
    for (const key of keys.filter((wanted) => !this.unread.has(wanted))) {
      const json = await this.storage.getItem(key).catch(() => undefined);
      // After one rejection iOS reports every key as empty, whatever it holds.
      if (json === undefined || (json === null && this.unread.size > 0)) this.unread.add(key);
      else found[key] = json;
    }
    return found;
  }

  /** The user has cleared or reset these keys, so what they held may go. */
  release(keys: readonly SavedKey[]): void {
    keys.forEach((key) => this.unread.delete(key));
  }

  /** Resolves to whether the change is safe. Quick changes share one write. */
  async write(key: SavedKey, value: unknown): Promise<boolean> {
    if (this.unread.has(key)) return false;
    const busy = this.waiting.has(key);
    this.waiting.set(key, value);
    if (busy) return true;
    let written: unknown;
    let kept = true;
    while (written !== this.waiting.get(key)) {
      written = this.waiting.get(key);
      kept = await this.storage.setItem(key, JSON.stringify(written)).then(
        () => true,
        () => false
      );
    }
    this.waiting.delete(key);
    return kept;
  }
}
