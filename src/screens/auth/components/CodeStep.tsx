import {useState} from 'react';
import {SIGN_IN_CODE_LENGTH} from '../../../../domain/auth/endpoints';
import {ProblemNotice, Row, useToast} from '../../../components';
import {useTranslation} from '../../../i18n/useTranslation';
import type {SignInFlow} from '../hooks/useSignInFlow';
import {isRetryable} from '../isRetryable';
import {useStyles} from '../SignInScreen.styles';
import {AuthButton, AuthField, AuthLink, AuthMessage} from './authControls';

export function CodeStep({flow}: {flow: SignInFlow}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const [code, setCode] = useState('');
  const textKey = flow.step === 'issuedCode' ? 'issuedCode' : 'code';
  const submitCode = () => flow.verifyCode(code);

  async function resendCode() {
    if (await flow.requestCode()) {
      setCode('');
      toast.showSuccess(t('auth.code.resent'));
    }
  }

  return (
    <>
      <AuthMessage
        title={t(`auth.${textKey}.title`)}
        message={t(`auth.${textKey}.message`, {email: flow.email.trim()})}
      />
      <AuthField
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        icon="pin"
        label={t('auth.code.label')}
        value={code}
        onChangeText={text =>
          setCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        onSubmitEditing={submitCode}
        style={code !== '' && styles.codeInput}
      />
      <ProblemNotice problem={flow.failure} />
      <AuthButton
        label={t(
          isRetryable(flow.failure) ? 'common.retry' : 'auth.code.submit',
        )}
        isBusy={flow.isBusy}
        onPress={submitCode}
      />
      <Row wrap justify="center">
        <AuthLink label={t('auth.code.resend')} onPress={resendCode} />
        <AuthLink
          label={t('auth.useAnotherEmail')}
          onPress={() => flow.goToStep('email')}
        />
      </Row>
    </>
  );
}
