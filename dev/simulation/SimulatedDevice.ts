import {toRecordKey} from '../../../../domain/core/collections';
import {deriveId} from '../../../../domain/core/ids';
import {findWrite} from '../../../../domain/core/writes';
import {PNG_BYTES} from '../../../../server/__tests__/support/buildRecords';
import {createChallenge} from '../../../../server/auth/challenges';
import type {Api, Connection} from '../../../../src/api/Api';
import {createHttpApi} from '../../../../src/api/createHttpApi';
import {fail, type Outcome} from '../../../../src/api/failures';
import {selectActor} from '../../../../src/store/selectors';
import {
  flushPromises,
  unwrapOutcome,
} from '../../../../src/sync/__tests__/support/TestApp';
import {
  createSyncEngine,
  type SyncEngine,
} from '../../../../src/sync/createSyncEngine';
import type {Submission} from '../../../../src/sync/createWriteActions';
import {DEMO_LOGINS, type DemoRole} from '../../../demo/logins';
import {createNodeTransfer} from '../../../memoryDevice/createNodeTransfer';
import type {MemoryDevice} from '../../../memoryDevice/MemoryDevice';
import type {LocalServer} from '../../../server/startLocalServer';
import {InputSource, NoCandidateError} from './InputSource';
import type {Ledger} from './Ledger';
import type {RequestFault, WriteChoice} from './schedules';
import {WRITE_GENERATORS} from './writeGenerators';

const IMAGE_URL = `data:image/png;base64,${PNG_BYTES.toString('base64')}`;

export interface Hosts {
  server: LocalServer;
  portalUrl: string;
}

/** The app's sync engine and HTTP client on an in-memory device, behind a faulty network. */
export class SimulatedDevice {
  engine!: SyncEngine;
  requestFaults: (RequestFault | null)[] = [];
  private idCount = 0;
  private readonly requests: Promise<unknown>[] = [];

  constructor(
    readonly role: DemoRole,
    readonly hardware: MemoryDevice,
    private readonly hosts: Hosts,
    private readonly ledger: Ledger,
  ) {}

  get workspace() {
    return this.engine.getWorkspace();
  }

  get queue() {
    return this.engine.store.getState().outbox.changes;
  }

  /** Starts the app if it is not running, and signs in if it is signed out. */
  async openApp(): Promise<void> {
    if (!this.engine || this.hardware.process.isKilled) {
      await this.launchEngine();
    }
    if (!this.workspace) {
      const {context, url} = this.hosts.server;
      const {token} = await createChallenge(
        context,
        DEMO_LOGINS[this.role].email,
      );
      unwrapOutcome(
        await this.engine.sessionActions.verifySignIn(url, {token}),
      );
    }
  }

  /** Runs a round, and lets a sign-out that it caused finish. */
  async sync() {
    const outcome = await this.workspace?.syncNow();
    await flushPromises();
    return outcome;
  }

  /** Waits for requests that nothing awaits, such as those of a killed app. */
  async waitForRequests(): Promise<void> {
    await Promise.all(this.requests.splice(0));
  }

  /** Fills in a form from what the device shows. Undefined when no record suits it. */
  async fillForm({
    writeName,
    seed,
  }: WriteChoice): Promise<Submission | undefined> {
    const write = findWrite(writeName)!;
    const reader = await this.workspace!.runQuery(
      async localReader => localReader,
    );
    const now = new Date(this.hardware.clock.now()).toISOString();
    const actor = selectActor(this.engine.store.getState());
    try {
      const input = await WRITE_GENERATORS[writeName](
        new InputSource(seed, now, actor, reader),
      );
      const target = await reader.get(write.collection, String(input.id));
      const bases = target && {
        [toRecordKey(write.collection, target.id)]: target.updatedAt,
      };
      const file = write.hasFile
        ? {storedName: await this.hardware.files.saveDataUrl(IMAGE_URL)}
        : undefined;
      return {write, input, bases, file};
    } catch (error) {
      if (error instanceof NoCandidateError) {
        return undefined;
      }
      throw error;
    }
  }

  private async launchEngine(): Promise<void> {
    const {role, ledger} = this;
    const engine = createSyncEngine({
      ...this.hardware.launchProcess(this.createApi()),
      createId: () => deriveId(role, String(this.idCount++)),
    });
    this.engine = engine;
    let previousQueue = this.queue;
    engine.store.subscribe(() => {
      const queue = engine.store.getState().outbox.changes;
      ledger.recordQueue(role, previousQueue, queue);
      previousQueue = queue;
    });
    await engine.start();
    await flushPromises();
  }

  private createApi(): Api {
    const api = createHttpApi({
      transfer: createNodeTransfer(this.hardware.files),
    });
    return {
      ...api,
      call: (connection, endpoint, input) =>
        this.trackRequest(connection, target =>
          api.call(target, endpoint, input),
        ),
      sendWrite: (connection, write, message) =>
        this.trackRequest(connection, async target => {
          const outcome = await api.sendWrite(target, write, message);
          this.ledger.recordResponse(message.changeId, outcome);
          return outcome;
        }),
    };
  }

  private readonly trackRequest: SimulatedDevice['sendWithFault'] = (
    connection,
    sendRequest,
  ) => {
    const request = this.sendWithFault(connection, sendRequest);
    this.requests.push(request);
    return request;
  };

  private async sendWithFault<Value>(
    connection: Connection,
    sendRequest: (target: Connection) => Promise<Outcome<Value>>,
  ): Promise<Outcome<Value>> {
    const [fault = null, ...laterFaults] = this.requestFaults;
    this.requestFaults = [...laterFaults, fault];
    switch (fault) {
      case 'lost_request':
        return fail('timeout');
      case 'server_error':
        return fail('internal_error');
      case 'lost_reply':
        await sendRequest(connection);
        return fail('timeout');
      case 'duplicated_request':
        return (
          await Promise.all([connection, connection].map(sendRequest))
        )[1];
      case 'captive_portal':
        return sendRequest({serverUrl: this.hosts.portalUrl});
      case 'disk_fills':
        this.hardware.storage.isFull = true;
        return sendRequest(connection);
      default:
        return sendRequest(connection);
    }
  }
}
