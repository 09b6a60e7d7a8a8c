import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {useTheme} from '../theme/useTheme';
import {useIsDesk} from './LayoutProvider';
import {useStyles} from './TabBar.styles';
import {useVisibleTabs} from './useVisibleTabs';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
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
      {tabs.map(({name, icon, label}) => {
        const isActive = name === activeName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name, undefined, {merge: true})}
            style={styles.tab}>
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}>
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
      })}
    </View>
  );
}
