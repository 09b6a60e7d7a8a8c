import {useState} from 'react';
import type {WorkOrder} from '../../../../domain/workOrders/workOrder';
import {
  Button,
  FactRow,
  PickerDialog,
  type ButtonProps,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useOperatorNames} from '../../../store/hooks';
import {useAssigneeOptions} from '../hooks/useAssigneeOptions';
import {useWorkOrderActions} from '../hooks/useWorkOrderActions';

interface WorkOrderProps {
  workOrder: WorkOrder;
}

function AssigneePicker({
  workOrder,
  onDismiss,
}: WorkOrderProps & {onDismiss: () => void}) {
  const {t} = useTranslation();
  const {assignTo} = useWorkOrderActions(workOrder);
  const options = useAssigneeOptions(workOrder.type);
  return (
    <PickerDialog
      title={t('tickets.assignment.pickerTitle')}
      options={options}
      value={workOrder.assigneeId}
      onPick={assigneeId =>
        assigneeId !== workOrder.assigneeId && assignTo(assigneeId)
      }
      onDismiss={onDismiss}
    />
  );
}

export function AssignButton({
  workOrder,
  variant,
}: WorkOrderProps & Pick<ButtonProps, 'variant'>) {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        label={t(
          workOrder.assigneeId
            ? 'tickets.assignment.reassign'
            : 'tickets.assignment.assign',
        )}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AssigneePicker
          workOrder={workOrder}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Names the assignee, with Reassign for the operators who may. */
export function AssigneeRow({workOrder}: WorkOrderProps) {
  const {t} = useTranslation();
  const getOperatorName = useOperatorNames();
  const {canAssign} = useWorkOrderActions(workOrder);
  const {assigneeId} = workOrder;
  return (
    <FactRow
      label={t('fields.tickets.assigneeId')}
      value={
        assigneeId
          ? getOperatorName(assigneeId)
          : t('tickets.assignment.unassigned')
      }>
      {canAssign && assigneeId !== null && (
        <AssignButton workOrder={workOrder} variant="text" />
      )}
    </FactRow>
  );
}
