import {useState} from 'react';
import type {Service} from '../../../../domain/services/records';
import {
  FactList,
  FactRow,
  IconButton,
  SectionCard,
  useToast,
} from '../../../components';
import {SECRET_CLIPBOARD_TTL_MS} from '../../../device/Device';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {usePermission} from '../../../store/hooks';
import {RevealButton} from './RevealButton';

/** A fixed length, so that the mask does not disclose the password's. */
const PASSWORD_MASK = '••••••••';

export function PppoeCard({service}: {service: Service}) {
  const {t} = useTranslation();
  const {clipboard} = useDevice();
  const toast = useToast();
  const canReadPassword = usePermission('service.credentials');
  const [isRevealed, setIsRevealed] = useState(false);
  const {pppoeUser, pppoePass = ''} = service;

  function reportCopy(isCopied: boolean, successMessage: string) {
    if (isCopied) {
      toast.showSuccess(successMessage);
    } else {
      toast.showError(t('services.copyFailed'));
    }
  }

  async function copyUsername() {
    reportCopy(
      await clipboard.copyText(pppoeUser),
      t('services.usernameCopied'),
    );
  }

  async function copyPassword() {
    reportCopy(
      await clipboard.copySecret(pppoePass),
      t('services.passwordCopied', {seconds: SECRET_CLIPBOARD_TTL_MS / 1000}),
    );
  }

  return (
    <SectionCard icon="vpn-key" title={t('services.pppoe')}>
      <FactList>
        <FactRow
          isMono
          label={t('fields.services.pppoeUser')}
          value={pppoeUser}>
          {pppoeUser !== '' && (
            <IconButton
              icon="content-copy"
              label={t('services.copyUsername')}
              onPress={copyUsername}
            />
          )}
        </FactRow>
        {canReadPassword && (
          <FactRow
            isMono
            label={t('fields.services.pppoePass')}
            value={isRevealed || pppoePass === '' ? pppoePass : PASSWORD_MASK}>
            {pppoePass !== '' && (
              <>
                <RevealButton
                  isRevealed={isRevealed}
                  onChange={setIsRevealed}
                />
                <IconButton
                  icon="content-copy"
                  label={t('services.copyPassword')}
                  onPress={copyPassword}
                />
              </>
            )}
          </FactRow>
        )}
      </FactList>
    </SectionCard>
  );
}
