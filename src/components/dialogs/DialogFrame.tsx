import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTranslation} from '../../i18n/useTranslation';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {ButtonRow} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {IsOnHeaderContext} from '../frames/IsOnHeaderContext';
import {useStyles} from './DialogFrame.styles';
import {ModalLayer} from './ModalLayer';

export interface DialogFrameProps {
  title: string;
  /** Runs on the close button, the backdrop, Escape and Android's Back. */
  onDismiss: () => void;
  /** Buttons, with the cancelling one first. */
  actions?: ReactNode;
  /** False when the content scrolls by itself, as a list or map does. */
  scroll?: boolean;
  /** `tall` has a fixed height, for lists; `large` is also wide, for maps and photos. */
  size?: 'content' | 'tall' | 'large';
  children?: ReactNode;
}

export function DialogFrame({
  title,
  onDismiss,
  actions,
  scroll = true,
  size = 'content',
  children,
}: DialogFrameProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.bounds,
            {marginTop: insets.top, marginBottom: insets.bottom},
          ]}>
          <View style={[styles.dialog, size !== 'content' && styles[size]]}>
            <IsOnHeaderContext value={false}>
              <Row style={styles.header}>
                <Text
                  variant="heading"
                  role="heading"
                  aria-level={2}
                  style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  tone="slate"
                  label={t('common.dismiss')}
                  onPress={() => {
                    onDismiss();
                  }}
                />
              </Row>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.body, styles.fixedBody]}>{children}</View>
              )}
              {actions ? (
                <View style={styles.actions}>
                  <ButtonRow>{actions}</ButtonRow>
                </View>
              ) : null}
            </IsOnHeaderContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}
