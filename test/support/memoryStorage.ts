/** Storage in memory, with Android's size limits and switches that make it fail. */

const LARGEST_READ = 1_000_000;
const LARGEST_TOTAL = 6_000_000;

export class MemoryStorage {
  items = new Map();
  rejectWrites = false;
  rejectReadsOf = [];
  writes = [];
  /** Milliseconds that the next write takes. */
  delay = () => 0;

  /** Strings are stored as they are, and anything else as JSON. */
  constructor(saved = {}) {
    for (const [key, value] of Object.entries(saved)) {
      this.items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }

  async getItem(key) {
    const value = this.items.get(key) ?? null;
    if (this.rejectReadsOf.includes(key) || Buffer.byteLength(value ?? '') > LARGEST_READ)
      throw new Error('Read failed');
    return value;
  }

  async setItem(key, value) {
    const delay = this.delay();
    if (delay > 0) await new Promise((done) => setTimeout(done, delay));
    const total = Buffer.byteLength([...new Map(this.items).set(key, value).values()].join(''));
    if (this.rejectWrites || total > LARGEST_TOTAL) throw new Error('Write failed');
    this.writes.push(key);
    this.items.set(key, value);
  }

  async removeItem(key) {
    this.items.delete(key);
  }

  saved(key) {
    return JSON.parse(this.items.get(key) ?? 'null');
  }
}
