import {AppState} from 'react-native';
import {
  createPollingPushService,
  POLL_INTERVAL_MS,
} from '../createPollingPushService';

const NOTIFICATION = {
  id: 'notification',
  createdAt: '2026-03-10T12:00:01.000Z',
};

function registerService() {
  const request = jest
    .fn()
    .mockResolvedValue({ok: true, value: {items: [NOTIFICATION], next: null}});
  const handler = jest.fn();
  const service = createPollingPushService();
  service.onMessage(handler);
  const unregister = service.register({request, addSyncTask: () => jest.fn()});
  return {request, handler, unregister};
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2026-03-10T12:00:00.000Z')});
  AppState.currentState = 'active';
});

afterEach(() => {
  jest.useRealTimers();
});

test('announces each notification once', async () => {
  const {handler} = registerService();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  expect(handler.mock.calls).toEqual([[{notificationId: NOTIFICATION.id}]]);
});

test('does not poll in the background', async () => {
  const {request} = registerService();
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(request).not.toHaveBeenCalled();
});

test('stops polling when it is unregistered', async () => {
  const {request, unregister} = registerService();
  unregister();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(request).not.toHaveBeenCalled();
});
