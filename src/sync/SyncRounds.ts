import type {RecordKey} from '../../domain/core/collections';
import {fail, SUCCESS, type Outcome} from '../api/failures';
import type {Unsubscribe} from '../device/Unsubscribe';
import {roundFinished, roundStarted} from '../store/syncSlice';
import {evictExpiredRecords} from './cache/evictExpiredRecords';
import {CorruptCacheError} from './cache/ValueStore';
import {toStorageFailure} from './createClosableStorage';
import {pullPages, type PageRequest} from './pull';
import {pushQueue} from './push';
import {Scheduler} from './Scheduler';
import type {SyncContext} from './SyncContext';

const EVICTION_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Runs in every round, after the push and before the pull. */
export type SyncTask = () => Promise<unknown>;

/** A defect must not stop later rounds from sending the queue. */
function reportDefect(error: unknown): Outcome<never> {
  console.error('Unexpected error in a sync round', error);
  return fail('internal_error');
}

/** A round pushes, runs the registered tasks, pulls and then tidies the cache. */
export class SyncRounds {
  readonly scheduler: Scheduler;
  /** Records loaded on request, which eviction spares until the app restarts. */
  readonly retainedKeys = new Set<RecordKey>();
  private readonly tasks = new Set<SyncTask>();
  private hasCompletedRound = false;
  private cacheReset?: Promise<void>;

  /** `firstPageRequest` is a prefetch for the first round. */
  constructor(
    private readonly context: SyncContext,
    private firstPageRequest?: PageRequest,
  ) {
    this.scheduler = new Scheduler(context.environment, async () => {
      context.dispatch(roundStarted());
      const outcome = await this.runRound()
        .catch(this.handleStorageError)
        .catch(reportDefect);
      context.dispatch(roundFinished(outcome.ok ? null : outcome.problem));
      return outcome;
    });
  }

  addTask(task: SyncTask): Unsubscribe {
    this.tasks.add(task);
    return () => {
      this.tasks.delete(task);
    };
  }

  /** Maps a storage error to its failure, and replaces a corrupt cache. Rethrows other errors. */
  readonly handleStorageError = (error: unknown): Outcome<never> => {
    if (error instanceof CorruptCacheError) {
      this.resetCache();
      return fail('storage_error');
    }
    return toStorageFailure(error);
  };

  /** Clears the cache and pulls it afresh. If that fails, the next corrupt read tries again. */
  resetCache(): void {
    const {server, replica} = this.context;
    this.cacheReset ??= server.exchangeLock
      .runExclusive(() => replica.cache.clear())
      .then(() => this.scheduler.requestSync())
      .catch(() => undefined)
      .finally(() => {
        this.cacheReset = undefined;
      });
  }

  private async runRound(): Promise<Outcome<void>> {
    const {firstPageRequest} = this;
    this.firstPageRequest = undefined;
    const attemptedIds = new Set<string>();
    const push = () => pushQueue(this.context, attemptedIds);

    const pushOutcome = await push();
    if (!pushOutcome.ok) {
      return pushOutcome;
    }
    for (const task of [...this.tasks]) {
      await task().catch(this.handleStorageError).catch(reportDefect);
    }
    const lastPage = await pullPages(this.context, push, firstPageRequest);
    if (!lastPage.ok) {
      return lastPage;
    }
    await this.context.server.exchangeLock.runExclusive(() =>
      this.maintainCache(lastPage.value.serverTime),
    );
    return SUCCESS;
  }

  /** Eviction scans large collections, so the round at start-up skips it. */
  private async maintainCache(serverTime: string): Promise<void> {
    if (this.hasCompletedRound) {
      await this.evictIfDue(serverTime);
    }
    this.hasCompletedRound = true;
    await this.context.replica.cache.compact();
  }

  /** Uses `serverTime`, so a wrong device clock evicts nothing. */
  private async evictIfDue(serverTime: string): Promise<void> {
    const {replica, storage, keys} = this.context;
    const texts = await storage.getMany([keys.lastEvictedAtKey]);
    const lastEvictedAt = texts[keys.lastEvictedAtKey];
    // Without the key the cache is new, and a full pull brings nothing expired.
    if (lastEvictedAt) {
      const elapsedMs = Date.parse(serverTime) - Date.parse(lastEvictedAt);
      if (elapsedMs < EVICTION_INTERVAL_MS) {
        return;
      }
      await evictExpiredRecords(replica.cache, serverTime, [
        ...this.retainedKeys,
        ...replica.queue.flatMap(change => change.referencedKeys),
        ...replica.queue.flatMap(change => change.changedKeys),
      ]);
    }
    await storage.setMany({[keys.lastEvictedAtKey]: serverTime});
  }
}
