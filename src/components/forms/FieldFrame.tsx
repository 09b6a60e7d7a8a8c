import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from '../../i18n/useTranslation';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {ScrollToFieldContext} from '../frames/useScrollToField';
import {useFieldStyles} from './FieldFrame.styles';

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
