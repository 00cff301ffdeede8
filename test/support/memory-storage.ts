const MAX_READABLE_BYTES = 2_000_000;

/** Key-value storage with Android's limit on reading one value. */
export class MemoryStorage {
  values = new Map();

  constructor(entries = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getItem(key) {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES)
      throw new Error(`Row too big: ${key}`);
    return value;
  }

  async setItem(key, value) {
    this.values.set(key, value);
  }

  async removeItem(key) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
