import type {FieldValues} from 'react-hook-form';
import type {ParentType} from '../../../../domain/history/parents';
import {SelectField, type FieldProps} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useActor, usePermission} from '../../../store/hooks';
import {useAssigneeOptions} from '../hooks/useAssigneeOptions';

/** Without `ticket.assign`, the only choice is the operator themselves. */
export function AssigneeField<Values extends FieldValues>({
  type,
  ...fieldProps
}: Pick<FieldProps<Values>, 'form' | 'name'> & {type: ParentType}) {
  const {t} = useTranslation();
  const {operatorId} = useActor();
  const canAssign = usePermission('ticket.assign');
  const canTake = usePermission(`${type}.state`);
  const options = useAssigneeOptions(type).filter(
    option => canAssign || option.value === operatorId,
  );

  if (!canAssign && !canTake) {
    return null;
  }
  return (
    <SelectField
      {...fieldProps}
      isOptional
      label={t('fields.tickets.assigneeId')}
      placeholder={t('tickets.assignment.unassigned')}
      options={options}
    />
  );
}
