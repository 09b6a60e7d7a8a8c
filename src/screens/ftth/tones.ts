import type {ProvisionState} from '../../../domain/ftth/records';
import type {SignalGrade} from '../../../domain/ftth/signalGrade';
import type {Tone} from '../../components';

export const GRADE_TONES: Record<SignalGrade, Tone> = {
  too_strong: 'red',
  good: 'green',
  marginal: 'amber',
  bad: 'red',
  no_light: 'red',
  no_power: 'amber',
  offline: 'red',
  no_reading: 'slate',
};

export const PROVISION_STATE_TONES: Record<ProvisionState, Tone> = {
  none: 'slate',
  requested: 'blue',
  ok: 'green',
  failed: 'red',
};
