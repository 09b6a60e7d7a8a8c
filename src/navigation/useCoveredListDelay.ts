import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {isListRoute} from './assignPanes';
import {useIsDesk} from './LayoutProvider';
import {isTabName} from './routeParams';
import {RouteTableContext} from './useCanOpen';

/**
 * Tabs and lists query whole collections. While another screen covers one, the
 * returned function waits until it is focused again, so that a save or a sync
 * recomputes only what is visible. At the desk a list stays visible.
 */
export function useCoveredListDelay(routeName: string): () => Promise<void> {
  const navigation = useNavigation();
  const routes = useContext(RouteTableContext);
  const isList = isTabName(routeName) || isListRoute(routes, routeName);
  const canBeCovered = !useIsDesk() && isList;

  return useCallback(async () => {
    if (!canBeCovered || navigation.isFocused()) {
      return;
    }
    await new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }, [navigation, canBeCovered]);
}
