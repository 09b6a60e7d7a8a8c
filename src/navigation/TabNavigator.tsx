import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {HasBackButtonContext} from './pane';
import {TAB_NAMES, type TabParams} from './routeParams';
import {RouteScreen} from './RouteScreen';
import {TabBar} from './TabBar';
import {useVisibleTabs} from './useVisibleTabs';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(tabBarProps: BottomTabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  const firstTab = useVisibleTabs()[0];

  return (
    <HasBackButtonContext value={false}>
      <Tab.Navigator
        initialRouteName={firstTab?.name}
        backBehavior="fullHistory"
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        {TAB_NAMES.map(name => (
          <Tab.Screen key={name} name={name} component={RouteScreen} />
        ))}
      </Tab.Navigator>
    </HasBackButtonContext>
  );
}
