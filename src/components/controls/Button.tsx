import {createContext, useContext, type ReactNode} from 'react';
import {
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Tone} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {Icon, type IconName} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Spinner} from '../feedback/Spinner';
import {useStyles} from './Button.styles';
import {isDoubleTap, type Tap} from './isDoubleTap';
import {usePressHandler, type PressProps} from './usePressHandler';

export interface ButtonProps extends PressProps {
  label: string;
  /** Replaces `label` for screen readers when it is ambiguous alone, as "Edit" is. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'text';
  /** Blue proceeds, green completes, red destroys. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

const IsInButtonRowContext = createContext(false);

/**
 * Shared by all buttons, because a save is quicker than a double tap: the second
 * tap lands on whichever button has replaced the first, such as the next state's.
 */
let previousTap: Tap | undefined;

/** Shares one row between its buttons, and wraps when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <Row wrap align="stretch">
      <IsInButtonRowContext value={true}>{children}</IsInButtonRowContext>
    </Row>
  );
}

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'filled',
  tone = 'blue',
  style,
  ...pressProps
}: ButtonProps) {
  const styles = useStyles();
  const {tones, colors} = useTheme();
  const isInButtonRow = useContext(IsInButtonRowContext);
  const {handlePress, isBusy, isDisabled, disabledReason} =
    usePressHandler(pressProps);
  const {solid, foreground} = tones[tone];
  const enabledColor = variant === 'filled' ? colors.onPrimary : foreground;
  const color = isDisabled ? colors.label : enabledColor;

  function handleTap(event?: GestureResponderEvent) {
    const tap = event?.nativeEvent;
    const isRepeat = tap && isDoubleTap(tap, previousTap);
    previousTap = tap;
    return isRepeat ? undefined : handlePress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handleTap}
      style={[
        styles.button,
        variant === 'filled' && {backgroundColor: solid},
        variant === 'outlined' && {borderColor: foreground},
        variant === 'text'
          ? styles.textButton
          : isDisabled && styles.disabledFill,
        isInButtonRow && styles.inRow,
        style,
      ]}
      dimsWhenDisabled={false}>
      {isBusy ? (
        <Spinner size={18} color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <View style={styles.labels}>
        <Text
          variant={variant === 'text' ? 'value' : 'button'}
          align="center"
          style={{color}}>
          {label}
        </Text>
        {disabledReason && (
          <Text variant="caption" align="center">
            {disabledReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
