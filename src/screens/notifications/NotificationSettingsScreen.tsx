import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '../../../domain/notifications/records';
import {
  DetailScreen,
  DividedList,
  SectionCard,
  SwitchRow,
  Text,
  useToast,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSettings, useUpdateSettings} from '../../store/hooks';
import {PermissionNotice} from './components/PermissionNotice';

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const toast = useToast();
  const updateSettings = useUpdateSettings();
  const enabledKinds = useSettings().notifications;

  async function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const outcome = await updateSettings({
      notifications: {...enabledKinds, [kind]: isEnabled},
    });
    toast.showOutcome(outcome);
  }

  return (
    <DetailScreen title={t('notifications.settings.title')}>
      <PermissionNotice />
      <SectionCard
        icon="notifications"
        title={t('notifications.settings.section')}>
        <DividedList>
          {NOTIFICATION_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              label={t(`notifications.settings.${kind}`)}
              description={t(`notifications.settings.hints.${kind}`)}
              value={enabledKinds[kind]}
              onChange={isEnabled => setKindEnabled(kind, isEnabled)}
            />
          ))}
        </DividedList>
      </SectionCard>
      <Text variant="secondary">{t('notifications.settings.footnote')}</Text>
    </DetailScreen>
  );
}
