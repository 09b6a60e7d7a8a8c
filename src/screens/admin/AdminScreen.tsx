import {Column, ListScreen, MenuCard, MenuRow, Text} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import {useSelectedRouteName} from '../../navigation/pane';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCompany} from '../../store/hooks';

const SECTIONS = [
  {
    name: 'company',
    tone: 'blue',
    rows: [
      {route: 'CompanyProfile', icon: 'business'},
      {route: 'ContractText', icon: 'description'},
    ],
  },
  {
    name: 'team',
    tone: 'violet',
    rows: [
      {route: 'Operators', icon: 'badge'},
      {route: 'PermissionGroups', icon: 'verified-user'},
    ],
  },
  {
    name: 'equipment',
    tone: 'green',
    rows: [
      {route: 'StockGroups', icon: 'warehouse'},
      {route: 'Olts', icon: 'dns'},
    ],
  },
  {
    name: 'data',
    tone: 'amber',
    rows: [
      {route: 'ImportNetwork', icon: 'map'},
      {route: 'ImportCustomers', icon: 'upload-file'},
      {route: 'Export', icon: 'download'},
    ],
  },
] as const;

export function AdminScreen() {
  const {t} = useTranslation();
  const company = useCompany();
  const navigation = useAppNavigation();
  const selectedRoute = useSelectedRouteName();

  return (
    <ListScreen scroll title={t('admin.title')} subtitle={company.name}>
      {SECTIONS.map(({name, tone, rows}) => (
        <Column key={name} gap="sm">
          <Text variant="value" color="label" role="heading" aria-level={2}>
            {t(`admin.hub.${name}`)}
          </Text>
          <MenuCard>
            {rows.map(({route, icon}) => (
              <MenuRow
                key={route}
                icon={icon}
                tone={tone}
                label={t(`admin.routes.${route}.label`)}
                description={t(`admin.routes.${route}.description`)}
                isSelected={route === selectedRoute}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </MenuCard>
        </Column>
      ))}
    </ListScreen>
  );
}
