import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {useIsDesk} from '../../navigation/LayoutProvider';
import {createStyles} from '../../theme/createStyles';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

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

const useStyles = createStyles(({colors, radius, sizes, spacing}) => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withIcon: {paddingLeft: 10, paddingRight: spacing.md},
  narrow: {paddingLeft: 9, paddingRight: 9},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
