import type {KeyValueStorage} from '../../device/KeyValueStorage';
import type {Cipher} from './cipher';

export interface CacheOptions {
  storage: KeyValueStorage;
  /** Every storage key with this prefix belongs to the cache. */
  keyPrefix: string;
  cipher: Cipher;
}

export class CorruptCacheError extends Error {}

/** Bounds the text that one storage call returns. */
const MAX_KEYS_PER_READ = 8;

/** The cache's immutable stored values, each under a sequential id. */
export class ValueStore {
  private readonly valuePrefix: string;
  private nextRead?: {
    keys: string[];
    texts: Promise<Record<string, string | null>>;
  };

  constructor(
    private readonly options: CacheOptions,
    public nextValueId: number,
  ) {
    this.valuePrefix = `${options.keyPrefix}value:`;
  }

  /** Adds `text` to `batch`, which the caller writes, and returns the new value's id. */
  add(
    batch: Record<string, string>,
    text: string,
    {isSecret = false} = {},
  ): number {
    const valueId = this.nextValueId++;
    batch[this.valuePrefix + valueId] = isSecret
      ? this.options.cipher.encrypt(text)
      : text;
    return valueId;
  }

  async read<Value>(
    valueId: number,
    parse: (text: string) => Value,
    {isSecret = false} = {},
  ): Promise<Value> {
    const key = this.valuePrefix + valueId;
    const text = await this.readText(key);
    if (typeof text !== 'string') {
      throw new CorruptCacheError(`Cache value ${key} is missing`);
    }
    try {
      return parse(isSecret ? this.options.cipher.decrypt(text) : text);
    } catch (cause) {
      throw new CorruptCacheError(`Cache value ${key} is unreadable`, {cause});
    }
  }

  write(batch: Record<string, string>): Promise<void> {
    return this.options.storage.setMany(batch);
  }

  /** Ends the current task. It awaits a read, since timers stall in the background. */
  async yieldToInput(): Promise<void> {
    await this.options.storage.getMany([this.valuePrefix]);
  }

  async removeAllExcept(valueIds: readonly number[]): Promise<void> {
    const {storage} = this.options;
    const retainedKeys = new Set(valueIds.map(id => this.valuePrefix + id));
    const keys = await storage.getAllKeys();
    await storage.removeMany(
      keys.filter(
        key => key.startsWith(this.valuePrefix) && !retainedKeys.has(key),
      ),
    );
  }

  /** Reads that start together share a storage call. */
  private async readText(key: string) {
    if (!this.nextRead || this.nextRead.keys.length === MAX_KEYS_PER_READ) {
      const keys: string[] = [];
      const texts = Promise.resolve().then(() => {
        this.nextRead = undefined;
        return this.options.storage.getMany(keys);
      });
      this.nextRead = {keys, texts};
    }
    this.nextRead.keys.push(key);
    return (await this.nextRead.texts)[key];
  }
}
