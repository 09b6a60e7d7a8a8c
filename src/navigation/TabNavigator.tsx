import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  useNavigationState,
  type NavigationState,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {Column} from '../components';
import {HasBackButtonContext} from './pane';
import {TAB_NAMES, type TabParams} from './routeParams';
import {RouteScreen} from './RouteScreen';
import {TabBar} from './TabBar';
import {useVisibleTabs} from './useVisibleTabs';

const Tab = createBottomTabNavigator<TabParams>();

/** `useNavigationState` misses a tab change that the parent stack makes through `screen` params. */
const ActiveTabContext = createContext<string | undefined>(undefined);

function renderTabLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  return (
    <ActiveTabContext value={state.routes[state.index]?.name}>
      {children}
    </ActiveTabContext>
  );
}

function renderTabBar(tabBarProps: BottomTabBarProps) {
  return <TabBar {...tabBarProps} />;
}

/** In a browser an inactive tab stays in the page; `inert` keeps keyboard focus out of it. */
function TabScreen({route}: ComponentProps<typeof RouteScreen>) {
  const isActive = useContext(ActiveTabContext) === route.name;
  return (
    <Column fill {...{inert: !isActive}}>
      <RouteScreen route={route} />
    </Column>
  );
}

function renderNothing() {
  return <></>;
}

export function TabNavigator({route}: {route: {key: string}}) {
  const firstTab = useVisibleTabs()[0];
  // The desk stacks tab navigators. Earlier ones keep their state for Back, but no screens.
  const isLatest = useNavigationState(
    ({routes}) =>
      routes.filter(({name}) => name === 'Tabs').at(-1)?.key === route.key,
  );

  return (
    <HasBackButtonContext value={false}>
      <Tab.Navigator
        initialRouteName={firstTab?.name}
        backBehavior="fullHistory"
        layout={renderTabLayout}
        tabBar={renderTabBar}
        screenLayout={isLatest ? undefined : renderNothing}
        screenOptions={{headerShown: false}}>
        {TAB_NAMES.map(name => (
          <Tab.Screen key={name} name={name} component={TabScreen} />
        ))}
      </Tab.Navigator>
    </HasBackButtonContext>
  );
}
