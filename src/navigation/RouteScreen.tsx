import type {Route} from '@react-navigation/native';
import {memo, useContext} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {RerunDelayContext} from '../store/hooks';
import {CrashScreen, NoPermissionScreen} from './fallbackScreens';
import {RouteKeyContext} from './pane';
import type {RouteName} from './routeParams';
import {RouteTableContext, useCanOpen} from './useCanOpen';
import {useCoveredListDelay} from './useCoveredListDelay';

/** Renders a route's screen behind its permission check and its own error boundary. */
function RouteScreenView({route}: {route: Route<string>}) {
  const definition = useContext(RouteTableContext)[route.name];
  const canOpen = useCanOpen();
  const waitWhileCovered = useCoveredListDelay(route.name);

  if (!definition || !canOpen(route.name as RouteName)) {
    return <NoPermissionScreen />;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} resetKeys={[route.params]}>
      <RerunDelayContext value={waitWhileCovered}>
        <RouteKeyContext value={route.key}>
          <definition.component route={{params: route.params}} />
        </RouteKeyContext>
      </RerunDelayContext>
    </ErrorBoundary>
  );
}

/** Memoized, so that switching tabs renders neither tab's content again. */
export const RouteScreen = memo(RouteScreenView);
