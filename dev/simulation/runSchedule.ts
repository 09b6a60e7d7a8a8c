import {createId} from '../../domain/core/ids';
import type {Permission} from '../../domain/core/permissions';
import type {ServerContext} from '../../server/context';
import {changeRecords} from '../../server/database/changeRecords';
import {runTransaction} from '../../server/database/transaction';
import {insertRows} from '../server/insertRows';
import {findSendableChange} from '../../src/sync/outbox/queueTransitions';
import {getDemoOperatorId} from '../demo/admin';
import {flushPromises} from '../testHelpers';
import type {Ledger} from './Ledger';
import type {Action, Resolution, Step} from './schedules';
import type {SimulatedDevice} from './SimulatedDevice';
import type {Harness} from './startHarness';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_DRAIN_ROUNDS = 10;
const ORIGIN = {action: 'simulation', operatorId: null};

export interface Run {
  context: ServerContext;
  ledger: Ledger;
  devices: SimulatedDevice[];
  commitSlowTransaction?: () => Promise<void>;
}

/** Inserts a row in a transaction that commits after later ones, and after pulls. */
function beginSlowTransaction(context: ServerContext) {
  return new Promise<() => Promise<void>>((resolve, reject) => {
    const committed: Promise<void> = runTransaction(
      context,
      async transaction => {
        const id = createId();
        const stockGroup = {
          id,
          name: id,
          updatedAt: '2020-01-01T00:00:00.000Z',
        };
        await insertRows(transaction, 'stock-groups', [stockGroup]);
        await new Promise<void>(commit =>
          resolve(() => {
            commit();
            return committed;
          }),
        );
      },
    ).catch(reject);
  });
}

async function toggleSlowTransaction(run: Run) {
  if (run.commitSlowTransaction) {
    await run.commitSlowTransaction();
    run.commitSlowTransaction = undefined;
  } else {
    run.commitSlowTransaction = await beginSlowTransaction(run.context);
  }
}

function togglePermission(
  {context}: Run,
  operatorId: string,
  permission: Permission,
) {
  return changeRecords(context, ORIGIN, async reader => {
    const {groupId} = await reader.getRequired('operators', operatorId);
    const group = await reader.getRequired('permission-groups', groupId);
    const perms = group.perms.includes(permission)
      ? group.perms.filter(name => name !== permission)
      : [...group.perms, permission];
    return {'permission-groups': [{...group, perms}]};
  });
}

async function resolveChange(
  {ledger}: Run,
  device: SimulatedDevice,
  resolution: Resolution,
) {
  const change = device.queue.find(({status}) => status !== 'pending');
  if (!change || !device.workspace) {
    return;
  }
  const {retry, reapply, discard} = device.workspace.changeActions;
  if (resolution === 'resend') {
    await (change.status === 'error' ? retry(change.id) : reapply(change.id));
    return;
  }
  const entry = ledger.entries.get(change.id)!;
  entry.discard = 'requested';
  entry.discard = (await discard(change.id)).ok ? 'confirmed' : undefined;
}

async function runAction(run: Run, device: SimulatedDevice, action: Action) {
  const operatorId = getDemoOperatorId(device.role);
  switch (action.kind) {
    case 'save':
      for (const write of action.writes) {
        const submission = await device.fillForm(write);
        await (submission && device.workspace!.submitWrites([submission]));
      }
      for (let round = 0; round < action.roundCount; round++) {
        await device.sync();
      }
      return action.resolution && resolveChange(run, device, action.resolution);
    case 'saveFormOpenedBeforeSync': {
      const submission = await device.fillForm(action.write);
      await device.sync();
      return submission && device.workspace?.submitWrites([submission]);
    }
    case 'togglePermission':
      return togglePermission(run, operatorId, action.permission);
    case 'shiftClock':
      device.hardware.clock.time += action.dayCount * DAY_MS;
      return undefined;
    case 'revokeSession':
      return run.context.database
        .deleteFrom('sessions')
        .where('operatorId', '=', operatorId)
        .execute();
    case 'signOut':
      return device.engine.sessionActions.signOut();
    case 'restart':
      return device.hardware.process.kill();
    case 'toggleSlowTransaction':
      return toggleSlowTransaction(run);
  }
}

async function runStep(
  run: Run,
  {role, action, requestFaults, deviceFault}: Step,
) {
  const device = run.devices.find(candidate => candidate.role === role)!;
  await device.openApp();
  const {process, storage} = device.hardware;
  device.network.faults = requestFaults;
  storage.isFull = deviceFault === 'full_disk';
  process.remainingCallCount =
    typeof deviceFault === 'number' ? deviceFault : Infinity;

  await Promise.race([runAction(run, device, action), process.killed]);
  await flushPromises();
  await device.network.waitForRequests();

  device.network.faults = [];
  storage.isFull = false;
  process.remainingCallCount = Infinity;
}

/** Syncs without faults until nothing more can be sent. */
async function drainQueue(device: SimulatedDevice) {
  for (let round = 0; round < MAX_DRAIN_ROUNDS; round++) {
    await device.openApp();
    const outcome = await device.sync();
    if (outcome?.ok && !findSendableChange(device.queue, new Set())) {
      return;
    }
  }
  throw new Error(
    `Device ${device.role} did not settle in ${MAX_DRAIN_ROUNDS} rounds`,
  );
}

/** Runs `steps` from the initial state, then lets every device push and pull without faults. */
export async function runSchedule(
  harness: Harness,
  steps: Step[],
): Promise<Run> {
  const run: Run = {
    context: harness.server.context,
    ...(await harness.reset()),
  };
  try {
    for (const step of steps) {
      await runStep(run, step);
    }
    for (const device of run.devices) {
      await device.openApp();
      if (device.queue.length > 0) {
        await drainQueue(device);
      }
    }
  } finally {
    await run.commitSlowTransaction?.();
  }
  await Promise.all(run.devices.map(drainQueue));
  return run;
}
