import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {
  createNotifications,
  registerNotificationHandlers,
} from '../notifications';
import {flushPromises, setPlatform} from './platformControls';

registerNotificationHandlers();
const [[emitBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
const [[emitForegroundEvent]] = notifee.onForegroundEvent.mock.calls;

const createNotification = (id: string) => ({
  id,
  title: 'Ticket assigned',
  body: 'No signal',
  channelName: 'Work',
  data: {ticketId: `ticket-${id}`},
});

async function collectPresses() {
  const notifications = createNotifications();
  await flushPromises();
  const presses = [];
  const unsubscribe = notifications.onPress(data => presses.push(data));
  unsubscribe();
  return presses;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

test('a notification has the channel, icon and press action that Android requires', async () => {
  await createNotifications().show(createNotification('1'));
  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: 'work',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

test.each([
  ['android', 'Signal &lt;b&gt; &amp; noise'],
  ['ios', 'Signal <b> & noise'],
])('markup in the body stays text on %s', async (platform, expectedBody) => {
  setPlatform(platform);
  await createNotifications().show({
    ...createNotification('1'),
    body: 'Signal <b> & noise',
  });
  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

test('nothing is shown without the permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await createNotifications().show(createNotification('1'));
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a cold-start tap that arrives from two sources is delivered once', async () => {
  const notification = createNotification('2');
  notifee.getInitialNotification.mockResolvedValueOnce({notification});
  await emitBackgroundEvent({type: EventType.PRESS, detail: {notification}});
  expect(await collectPresses()).toEqual([{ticketId: 'ticket-2'}]);
});

test('a foreground tap is delivered', async () => {
  await emitForegroundEvent({
    type: EventType.PRESS,
    detail: {notification: createNotification('3')},
  });
  expect(await collectPresses()).toEqual([{ticketId: 'ticket-3'}]);
});

test('a dismissal is not a tap', async () => {
  await emitForegroundEvent({
    type: EventType.DISMISSED,
    detail: {notification: createNotification('4')},
  });
  expect(await collectPresses()).toEqual([]);
});
