import {
  DetailScreen,
  IconButton,
  MissingRecordScreen,
  SyncNotice,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecord} from '../../store/hooks';
import {AuditLink} from '../admin/components/AuditLink';
import {describeServiceStatus} from '../customers/describeStatus';
import {FtthCard} from '../ftth/components/FtthCard';
import {LoansCard} from '../loans/components/LoansCard';
import {InstallLocationCard} from './components/InstallLocationCard';
import {PppoeCard} from './components/PppoeCard';
import {ServicePlanCard} from './components/ServicePlanCard';

export function ServiceDetailScreen({route}: ScreenProps<'ServiceDetail'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('service.edit');
  const {serviceId} = route.params;
  const {data: service, isLoading} = useRecord('services', serviceId);
  const {data: customer} = useRecord('customers', service?.customerId);

  if (!service) {
    return <MissingRecordScreen isLoading={isLoading} />;
  }
  return (
    <DetailScreen
      title={service.plan}
      subtitle={customer?.name ?? t('services.service')}
      status={describeServiceStatus(t, service.status)}
      headerAction={
        canEdit && (
          <IconButton
            icon="edit"
            label={t('services.editService')}
            onPress={() =>
              navigation.navigate('ServiceForm', {
                customerId: service.customerId,
                serviceId,
              })
            }
          />
        )
      }
      aside={
        <>
          <InstallLocationCard service={service} customer={customer} />
          <ServicePlanCard service={service} customerName={customer?.name} />
          <AuditLink collection="services" recordId={serviceId} />
        </>
      }>
      <SyncNotice collection="services" id={serviceId} />
      <PppoeCard service={service} />
      <FtthCard serviceId={serviceId} />
      <LoansCard customerId={service.customerId} serviceId={serviceId} />
    </DetailScreen>
  );
}
