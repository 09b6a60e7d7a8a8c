/**
 * The device's records: the cache, the queue and the overlay derived from both.
 * Each update is one storage transaction, and memory changes only after it
 * succeeds. Nothing here waits for the network.
 */
import {Mutex} from 'async-mutex';
import {
  flattenRecordSet,
  type CollectionName,
} from '../../domain/core/collections';
import {accept, type Result} from '../../domain/core/result';
import type {KeyValueStorage} from '../device/KeyValueStorage';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {LocalReader} from './cache/LocalReader';
import type {
  CacheUpdate,
  RecordCache,
  RecordOverlay,
} from './cache/RecordCache';
import {BaseChain, type AcceptedWrite} from './outbox/BaseChain';
import {
  createOverlay,
  EMPTY_OVERLAY,
  getEntryKey,
  listChangedCollections,
  rebuildOverlay,
  type Overlay,
} from './outbox/overlay';
import {getWrite, type PendingChange, type Queue} from './outbox/PendingChange';
import {planChange, runRule, type ChangeRequest} from './outbox/planChange';
import type {QueueStorage} from './outbox/QueueStorage';
import {removeChange} from './outbox/queueTransitions';
import {refreshProfile, type Profile} from './session';

interface ReplicaOptions {
  storage: KeyValueStorage;
  queueStorage: QueueStorage;
  onQueueChanged(queue: Queue, previous: Queue): void;
  onProfileChanged(profile: Profile): void;
}

interface ReplicaUpdate {
  editQueue?(queue: Queue): Queue;
  /** Their changes leave the queue, and the bases of the others move. */
  acceptedWrites?: AcceptedWrite[];
  records?: CacheUpdate;
  /** Further storage entries for the same transaction. */
  extraEntries?: Record<string, string>;
}

type ChangeListener = (changedCollections: CollectionName[]) => void;

/** True when `update` changes records besides those in `update.changed`. */
function hasUnlistedChanges({reset, shards, removed}: CacheUpdate): boolean {
  return Boolean(reset || shards?.length || Object.keys(removed ?? {}).length);
}

export class Replica {
  baseChain = new BaseChain();
  private overlay = EMPTY_OVERLAY;
  private readonly lock = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    readonly cache: RecordCache,
    public queue: Queue,
    public profile: Profile,
    private readonly options: ReplicaOptions,
  ) {}

  /** A reader of the cache with the queued changes laid over it. */
  createReader(): LocalReader {
    return this.cache.createReader(this.overlay.records);
  }

  findChange(changeId: string): PendingChange | undefined {
    return this.queue.find(change => change.id === changeId);
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    const unsubscribeFromCache = this.cache.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromCache();
      this.listeners.delete(listener);
    };
  }

  /**
   * Appends all of `requests` to the queue, or none if a rule refuses. A request
   * with the id of a queued change replaces it. Resolves to the targets' ids.
   */
  enqueue(requests: ChangeRequest[]): Promise<Result<string[]>> {
    return this.lock.runExclusive(async () => {
      let {queue, overlay} = this;
      const targetIds: string[] = [];
      for (const request of requests) {
        const reader = this.cache.createReader(overlay.records);
        const plan = await planChange(request, queue, reader, this.profile);
        if (!plan.ok) {
          return plan;
        }
        const change = this.baseChain.advanceChange(plan.value.change);
        queue = [...removeChange(queue, change.id), change];
        overlay = createOverlay([...overlay.layers, plan.value.layer], overlay);
        targetIds.push(change.entityId);
      }
      const {storage, queueStorage} = this.options;
      await storage.setMany(queueStorage.encodeDifference(this.queue, queue));
      this.publish(queue, overlay);
      return accept(targetIds);
    });
  }

  /** Stores `update` atomically, then brings the profile and the overlay up to date. */
  update({
    editQueue,
    acceptedWrites = [],
    records,
    extraEntries,
  }: ReplicaUpdate): Promise<void> {
    return this.lock.runExclusive(async () => {
      const {storage, queueStorage} = this.options;
      let {baseChain} = this;
      let queue = editQueue?.(this.queue) ?? this.queue;
      if (acceptedWrites.length > 0) {
        baseChain = baseChain.addAcceptedWrites(acceptedWrites);
        queue = queue
          .filter(
            ({id}) => !acceptedWrites.some(write => write.changeId === id),
          )
          .map(change => baseChain.advanceChange(change));
      }
      const entries = {
        ...extraEntries,
        ...queueStorage.encodeDifference(this.queue, queue),
      };
      if (records) {
        await this.cache.commit(records, entries);
      } else if (Object.keys(entries).length > 0) {
        await storage.setMany(entries);
      }
      this.baseChain = baseChain;

      const isEveryLayerStale =
        records && ((await this.syncProfile()) || hasUnlistedChanges(records));
      const overlay = await rebuildOverlay(
        isEveryLayerStale ? EMPTY_OVERLAY : this.overlay,
        queue,
        flattenRecordSet(records?.changed ?? {}).map(getEntryKey),
        (change, earlierRecords) => this.rerunRule(change, earlierRecords),
      );
      this.publish(queue, overlay);
      await queueStorage.deleteTombstones(entries);
    });
  }

  /** Resolves once the updates requested so far have finished. */
  waitUntilIdle(): Promise<void> {
    return this.lock.runExclusive(() => undefined);
  }

  /** Resolves to true if the profile changed. After a failed read, the next update tries again. */
  private async syncProfile(): Promise<boolean> {
    const previous = this.profile;
    const reader = this.cache.createReader();
    this.profile = await refreshProfile(previous, reader).catch(() => previous);
    if (this.profile !== previous) {
      this.options.onProfileChanged(this.profile);
    }
    return this.profile !== previous;
  }

  /** A change whose rule fails is still queued and sent; it only has no layer. */
  private async rerunRule(change: PendingChange, records: RecordOverlay) {
    const plan = await runRule(
      {...change, write: getWrite(change)},
      this.cache.createReader(records),
      this.profile,
    ).catch(() => undefined);
    return plan?.ok ? plan.value : undefined;
  }

  private publish(queue: Queue, overlay: Overlay): void {
    const previousQueue = this.queue;
    const changedCollections = listChangedCollections(this.overlay, overlay);
    this.queue = queue;
    this.overlay = overlay;
    if (queue !== previousQueue) {
      this.options.onQueueChanged(queue, previousQueue);
    }
    if (changedCollections.length > 0) {
      this.listeners.forEach(listener => listener(changedCollections));
    }
  }
}
