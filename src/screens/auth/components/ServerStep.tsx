import {useState} from 'react';
import {INPUT_KINDS, Notice} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import type {SignInFlow} from '../hooks/useSignInFlow';
import {parseServerAddress} from '../parseServerAddress';
import {AuthButton, AuthField, AuthMessage} from './authControls';

export function ServerStep({flow}: {flow: SignInFlow}) {
  const {t} = useTranslation();
  const {serverAddress} = useDevice();
  const [text, setText] = useState(flow.serverUrl);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitAddress() {
    const parsed = parseServerAddress(text, {
      allowsHttp: serverAddress.kind === 'typed' && serverAddress.allowsHttp,
    });
    if (parsed.ok) {
      flow.chooseServer(parsed.url);
    } else {
      setErrorMessage(t(`auth.server.${parsed.reason}`));
    }
  }

  return (
    <>
      <AuthMessage
        title={t('auth.server.title')}
        message={t('auth.server.message')}
      />
      <AuthField
        {...INPUT_KINDS.url}
        icon="dns"
        label={t('auth.server.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitAddress}
      />
      {errorMessage && (
        <Notice tone="red" icon="error" message={errorMessage} />
      )}
      <AuthButton label={t('auth.server.submit')} onPress={submitAddress} />
    </>
  );
}
