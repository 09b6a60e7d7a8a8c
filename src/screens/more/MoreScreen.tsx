import {
  Button,
  Card,
  Column,
  IconTile,
  ListScreen,
  Row,
  StatusPill,
  Text,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useCompany, useOperator, usePermissionGroup} from '../../store/hooks';
import {PreferencesMenu} from './components/PreferencesMenu';
import {RouteMenu} from './components/RouteMenu';
import {SyncMenu} from './components/SyncMenu';
import {useSignOut} from './hooks/useSignOut';

/** Separate from the screen, because every save changes the unsynced count that it reads. */
function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="outlined"
      tone="red"
      icon="logout"
      label={t('more.signOut')}
      onPress={signOut}
    />
  );
}

export function MoreScreen() {
  const {t} = useTranslation();
  const company = useCompany();
  const operator = useOperator();
  const group = usePermissionGroup();

  return (
    <ListScreen scroll title={t('common.tabs.More')} subtitle={company.name}>
      <Card>
        <Row gap="lg">
          <IconTile initialsOf={operator.name} size={64} />
          <Column fill gap="xs">
            <Column gap="none">
              <Text variant="cardTitle">{operator.name}</Text>
              <Text variant="secondary">{operator.email}</Text>
            </Column>
            <Row>
              <StatusPill label={group.name} tone="blue" />
            </Row>
          </Column>
        </Row>
      </Card>
      <RouteMenu
        names={[
          'Stock',
          'Routes',
          'Feasibilities',
          'Invoices',
          'Notifications',
        ]}
      />
      <SyncMenu />
      <RouteMenu names={['Admin', 'AuditLog']} />
      <PreferencesMenu />
      <SignOutButton />
    </ListScreen>
  );
}
