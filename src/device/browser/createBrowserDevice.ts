import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../Device';
import {createClipboard} from '../shared/createClipboard';
import {createKeyValueStorage} from './createKeyValueStorage';
import {createLockedStorage} from './createLockedStorage';
import {createMapView} from './createMapView';
import {createNotifications} from './createNotifications';
import {createSecretStore} from './createSecretStore';
import {DatePicker, TimePicker} from './DateTimeInput';
import {fileStore} from './fileStore';
import {fileTransfer} from './fileTransfer';
import {createSignInLinks, dialNumber, openDirections} from './links';
import {locationService} from './locationService';
import {networkMonitor} from './networkMonitor';
import {declareLanguage, setPageTitle, warnBeforeUnload} from './page';
import {PdfView} from './PdfView';
import {documentPicker, photoPicker} from './pickers';
import {shareFile} from './shareFile';
import {SignaturePad} from './SignaturePad';

export interface BrowserSettings {
  googleMapsApiKey: string | null;
}

export function createBrowserDevice({
  googleMapsApiKey,
}: BrowserSettings): Device {
  const {storage, instanceLock} = createLockedStorage(
    createKeyValueStorage('lastspan'),
  );
  return {
    secrets: createSecretStore(),
    storage,
    instanceLock,
    serverAddress: {kind: 'fixed', url: window.location.origin},
    network: networkMonitor,
    location: locationService,
    photos: photoPicker,
    files: fileStore,
    transfer: fileTransfer,
    documents: documentPicker,
    clipboard: createClipboard({
      writeText: text => navigator.clipboard.writeText(text),
      onForeground: listener => window.addEventListener('focus', listener),
      storage: createAsyncStorage('lastspan-device'),
    }),
    signInLinks: createSignInLinks(),
    notifications: createNotifications(),
    views: {
      SignaturePad,
      PdfView,
      DatePicker,
      TimePicker,
      MapView: googleMapsApiKey ? createMapView(googleMapsApiKey) : undefined,
    },
    shareFile,
    dialNumber,
    openDirections,
    getPreferredLanguages: () => navigator.languages,
    declareLanguage,
    setPageTitle,
    warnBeforeUnload,
  };
}
