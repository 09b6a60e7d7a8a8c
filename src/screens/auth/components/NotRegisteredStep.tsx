import {useTranslation} from '../../../i18n/useTranslation';
import type {SignInFlow} from '../hooks/useSignInFlow';
import {AuthButton, AuthMessage} from './authControls';

export function NotRegisteredStep({flow}: {flow: SignInFlow}) {
  const {t} = useTranslation();
  return (
    <>
      <AuthMessage
        title={t('problems.not_registered')}
        message={t('auth.notRegistered', {email: flow.email.trim()})}
      />
      <AuthButton
        label={t('auth.useAnotherEmail')}
        onPress={() => flow.goToStep('email')}
      />
    </>
  );
}
