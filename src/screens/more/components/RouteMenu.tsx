import {MenuCard, MenuRow, StatusPill} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSelectedRouteName} from '../../../navigation/pane';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCanOpen} from '../../../navigation/useCanOpen';
import {useNotifications} from '../../notifications/hooks/useNotifications';
import {RecordingPill} from '../../routes/components/RecordingPill';

const ROUTE_TILES = {
  Stock: {icon: 'inventory-2', tone: 'blue'},
  Routes: {icon: 'route', tone: 'green'},
  Feasibilities: {icon: 'travel-explore', tone: 'violet'},
  Invoices: {icon: 'receipt-long', tone: 'amber'},
  Notifications: {icon: 'notifications', tone: 'blue'},
  Admin: {icon: 'admin-panel-settings', tone: 'violet'},
  AuditLog: {icon: 'manage-search', tone: 'violet'},
} as const;

function UnreadCount() {
  const {t} = useTranslation();
  const {unreadCount: count} = useNotifications();

  return count ? (
    <StatusPill tone="red" label={t('more.unreadCount', {count})} />
  ) : null;
}

/** A row for each of the routes that the operator may open. */
export function RouteMenu({names}: {names: (keyof typeof ROUTE_TILES)[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const selectedName = useSelectedRouteName();
  const permittedNames = names.filter(useCanOpen());

  if (permittedNames.length === 0) {
    return null;
  }
  return (
    <MenuCard>
      {permittedNames.map(name => (
        <MenuRow
          key={name}
          {...ROUTE_TILES[name]}
          label={t(`more.routes.${name}`)}
          trailing={
            <>
              {name === 'Notifications' && <UnreadCount />}
              {name === 'Routes' && <RecordingPill />}
            </>
          }
          isSelected={selectedName === name}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </MenuCard>
  );
}
