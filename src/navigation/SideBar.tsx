import {View} from 'react-native';
import {displayName} from '../../app.json';
import {Icon, Logo, Row, SyncBadge, Text, Touchable} from '../components';
import {useTheme} from '../theme/useTheme';
import {useStyles} from './SideBar.styles';
import {useAppNavigation} from './useAppNavigation';
import {useVisibleTabs} from './useVisibleTabs';

export function SideBar({activeName}: {activeName: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const tabs = useVisibleTabs();

  return (
    <View role="navigation" style={styles.bar}>
      <Row style={styles.brand}>
        <Logo size={32} />
        <Text variant="heading" color="onPrimary">
          {displayName}
        </Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {tabs.map(({name, icon, label}) => {
          const isActive = name === activeName;
          const color = isActive ? 'headerSelected' : 'onPrimary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isActive && styles.activeTab]}>
              <Icon name={icon} size={22} color={colors[color]} />
              <Text variant="bodyStrong" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <SyncBadge hasLongLabel />
    </View>
  );
}
