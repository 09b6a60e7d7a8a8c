import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../Device';
import {createClipboard} from '../shared/createClipboard';
import {createLockedStorage} from './createLockedStorage';
import {createMapView} from './createMapView';
import {createNotifications} from './createNotifications';
import {DatePicker, TimePicker} from './DateTimeInput';
import {fileStore} from './fileStore';
import {fileTransfer} from './fileTransfer';
import {createSignInLinks, dialNumber, openDirections} from './links';
import {locationService} from './locationService';
import {networkMonitor} from './networkMonitor';
import {declareLanguage, warnBeforeUnload} from './page';
import {PdfView} from './PdfView';
import {documentPicker, photoPicker} from './pickers';
import {secretStore} from './secretStore';
import {shareFile} from './shareFile';
import {SignaturePad} from './SignaturePad';

export interface BrowserSettings {
  googleMapsApiKey: string | null;
}

export function createBrowserDevice({
  googleMapsApiKey,
}: BrowserSettings): Device {
  // IndexedDB orders transactions itself, and runs consecutive reads concurrently.
  const {storage, instanceLock} = createLockedStorage(
    createAsyncStorage('lastspan'),
  );
  return {
    secrets: secretStore,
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
    warnBeforeUnload,
  };
}
