import {compareText} from '../../../../domain/core/text';
import {
  SERVICE_STATUSES,
  type Service,
} from '../../../../domain/services/records';
import {ItemHeader, SectionCard, SyncMarker, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useRecordsBy} from '../../../store/hooks';
import {describeServiceStatus} from '../../customers/describeStatus';

function compareServices(left: Service, right: Service): number {
  return (
    SERVICE_STATUSES.indexOf(left.status) -
      SERVICE_STATUSES.indexOf(right.status) ||
    compareText(left.plan, right.plan)
  );
}

export function CustomerServicesCard({customerId}: {customerId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission('service.edit');
  const {data: services = [], isLoading} = useRecordsBy(
    'services',
    'customerId',
    customerId,
  );

  return (
    <SectionCard
      icon="wifi"
      title={t('services.title')}
      action={
        canCreate && {
          label: t('common.add'),
          accessibilityLabel: t('services.addService'),
          onPress: () => navigation.navigate('ServiceForm', {customerId}),
        }
      }>
      {[...services]
        .sort(compareServices)
        .map(({id, plan, pppoeUser, status}) => (
          <ItemHeader
            key={id}
            icon="wifi"
            title={plan}
            subtitle={pppoeUser}
            status={describeServiceStatus(t, status)}
            trailing={<SyncMarker collection="services" id={id} />}
            onPress={() =>
              navigation.navigate('ServiceDetail', {serviceId: id})
            }
          />
        ))}
      {services.length === 0 && (
        <Text variant="secondary">
          {t(isLoading ? 'common.loading' : 'services.noServices')}
        </Text>
      )}
    </SectionCard>
  );
}
