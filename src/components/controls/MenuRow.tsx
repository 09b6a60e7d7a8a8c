import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Spinner} from '../feedback/Spinner';
import {useStyles} from './MenuRow.styles';
import {usePressHandler, type PressProps} from './usePressHandler';

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowLabel({label, description, icon, tone}: RowLabelProps) {
  const styles = useStyles();
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
    </>
  );
}

interface MenuRowProps extends RowLabelProps, PressProps {
  /** Precedes the chevron: the current value, or a count in a pill. */
  trailing?: ReactNode;
  /** False for a row that acts at once instead of opening something. */
  hasChevron?: boolean;
  isSelected?: boolean;
}

/** A row of a menu. Stack rows in a `MenuCard`. */
export function MenuRow({
  label,
  description,
  icon,
  tone,
  trailing,
  hasChevron = true,
  isSelected,
  ...pressProps
}: MenuRowProps) {
  const styles = useStyles();
  const {handlePress, isBusy, isDisabled, disabledReason} =
    usePressHandler(pressProps);

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      aria-current={isSelected || undefined}
      style={[styles.row, isSelected && styles.selectedRow]}>
      <RowLabel
        label={label}
        description={disabledReason ?? description}
        icon={icon}
        tone={tone}
      />
      {typeof trailing === 'string' ? (
        <Text variant="secondary">{trailing}</Text>
      ) : (
        trailing
      )}
      {isBusy ? (
        <Spinner size={20} />
      ) : (
        hasChevron && <Icon name="chevron-right" />
      )}
    </Touchable>
  );
}

export interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps) {
  const styles = useStyles();
  const {colors, tones} = useTheme();

  return (
    <View style={styles.switchRow}>
      {/* The label enlarges the touch target; the switch is the accessible control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={[styles.row, styles.labels]}>
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        aria-label={labelProps.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={tones.blue.accent}
        trackColor={{true: colors.switchTrack, false: colors.inputBorder}}
      />
    </View>
  );
}
