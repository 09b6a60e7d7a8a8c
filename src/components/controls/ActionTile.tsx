import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Spinner} from '../feedback/Spinner';
import {useStyles} from './ActionTile.styles';
import {usePressHandler, type PressProps} from './usePressHandler';

interface ActionTileProps extends PressProps {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers, where the tile has room for a short form only. */
  accessibilityLabel?: string;
}

/** An icon over a label. Tiles share the width of a `Row` equally. */
export function ActionTile({
  icon,
  label,
  accessibilityLabel,
  ...pressProps
}: ActionTileProps) {
  const styles = useStyles();
  const {handlePress, isBusy, isDisabled, disabledReason} =
    usePressHandler(pressProps);
  const tone = isDisabled ? 'slate' : 'blue';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      dimsWhenDisabled={!disabledReason}
      onPress={handlePress}
      style={[styles.tile, isDisabled && styles.disabled]}>
      {isBusy ? (
        <Spinner size={22} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
      <Text variant="value" tone={tone} align="center">
        {label}
      </Text>
      {disabledReason && (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      )}
    </Touchable>
  );
}
