import {generateProvider} from '../../../../dev/demo/generateProvider';
import {DEMO_LOGINS, type DemoRole} from '../../../../dev/demo/logins';
import {MemoryServer} from '../../../../dev/memoryApi/MemoryServer';
import {addAttachment} from '../../../../domain/attachments/addAttachment';
import type {
  CollectionName,
  RecordOf,
} from '../../../../domain/core/collections';
import type {Permission} from '../../../../domain/core/permissions';
import {stampVersion} from '../../../../domain/core/recordChanges';
import {TestApp} from './TestApp';

export const START_TIME = '2027-03-10T12:00:00.000Z';
export const DAY_MS = 24 * 60 * 60 * 1000;
export const IMAGE_URL = 'data:image/jpeg;base64,/9j/4AAQ';

const {records} = generateProvider({
  customerCount: 12,
  monthCount: 1,
  now: new Date(START_TIME),
  timeZone: 'UTC',
});

export const technician = records.operators!.find(
  ({email}) => email === DEMO_LOGINS.technician.email,
)!;

/** In progress and assigned to `technician`. */
export const ticket = records.tickets!.find(
  ({state, assigneeId}) =>
    state === 'in_progress' && assigneeId === technician.id,
)!;

export const customer = records.customers!.find(
  ({id}) => id === ticket.customerId,
)!;

export const service = records.services!.find(
  ({customerId}) => customerId === customer.id,
)!;

/** Not serialized, in the stock of `technician`, with a quantity of 2. */
export const product = records.products!.find(
  ({name, stockGroupId}) =>
    name === 'Power supply 12 V' && stockGroupId === technician.stockGroupId,
)!;

export const noteInput = {
  parentType: 'ticket',
  parentId: ticket.id,
  note: 'Drop cable replaced',
} as const;

export const closeInput = {
  id: ticket.id,
  to: 'closed',
  resolution: 'Connector cleaned',
} as const;

export async function attachImage(
  app: TestApp,
  kind: 'photo' | 'signature',
  parentId = ticket.id,
) {
  const storedName = await app.device.files.saveDataUrl(IMAGE_URL);
  const id = await app.save(
    addAttachment,
    {parentType: 'ticket', parentId, kind, capturedAt: START_TIME},
    {file: {storedName}},
  );
  return {id, storedName};
}

/** A server, and `app`: the technician's device after its first pull. */
export async function createScenario({pageRowCount = 5000} = {}) {
  const serverClock = {time: Date.parse(START_TIME)};
  const getTime = () => serverClock.time;
  const server = new MemoryServer({records, pageRowCount, getTime});
  const {database} = server;

  /** A new device that has signed in. Its first page is requested but not stored. */
  async function openApp(role: DemoRole) {
    const newApp = new TestApp(server);
    await newApp.restart();
    await newApp.signIn(role);
    newApp.requestNames = [];
    return newApp;
  }

  /** Changes a record as another operator or a job would. */
  async function editOnServer<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
  ) {
    const previous = (await database.get(collection, id))!;
    const change = {collection, previous, record: {...previous, ...fields}};
    database.save([stampVersion(change, server.getInstant())]);
  }

  async function revokePermission(permission: Permission) {
    const group = (await database.get(
      'permission-groups',
      technician.groupId,
    ))!;
    const perms = group.perms.filter(name => name !== permission);
    await editOnServer('permission-groups', group.id, {perms});
  }

  const app = await openApp('technician');
  await app.sync();
  app.requestNames = [];
  return {
    app,
    server,
    serverClock,
    database,
    openApp,
    editOnServer,
    revokePermission,
  };
}
