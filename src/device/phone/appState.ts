import {AppState, type AppStateStatus} from 'react-native';
import type {Unsubscribe} from '../Unsubscribe';

/** Runs `listener` each time the app enters `expectedState`. */
export function onAppState(
  expectedState: AppStateStatus,
  listener: () => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}
