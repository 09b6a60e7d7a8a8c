/** The queue on disk: one key per change. */
import {z} from 'zod';
import {parseJson} from '../../api/parseJson';
import type {KeyValueStorage} from '../../device/KeyValueStorage';
import type {Cipher} from '../cache/cipher';
import {
  pendingChangeSchema,
  SECRET_FIELDS,
  type PendingChange,
  type Queue,
} from './PendingChange';

/** When `PendingChange` changes shape, increment this and convert older entries in `decode`. */
export const QUEUE_FORMAT_VERSION = 1;

/** Storage cannot set and remove atomically, so a removed change is first overwritten with this. */
const TOMBSTONE = 'removed';

const version = z.literal(QUEUE_FORMAT_VERSION);

const entrySchema = z.union([
  z.object({version, change: pendingChangeSchema}),
  z.object({version, ciphertext: z.string()}),
]);

export interface StoredQueue {
  changes: Queue;
  /** Entries that are damaged or from a newer version. They stay in storage. */
  unreadableCount: number;
}

export class QueueStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly cipher: Cipher,
  ) {}

  async load(storageKeys: string[]): Promise<StoredQueue> {
    const keys = storageKeys.filter(key => key.startsWith(this.keyPrefix));
    const texts = keys.length > 0 ? await this.storage.getMany(keys) : {};
    await this.deleteTombstones(texts);
    const entries = Object.values(texts)
      .filter(text => text !== null && text !== TOMBSTONE)
      .map(text => this.decode(text));
    const changes = entries
      .filter(change => change !== undefined)
      .sort((left, right) => left.sequence - right.sequence);
    return {changes, unreadableCount: entries.length - changes.length};
  }

  /** The storage entries that turn the stored `previous` queue into `next`. */
  encodeDifference(previous: Queue, next: Queue): Record<string, string> {
    const storedChanges = new Set(previous);
    const nextIds = new Set(next.map(change => change.id));
    return Object.fromEntries([
      ...previous
        .filter(change => !nextIds.has(change.id))
        .map(change => [this.keyPrefix + change.id, TOMBSTONE]),
      ...next
        .filter(change => !storedChanges.has(change))
        .map(change => [this.keyPrefix + change.id, this.encode(change)]),
    ]);
  }

  /** Never rejects: a tombstone that remains is deleted by the next `load`. */
  async deleteTombstones(entries: Record<string, string | null>) {
    const keys = Object.keys(entries).filter(key => entries[key] === TOMBSTONE);
    if (keys.length > 0) {
      await this.storage.removeMany(keys).catch(() => undefined);
    }
  }

  private encode(change: PendingChange): string {
    const text = JSON.stringify({version: QUEUE_FORMAT_VERSION, change});
    if (!SECRET_FIELDS.some(field => text.includes(`"${field}":`))) {
      return text;
    }
    return JSON.stringify({
      version: QUEUE_FORMAT_VERSION,
      // In clear, so that `removeOrphanedFiles` needs no operator's key.
      fileName: change.fileName,
      ciphertext: this.cipher.encrypt(text),
    });
  }

  private decode(text: string | null): PendingChange | undefined {
    const entry = parseJson(text, entrySchema);
    if (!entry || 'change' in entry) {
      return entry?.change;
    }
    try {
      return this.decode(this.cipher.decrypt(entry.ciphertext));
    } catch {
      return undefined;
    }
  }
}
