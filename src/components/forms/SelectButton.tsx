import {View} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './FieldFrame.styles';

interface SelectButtonProps extends FieldFrameProps {
  selection?: {label: string; description?: string} | null;
  placeholder?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows the current choice and opens a picker. */
export function SelectButton({
  selection,
  placeholder,
  disabled,
  onPress,
  ...frameProps
}: SelectButtonProps) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const text = selection?.label ?? placeholder ?? t('common.choose');

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        disabled={disabled}
        dimsWhenDisabled={!selection}
        onPress={onPress}
        style={[
          styles.box,
          styles.paddedBox,
          Boolean(frameProps.error) && styles.invalidBox,
        ]}>
        <View style={styles.selection}>
          <Text color={selection ? 'text' : 'muted'}>{text}</Text>
          {selection?.description ? (
            <Text variant="secondary">{selection.description}</Text>
          ) : null}
        </View>
        {!disabled && <Icon name="expand-more" />}
      </Touchable>
    </FieldFrame>
  );
}
