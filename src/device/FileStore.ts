/**
 * Durable JPEG files, such as photos and signatures that await upload. Persist
 * a file's name, never its URI: the URI changes on a reload or an app update.
 */
export interface FileStore {
  /** Stores a base64 JPEG data URL and resolves to the new file's name. */
  saveDataUrl(dataUrl: string): Promise<string>;
  /** A URI for `<Image>`, or null when the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  remove(fileName: string): Promise<void>;
  list(): Promise<string[]>;
}

/** A picked or downloaded file. It is valid until the app restarts. */
export interface TemporaryFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type DocumentResult =
  | {kind: 'picked'; file: TemporaryFile}
  | {kind: 'cancelled'}
  | {kind: 'failed'};

export interface DocumentPicker {
  /**
   * `extensions` are lower case, without the dot. They are a hint to the system
   * picker, so the result may have another type.
   */
  pick(extensions: readonly string[]): Promise<DocumentResult>;
}
