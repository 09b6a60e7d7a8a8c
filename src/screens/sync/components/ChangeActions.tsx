import {Button, ButtonRow, useConfirm, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useChangeActions} from '../../../store/hooks';
import type {PendingChange} from '../../../sync/outbox/PendingChange';

/** Discard, with Reapply for a conflict or Retry for an error. */
export function ChangeActions({change}: {change: PendingChange}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {discard, reapply, retry} = useChangeActions();

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      tone: 'red',
    });
    if (isConfirmed) {
      toast.showOutcome(await discard(change.id));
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
            toast.showOutcome(await reapply(change.id), t('sync.reapplied'))
          }
        />
      ) : (
        <Button
          label={t('common.retry')}
          onPress={async () => toast.showOutcome(await retry(change.id))}
        />
      )}
    </ButtonRow>
  );
}
