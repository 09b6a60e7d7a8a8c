import {INPUT_KINDS, Notice, ProblemNotice} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useSession} from '../../../store/hooks';
import type {SignInFlow} from '../hooks/useSignInFlow';
import {isRetryable} from '../isRetryable';
import {AuthButton, AuthField, AuthLink} from './authControls';

export function EmailStep({flow}: {flow: SignInFlow}) {
  const {t} = useTranslation();
  const {serverAddress} = useDevice();
  const {hasExpired} = useSession();

  return (
    <>
      {hasExpired && (
        <Notice
          tone="amber"
          icon="lock-clock"
          message={t('auth.sessionExpired')}
        />
      )}
      <AuthField
        {...INPUT_KINDS.email}
        autoComplete="email"
        icon="email"
        label={t('auth.email.label')}
        value={flow.email}
        onChangeText={flow.setEmail}
        onSubmitEditing={flow.requestCode}
      />
      <ProblemNotice problem={flow.failure} />
      <AuthButton
        label={t(
          isRetryable(flow.failure) ? 'common.retry' : 'auth.email.submit',
        )}
        isBusy={flow.isBusy}
        onPress={flow.requestCode}
      />
      <AuthLink
        label={t('auth.email.hasCode')}
        onPress={flow.enterIssuedCode}
      />
      {serverAddress.kind === 'typed' && (
        <AuthLink
          prefix={t('auth.server.current', {
            address: flow.serverUrl.replace('https://', ''),
          })}
          label={t('auth.server.change')}
          onPress={() => flow.goToStep('server')}
        />
      )}
    </>
  );
}
