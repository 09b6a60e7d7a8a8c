import type {ReactNode} from 'react';
import {
  buildCustomerSearchKey,
  createSearchMatcher,
} from '../../../../domain/customers/search';
import {FEASIBILITY_STATES} from '../../../../domain/feasibility/records';
import {compareWorkOrders} from '../../../../domain/workOrders/filterWorkOrders';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {WorkOrderList} from '../../workOrders/components/WorkOrderList';
import type {WorkOrderListParams} from '../../workOrders/hooks/useWorkOrderFilter';
import {FEASIBILITY_ICON, FeasibilityCard} from './FeasibilityCard';

function loadFeasibilities(reader: LocalReader, ids: string[]) {
  return reader.getMany('feasibilities', ids);
}

async function searchFeasibilities(reader: LocalReader, text: string) {
  const matcher = createSearchMatcher(text);
  const requests = await reader.list('feasibilities');
  return requests
    .filter(request =>
      matcher.matches(buildCustomerSearchKey({...request, document: ''})),
    )
    .sort(compareWorkOrders);
}

interface FeasibilityListProps {
  params: WorkOrderListParams | undefined;
  headerContent?: ReactNode;
}

export function FeasibilityList(listProps: FeasibilityListProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <WorkOrderList
      {...listProps}
      type="feasibility"
      title={t('feasibility.title')}
      states={FEASIBILITY_STATES}
      addAction={{
        label: t('feasibility.newRequest'),
        onPress: () => navigation.navigate('FeasibilityForm'),
      }}
      empty={{icon: FEASIBILITY_ICON, title: t('feasibility.empty')}}
      loadItems={loadFeasibilities}
      searchItems={searchFeasibilities}
      renderItem={feasibility => <FeasibilityCard feasibility={feasibility} />}
    />
  );
}
