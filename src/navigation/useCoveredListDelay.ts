import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {isListRoute} from './assignPanes';
import {useIsDesk} from './LayoutProvider';
import {isTabName} from './routeParams';
import {RouteTableContext} from './useCanOpen';

const MAX_DELAY_MS = 500;

/**
 * Tabs and lists query whole collections. While another screen covers one, the
 * returned function waits until it is focused or `MAX_DELAY_MS` has passed, so
 * that the visible screen shows a change first. At the desk a list stays visible.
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
      const timer = setTimeout(endDelay, MAX_DELAY_MS);
      const unsubscribe = navigation.addListener('focus', endDelay);

      function endDelay() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }, [navigation, canBeCovered]);
}
