/**
 * Durable string storage. Calls take effect in call order. A write rejects
 * when it cannot be stored, for example on a full disk.
 */
export interface KeyValueStorage {
  /** An absent key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction. Android limits it to 500 entries of 500 KB each. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
