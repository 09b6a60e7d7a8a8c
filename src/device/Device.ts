import type {ComponentType} from 'react';
import type {DocumentPicker, FileStore, TemporaryFile} from './FileStore';
import type {FileTransfer} from './FileTransfer';
import type {KeyValueStorage} from './KeyValueStorage';
import type {LocalNotifications} from './LocalNotifications';
import type {LocationService} from './LocationService';
import type {MapViewProps} from './MapView';
import type {PhotoPicker} from './PhotoPicker';
import type {PushService} from './PushService';
import type {Unsubscribe} from './Unsubscribe';
import type {
  DatePickerProps,
  PdfViewProps,
  SignaturePadProps,
  TimePickerProps,
} from './views';

/** Everything that differs between a phone and a browser. An entry point supplies it. */
export interface Device {
  secrets: SecretStore;
  storage: KeyValueStorage;
  instanceLock: InstanceLock;
  serverAddress: ServerAddressPolicy;
  network: NetworkMonitor;
  location: LocationService;
  photos: PhotoPicker;
  files: FileStore;
  transfer: FileTransfer;
  documents: DocumentPicker;
  clipboard: Clipboard;
  signInLinks: SignInLinks;
  notifications: LocalNotifications;
  push?: PushService;
  views: DeviceViews;
  /** Opens the share sheet. A browser without one downloads the file. */
  shareFile(file: TemporaryFile): Promise<ShareOutcome>;
  /** Resolves to false when no app can dial `phoneNumber`. */
  dialNumber(phoneNumber: string): Promise<boolean>;
  /** Resolves to false when no app can show directions. */
  openDirections(destination: Destination): Promise<boolean>;
  /** Opens the app's page in the system settings. Absent in a browser. */
  openSettings?(): Promise<void>;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguages(): readonly string[];
  /** Sets the page's language for screen readers. Absent on a phone. */
  declareLanguage?(languageTag: string): void;
  /** Names the browser's tab. Absent on a phone. */
  setPageTitle?(title: string): void;
  /** Asks for confirmation before the tab closes or reloads. Absent on a phone. */
  warnBeforeUnload?(): Unsubscribe;
}

export interface DeviceViews {
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Absent without a Google Maps key. */
  MapView?: ComponentType<MapViewProps>;
}

export interface SecretStore {
  /** Resolves to null when the secret is absent or can no longer be decrypted. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Gives one running instance of the app exclusive use of `Device.storage`. */
export interface InstanceLock {
  /**
   * Resolves to false when another instance holds the lock, unless `takeOver`
   * is set. `onLost` runs when another instance takes over; storage writes
   * reject from then on, until the lock is acquired again.
   */
  acquire(options: {takeOver: boolean; onLost: () => void}): Promise<boolean>;
}

export type ServerAddressPolicy =
  | {kind: 'fixed'; url: string}
  | {kind: 'typed'; allowsHttp: boolean; defaultUrl?: string};

/** Reports whether a network is attached. The server may still be unreachable. */
export interface NetworkMonitor {
  isOnline(): boolean;
  /** `listener` runs on each change, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export const SECRET_CLIPBOARD_TTL_MS = 60_000;

/** Both methods resolve to false when the platform refuses the write. */
export interface Clipboard {
  copyText(text: string): Promise<boolean>;
  /** Clears the clipboard after 60 s, or as soon after that as the platform allows. */
  copySecret(text: string): Promise<boolean>;
}

export interface SignInLinks {
  /** Delivers each link's token once, including the link that launched the app. */
  subscribe(listener: (token: string) => void): Unsubscribe;
}

export type ShareOutcome = 'shared' | 'downloaded' | 'cancelled' | 'failed';

export type Destination = {lat: number; lng: number} | {address: string};
