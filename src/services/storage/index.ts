/** Where saved data lives. The real one is handed in at start-up. */

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Reports a key that another copy of the app changed, or null if any may have changed. */
  watch?(listener: (key: string | null) => void): () => void;
}
