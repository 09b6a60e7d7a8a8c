import {useCallback, useEffect, useState} from 'react';
import {useToast} from '../../../components';
import {useDevice} from '../../../device/DeviceProvider';
import {useTranslation} from '../../../i18n/useTranslation';
import {useProfile, useSession, useSessionActions} from '../../../store/hooks';

export interface SignInLink {
  /** The token of an opened link that has not been spent yet. */
  token: string | null;
  clearToken: () => void;
}

/** Holds an opened sign-in link until the sign-in screen can verify it. */
export function useSignInLink(): SignInLink {
  const {t} = useTranslation();
  const toast = useToast();
  const {signInLinks} = useDevice();
  const {status} = useSession();
  const {takeOver} = useSessionActions();
  const name = useProfile()?.operator.name;
  const [token, setToken] = useState<string | null>(null);
  const clearToken = useCallback(() => setToken(null), []);

  useEffect(() => signInLinks.subscribe(setToken), [signInLinks]);

  useEffect(() => {
    // A mail app opens the link in a new tab, while the tab that requested it holds the lock.
    if (token && status === 'locked') {
      void takeOver();
    }
  }, [token, status, takeOver]);

  useEffect(() => {
    if (token && status === 'signedIn' && name) {
      toast.showInfo(t('auth.alreadySignedIn', {name}));
      clearToken();
    }
  }, [token, status, name, toast, t, clearToken]);

  return {token, clearToken};
}
