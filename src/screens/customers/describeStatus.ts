import type {TFunction} from 'i18next';
import type {CustomerStatus} from '../../../domain/customers/records';
import type {ServiceStatus} from '../../../domain/services/records';
import type {Status, Tone} from '../../components';

export const STATUS_TONES: Record<CustomerStatus | ServiceStatus, Tone> = {
  pending: 'amber',
  active: 'green',
  suspended: 'amber',
  cancelled: 'slate',
};

export function describeCustomerStatus(
  t: TFunction,
  status: CustomerStatus,
): Status {
  return {
    label: t(`values.customers.status.${status}`),
    tone: STATUS_TONES[status],
  };
}

export function describeServiceStatus(
  t: TFunction,
  status: ServiceStatus,
): Status {
  return {
    label: t(`values.services.status.${status}`),
    tone: STATUS_TONES[status],
  };
}
