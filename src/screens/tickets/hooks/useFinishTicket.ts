import {useState} from 'react';
import {changeTicketState} from '../../../../domain/tickets/changeTicketState';
import type {Ticket} from '../../../../domain/tickets/records';
import {toWorkOrder} from '../../../../domain/workOrders/workOrder';
import type {Failure} from '../../../api/failures';
import {useConfirm, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {prepareWrite, useSubmitWrites} from '../../../store/hooks';
import {prepareSignatureWrite} from '../../attachments/capturedSignature';
import {listSignatures, type FinishDraftState} from './useFinishDraft';
import {useServiceActivation} from './useServiceActivation';

/** Checks the draft, then queues its signatures, the close and any activation together or not at all. */
export function useFinishTicket(
  ticket: Ticket,
  {draft, updateDraft, clearDraft}: FinishDraftState,
) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const submitWrites = useSubmitWrites();
  // A pull must not move the base while the form is open.
  const [base] = useState(ticket.updatedAt);
  const activation = useServiceActivation(ticket);
  const [resolution, setResolution] = useState(draft.resolution);
  const [showsErrors, setShowsErrors] = useState(false);
  const [problem, setProblem] = useState<Failure>();
  const {signature, contractSignature} = draft;
  const errors = {
    resolution: resolution.trim()
      ? undefined
      : t('problems.resolution_required'),
    signature: signature ? undefined : t('problems.signature_required'),
    contractSignature:
      contractSignature?.fix === null
        ? t('problems.location_required')
        : undefined,
  };

  async function changeResolution(text: string) {
    setResolution(text);
    const outcome = await updateDraft(() => ({resolution: text}));
    setProblem(outcome.ok ? undefined : outcome.problem);
  }

  function confirmMissingLocation() {
    return confirm({
      title: t('tickets.finish.noLocationTitle'),
      message: t('tickets.finish.noLocationMessage'),
      confirmLabel: t('tickets.finish.noLocationConfirm'),
    });
  }

  async function finishTicket() {
    const hasErrors = Object.values(errors).some(Boolean);
    setShowsErrors(hasErrors);
    if (hasErrors || (!signature?.fix && !(await confirmMissingLocation()))) {
      return;
    }
    const outcome = await submitWrites([
      ...listSignatures(draft).map(captured =>
        prepareSignatureWrite(toWorkOrder(ticket), captured),
      ),
      prepareWrite(
        changeTicketState,
        {id: ticket.id, to: 'closed', resolution},
        {base},
      ),
      ...(activation?.submissions ?? []),
    ]);
    if (!outcome.ok) {
      setProblem(outcome.problem);
      return;
    }
    navigation.goBack();
    toast.showSuccess(t('tickets.finish.done'));
    await clearDraft();
  }

  return {
    resolution,
    changeResolution,
    errors: showsErrors ? errors : undefined,
    problem,
    activation,
    finishTicket,
  };
}
