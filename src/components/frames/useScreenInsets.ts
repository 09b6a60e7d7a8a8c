import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {useIsDesk} from '../../navigation/LayoutProvider';

/** The safe-area insets left for a screen to apply, after the desk layout and tab bar took theirs. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  if (isDesk) {
    return {top: 0, right: 0, bottom: 0, left: 0};
  }
  return isAboveTabBar ? {...insets, bottom: 0} : insets;
}
