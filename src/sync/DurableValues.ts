import {z} from 'zod';
import {SUCCESS, type Outcome} from '../api/failures';
import {parseJson} from '../api/parseJson';
import type {KeyValueStorage} from '../device/KeyValueStorage';
import {toStorageFailure} from './createClosableStorage';
import {QUEUE_FORMAT_VERSION} from './outbox/QueueStorage';

interface DurableValuesOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** Every key in `storage`. */
  storageKeys: string[];
  onCountChanged?(count: number): void;
}

const entrySchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  value: z.unknown(),
});

/**
 * JSON values of one operator, one storage key each, that outlive a sign-out
 * as the queue does. A value that does not match its schema is skipped and kept.
 */
export class DurableValues {
  private readonly keys: Set<string>;

  constructor(private readonly options: DurableValuesOptions) {
    const {storageKeys, keyPrefix} = options;
    this.keys = new Set(
      storageKeys
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    );
  }

  count(keyPrefix = ''): number {
    return this.listKeys(keyPrefix).length;
  }

  async get<Schema extends z.ZodType>(
    key: string,
    schema: Schema,
  ): Promise<z.output<Schema> | undefined> {
    const [entry] = await this.readEntries([key], schema);
    return entry?.value;
  }

  /** The first `limit` values whose keys start with `keyPrefix`, in key order. */
  list<Schema extends z.ZodType>(
    keyPrefix: string,
    schema: Schema,
    limit = Infinity,
  ): Promise<{key: string; value: z.output<Schema>}[]> {
    const keys = this.listKeys(keyPrefix).sort().slice(0, limit);
    return this.readEntries(keys, schema);
  }

  async set(key: string, value: unknown): Promise<Outcome<void>> {
    const {storage, keyPrefix, onCountChanged} = this.options;
    const text = JSON.stringify({version: QUEUE_FORMAT_VERSION, value});
    try {
      await storage.setMany({[keyPrefix + key]: text});
    } catch (error) {
      return toStorageFailure(error);
    }
    this.keys.add(key);
    onCountChanged?.(this.keys.size);
    return SUCCESS;
  }

  async remove(keys: string[]): Promise<Outcome<void>> {
    const {storage, keyPrefix, onCountChanged} = this.options;
    try {
      await storage.removeMany(keys.map(key => keyPrefix + key));
    } catch (error) {
      return toStorageFailure(error);
    }
    keys.forEach(key => this.keys.delete(key));
    onCountChanged?.(this.keys.size);
    return SUCCESS;
  }

  private listKeys(keyPrefix: string): string[] {
    return [...this.keys].filter(key => key.startsWith(keyPrefix));
  }

  private async readEntries<Schema extends z.ZodType>(
    keys: string[],
    schema: Schema,
  ) {
    const {storage, keyPrefix} = this.options;
    const texts = await storage.getMany(keys.map(key => keyPrefix + key));
    return keys.flatMap(key => {
      const entry = parseJson(texts[keyPrefix + key], entrySchema);
      const parsed = entry && schema.safeParse(entry.value);
      return parsed?.success ? [{key, value: parsed.data}] : [];
    });
  }
}
