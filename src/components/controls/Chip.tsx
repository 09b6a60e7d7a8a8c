import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {useStyles} from './Chip.styles';

interface ChipProps
  extends Pick<
    ComponentProps<typeof Touchable>,
    'role' | 'aria-label' | 'onPress' | 'onLayout'
  > {
  label?: string;
  icon?: IconName;
  /** Absent on a chip that is a plain button. */
  isSelected?: boolean;
}

export function Chip({label, icon, isSelected, ...touchableProps}: ChipProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isDesk = useIsDesk();
  const color = isSelected ? 'onPrimary' : 'label';

  return (
    <Touchable
      {...touchableProps}
      aria-checked={isSelected}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          icon && styles.withIcon,
          isDesk && styles.narrow,
          isSelected && styles.selected,
        ]}>
        {icon && <Icon name={icon} size={20} color={colors[color]} />}
        {label ? (
          <Text variant="value" color={color}>
            {label}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
