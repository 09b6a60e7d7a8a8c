import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {z} from 'zod';
import {emailSchema} from '../../../../domain/core/fields';
import {parseInput} from '../../../../domain/core/parseInput';
import type {Failure, Outcome} from '../../../api/failures';
import {useDevice} from '../../../device/DeviceProvider';
import {useSession, useSessionActions} from '../../../store/hooks';
import type {SignInLink} from './useSignInLink';

type SignInStep =
  | 'server'
  | 'email'
  | 'code'
  | 'issuedCode'
  | 'link'
  | 'notRegistered';

export type SignInFlow = ReturnType<typeof useSignInFlow>;

/** Names the phone in the administrator's device list. A browser is named by its user agent. */
function getDeviceName(): string | undefined {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  }
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return undefined;
}

export function useSignInFlow(link: SignInLink) {
  const {serverAddress} = useDevice();
  const {lastSignIn} = useSession();
  const {requestSignIn, verifySignIn} = useSessionActions();
  const [serverUrl, setServerUrl] = useState(
    serverAddress.kind === 'fixed'
      ? serverAddress.url
      : lastSignIn?.serverUrl ?? serverAddress.defaultUrl ?? '',
  );
  const [step, setStep] = useState<SignInStep>(serverUrl ? 'email' : 'server');
  const [email, setEmail] = useState(lastSignIn?.email ?? '');
  const [linkToken, setLinkToken] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A code is single-use, and a second tap can arrive before the next render.
  const isBusyRef = useRef(false);

  function goToStep(nextStep: SignInStep) {
    setFailure(null);
    setStep(nextStep);
  }

  /** Resolves to true when `sendRequest` succeeded. */
  async function runRequest(
    sendRequest: () => Promise<Outcome<unknown>>,
  ): Promise<boolean> {
    if (isBusyRef.current) {
      return false;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    setFailure(null);
    const outcome = await sendRequest();
    isBusyRef.current = false;
    setIsBusy(false);
    if (!outcome.ok && outcome.problem.code === 'not_registered') {
      goToStep('notRegistered');
    } else if (!outcome.ok) {
      setFailure(
        Object.values(outcome.problem.errors ?? {})[0] ?? outcome.problem,
      );
    }
    return outcome.ok;
  }

  function parseEmail() {
    return parseInput(z.object({email: emailSchema}), {email});
  }

  /** Skips the request, which needs mail and would replace the code that the user holds. */
  async function enterIssuedCode() {
    if (await runRequest(async () => parseEmail())) {
      goToStep('issuedCode');
    }
  }

  async function requestCode(): Promise<boolean> {
    const parsed = parseEmail();
    const isSent = await runRequest(async () =>
      parsed.ok ? requestSignIn(serverUrl, parsed.value.email) : parsed,
    );
    if (isSent) {
      goToStep('code');
    }
    return isSent;
  }

  function verifyCredentials(
    credentials: {email: string; code: string} | {token: string},
  ) {
    return runRequest(() =>
      verifySignIn(serverUrl, {...credentials, deviceName: getDeviceName()}),
    );
  }

  const verifyOpenedLink = useEffectEvent((token: string) => {
    link.clearToken();
    setLinkToken(token);
    goToStep('link');
    void verifyCredentials({token});
  });

  useEffect(() => {
    if (link.token && serverUrl && !isBusy) {
      verifyOpenedLink(link.token);
    }
  }, [link.token, serverUrl, isBusy]);

  return {
    step,
    serverUrl,
    email,
    failure,
    isBusy,
    setEmail,
    goToStep,
    requestCode,
    enterIssuedCode,
    verifyCode: (code: string) => verifyCredentials({email, code}),
    retryLink: () => verifyCredentials({token: linkToken}),
    chooseServer(url: string) {
      setServerUrl(url);
      goToStep('email');
    },
  };
}
