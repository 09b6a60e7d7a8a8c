import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  Platform,
  type GestureResponderEvent,
  type View,
  type ViewProps,
} from 'react-native';
import {
  clampZoom,
  getPositionAtOffset,
  type MapCamera,
  type MapSize,
} from '../../domain/map/viewport';
import type {MapViewProps} from '../../src/device/MapView';
import {useCameraSync} from '../../src/device/shared/useCameraSync';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

/** The midpoint of the first two touches and the distance between them. */
function measureTouches({nativeEvent}: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    count: nativeEvent.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Zooms while the position at the given offset from the center stays where it is. */
function zoomAround(
  camera: MapCamera,
  zoomDelta: number,
  offsetX: number,
  offsetY: number,
): MapCamera {
  const zoom = clampZoom(camera.zoom + zoomDelta);
  const pivot = getPositionAtOffset(camera, offsetX, offsetY);
  return {
    center: getPositionAtOffset({center: pivot, zoom}, -offsetX, -offsetY),
    zoom,
  };
}

/** Drag, pinch, wheel and tap. `camera` follows a gesture while it lasts. */
export function useMapGestures(props: MapViewProps, size: MapSize) {
  const viewRef = useRef<View>(null);
  const [camera, setCamera] = useState(props.camera);
  // Several events can arrive between two renders.
  const gesture = useRef({
    camera,
    touches: {count: 0, x: 0, y: 0, span: 0},
    isDragging: false,
  }).current;

  function moveCamera(nextCamera: MapCamera) {
    gesture.camera = nextCamera;
    setCamera(nextCamera);
  }
  const reportCamera = useCameraSync(props, moveCamera);

  function isDrag(event: GestureResponderEvent): boolean {
    const {count, x, y} = measureTouches(event);
    const distance = Math.hypot(x - gesture.touches.x, y - gesture.touches.y);
    return gesture.isDragging || count > 1 || distance > DRAG_THRESHOLD;
  }

  function followTouches(event: GestureResponderEvent) {
    if (!isDrag(event)) {
      return;
    }
    const previous = gesture.touches;
    const current = measureTouches(event);
    gesture.isDragging = true;
    gesture.touches = current;
    if (current.count === previous.count) {
      const scale = previous.span > 0 ? current.span / previous.span : 1;
      moveCamera({
        center: getPositionAtOffset(
          gesture.camera,
          previous.x - current.x,
          previous.y - current.y,
        ),
        zoom: clampZoom(gesture.camera.zoom + Math.log2(scale)),
      });
    }
  }

  function endGesture({nativeEvent}: GestureResponderEvent) {
    if (gesture.isDragging) {
      reportCamera(gesture.camera);
      // A browser ends a drag that began on a marker with a click on that marker.
      setTimeout(() => (gesture.isDragging = false), 0);
    } else {
      const {locationX, locationY} = nativeEvent;
      props.onPress?.(
        getPositionAtOffset(
          gesture.camera,
          locationX - size.width / 2,
          locationY - size.height / 2,
        ),
      );
    }
  }

  const zoomByWheel = useEffectEvent((event: WheelEvent, bounds: DOMRect) => {
    event.preventDefault();
    moveCamera(
      zoomAround(
        gesture.camera,
        -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL,
        event.clientX - bounds.left - bounds.width / 2,
        event.clientY - bounds.top - bounds.height / 2,
      ),
    );
    reportCamera(gesture.camera);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }
    const element = viewRef.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) =>
      zoomByWheel(event, element.getBoundingClientRect());
    Object.assign(element.style, {
      touchAction: 'none',
      userSelect: 'none',
      cursor: 'grab',
      overflow: 'clip',
    });
    element.addEventListener('wheel', listener, {passive: false});
    return () => element.removeEventListener('wheel', listener);
  }, []);

  const responderProps: ViewProps = {
    onStartShouldSetResponderCapture(event) {
      gesture.touches = measureTouches(event);
      gesture.isDragging = false;
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: isDrag,
    onResponderTerminationRequest: () => false,
    onResponderMove: followTouches,
    onResponderRelease: endGesture,
  };

  function pressMarker(id: string) {
    if (!gesture.isDragging) {
      props.onMarkerPress?.(id);
    }
  }

  return {viewRef, camera, responderProps, pressMarker};
}
