import NativeClipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {Device} from '../Device';
import {createClipboard} from '../shared/createClipboard';
import {createKeyValueStorage} from './createKeyValueStorage';
import {onAppState} from './appState';
import {createNetworkMonitor} from './createNetworkMonitor';
import {createSecretStore} from './createSecretStore';
import {DatePicker, TimePicker} from './DateTimeInput';
import {documentPicker} from './documentPicker';
import {fileStore} from './fileStore';
import {createFileTransfer} from './createFileTransfer';
import {createSignInLinks, dialNumber, openDirections} from './links';
import {locationService} from './locationService';
import {MapView} from './MapView';
import {createNotifications} from './notifications';
import {PdfView} from './PdfView';
import {photoPicker} from './photoPicker';
import {shareFile} from './shareFile';
import {SignaturePad} from './SignaturePad';

/** The root view's initial props, which MainActivity and SceneDelegate supply. */
export interface PhoneSettings {
  /** Mounting a Google map without a key is a native crash. */
  hasGoogleMapsKey?: boolean;
}

export function createPhoneDevice({hasGoogleMapsKey}: PhoneSettings): Device {
  const deviceStorage = createKeyValueStorage('lastspan-device');
  return {
    secrets: createSecretStore(deviceStorage),
    storage: createKeyValueStorage('lastspan'),
    instanceLock: {acquire: async () => true}, // A phone runs one instance.
    serverAddress: {kind: 'typed', allowsHttp: false},
    network: createNetworkMonitor(),
    location: locationService,
    photos: photoPicker,
    files: fileStore,
    transfer: createFileTransfer(),
    documents: documentPicker,
    clipboard: createClipboard({
      writeText: async text => NativeClipboard.setString(text),
      onForeground: listener => onAppState('active', listener),
      storage: deviceStorage,
    }),
    signInLinks: createSignInLinks(),
    notifications: createNotifications(),
    views: {
      SignaturePad,
      PdfView,
      DatePicker,
      TimePicker,
      MapView: hasGoogleMapsKey ? MapView : undefined,
    },
    shareFile,
    dialNumber,
    openDirections,
    openSettings: () => Linking.openSettings(),
    getPreferredLanguages: () => getLocales().map(locale => locale.languageTag),
  };
}
