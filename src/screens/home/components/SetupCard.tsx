import {
  DividedList,
  MenuRow,
  SectionCard,
  StatusPill,
  Text,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useCompany, useRecordQuery, useSyncStatus} from '../../../store/hooks';

/** Customers come last, because their import refers to the OLTs and splitter boxes. */
const STEPS = [
  {route: 'CompanyProfile', icon: 'business'},
  {route: 'ContractText', icon: 'description'},
  {route: 'Operators', icon: 'badge'},
  {route: 'StockGroups', icon: 'warehouse'},
  {route: 'Olts', icon: 'dns'},
  {route: 'ImportNetwork', icon: 'map'},
  {route: 'ImportCustomers', icon: 'upload-file'},
] as const;

function SetupSteps() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const {lastSyncedAt, progress} = useSyncStatus();
  const {data: isDoneByRoute} = useRecordQuery(
    async reader => ({
      CompanyProfile: company.address !== '',
      ContractText: company.contractText !== '',
      Operators: (await reader.count('operators')) > 1,
      StockGroups: (await reader.count('products')) > 0,
      Olts: (await reader.count('olts')) > 0,
      ImportNetwork: (await reader.count('map-features')) > 0,
      ImportCustomers: false,
    }),
    [company],
  );

  // Until a full pull has finished, any company can look empty.
  if (!isDoneByRoute || !lastSyncedAt || progress !== null) {
    return null;
  }
  return (
    <SectionCard icon="flag" title={t('home.setup.title')}>
      <Text variant="secondary">{t('home.setup.message')}</Text>
      <DividedList>
        {STEPS.map(({route, icon}) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(`admin.routes.${route}.label`)}
            description={t(`admin.routes.${route}.description`)}
            trailing={
              isDoneByRoute[route] && (
                <StatusPill tone="green" label={t('home.setup.done')} />
              )
            }
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </DividedList>
    </SectionCard>
  );
}

/** An administrator's first steps, shown while the company has no customers. */
export function SetupCard() {
  const {data: customerCount} = useRecordQuery(
    reader => reader.count('customers'),
    [],
  );
  return customerCount === 0 ? <SetupSteps /> : null;
}
