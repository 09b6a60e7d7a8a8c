import type {ReactNode} from 'react';
import type {Feasibility} from '../../../../domain/feasibility/records';
import {toWorkOrder} from '../../../../domain/workOrders/workOrder';
import {Button} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePermission} from '../../../store/hooks';
import {AssignButton} from '../../workOrders/components/AssignButton';
import {TransitionButton} from '../../workOrders/components/TransitionButton';
import {useWorkOrderActions} from '../../workOrders/hooks/useWorkOrderActions';

/** The buttons that advance `feasibility`, or undefined if the operator has none. */
export function useFeasibilityButtons(feasibility: Feasibility): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canConvert = usePermission('customer.create');
  const workOrder = toWorkOrder(feasibility);
  const {canAssign, canTake, canChangeTo, assignToSelf, changeState} =
    useWorkOrderActions(workOrder);
  const showsAssign = canAssign && feasibility.assigneeId === null;

  if (canChangeTo('feasible')) {
    return (
      <>
        <TransitionButton
          record={feasibility}
          to="not_feasible"
          variant="outlined"
          tone="red"
          label={t('values.feasibilities.state.not_feasible')}
        />
        <TransitionButton
          record={feasibility}
          to="feasible"
          tone="green"
          icon="check"
          label={t('values.feasibilities.state.feasible')}
        />
      </>
    );
  }
  if (canChangeTo('in_progress') || showsAssign) {
    return (
      <>
        {showsAssign && (
          <AssignButton workOrder={workOrder} variant="outlined" />
        )}
        {canTake && !canAssign && (
          <Button
            variant="outlined"
            label={t('tickets.assignment.take')}
            onPress={assignToSelf}
          />
        )}
        {canChangeTo('in_progress') && (
          <Button
            icon="play-arrow"
            label={t('tickets.actions.start')}
            onPress={() => changeState('in_progress')}
          />
        )}
      </>
    );
  }
  if (
    canConvert &&
    feasibility.state === 'feasible' &&
    !feasibility.customerId
  ) {
    return (
      <Button
        icon="person-add"
        label={t('feasibility.conversion.convert')}
        onPress={() =>
          navigation.navigate('ConvertFeasibility', {
            feasibilityId: feasibility.id,
          })
        }
      />
    );
  }
  return undefined;
}
