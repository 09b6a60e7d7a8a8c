import {View} from 'react-native';
import {IconButton, Text} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useNotifications} from '../hooks/useNotifications';
import {useStyles} from './NotificationBell.styles';

const MAX_BADGE_COUNT = 9;

/** A header button that opens the inbox and shows the unread count. */
export function NotificationBell() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {unreadCount} = useNotifications();

  return (
    <View>
      <IconButton
        icon="notifications"
        label={joinFacts(
          t('notifications.title'),
          unreadCount > 0 &&
            t('notifications.unreadCount', {count: unreadCount}),
        )}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="pill" color="onPrimary" align="center">
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
