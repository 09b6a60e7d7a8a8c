import {createContext, useContext, type ReactNode} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useIsCovered} from '../../navigation/useIsCovered';
import {ToastHost} from '../feedback/ToastHost';

const IsInModalContext = createContext(false);

interface ModalLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the window. On iOS a nested layer is drawn inside its parent's modal:
 * a modal that closes while presenting another stays on screen and blocks input.
 */
export function ModalLayer({label, onDismiss, children}: ModalLayerProps) {
  const isNested = useContext(IsInModalContext);
  const isCovered = useIsCovered();

  if (isNested && Platform.OS === 'ios') {
    return (
      <Portal>
        <View
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </Portal>
    );
  }
  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}>
      <IsInModalContext value={true}>
        <Portal.Host>{children}</Portal.Host>
      </IsInModalContext>
      <ToastHost />
    </Modal>
  );
}
