import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {Api} from './api/Api';
import {styles} from './App.styles';
import {ToastHost} from './components';
import type {Device} from './device/Device';
import {DeviceProvider} from './device/DeviceProvider';
import {LanguageProvider} from './i18n/LanguageProvider';
import {SessionGate} from './navigation/SessionGate';
import {useSettings} from './store/hooks';
import {StoreProvider} from './store/StoreProvider';
import {ThemeProvider} from './theme/ThemeProvider';

interface AppProps {
  device: Device;
  api: Api;
}

export function App({device, api}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceProvider device={device}>
          <StoreProvider device={device} api={api}>
            <ConfiguredApp />
          </StoreProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ConfiguredApp() {
  const {theme, language} = useSettings();

  return (
    <LanguageProvider preference={language}>
      <ThemeProvider preference={theme}>
        <StatusBar barStyle="light-content" />
        <SessionGate />
        <ToastHost />
      </ThemeProvider>
    </LanguageProvider>
  );
}
