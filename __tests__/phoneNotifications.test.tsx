import notifee, {EventType} from '@notifee/react-native';
import {screen, waitFor} from '@testing-library/react-native';
import {forkServer, type ForkedServer} from './support/forkServer';
import {launchApp, signInByLink} from './support/phoneApp';
import {routePhoneRequests} from './support/phoneNetwork';

jest.setTimeout(180_000);

let server: ForkedServer;

beforeAll(async () => {
  server = await forkServer();
  routePhoneRequests(server.url);
});

afterAll(() => server?.close());

test('a notification that is tapped before the app mounts opens its record', async () => {
  await server.office.post('/feasibilities', {
    name: 'Noor Rahman',
    address: '12 Ferry Road',
    lat: -23.55052,
    lng: -46.63331,
  });
  launchApp();
  await signInByLink(server);
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  screen.unmount();

  const [[notification]] = notifee.displayNotification.mock.calls;
  const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
  await handleBackgroundEvent({type: EventType.PRESS, detail: {notification}});
  launchApp();

  expect(await screen.findByText('-23.55052, -46.63331')).toBeOnTheScreen();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  screen.unmount(); // The launch sync would otherwise update the tree outside `act`.
});
