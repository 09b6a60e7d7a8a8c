import {Mutex} from 'async-mutex';
import type {Failure, Outcome} from '../api/failures';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {SyncEnvironment} from './environment';

export const SYNC_INTERVAL_MS = 30_000;

/** Doubles with each failed round, up to `SYNC_INTERVAL_MS`. */
export const INITIAL_BACKOFF_MS = 5000;

/** Decides when sync rounds run. Rounds never overlap. */
export class Scheduler {
  private readonly roundLock = new Mutex();
  private readonly unsubscribeFromNetwork: Unsubscribe;
  private nextRound?: Promise<Outcome<void>>;
  private cancelTimer?: () => void;
  private lastFailure: Failure | null = null;
  private failureCount = 0;
  private isRoundRunning = false;
  private isRoundRequested = false;
  private isForeground = true;
  private isStopped = false;

  constructor(
    private readonly environment: Pick<SyncEnvironment, 'clock' | 'network'>,
    private readonly runRound: () => Promise<Outcome<void>>,
  ) {
    this.unsubscribeFromNetwork = environment.network.subscribe(() => {
      this.failureCount = 0;
      this.scheduleRound(0);
    });
  }

  /** Schedules the first round, also in the background. */
  start(isForeground: boolean, delayMs: number): void {
    this.isForeground = isForeground;
    this.scheduleRound(delayMs);
  }

  /** Resolves with a round that starts after this call, even offline or in a backoff. */
  syncNow(): Promise<Outcome<void>> {
    this.nextRound ??= this.roundLock.runExclusive(async () => {
      this.nextRound = undefined;
      this.isRoundRequested = false;
      this.cancelTimer?.();
      this.isRoundRunning = true;
      const outcome = await this.runRound();
      this.isRoundRunning = false;
      this.scheduleRoundAfter(outcome);
      return outcome;
    });
    return this.nextRound;
  }

  /** Starts a round after `delayMs`, unless the device is offline or backing off from a failing server. */
  requestSync(delayMs = 0): void {
    this.isRoundRequested = true;
    const isBackingOff =
      this.lastFailure !== null && this.lastFailure.code !== 'network_error';
    if (!isBackingOff && !this.isRoundRunning) {
      this.scheduleRound(delayMs);
    }
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) {
      this.scheduleRound(0);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.unsubscribeFromNetwork();
  }

  private scheduleRoundAfter(outcome: Outcome<void>): void {
    this.lastFailure = outcome.ok ? null : outcome.problem;
    this.failureCount = outcome.ok ? 0 : this.failureCount + 1;
    if (!outcome.ok) {
      const backoffMs = INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1);
      this.scheduleRound(Math.min(backoffMs, SYNC_INTERVAL_MS));
    } else if (this.isRoundRequested) {
      this.scheduleRound(0);
    } else if (this.isForeground) {
      this.scheduleRound(SYNC_INTERVAL_MS);
    }
  }

  private scheduleRound(delayMs: number): void {
    const {clock, network} = this.environment;
    this.cancelTimer?.();
    if (!this.isStopped && network.isOnline()) {
      this.cancelTimer = clock.schedule(() => this.syncNow(), delayMs);
    }
  }
}
