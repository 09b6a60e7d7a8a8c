import {useMap, useMapsLibrary} from '@vis.gl/react-google-maps';
import {useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../MapView';
import {getMarkerZIndex, MarkerSymbol} from '../shared/MarkerSymbol';

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress?(id: string): void;
}

function createButton(): HTMLButtonElement {
  const button = document.createElement('button');
  Object.assign(button.style, {
    position: 'absolute',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
    padding: '0',
    border: 'none',
    background: 'none',
    cursor: 'pointer',
  });
  return button;
}

/** An `OverlayView`, because Google's advanced markers need a map ID besides the key. */
export function GoogleMapMarker({marker, onPress}: GoogleMapMarkerProps) {
  const map = useMap();
  const library = useMapsLibrary('maps');
  const [button] = useState(createButton);
  const {lat, lng} = marker;

  useEffect(() => {
    if (!map || !library) {
      return undefined;
    }
    const overlay = new library.OverlayView();
    overlay.onAdd = () => overlay.getPanes()?.overlayMouseTarget.append(button);
    overlay.onRemove = () => button.remove();
    overlay.draw = () => {
      const pixel = overlay.getProjection().fromLatLngToDivPixel({lat, lng});
      if (pixel) {
        button.style.left = `${pixel.x}px`;
        button.style.top = `${pixel.y}px`;
      }
    };
    overlay.setMap(map);
    return () => overlay.setMap(null);
  }, [map, library, button, lat, lng]);

  useEffect(() => {
    library?.OverlayView.preventMapHitsFrom(button);
  }, [library, button]);

  useEffect(() => {
    button.setAttribute('aria-label', marker.label);
    button.style.zIndex = String(getMarkerZIndex(marker));
    button.onclick = () => onPress?.(marker.id);
  }, [button, marker, onPress]);

  return createPortal(<MarkerSymbol {...marker} />, button);
}
