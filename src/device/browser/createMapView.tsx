import {lazy, Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {MapViewProps} from '../MapView';

const GoogleMap = lazy(async () => ({
  default: (await import('./GoogleMap')).GoogleMap,
}));

/** Google is contacted only once a map is on screen. */
export function createMapView(apiKey: string) {
  return function MapView(props: MapViewProps) {
    return (
      <ErrorBoundary fallback={null} onError={props.onError}>
        <Suspense>
          <GoogleMap {...props} apiKey={apiKey} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
