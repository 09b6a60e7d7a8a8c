import {getCoordinates} from '../../../../domain/core/geo';
import type {Customer} from '../../../../domain/customers/records';
import {updateCustomer} from '../../../../domain/customers/updateCustomer';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission, useSubmitWrite} from '../../../store/hooks';
import {useSetLocation} from '../../location/hooks/useSetLocation';

/** Sets the customer's location from the device. The caller renders `dialog`. */
export function useSetCustomerLocation(customer: Customer) {
  const {t} = useTranslation();
  const submitWrite = useSubmitWrite();
  const canSetLocation = usePermission('customer.edit');
  const {setLocation, dialog} = useSetLocation(
    t('customers.location.setForCustomer'),
    getCoordinates(customer),
    coordinates =>
      submitWrite(updateCustomer, {id: customer.id, ...coordinates}),
  );
  return {canSetLocation, setLocation, dialog};
}
