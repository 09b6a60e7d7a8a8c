import {createId} from '../../domain/core/ids';
import type {NetworkMonitor, SecretStore} from '../../src/device/Device';
import type {FileStore} from '../../src/device/FileStore';

export class MemorySecretStore implements SecretStore {
  constructor(readonly values = new Map<string, string>()) {}

  async get(name: string) {
    return this.values.get(name) ?? null;
  }

  async set(name: string, value: string) {
    this.values.set(name, value);
  }

  async remove(name: string) {
    this.values.delete(name);
  }
}

/** The URI of a file is its data URL. */
export class MemoryFileStore implements FileStore {
  private readonly dataUrls = new Map<string, string>();

  async saveDataUrl(dataUrl: string) {
    const fileName = `${createId()}.jpg`;
    this.dataUrls.set(fileName, dataUrl);
    return fileName;
  }

  async getUri(fileName: string) {
    return this.dataUrls.get(fileName) ?? null;
  }

  async remove(fileName: string) {
    this.dataUrls.delete(fileName);
  }

  async list() {
    return [...this.dataUrls.keys()];
  }
}

export class MemoryNetwork implements NetworkMonitor {
  private isAttached = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline() {
    return this.isAttached;
  }

  setOnline(isOnline: boolean) {
    this.isAttached = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  clearListeners() {
    this.listeners.clear();
  }
}
