import {resetOltHostKey} from '../../../../domain/ftth/oltWrites';
import type {Olt} from '../../../../domain/ftth/records';
import {
  Button,
  Inset,
  SectionCard,
  Text,
  useConfirm,
  useToast,
} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSubmitWrite} from '../../../store/hooks';

export function OltHostKeyCard({olt}: {olt: Olt}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const submitWrite = useSubmitWrite();

  async function resetHostKey() {
    const isConfirmed = await confirm({
      title: t('ftth.olts.hostKey.resetTitle'),
      message: t('ftth.olts.hostKey.resetMessage'),
      confirmLabel: t('ftth.olts.hostKey.reset'),
      tone: 'red',
    });
    if (!isConfirmed) {
      return;
    }
    const outcome = await submitWrite(resetOltHostKey, {id: olt.id});
    toast.showOutcome(outcome);
  }

  return (
    <SectionCard icon="vpn-key" title={t('fields.olts.hostKeyFingerprint')}>
      {olt.hostKeyFingerprint ? (
        <>
          <Inset>
            <Text variant="mono" selectable>
              {olt.hostKeyFingerprint}
            </Text>
          </Inset>
          <Text variant="secondary">{t('ftth.olts.hostKey.pinned')}</Text>
          <Button
            variant="outlined"
            tone="red"
            label={t('ftth.olts.hostKey.reset')}
            needsConnection
            onPress={resetHostKey}
          />
        </>
      ) : (
        <Text variant="secondary">{t('ftth.olts.hostKey.notPinned')}</Text>
      )}
    </SectionCard>
  );
}
