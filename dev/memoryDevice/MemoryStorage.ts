import type {KeyValueStorage} from '../../src/device/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  /** While true, `setMany` rejects as it does on a full disk. */
  isFull = false;

  constructor(readonly values = new Map<string, string>()) {}

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
