import {useEffect, useEffectEvent, useState} from 'react';
import type {MapCamera} from '../../../domain/map/viewport';
import type {MapViewProps} from '../MapView';

/**
 * Calls `moveCamera` for each camera that the app sets, and returns the function
 * that reports the map's own. Moving to a reported camera would undo a newer gesture.
 */
export function useCameraSync(
  {camera, onCameraChange}: Pick<MapViewProps, 'camera' | 'onCameraChange'>,
  moveCamera: (camera: MapCamera) => void,
) {
  const [reportedCameras] = useState(() => new WeakSet<MapCamera>());
  const applyCamera = useEffectEvent(moveCamera);

  useEffect(() => {
    if (!reportedCameras.has(camera)) {
      applyCamera(camera);
    }
  }, [camera, reportedCameras]);

  return function reportCamera(reportedCamera: MapCamera) {
    reportedCameras.add(reportedCamera);
    onCameraChange(reportedCamera);
  };
}
