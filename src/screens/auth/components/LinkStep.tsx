import {ProblemNotice, Spinner, Text} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import {useTheme} from '../../../theme/useTheme';
import type {SignInFlow} from '../hooks/useSignInFlow';
import {isRetryable} from '../isRetryable';
import {AuthButton, AuthLink} from './authControls';

export function LinkStep({flow}: {flow: SignInFlow}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const startOver = {
    label: t('auth.link.startOver'),
    onPress: () => flow.goToStep('email'),
  };

  if (!flow.failure) {
    return (
      <>
        <Spinner size={24} color={colors.onPrimary} />
        <Text role="status" color="onPrimary" align="center">
          {t('auth.link.verifying')}
        </Text>
      </>
    );
  }
  return (
    <>
      <ProblemNotice problem={flow.failure} />
      {isRetryable(flow.failure) ? (
        <>
          <AuthButton label={t('common.retry')} onPress={flow.retryLink} />
          <AuthLink {...startOver} />
        </>
      ) : (
        <AuthButton {...startOver} />
      )}
    </>
  );
}
