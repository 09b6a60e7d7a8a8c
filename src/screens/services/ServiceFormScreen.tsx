import {useState} from 'react';
import type {Customer} from '../../../domain/customers/records';
import {createService} from '../../../domain/services/createService';
import {SERVICE_STATUSES, type Service} from '../../../domain/services/records';
import {updateService} from '../../../domain/services/updateService';
import {
  FormScreen,
  MissingRecordScreen,
  SectionCard,
  SelectField,
  SuggestionField,
  TextField,
  useWriteForm,
} from '../../components';
import {useTranslation} from '../../i18n/useTranslation';
import type {ScreenProps} from '../../navigation/routeParams';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {usePermission, useRecord} from '../../store/hooks';
import {CoordinatesField} from '../location/components/CoordinatesField';
import {
  toCoordinateFields,
  toCoordinatesText,
} from '../location/coordinatesText';
import {RevealButton} from './components/RevealButton';
import {useConfirmPppoeUser} from './hooks/useConfirmPppoeUser';
import {usePlanNames} from './hooks/usePlanNames';

interface ServiceFormProps {
  customer: Customer;
  service: Service | undefined;
}

function ServiceForm({customer, service}: ServiceFormProps) {
  const {t} = useTranslation();
  const planNames = usePlanNames();
  const navigation = useAppNavigation();
  const canEditPassword = usePermission('service.credentials');
  const [isRevealed, setIsRevealed] = useState(false);
  const confirmPppoeUser = useConfirmPppoeUser(service);
  const form = useWriteForm(service ? updateService : createService, {
    record: service,
    defaultValues: {
      customerId: customer.id,
      plan: service?.plan ?? '',
      status: service?.status ?? 'pending',
      pppoeUser: service?.pppoeUser ?? '',
      pppoePass: service?.pppoePass ?? '',
      coordinates: toCoordinatesText(service),
    },
    toInput: ({coordinates, ...fields}) => ({
      ...fields,
      ...toCoordinateFields(coordinates),
    }),
    confirmSave: confirmPppoeUser,
    onSaved: ({id}) =>
      service
        ? navigation.goBack()
        : navigation.replace('ServiceDetail', {serviceId: id}),
  });

  return (
    <FormScreen
      form={form}
      title={t(service ? 'services.editService' : 'services.newService')}
      subtitle={customer.name}>
      <SectionCard icon="wifi" title={t('services.service')}>
        <SuggestionField
          form={form}
          name="plan"
          candidates={planNames}
          kind="name"
          label={t('fields.services.plan')}
        />
        <SelectField
          form={form}
          name="status"
          label={t('fields.services.status')}
          options={SERVICE_STATUSES.map(value => ({
            value,
            label: t(`values.services.status.${value}`),
          }))}
        />
      </SectionCard>
      <SectionCard icon="vpn-key" title={t('services.pppoe')}>
        <TextField
          form={form}
          name="pppoeUser"
          kind="code"
          label={t('fields.services.pppoeUser')}
          isOptional
        />
        {canEditPassword && (
          <TextField
            form={form}
            name="pppoePass"
            kind={isRevealed ? 'code' : 'password'}
            label={t('fields.services.pppoePass')}
            isOptional
            suffix={
              <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />
            }
          />
        )}
      </SectionCard>
      <SectionCard icon="place" title={t('services.installLocation')}>
        <CoordinatesField form={form} name="coordinates" isOptional />
      </SectionCard>
    </FormScreen>
  );
}

export function ServiceFormScreen({route}: ScreenProps<'ServiceForm'>) {
  const {customerId, serviceId} = route.params;
  const customer = useRecord('customers', customerId);
  const service = useRecord('services', serviceId);

  if (!customer.data || (serviceId && !service.data)) {
    return (
      <MissingRecordScreen
        isLoading={customer.isLoading || service.isLoading}
      />
    );
  }
  return <ServiceForm customer={customer.data} service={service.data} />;
}
