import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {useIsDesk} from './LayoutProvider';
import {IsPaneHiddenContext} from './pane';

/** True while another screen hides the enclosing one. False outside a screen. */
export function useIsCovered(): boolean {
  // `useIsFocused` throws outside a navigator, where the sign-in screens render.
  const navigation = useContext(NavigationContext);
  const isPaneHidden = useContext(IsPaneHiddenContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );

  // The desk's list pane is visible without being focused.
  return useIsDesk() ? isPaneHidden : !isFocused;
}
