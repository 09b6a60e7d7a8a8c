import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable, type IconName} from '../components';
import {useTheme} from '../theme/useTheme';
import {useIsDesk} from './LayoutProvider';
import type {TabName} from './routeParams';
import {useStyles} from './TabBar.styles';
import {useVisibleTabs} from './useVisibleTabs';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  icon: IconName;
  label: string;
  isActive: boolean;
}

/** Memoized, because one navigation renders the bar several times. */
const TabButton = memo(
  ({name, icon, label, isActive, navigation}: TabButtonProps) => {
    const styles = useStyles();
    const {colors} = useTheme();

    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(name, undefined, {merge: true})}
        style={styles.tab}>
        <View style={[styles.indicator, isActive && styles.activeIndicator]}>
          <Icon
            name={icon}
            size={22}
            color={isActive ? colors.headerSelected : colors.onPrimary}
          />
        </View>
        <Text
          variant={isActive ? 'pill' : 'caption'}
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    );
  },
);

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const tabs = useVisibleTabs();
  const isDesk = useIsDesk();
  const activeName = state.routes[state.index]?.name;

  if (isDesk) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {tabs.map(tab => (
        <TabButton
          key={tab.name}
          {...tab}
          isActive={tab.name === activeName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
