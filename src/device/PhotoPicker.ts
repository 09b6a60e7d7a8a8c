export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  /** `failedCount` counts the chosen images that could not be decoded or stored. */
  | {kind: 'picked'; fileNames: string[]; failedCount: number}
  | {kind: 'cancelled'}
  | {kind: 'denied'}
  | {kind: 'unavailable'};

export interface PhotoPicker {
  /**
   * Stores up to `maxCount` photos in the `FileStore`: upright, at most 1600 px
   * on the long side, JPEG at quality 0.8.
   */
  pick(source: PhotoSource, maxCount: number): Promise<PhotoResult>;
}
