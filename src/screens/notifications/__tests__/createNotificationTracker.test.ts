import type {Notification} from '../../../../domain/notifications/records';
import {createNotificationTracker} from '../createNotificationTracker';

const NOW_MS = Date.parse('2026-03-10T12:00:00.000Z');

const NOTIFICATION = {
  id: 'notification',
  createdAt: '2026-03-10T11:59:00.000Z',
  readAt: null,
} as Notification;

function createValueStore() {
  const values = new Map();
  return {
    get: async (key: string) => values.get(key),
    async set(key: string, value: unknown) {
      values.set(key, value);
      return {ok: true, value: undefined} as const;
    },
  };
}

test('returns a notification to one of two concurrent calls', async () => {
  const tracker = createNotificationTracker(createValueStore());
  const claims = await Promise.all([
    tracker.claimNewNotifications([NOTIFICATION], NOW_MS),
    tracker.claimNewNotifications([NOTIFICATION], NOW_MS),
  ]);
  expect(claims).toEqual([[NOTIFICATION], []]);
});

test('does not return a notification again after a restart', async () => {
  const values = createValueStore();
  await createNotificationTracker(values).claimNewNotifications(
    [NOTIFICATION],
    NOW_MS,
  );
  const restartedTracker = createNotificationTracker(values);
  expect(
    await restartedTracker.claimNewNotifications([NOTIFICATION], NOW_MS),
  ).toEqual([]);
});

test.each([
  ['read on another device', {readAt: '2026-03-10T11:59:30.000Z'}],
  ['older than a day', {createdAt: '2026-03-09T11:59:00.000Z'}],
])('skips a notification that is %s', async (_description, fields) => {
  const tracker = createNotificationTracker(createValueStore());
  expect(
    await tracker.claimNewNotifications([{...NOTIFICATION, ...fields}], NOW_MS),
  ).toEqual([]);
});
