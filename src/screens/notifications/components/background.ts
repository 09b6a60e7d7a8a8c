/** Components without output that are mounted while an operator is signed in. */
import {useEffect, useMemo} from 'react';
import {useDevice} from '../../../device/DeviceProvider';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useSettings, useSyncProgress, useWorkspace} from '../../../store/hooks';
import {createNotificationTracker} from '../createNotificationTracker';
import {useNotifications} from '../hooks/useNotifications';
import {
  notificationLinkSchema,
  useOpenNotification,
} from '../hooks/useOpenNotification';
import {useShowNotifications} from '../hooks/useShowNotifications';

/** Shows each synced notification once, if the settings allow its kind. */
export function NotificationPresenter() {
  const {localValues} = useWorkspace();
  const {notifications} = useNotifications();
  const showNotifications = useShowNotifications();
  const enabledKinds = useSettings().notifications;
  // A full pull arrives in pages, each of which would otherwise be shown separately.
  const isFullPullRunning = useSyncProgress() !== null;
  const tracker = useMemo(
    () => createNotificationTracker(localValues),
    [localValues],
  );

  useEffect(() => {
    if (notifications && !isFullPullRunning) {
      void tracker
        .claimNewNotifications(notifications, Date.now())
        .then(claimed =>
          showNotifications(claimed.filter(({kind}) => enabledKinds[kind])),
        );
    }
  }, [
    notifications,
    isFullPullRunning,
    enabledKinds,
    tracker,
    showNotifications,
  ]);

  return null;
}

/** Opens the record of a tapped notification, or the inbox for a summary. */
export function NotificationPressHandler() {
  const device = useDevice();
  const navigation = useAppNavigation();
  const openNotification = useOpenNotification();

  useEffect(
    () =>
      device.notifications.onPress(data => {
        const link = notificationLinkSchema.safeParse(data);
        if (link.success) {
          void openNotification(link.data);
        } else {
          navigation.navigate('Notifications');
        }
      }),
    [device, navigation, openNotification],
  );

  return null;
}

/** Syncs when the `PushService`, if the entry point supplies one, announces a notification. */
export function PushSubscriber() {
  const {push} = useDevice();
  const workspace = useWorkspace();

  useEffect(() => push?.onMessage(workspace.requestSync), [push, workspace]);
  useEffect(() => push?.register(workspace), [push, workspace]);

  return null;
}
