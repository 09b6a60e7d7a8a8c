import {deriveId} from '../../domain/core/ids';
import {findWrite} from '../../domain/core/writes';
import {createChallenge} from '../../server/auth/challenges';
import {selectActor} from '../../src/store/selectors';
import {
  createSyncEngine,
  type SyncEngine,
} from '../../src/sync/createSyncEngine';
import type {Submission} from '../../src/sync/createWriteActions';
import {DEMO_LOGINS, type DemoRole} from '../demo/logins';
import type {MemoryDevice} from '../memoryDevice/MemoryDevice';
import type {LocalServer} from '../server/startLocalServer';
import {flushPromises, unwrapOutcome} from '../testHelpers';
import {FaultyNetwork} from './FaultyNetwork';
import {InputSource, NoCandidateError} from './InputSource';
import type {Ledger} from './Ledger';
import type {WriteChoice} from './schedules';
import {WRITE_GENERATORS} from './writeGenerators';

const IMAGE_URL = 'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

export interface Hosts {
  server: LocalServer;
  portalUrl: string;
}

/** The app's sync engine and HTTP client on an in-memory device, behind a faulty network. */
export class SimulatedDevice {
  engine!: SyncEngine;
  readonly network: FaultyNetwork;
  private idCount = 0;

  constructor(
    readonly role: DemoRole,
    readonly hardware: MemoryDevice,
    private readonly hosts: Hosts,
    private readonly ledger: Ledger,
  ) {
    this.network = new FaultyNetwork(hardware, hosts.portalUrl, ledger);
  }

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
      const input = await WRITE_GENERATORS[writeName]!(
        new InputSource(seed, now, actor, reader),
      );
      const target = await reader.get(write.collection, String(input.id));
      const file = write.hasFile
        ? {storedName: await this.hardware.files.saveDataUrl(IMAGE_URL)}
        : undefined;
      return {write, input, base: target?.updatedAt, file};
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
      ...this.hardware.launchProcess(this.network.createApi()),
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
}
