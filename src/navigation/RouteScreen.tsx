import {useContext} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {CrashScreen, NoPermissionScreen} from './fallbackScreens';
import type {RouteName} from './routeParams';
import {RouteTableContext, useCanOpen} from './useCanOpen';

/** Renders a route's screen behind its permission check and its own error boundary. */
export function RouteScreen({route}: {route: {name: string; params?: object}}) {
  const definition = useContext(RouteTableContext)[route.name];
  const canOpen = useCanOpen();

  if (!definition || !canOpen(route.name as RouteName)) {
    return <NoPermissionScreen />;
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} resetKeys={[route.params]}>
      <definition.component route={{params: route.params}} />
    </ErrorBoundary>
  );
}
