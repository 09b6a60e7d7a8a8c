import {DEMO_LOGINS, type DemoRole} from '../../../../dev/demo/logins';
import {createMemoryApi} from '../../../../dev/memoryApi/createMemoryApi';
import {
  injectFaults,
  type ChooseFault,
  type Fault,
} from '../../../../dev/memoryApi/injectFaults';
import type {MemoryServer} from '../../../../dev/memoryApi/MemoryServer';
import {MemoryDevice} from '../../../../dev/memoryDevice/MemoryDevice';
import {flushPromises, unwrapOutcome} from '../../../../dev/testHelpers';
import type {CollectionName} from '../../../../domain/core/collections';
import type {AnyWrite} from '../../../../domain/core/defineWrite';
import type {Api} from '../../../api/Api';
import {selectSyncStatus, selectUnsyncedCounts} from '../../../store/selectors';
import {createSyncEngine, type SyncEngine} from '../../createSyncEngine';
import type {SubmitInput, SubmitOptions} from '../../createWriteActions';

export const SERVER_URL = 'https://lastspan.example';

/** The sync engine on an in-memory device, connected to an in-memory server. */
export class TestApp {
  readonly device: MemoryDevice;
  readonly api: Api;
  engine!: SyncEngine;
  /** The name of each write and endpoint requested so far. */
  requestNames: string[] = [];
  chooseFault: ChooseFault = () => undefined;

  constructor(private readonly server: MemoryServer) {
    this.device = new MemoryDevice(Date.parse(server.getInstant()));
    const {files, network} = this.device;
    const memoryApi = createMemoryApi(server, name => files.getUri(name));
    this.api = injectFaults(memoryApi, target => {
      this.requestNames.push(target.name);
      return network.isOnline() ? this.chooseFault(target) : 'network_error';
    });
  }

  get workspace() {
    return this.engine.getWorkspace()!;
  }

  get state() {
    return this.engine.store.getState();
  }

  get queue() {
    return this.state.outbox.changes;
  }

  get syncStatus() {
    return {
      ...selectSyncStatus(this.state),
      ...selectUnsyncedCounts(this.state),
    };
  }

  /** Kills the app wherever it is, and starts it again. */
  async restart() {
    this.engine = createSyncEngine(this.device.launchProcess(this.api));
    await this.engine.start();
    await flushPromises();
  }

  async signIn(role: DemoRole, serverUrl = SERVER_URL) {
    const {email} = DEMO_LOGINS[role];
    const {requestSignIn, verifySignIn} = this.engine.sessionActions;
    unwrapOutcome(await requestSignIn(serverUrl, email));
    const {code} = this.server.auth.challenges.get(email)!;
    unwrapOutcome(await verifySignIn(serverUrl, {email, code}));
  }

  async signOut() {
    unwrapOutcome(await this.engine.sessionActions.signOut());
    await flushPromises();
  }

  /** Saves a write that must succeed, and returns its target's id. */
  async save<Write extends AnyWrite>(
    write: Write,
    input: SubmitInput<Write>,
    options?: SubmitOptions,
  ): Promise<string> {
    const outcome = await this.workspace.submitWrite(write, input, options);
    return unwrapOutcome(outcome).id;
  }

  async sync() {
    const outcome = await this.workspace.syncNow();
    await flushPromises();
    return outcome;
  }

  /** Runs `roundCount` rounds in which each request named `requestName` meets `fault`. */
  async syncWithFault(requestName: string, fault: Fault, roundCount = 1) {
    this.chooseFault = ({name}) => (name === requestName ? fault : undefined);
    for (let round = 0; round < roundCount; round++) {
      await this.sync();
    }
    this.chooseFault = () => undefined;
  }

  /** Suspends each request named `requestName` until the returned function is called. */
  suspendRequests(requestName: string): () => void {
    let resume!: () => void;
    const resumed = new Promise<undefined>(resolve => {
      resume = () => resolve(undefined);
    });
    this.chooseFault = ({name}) => (name === requestName ? resumed : undefined);
    return resume;
  }

  /** The record as a screen shows it. */
  getRecord<Name extends CollectionName>(collection: Name, id: string) {
    return this.workspace.runQuery(reader => reader.get(collection, id));
  }

  getStoredText(): string {
    return [...this.device.storage.values.values()].join('\n');
  }
}
