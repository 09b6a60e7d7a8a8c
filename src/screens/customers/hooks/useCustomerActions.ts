import {useTranslation} from 'react-i18next';
import {getCoordinates} from '../../../../domain/core/geo';
import type {Customer} from '../../../../domain/customers/records';
import {updateCustomer} from '../../../../domain/customers/updateCustomer';
import {useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {usePermission, useSubmitWrite} from '../../../store/hooks';
import {
  getDestination,
  useOpenDirections,
} from '../../location/hooks/useOpenDirections';
import {useSetLocation} from '../../location/hooks/useSetLocation';

/** Call and route, for a customer or anything else with a phone and an address. */
export function useContactActions(
  contact: Pick<Customer, 'phone' | 'address' | 'lat' | 'lng'>,
) {
  const {t} = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const destination = getDestination(contact);
  const openDirections = useOpenDirections(destination);

  async function dialPhone() {
    if (!(await device.dialNumber(contact.phone))) {
      toast.showError(t('customers.cannotCall'));
    }
  }

  return {
    canCall: contact.phone !== '',
    dialPhone,
    canRoute: destination !== null,
    openDirections,
  };
}

/** Adds setting the location from the device. The caller renders `dialog`. */
export function useCustomerActions(customer: Customer) {
  const {t} = useTranslation();
  const submitWrite = useSubmitWrite();
  const contactActions = useContactActions(customer);
  const canSetLocation = usePermission('customer.edit');
  const {setLocation, dialog} = useSetLocation(
    t('customers.location.setForCustomer'),
    getCoordinates(customer),
    coordinates =>
      submitWrite(updateCustomer, {id: customer.id, ...coordinates}),
  );

  return {...contactActions, canSetLocation, setLocation, dialog};
}
