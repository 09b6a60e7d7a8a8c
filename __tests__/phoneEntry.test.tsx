/** The release entry against the real server, with only the native libraries mocked. */
import notifee from '@notifee/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {encodeImage} from 'expo-image-manipulator';
import {AppRegistry} from 'react-native';
import {files} from 'react-native-blob-util';
import {PNG_BYTES} from '../server/__tests__/support/buildRecords';
import {forkServer, type ForkedServer} from './support/forkServer';
import {
  fillField,
  launchApp,
  pressButton,
  signInByLink,
} from './support/phoneApp';
import {routePhoneRequests, setOnline} from './support/phoneNetwork';

jest.setTimeout(180_000);

let server: ForkedServer;

async function captureSignature() {
  await pressButton(/Tap to sign/);
  const webView = await screen.findByTestId('webview');
  const data = `data:image/jpeg;base64,${PNG_BYTES.toString('base64')}`;
  await act(async () => fireEvent(webView, 'message', {nativeEvent: {data}}));
  await pressButton('Save signature');
  await waitFor(() =>
    expect(screen.queryByTestId('webview')).not.toBeOnTheScreen(),
  );
}

/** The app keeps syncing during the request, so its updates need `act`. */
function fetchAsOffice(path: string) {
  return act(async () => (await server.office.get(path)).body);
}

beforeAll(async () => {
  server = await forkServer();
  routePhoneRequests(server.url);
  encodeImage.mockReturnValue(PNG_BYTES);
});

afterAll(() => server?.close());

test('registers the root component and the background handlers at load', () => {
  expect(AppRegistry.getAppKeys()).toContain('Lastspan');
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
});

test('a ticket closed offline reaches the office after a restart', async () => {
  const {ticket} = server;
  launchApp();
  await signInByLink(server);
  fireEvent.press(await screen.findByRole('tab', {name: /Tickets/}));
  await pressButton(new RegExp(ticket.category));

  await act(async () => setOnline(false));
  await pressButton('Start');
  await pressButton('Camera');
  await screen.findByText('1 of 10');
  await pressButton('Finish');
  await fillField('Resolution', 'Replaced the drop cable.');
  await captureSignature();
  await pressButton('Finish');
  await screen.findByText('Ticket closed');
  expect(await fetchAsOffice(`/tickets/${ticket.id}`)).toMatchObject({
    state: 'assigned',
  });

  screen.unmount();
  launchApp();
  await screen.findByLabelText(/pending changes/);
  await act(async () => setOnline(true));
  await screen.findByLabelText(/^Sync: Last synced/);

  expect(await fetchAsOffice(`/tickets/${ticket.id}`)).toMatchObject({
    state: 'closed',
    resolution: 'Replaced the drop cable.',
  });
  const {items} = await fetchAsOffice(`/attachments?parentId=${ticket.id}`);
  expect(items.map(({kind}) => kind).sort()).toEqual(['photo', 'signature']);
  expect(items).toContainEqual(
    expect.objectContaining({kind: 'signature', lat: -23.55, lng: -46.63}),
  );
  await waitFor(() => expect(files.size).toBe(0));
});
