import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {screensEnabled} from 'react-native-screens';
import {displayName} from '../../app.json';
import {useDevice} from '../device/DeviceProvider';
import {createNavigationTheme} from '../theme/libraryThemes';
import {useTheme} from '../theme/useTheme';
import {DeskLayout, type DeskLayoutProps} from './DeskLayout';
import {NotFoundScreen} from './fallbackScreens';
import {useIsDesk} from './LayoutProvider';
import {createLinking} from './linking';
import {BACKGROUND_COMPONENTS, ROUTES} from './registry';
import {isTabName} from './routeParams';
import {RouteScreen} from './RouteScreen';
import {TabNavigator} from './TabNavigator';
import {RouteTableContext} from './useCanOpen';

const Stack = createStackNavigator();
const LINKING = createLinking(ROUTES);
const STACK_ROUTE_NAMES = Object.keys(ROUTES).filter(name => !isTabName(name));
/** `usePageTitle` sets it instead. */
const DOCUMENT_TITLE = {enabled: false};

// Without `flex: 1` a card grows with its content in a browser, and the page scrolls instead of the list.
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

function renderDeskLayout({state, descriptors}: DeskLayoutProps) {
  return <DeskLayout state={state} descriptors={descriptors} />;
}

export function RootNavigator() {
  const theme = useTheme();
  const isDesk = useIsDesk();
  const {setPageTitle} = useDevice();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  const containerRef = useNavigationContainerRef<ParamListBase>();
  const stateBeforeSwitch = useRef<NavigationState>(undefined);

  // The last title may name a customer, so it ends with the session.
  useEffect(() => () => setPageTitle?.(displayName), [setPageTitle]);

  // Switching layouts remounts the tab navigator, whose passive cleanup discards its state.
  useLayoutEffect(() => {
    stateBeforeSwitch.current = containerRef.isReady()
      ? containerRef.getRootState()
      : undefined;
  }, [containerRef, isDesk]);

  useEffect(() => {
    if (stateBeforeSwitch.current) {
      containerRef.resetRoot(stateBeforeSwitch.current);
    }
  }, [containerRef, isDesk]);

  return (
    <RouteTableContext value={ROUTES}>
      <NavigationContainer
        ref={containerRef}
        theme={navigationTheme}
        linking={LINKING}
        documentTitle={DOCUMENT_TITLE}
        onReady={() => setIsReady(true)}>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          // Without native screens, detaching collapses a list and loses its scroll position.
          detachInactiveScreens={screensEnabled()}
          layout={isDesk ? renderDeskLayout : undefined}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name} component={RouteScreen} />
          ))}
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
        </Stack.Navigator>
        {isReady &&
          BACKGROUND_COMPONENTS.map((BackgroundComponent, index) => (
            <ErrorBoundary key={index} fallback={null}>
              <BackgroundComponent />
            </ErrorBoundary>
          ))}
      </NavigationContainer>
    </RouteTableContext>
  );
}
