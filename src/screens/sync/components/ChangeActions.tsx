import {useTranslation} from 'react-i18next';
import type {Outcome} from '../../../api/failures';
import {Button, ButtonRow, useConfirm, useToast} from '../../../components';
import {useChangeActions} from '../../../store/hooks';
import type {PendingChange} from '../../../sync/outbox/PendingChange';

/** Discard, with Reapply for a conflict or Retry for an error. */
export function ChangeActions({change}: {change: PendingChange}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {discard, reapply, retry} = useChangeActions();

  function reportOutcome(outcome: Outcome<void>, successMessage?: string) {
    if (!outcome.ok) {
      toast.showProblem(outcome.problem);
    } else if (successMessage) {
      toast.showSuccess(successMessage);
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      tone: 'red',
    });
    if (isConfirmed) {
      reportOutcome(await discard(change.id));
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('common.discard')}
        onPress={confirmDiscard}
      />
      {change.status === 'conflict' ? (
        <Button
          label={t('sync.reapply')}
          onPress={async () =>
            reportOutcome(await reapply(change.id), t('sync.reapplied'))
          }
        />
      ) : (
        <Button
          label={t('common.retry')}
          onPress={async () => reportOutcome(await retry(change.id))}
        />
      )}
    </ButtonRow>
  );
}
