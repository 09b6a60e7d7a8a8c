import type {CustomerStatus} from '../../../domain/customers/records';
import type {ServiceStatus} from '../../../domain/services/records';
import type {Tone} from '../../components';

export const STATUS_TONES: Record<CustomerStatus | ServiceStatus, Tone> = {
  pending: 'amber',
  active: 'green',
  suspended: 'amber',
  cancelled: 'slate',
};
