import {createId} from '../../core/ids';
import {createOlt, updateOlt} from '../oltWrites';
import {createFtthFixture, type FtthFixture} from './ftthFixture';

const NEW_OLT = {
  id: createId(),
  name: 'South C320',
  vendor: 'zte',
  host: 'olt.example',
  username: 'lastspan',
  password: 'secret',
};

let fixture: FtthFixture;

beforeEach(() => {
  fixture = createFtthFixture();
});

test('a new OLT is read-only', async () => {
  await fixture.runAccepted(fixture.owner, createOlt, NEW_OLT);
  expect(fixture.get('olts', NEW_OLT.id).writeEnabled).toBe(false);
});

test('a manual OLT needs no connection settings', async () => {
  const {id, name} = NEW_OLT;
  await fixture.runAccepted(fixture.owner, createOlt, {
    id,
    name,
    vendor: 'manual',
  });
  expect(fixture.get('olts', id).vendor).toBe('manual');
});

test.each([
  [{name: 'NORTH MA5800'}, 'name', 'olt_name_taken'],
  [{host: ''}, 'host', 'required'],
  [{host: 'olt.example:22'}, 'host', 'invalid_host'],
  [{password: 'secret\rreboot'}, 'password', 'invalid_characters'],
  [{lineProfile: 'a;reboot'}, 'lineProfile', 'invalid_profile'],
  [{writeEnabled: true}, 'lineProfile', 'required'],
])('refuses %j', async (fields, field, code) => {
  const problem = await fixture.runRefused(fixture.owner, createOlt, {
    ...NEW_OLT,
    ...fields,
  });
  expect(problem.errors).toMatchObject({[field]: {code}});
});

test('refuses a second record for one address', async () => {
  fixture.addOlt({host: NEW_OLT.host});
  const problem = await fixture.runRefused(fixture.owner, createOlt, NEW_OLT);
  expect(problem.code).toBe('olt_address_taken');
});

test('a new address requires the password again', async () => {
  await fixture.runAccepted(fixture.owner, createOlt, NEW_OLT);
  const problem = await fixture.runRefused(fixture.owner, updateOlt, {
    id: NEW_OLT.id,
    host: 'other.example',
  });
  expect(problem.errors).toEqual({password: {code: 'required'}});
});
