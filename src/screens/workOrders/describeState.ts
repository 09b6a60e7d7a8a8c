import type {TFunction} from 'i18next';
import {
  PARENT_COLLECTIONS,
  type ParentType,
} from '../../../domain/history/parents';
import type {WorkOrderState} from '../../../domain/workOrders/workOrder';
import type {Status, Tone} from '../../components';
import {describeEnumValue} from '../../i18n/describe';

export const STATE_TONES: Record<WorkOrderState, Tone> = {
  open: 'amber',
  assigned: 'violet',
  in_progress: 'blue',
  on_hold: 'slate',
  closed: 'green',
  feasible: 'green',
  not_feasible: 'red',
  cancelled: 'slate',
};

export function describeState(
  t: TFunction,
  type: ParentType,
  state: WorkOrderState,
): Status {
  return {
    label: describeEnumValue(t, PARENT_COLLECTIONS[type], 'state', state) ?? '',
    tone: STATE_TONES[state],
  };
}
