import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './ScreenFrame.styles';
import {SyncBanner} from './SyncBanner';
import {useScreenInsets} from './useScreenInsets';

/** Becomes `data-screen` in a browser, where web/page.css skips covered screens. */
const SCREEN_MARKER = {dataSet: {screen: ''}};

interface ScreenFrameProps {
  header: ReactNode;
  /** Lifts the desk's width limit, for maps. */
  isFullWidth?: boolean;
  children: ReactNode;
}

export function ScreenFrame({header, isFullWidth, children}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  // On a tablet the desk layout starts below the status bar.
  const topOffset = useSafeAreaInsets().top - insets.top;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      style={styles.page}>
      <View
        {...SCREEN_MARKER}
        style={[
          styles.content,
          !isFullWidth && styles.limited,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        {header}
        <SyncBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
