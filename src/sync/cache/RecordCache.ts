/**
 * The device's copy of the server's records.
 *
 * Stored values are immutable. A commit writes new values together with the
 * manifest in one storage transaction, so the records always match the cursor,
 * wherever the app is killed. Opening the cache reads the manifest alone.
 */
import {weakMapMemoize} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import type {
  AnyRecord,
  CollectionName,
  RecordSet,
} from '../../../domain/core/collections';
import {createId} from '../../../domain/core/ids';
import type {RemovedIds, Shard} from '../../../domain/sync/endpoints';
import {SYNCED_COLLECTIONS} from '../../../domain/sync/workingSet';
import type {Cipher} from './cipher';
import {CollectionView} from './CollectionView';
import {createLocalReader} from './createLocalReader';
import type {JournalEntry} from './JournalSegment';
import type {LocalReader} from './LocalReader';
import {parseManifest, serializeManifest, type Manifest} from './manifest';
import {StoredCollection} from './StoredCollection';
import {ValueStore, type CacheOptions} from './ValueStore';

export interface CacheUpdate {
  /** Discards every cached record first. */
  reset?: boolean;
  /** Shards that continue their collections in id order. */
  shards?: Shard[];
  changed?: RecordSet;
  removed?: RemovedIds;
  cursor?: string;
}

/** Pending records by collection and id. Replace an inner map to change it. */
export type RecordOverlay = ReadonlyMap<
  CollectionName,
  ReadonlyMap<string, AnyRecord>
>;

type ChangeListener = (changedCollections: CollectionName[]) => void;

interface CacheState extends Pick<Manifest, 'cursor' | 'generation'> {
  collections: Map<CollectionName, StoredCollection>;
}

const NO_PENDING_RECORDS: ReadonlyMap<string, AnyRecord> = new Map();

function listJournalEntries(
  {changed, removed}: CacheUpdate,
  name: CollectionName,
): JournalEntry[] {
  return [
    ...(changed?.[name] ?? []).map(
      (record): JournalEntry => [record.id, record],
    ),
    ...(removed?.[name] ?? []).map((id): JournalEntry => [id, null]),
  ];
}

export class RecordCache {
  private readonly store: ValueStore;
  private state: CacheState;
  private readonly writeLock = new Mutex();
  private readonly activeReads = new Set<Promise<unknown>>();
  private readonly listeners = new Set<ChangeListener>();
  private readonly getView = weakMapMemoize(
    (
      collection: StoredCollection,
      pendingRecords: ReadonlyMap<string, AnyRecord>,
    ) => new CollectionView(collection, pendingRecords),
  );

  private constructor(
    private readonly options: CacheOptions,
    manifest: Manifest | null,
  ) {
    this.store = new ValueStore(options, manifest?.nextValueId ?? 0);
    this.state = {
      cursor: manifest?.cursor ?? null,
      generation: manifest?.generation ?? createId(),
      collections: new Map(
        manifest?.collections.map(([name, descriptor]) => [
          name,
          StoredCollection.fromDescriptor(this.store, name, descriptor),
        ]),
      ),
    };
  }

  /** Reads the manifest while `options.cipher` loads. */
  static async open(
    options: Omit<CacheOptions, 'cipher'> & {cipher: Promise<Cipher>},
  ): Promise<RecordCache> {
    const key = `${options.keyPrefix}manifest`;
    const [values, cipher] = await Promise.all([
      options.storage.getMany([key]),
      options.cipher,
    ]);
    return new RecordCache({...options, cipher}, parseManifest(values[key]));
  }

  get cursor(): string | null {
    return this.state.cursor;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** A reader of the current records, with `overlay` laid over them. */
  createReader(overlay?: RecordOverlay): LocalReader {
    return createLocalReader((name, read) => {
      const result = read(
        this.getView(
          this.getCollection(this.state, name),
          overlay?.get(name) ?? NO_PENDING_RECORDS,
        ),
      );
      this.activeReads.add(result);
      return result.finally(() => this.activeReads.delete(result));
    });
  }

  /** Stores `update` and `extraEntries` atomically and returns the changed collections. */
  commit(
    update: CacheUpdate,
    extraEntries: Record<string, string> = {},
  ): Promise<CollectionName[]> {
    return this.writeLock.runExclusive(async () => {
      if (update.shards?.length) {
        // Parsing a page and storing it would together block input for too long.
        await this.store.yieldToInput();
      }
      const batch = {...extraEntries};
      const state: CacheState = update.reset
        ? {cursor: null, generation: createId(), collections: new Map()}
        : {...this.state, collections: new Map(this.state.collections)};
      state.cursor = update.cursor ?? state.cursor;

      const changedCollections: CollectionName[] = [];
      for (const name of SYNCED_COLLECTIONS) {
        const shards =
          update.shards?.filter(shard => shard.collection === name) ?? [];
        const entries = listJournalEntries(update, name);
        if (update.reset || shards.length + entries.length > 0) {
          state.collections.set(
            name,
            this.getCollection(state, name).append(batch, shards, entries),
          );
          changedCollections.push(name);
        }
      }

      await this.saveState(state, batch);
      if (changedCollections.length > 0) {
        this.listeners.forEach(listener => listener(changedCollections));
      }
      if (update.reset) {
        await this.removeUnreferencedValues();
      }
      return changedCollections;
    });
  }

  /** Shortens long journals. A full pull appends shards, so it must have finished. */
  compact(): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      for (const [name, collection] of this.state.collections) {
        const compacted = await collection.compact();
        if (compacted !== collection) {
          const collections = new Map(this.state.collections).set(
            name,
            compacted,
          );
          await this.saveState({...this.state, collections}, {});
          await this.removeUnreferencedValues();
        }
      }
    });
  }

  /** Removes everything. It writes nothing, so it works on a full disk. */
  clear(): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const {storage, keyPrefix} = this.options;
      await storage.removeMany([`${keyPrefix}manifest`]);
      this.state = {
        cursor: null,
        generation: createId(),
        collections: new Map(),
      };
      this.listeners.forEach(listener => listener(SYNCED_COLLECTIONS));
      await Promise.allSettled(this.activeReads);
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.startsWith(keyPrefix)));
    });
  }

  /** The last result stored under `name` since the cache was reset. */
  async readQueryResult<Value>(name: string): Promise<Value | undefined> {
    const key = `${this.options.keyPrefix}query:${name}`;
    const values = await this.options.storage.getMany([key]);
    const {generation, value} = JSON.parse(values[key] ?? '{}');
    return generation === this.state.generation ? value : undefined;
  }

  writeQueryResult(name: string, value: unknown): Promise<void> {
    const {generation} = this.state;
    return this.store.write({
      [`${this.options.keyPrefix}query:${name}`]: JSON.stringify({
        generation,
        value,
      }),
    });
  }

  private getCollection(
    state: CacheState,
    name: CollectionName,
  ): StoredCollection {
    return (
      state.collections.get(name) ?? new StoredCollection(this.store, name)
    );
  }

  private async saveState(
    state: CacheState,
    batch: Record<string, string>,
  ): Promise<void> {
    const manifest = serializeManifest({
      ...state,
      nextValueId: this.store.nextValueId,
      collections: Array.from(state.collections, ([name, collection]) => [
        name,
        collection.toDescriptor(),
      ]),
    });
    await this.store.write({
      ...batch,
      [`${this.options.keyPrefix}manifest`]: manifest,
    });
    this.state = state;
  }

  private async removeUnreferencedValues(): Promise<void> {
    // Reads that began before the last commit may still need the old values.
    await Promise.allSettled(this.activeReads);
    const valueIds = [...this.state.collections.values()].flatMap(collection =>
      collection.listValueIds(),
    );
    // The commit has succeeded either way, and the next cleanup removes leftovers.
    await this.store.removeAllExcept(valueIds).catch(() => undefined);
  }
}
