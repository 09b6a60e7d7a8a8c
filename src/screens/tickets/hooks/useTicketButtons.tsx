import type {ReactNode} from 'react';
import type {Ticket} from '../../../../domain/tickets/records';
import {toWorkOrder} from '../../../../domain/workOrders/workOrder';
import {Button} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {AssignButton} from '../../workOrders/components/AssignButton';
import {TransitionButton} from '../../workOrders/components/TransitionButton';
import {useWorkOrderActions} from '../../workOrders/hooks/useWorkOrderActions';

/** The buttons that advance `ticket`, or undefined if the operator has none. */
export function useTicketButtons(ticket: Ticket): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const workOrder = toWorkOrder(ticket);
  const {canAssign, canTake, canChangeTo, assignToSelf, changeState} =
    useWorkOrderActions(workOrder);

  if (ticket.state === 'open' && (canTake || canAssign)) {
    return (
      <>
        {canTake && (
          <Button
            variant={canAssign ? 'outlined' : 'filled'}
            label={t('tickets.assignment.take')}
            onPress={assignToSelf}
          />
        )}
        {canAssign && <AssignButton workOrder={workOrder} />}
      </>
    );
  }
  if (canChangeTo('in_progress')) {
    return (
      <Button
        icon="play-arrow"
        label={t(
          ticket.state === 'on_hold'
            ? 'tickets.actions.resume'
            : 'tickets.actions.start',
        )}
        onPress={() => changeState('in_progress')}
      />
    );
  }
  if (canChangeTo('closed')) {
    return (
      <>
        <TransitionButton
          record={ticket}
          to="on_hold"
          variant="outlined"
          label={t('tickets.actions.hold')}
        />
        <Button
          tone="green"
          icon="check"
          label={t('tickets.actions.finish')}
          onPress={() =>
            navigation.navigate('FinishTicket', {ticketId: ticket.id})
          }
        />
      </>
    );
  }
  return undefined;
}
