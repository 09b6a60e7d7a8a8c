/** How the phone app presents failures, on the in-memory API. */
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {generateProvider} from '../../dev/demo/generateProvider';
import {DEMO_LOGINS} from '../../dev/demo/logins';
import {createMemoryApi} from '../../dev/memoryApi/createMemoryApi';
import {injectFaults, type Fault} from '../../dev/memoryApi/injectFaults';
import {MemoryServer} from '../../dev/memoryApi/MemoryServer';
import {MemoryDevice} from '../../dev/memoryDevice/MemoryDevice';
import {App} from '../App';
import {createPhoneDevice} from '../device/phone/createPhoneDevice';
import {HomeScreen} from '../screens/home/HomeScreen';

jest.mock('../screens/home/HomeScreen', () => ({HomeScreen: jest.fn()}));
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 30_000});

/** The fault of each write or endpoint, by name. */
let faults: Record<string, Fault>;
let signInCode: string;

async function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function requestCode() {
  await fillField('Server address', 'isp.example.net');
  await pressControl('button', 'Continue');
  await fillField('Work e-mail', DEMO_LOGINS.office.email);
  await pressControl('button', 'Send sign-in code');
}

async function signIn() {
  await requestCode();
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', signInCode);
  await pressControl('button', 'Sign in');
}

async function createCustomer() {
  await pressControl('tab', 'Customers');
  await screen.findByLabelText(/Last synced/);
  await pressControl('button', 'New customer');
  await fillField('Name', 'Nora Quist');
  await pressControl('button', 'Save');
}

beforeEach(async () => {
  faults = {};
  jest.mocked(HomeScreen).mockImplementation(() => <></>);
  const server = new MemoryServer({
    records: generateProvider({customerCount: 10, monthCount: 1}).records,
    onChallenge: ({code}) => (signInCode = code),
  });
  const api = injectFaults(
    createMemoryApi(server, async () => null),
    ({name}) => faults[name],
  );
  const {storage, secrets, network, files} = new MemoryDevice(Date.now());
  render(
    <App
      device={{...createPhoneDevice({}), storage, secrets, network, files}}
      api={api}
    />,
  );
  await screen.findByLabelText('Server address');
});

test('a server address without https is refused', async () => {
  await fillField('Server address', 'http://isp.example.net');
  await pressControl('button', 'Continue');
  expect(
    screen.getByText('The address must start with https://'),
  ).toBeOnTheScreen();
});

test('a sign-in request that times out can be retried', async () => {
  faults = {requestSignIn: 'timeout'};
  await requestCode();
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();

  faults = {};
  await pressControl('button', 'Retry');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a queued change that gets a 403 shows "No permission"', async () => {
  faults = {createCustomer: 'forbidden'};
  await signIn();
  await createCustomer();
  expect(await screen.findByText('No permission')).toBeOnTheScreen();
});

test('a change that failed three times can be retried from Errors', async () => {
  faults = {createCustomer: 'internal_error'};
  await signIn();
  await createCustomer();
  await screen.findByText('Route to address');
  await pressControl('button', 'Back');
  await pressControl('button', /^Sync:/);
  await pressControl('button', 'Sync now');
  await screen.findByText(/[23] failed attempts/);
  await pressControl('button', 'Sync now');
  await screen.findByRole('radio', {name: 'Errors 1', checked: true});

  faults = {};
  await pressControl('button', 'Retry');
  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});

test('a crash in one screen leaves the others usable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(HomeScreen).mockImplementation(() => {
    throw new Error('Render failure');
  });
  await signIn();
  expect(
    await screen.findByText('This screen stopped working'),
  ).toBeOnTheScreen();

  await pressControl('tab', 'More');
  expect(await screen.findByText(DEMO_LOGINS.office.name)).toBeOnTheScreen();
  consoleError.mockRestore();
});
