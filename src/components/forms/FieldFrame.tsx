import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../../theme/createStyles';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {ScrollToFieldContext} from '../frames/useScrollToField';

export interface FieldFrameProps {
  label: string;
  /** For a field whose card title already names it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  isOptional,
  children,
}: FieldFrameProps & {children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useFieldStyles();
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);
  const hasError = Boolean(error);

  useEffect(() => {
    if (hasError && frameRef.current) {
      scrollToField?.(frameRef.current);
    }
  }, [hasError, scrollToField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <Row>
          <Text variant="value" color="label" style={styles.fill}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="muted">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="error" size={18} tone="red" />
          <Text variant="secondary" tone="red" style={styles.fill}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(
  ({colors, fonts, radius, sizes, spacing, textInput, tones}) => ({
    frame: {gap: 6},
    fill: {flex: 1},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget + 2,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.inset,
    },
    paddedBox: {gap: spacing.sm, paddingHorizontal: spacing.md},
    focusedBox: {
      borderColor: colors.link,
      boxShadow: `0 0 0 1px ${colors.link}`,
    },
    invalidBox: {
      borderColor: tones.red.foreground,
      boxShadow: `0 0 0 1px ${tones.red.foreground}`,
    },
    input: {
      ...textInput,
      flex: 1,
      minHeight: sizes.touchTarget,
      padding: spacing.md,
      color: colors.text,
    },
    multilineInput: {minHeight: 96, lineHeight: 22, textAlignVertical: 'top'},
    monoInput: {fontFamily: fonts.mono},
    readOnlyInput: {color: colors.muted},
    suffix: {marginRight: spacing.md},
    selection: {flex: 1, paddingVertical: spacing.sm},
    dateBox: {flexGrow: 3, flexBasis: 150},
    timeBox: {flexGrow: 2, flexBasis: 125},
  }),
);
