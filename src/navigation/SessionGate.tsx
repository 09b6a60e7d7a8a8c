import {ConfirmProvider} from '../components';
import {useSignInLink} from '../screens/auth/hooks/useSignInLink';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {
  LaunchScreen,
  LockedScreen,
  StorageFailureScreen,
} from '../screens/auth/startupScreens';
import {useSession} from '../store/hooks';
import {LayoutProvider} from './LayoutProvider';
import {RootNavigator} from './RootNavigator';
import {UnsavedChangesProvider} from './unsavedChanges';

/** Mounts the navigator only while signed in, so a browser keeps its URL through sign-in. */
export function SessionGate() {
  const {status} = useSession();
  const signInLink = useSignInLink();

  switch (status) {
    case 'loading':
      return <LaunchScreen />;
    case 'locked':
      return <LockedScreen />;
    case 'failed':
      return <StorageFailureScreen />;
    case 'signedOut':
      return <SignInScreen link={signInLink} />;
    case 'signedIn':
      return (
        <UnsavedChangesProvider>
          <LayoutProvider>
            <ConfirmProvider>
              <RootNavigator />
            </ConfirmProvider>
          </LayoutProvider>
        </UnsavedChangesProvider>
      );
  }
}
