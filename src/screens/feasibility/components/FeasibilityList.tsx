import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FEASIBILITY_STATES} from '../../../../domain/feasibility/records';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {LocalReader} from '../../../sync/cache/LocalReader';
import {WorkOrderList} from '../../workOrders/components/WorkOrderList';
import {FEASIBILITY_ICON, FeasibilityCard} from './FeasibilityCard';

function loadFeasibilities(reader: LocalReader, ids: string[]) {
  return reader.getMany('feasibilities', ids);
}

interface FeasibilityListProps {
  filterParam: string | undefined;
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
      defaultFilter="unfinished"
      addAction={{
        label: t('feasibility.newRequest'),
        onPress: () => navigation.navigate('FeasibilityForm'),
      }}
      empty={{icon: FEASIBILITY_ICON, title: t('feasibility.empty')}}
      loadItems={loadFeasibilities}
      renderItem={feasibility => <FeasibilityCard feasibility={feasibility} />}
    />
  );
}
