import {useEffect} from 'react';
import {SelectField, useFormField} from '../../../components';
import {joinFacts} from '../../../i18n/joinFacts';
import {useTranslation} from '../../../i18n/useTranslation';
import {useRecordQuery} from '../../../store/hooks';
import {CustomerPickerField} from '../../customers/components/CustomerPickerField';
import type {TicketForm} from '../hooks/useTicketForm';

/** A new ticket preselects the customer's only service. A saved ticket keeps its customer. */
export function CustomerServiceFields({
  form,
  isNew,
}: {
  form: TicketForm;
  isNew: boolean;
}) {
  const {t} = useTranslation();
  const {setValue} = form;
  const {value: customerId, onChange, error} = useFormField(form, 'customerId');
  const {data: services = []} = useRecordQuery(
    async reader =>
      customerId ? reader.find('services', 'customerId', customerId) : [],
    [customerId],
  );
  const onlyServiceId = services.length === 1 ? services[0]?.id : undefined;

  useEffect(() => {
    if (isNew && onlyServiceId) {
      setValue('serviceId', onlyServiceId);
    }
  }, [isNew, onlyServiceId, setValue]);

  function changeCustomer(nextCustomerId: string) {
    if (nextCustomerId !== customerId) {
      setValue('serviceId', null);
      onChange(nextCustomerId);
    }
  }

  return (
    <>
      <CustomerPickerField
        value={customerId}
        onChange={changeCustomer}
        error={error}
        disabled={!isNew}
      />
      {services.length > 0 && (
        <SelectField
          isOptional
          form={form}
          name="serviceId"
          label={t('fields.tickets.serviceId')}
          options={services.map(service => ({
            value: service.id,
            label: service.plan,
            description: joinFacts(
              t(`values.services.status.${service.status}`),
              service.pppoeUser,
            ),
          }))}
        />
      )}
    </>
  );
}
