import {
  SERVICE_STATUSES,
  type Service,
} from '../../../../domain/services/records';
import {updateService} from '../../../../domain/services/updateService';
import {FactList, FactRow, SectionCard} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useSubmitWrite} from '../../../store/hooks';
import {StatusSelector} from '../../customers/components/StatusSelector';

interface ServicePlanCardProps {
  service: Service;
  customerName: string | undefined;
}

export function ServicePlanCard({service, customerName}: ServicePlanCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const submitWrite = useSubmitWrite();
  const canEdit = usePermission('service.edit');
  const {id, customerId} = service;

  return (
    <SectionCard icon="wifi" title={t('services.service')}>
      <FactList>
        <FactRow label={t('fields.services.plan')} value={service.plan} />
        <FactRow
          label={t('customers.customer')}
          value={customerName}
          onPress={() => navigation.navigate('CustomerDetail', {customerId})}
        />
      </FactList>
      {canEdit && (
        <StatusSelector
          status={service.status}
          options={SERVICE_STATUSES.map(value => ({
            value,
            label: t(`values.services.status.${value}`),
          }))}
          saveStatus={status => submitWrite(updateService, {id, status})}
        />
      )}
    </SectionCard>
  );
}
