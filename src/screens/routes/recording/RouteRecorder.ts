/**
 * Records routes. Start and stop are queued writes. Points bypass the queue, so
 * that a day offline is two pending changes, and are uploaded by a sync task.
 */
import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {accept} from '../../../../domain/core/result';
import {getLatestInstant} from '../../../../domain/routes/points';
import type {RoutePoint} from '../../../../domain/routes/records';
import {addToTotals, EMPTY_TOTALS} from '../../../../domain/routes/totals';
import {createRoute, endRoute} from '../../../../domain/routes/writes';
import {SUCCESS, type Outcome} from '../../../api/failures';
import type {
  LocationService,
  WatchOptions,
} from '../../../device/LocationService';
import type {Unsubscribe} from '../../../device/Unsubscribe';
import type {Workspace} from '../../../sync/Workspace';
import {PointStore} from './PointStore';
import {
  findActiveRecording,
  recordingSchema,
  type Recording,
} from './Recording';
import {uploadPoints} from './uploadPoints';
import {watchPoints, type Signal} from './watchPoints';

const RECORDINGS_KEY = 'route-recordings';

/** The number of uploaded routes that stay viewable offline. */
export const RETAINED_RECORDING_COUNT = 10;

interface RecorderState {
  /** Newest first. Null until `restoreState` has finished. */
  recordings: readonly Recording[] | null;
  signal: Signal;
  hasStorageError: boolean;
}

export class RouteRecorder {
  private state: RecorderState = {
    recordings: null,
    signal: 'searching',
    hasStorageError: false,
  };
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();
  private readonly store: PointStore;
  /** The points of the latest route, of which the first `storedCount` are on disk. */
  private track = {routeId: '', points: [] as RoutePoint[], storedCount: 0};
  private stopWatch?: () => RoutePoint | null;

  constructor(
    private readonly workspace: Workspace,
    private readonly location: LocationService,
  ) {
    this.store = new PointStore(workspace);
  }

  readonly getState = () => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Reads the recordings once, and the points of one that was interrupted. */
  restoreState(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.recordings) {
        return;
      }
      const recordings =
        (await this.workspace.localValues.get(
          RECORDINGS_KEY,
          z.array(recordingSchema),
        )) ?? [];
      const active = findActiveRecording(recordings);
      if (active) {
        const points = await this.store.listPoints(active.id);
        this.track = {routeId: active.id, points, storedCount: points.length};
        active.totals = addToTotals(EMPTY_TOTALS, points);
      }
      this.setState({recordings});
    });
  }

  /** Resolves to the id of the active route. Points are recorded once `startWatch` is called. */
  startRoute(): Promise<Outcome<{id: string}>> {
    return this.runRestored(async active => {
      if (active) {
        return accept({id: active.id});
      }
      const startedAt = new Date().toISOString();
      const created = await this.workspace.submitWrite(createRoute, {
        startedAt,
      });
      if (!created.ok) {
        return created;
      }
      const {id} = created.value;
      this.track = {routeId: id, points: [], storedCount: 0};
      const recording = {id, startedAt, endedAt: null, totals: EMPTY_TOTALS};
      const saved = await this.saveRecordings([
        recording,
        ...(await this.evictOldRecordings()),
      ]);
      return saved.ok ? created : saved;
    });
  }

  /** If storage fails, the route stays active and the call can be repeated. */
  stopRoute(): Promise<Outcome<unknown>> {
    const finalPoint = this.endWatch();
    if (finalPoint) {
      this.addPoint(finalPoint);
    }
    return this.runRestored(async active => {
      if (!active) {
        return SUCCESS;
      }
      const now = new Date().toISOString();
      const latestInstant = getLatestInstant({...active, ...active.totals});
      const endedAt = now > latestInstant ? now : latestInstant;
      const stored = await this.storeNewPoints();
      const ended = stored.ok
        ? await this.workspace.submitWrite(endRoute, {id: active.id, endedAt})
        : stored;
      // A refusal, such as a revoked permission, must not keep the device recording.
      if (!ended.ok && ended.problem.code === 'storage_error') {
        return ended;
      }
      const saved = await this.saveRecordings(
        this.replaceRecording({...active, endedAt}),
      );
      return saved.ok ? ended : saved;
    });
  }

  startWatch(background: WatchOptions['background']): void {
    this.endWatch();
    this.stopWatch = watchPoints(this.location, {
      background,
      lastPoint: this.track.points.at(-1) ?? null,
      onPoint: point => this.addPoint(point),
      onSignal: signal =>
        signal !== this.state.signal && this.setState({signal}),
    });
  }

  /** Returns the closing point of the watch, if one was running. */
  endWatch(): RoutePoint | null {
    const finalPoint = this.stopWatch?.() ?? null;
    this.stopWatch = undefined;
    return finalPoint;
  }

  /** The points of `routeId` that this device holds. */
  async listPoints(routeId: string): Promise<RoutePoint[]> {
    await this.restoreState();
    return routeId === this.track.routeId
      ? [...this.track.points]
      : this.store.listPoints(routeId);
  }

  /** The sync task. Like a queued change, points are discarded only by a 403. */
  async uploadAllPoints(onForbidden: () => void): Promise<void> {
    await this.restoreState();
    for (const recording of this.listRecordings()) {
      const outcome = await uploadPoints(this.workspace, this.store, recording);
      if (!outcome.ok && outcome.problem.code === 'forbidden') {
        await this.store.removePoints(recording.id);
        onForbidden();
      }
    }
  }

  private addPoint(point: RoutePoint) {
    const active = findActiveRecording(this.listRecordings());
    if (active) {
      this.track.points.push(point);
      const totals = addToTotals(active.totals, [point]);
      this.setState({recordings: this.replaceRecording({...active, totals})});
      void this.mutex.runExclusive(() => this.storeNewPoints());
    }
  }

  /** Stops at the first failure, which the next call retries, so points reach the disk in order. */
  private async storeNewPoints(): Promise<Outcome<void>> {
    const {track} = this;
    let outcome = SUCCESS;
    for (const point of track.points.slice(track.storedCount)) {
      outcome = await this.store.addPoint(track.routeId, point);
      if (!outcome.ok) {
        break;
      }
      track.storedCount++;
    }
    if (this.state.hasStorageError === outcome.ok) {
      this.setState({hasStorageError: !outcome.ok});
    }
    return outcome;
  }

  /** Makes room for one more recording, and returns those that remain. */
  private async evictOldRecordings(): Promise<Recording[]> {
    const retained: Recording[] = [];
    for (const recording of this.listRecordings()) {
      if (
        retained.length < RETAINED_RECORDING_COUNT - 1 ||
        this.store.hasUnsentPoints(recording.id)
      ) {
        retained.push(recording);
      } else {
        await this.store.removePoints(recording.id);
      }
    }
    return retained;
  }

  private async runRestored<Value>(
    action: (active: Recording | undefined) => Promise<Value>,
  ): Promise<Value> {
    await this.restoreState();
    return this.mutex.runExclusive(() =>
      action(findActiveRecording(this.listRecordings())),
    );
  }

  private listRecordings(): readonly Recording[] {
    return this.state.recordings ?? [];
  }

  private replaceRecording(replacement: Recording): Recording[] {
    return this.listRecordings().map(recording =>
      recording.id === replacement.id ? replacement : recording,
    );
  }

  private async saveRecordings(
    recordings: Recording[],
  ): Promise<Outcome<void>> {
    const outcome = await this.workspace.localValues.set(
      RECORDINGS_KEY,
      recordings,
    );
    if (outcome.ok) {
      this.setState({recordings});
    }
    return outcome;
  }

  private setState(fields: Partial<RecorderState>) {
    this.state = {...this.state, ...fields};
    this.listeners.forEach(listener => listener());
  }
}
