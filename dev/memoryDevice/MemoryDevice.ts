import {createId} from '../../domain/core/ids';
import type {Api} from '../../src/api/Api';
import type {SyncEnvironment} from '../../src/sync/environment';
import {ManualClock} from './ManualClock';
import {
  MemoryFileStore,
  MemoryNetwork,
  MemorySecretStore,
} from './memoryServices';
import {MemoryStorage} from './MemoryStorage';

/** One run of the app. Once it is killed, its I/O neither takes effect nor returns. */
export class AppProcess {
  isKilled = false;
  /** The process is killed at the first storage, secret or file call after this many. */
  remainingCallCount = Infinity;
  private notifyKilled = () => {};
  readonly killed = new Promise<undefined>(resolve => {
    this.notifyKilled = () => resolve(undefined);
  });

  kill(): void {
    this.isKilled = true;
    this.notifyKilled();
  }

  /** Ties the asynchronous methods of `service` to the life of this process. */
  guard<Service extends object>(service: Service, {isCounted = true} = {}) {
    const callMethod = (name: string | symbol, args: unknown[]) => {
      if (isCounted && this.remainingCallCount-- <= 0) {
        this.kill();
      }
      return this.isKilled
        ? new Promise(() => {})
        : Reflect.apply(Reflect.get(service, name) as Function, service, args);
    };
    return new Proxy(service, {
      get:
        (_service, name) =>
        (...args: unknown[]) =>
          callMethod(name, args),
    });
  }
}

/** The parts of a device that the sync engine uses. They outlive each app process. */
export class MemoryDevice {
  readonly storage: MemoryStorage;
  readonly secrets: MemorySecretStore;
  readonly files = new MemoryFileStore();
  readonly network = new MemoryNetwork();
  readonly transfer = {clearDownloads: async () => {}};
  readonly instanceLock: SyncEnvironment['instanceLock'] = {
    acquire: async () => true,
  };
  readonly clock: ManualClock;
  process = new AppProcess();

  /** `source` is a device whose storage and secrets are copied. */
  constructor(time: number, source?: MemoryDevice) {
    this.clock = new ManualClock(time);
    this.storage = new MemoryStorage(new Map(source?.storage.values));
    this.secrets = new MemorySecretStore(new Map(source?.secrets.values));
  }

  /** Kills the running process and returns the environment of a new one. */
  launchProcess(api: Api): SyncEnvironment {
    this.process.kill();
    this.clock.clearTimers();
    this.network.clearListeners();
    this.process = new AppProcess();
    const {process, network, clock, transfer, instanceLock} = this;
    return {
      storage: process.guard(this.storage),
      secrets: process.guard(this.secrets),
      files: process.guard(this.files),
      api: process.guard(api, {isCounted: false}),
      network,
      clock,
      transfer,
      instanceLock,
      createId,
    };
  }
}
