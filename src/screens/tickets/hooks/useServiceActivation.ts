import {useState} from 'react';
import {updateService} from '../../../../domain/services/updateService';
import type {Ticket} from '../../../../domain/tickets/records';
import {prepareWrite, usePermission, useRecord} from '../../../store/hooks';

/** The offer to activate a ticket's pending service on finishing. Undefined when there is none. */
export function useServiceActivation({serviceId}: Ticket) {
  const canEditService = usePermission('service.edit');
  const {data: service} = useRecord('services', serviceId);
  const {data: ftth} = useRecord('ftth', serviceId);
  const [choice, setChoice] = useState<boolean>();

  if (!canEditService || service?.status !== 'pending') {
    return undefined;
  }
  // A visit can end without a working line, so only a provisioned one is preselected.
  const isChosen = choice ?? ftth?.provisionState === 'ok';
  return {
    plan: service.plan,
    isChosen,
    setChoice,
    submissions: isChosen
      ? [prepareWrite(updateService, {id: service.id, status: 'active'})]
      : [],
  };
}
