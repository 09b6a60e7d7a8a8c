import {addNote} from '../../../../domain/history/addNote';
import type {Ticket} from '../../../../domain/tickets/records';
import {
  getParentFields,
  toWorkOrder,
} from '../../../../domain/workOrders/workOrder';
import {
  Button,
  ButtonRow,
  Notice,
  useConfirm,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {prepareWrite, useSubmitWrites} from '../../../store/hooks';
import {prepareSignatureWrite} from '../../attachments/capturedSignature';
import {listSignatures, useFinishDraft} from '../hooks/useFinishDraft';

/** Offers to attach or discard the draft of a ticket that was closed or cancelled without it. */
export function UnsentDraftNotice({ticket}: {ticket: Ticket}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const submitWrites = useSubmitWrites();
  const {draft, hasDraft, clearDraft} = useFinishDraft(ticket.id);

  async function attachDraft() {
    const workOrder = toWorkOrder(ticket);
    const submissions = listSignatures(draft).map(signature =>
      prepareSignatureWrite(workOrder, signature),
    );
    if (draft.resolution.trim()) {
      submissions.push(
        prepareWrite(addNote, {
          ...getParentFields(workOrder),
          note: draft.resolution,
        }),
      );
    }
    const outcome = await submitWrites(submissions);
    toast.showOutcome(outcome.ok ? await clearDraft() : outcome);
  }

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      tone: 'red',
    });
    if (isConfirmed) {
      toast.showOutcome(await clearDraft());
    }
  }

  if (!hasDraft) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="edit-note"
      message={t('tickets.finish.unsentDraft')}>
      <ButtonRow>
        <Button
          variant="outlined"
          tone="amber"
          label={t('common.discard')}
          onPress={discardDraft}
        />
        <Button
          tone="amber"
          label={t('tickets.finish.attachDraft')}
          onPress={attachDraft}
        />
      </ButtonRow>
    </Notice>
  );
}
