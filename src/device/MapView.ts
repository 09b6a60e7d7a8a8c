import type {Coordinates} from '../../domain/core/geo';
import type {MapCamera} from '../../domain/map/viewport';
import type {Tone} from '../theme/colors';

/** In drawing order: a later shape covers an earlier one. */
export const MARKER_SHAPES = [
  'position',
  'dot',
  'flag',
  'cluster',
  'badge',
] as const;

/** A symbol centered on its coordinates. */
export interface MapMarker extends Coordinates {
  id: string;
  shape: (typeof MARKER_SHAPES)[number];
  tone: Tone;
  /** Read by screen readers. */
  label: string;
  /** Drawn inside a badge or cluster. */
  text?: string;
  isSelected?: boolean;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** The map moves to each new value, except one that it reported itself. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  line?: readonly Coordinates[];
  /** Runs when a pan or zoom has ended. */
  onCameraChange(camera: MapCamera): void;
  onMarkerPress?(id: string): void;
  onPress?(position: Coordinates): void;
  /** Runs when tiles have been drawn. */
  onLoad(): void;
  /** Not every failure is reported, so the caller also needs a timeout. */
  onError(): void;
}
