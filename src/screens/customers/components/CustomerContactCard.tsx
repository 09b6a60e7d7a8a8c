import {getCoordinates} from '../../../../domain/core/geo';
import {
  CUSTOMER_STATUSES,
  type Customer,
} from '../../../../domain/customers/records';
import {updateCustomer} from '../../../../domain/customers/updateCustomer';
import {FactList, FactRow, SectionCard} from '../../../components';
import {useFormatter} from '../../../i18n/useFormatter';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission, useSubmitWrite} from '../../../store/hooks';
import {StatusSelector} from './StatusSelector';

const CONTACT_FIELDS = ['phone', 'email', 'document'] as const;

export function CustomerContactCard({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const {formatCoordinates} = useFormatter();
  const navigation = useAppNavigation();
  const submitWrite = useSubmitWrite();
  const canEdit = usePermission('customer.edit');
  const coordinates = getCoordinates(customer);

  return (
    <SectionCard
      icon="contacts"
      title={t('customers.contactDetails')}
      action={
        canEdit && {
          label: t('common.edit'),
          accessibilityLabel: t('customers.editCustomer'),
          onPress: () =>
            navigation.navigate('CustomerForm', {customerId: customer.id}),
        }
      }>
      <FactList>
        {CONTACT_FIELDS.map(field => (
          <FactRow
            key={field}
            label={t(`fields.customers.${field}`)}
            value={customer[field]}
          />
        ))}
        <FactRow
          label={t('customers.location.coordinates')}
          value={coordinates && formatCoordinates(coordinates)}
        />
      </FactList>
      {canEdit && (
        <StatusSelector
          status={customer.status}
          options={CUSTOMER_STATUSES.map(value => ({
            value,
            label: t(`values.customers.status.${value}`),
          }))}
          saveStatus={status =>
            submitWrite(updateCustomer, {id: customer.id, status})
          }
        />
      )}
    </SectionCard>
  );
}
