import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {mapMethods} from 'react-native-maps';
import type {MapViewProps} from '../../MapView';
import {createPhoneDevice} from '../createPhoneDevice';
import {MapView} from '../MapView';

const nativeCenter = {latitude: -23.5, longitude: -46.6};
const center = {lat: -23.5, lng: -46.6};

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props = {
    camera: {center, zoom: 17},
    markers: [
      {
        ...center,
        id: 'box',
        shape: 'badge',
        tone: 'green',
        label: 'CTO-001',
        text: '7/16',
      },
    ] as const,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  await render(<MapView {...props} {...overrides} />);
  mapMethods.animateCamera.mockClear();
  return {props, map: screen.getByTestId('native-map')};
}

test('the device has a map only with a Google Maps key', () => {
  expect(createPhoneDevice({}).views.MapView).toBeUndefined();
  expect(createPhoneDevice({hasGoogleMapsKey: true}).views.MapView).toBe(
    MapView,
  );
});

test('markers are drawn on a Google map without view tracking', async () => {
  const {map} = await renderMap();
  expect(map.props.provider).toBe('google');
  expect(screen.getByTestId('native-marker').props).toMatchObject({
    coordinate: nativeCenter,
    tracksViewChanges: false,
  });
  expect(screen.getByText('7/16')).toBeTruthy();
});

test('a line becomes a polyline', async () => {
  await renderMap({line: [center, {lat: 1, lng: 2}]});
  expect(screen.getByTestId('native-polyline').props.coordinates).toEqual([
    nativeCenter,
    {latitude: 1, longitude: 2},
  ]);
});

test('the map counts as loaded when tiles render, not when it is ready', async () => {
  const {map, props} = await renderMap();
  await fireEvent(map, 'mapReady');
  expect(props.onLoad).not.toHaveBeenCalled();
  await fireEvent(map, 'mapLoaded');
  expect(props.onLoad).toHaveBeenCalledTimes(1);
});

test('a marker press is not also a map press', async () => {
  const {map, props} = await renderMap();
  const nativeEvent = {
    id: 'box',
    action: 'marker-press',
    coordinate: nativeCenter,
  };
  await fireEvent(map, 'markerPress', {nativeEvent});
  await fireEvent(map, 'press', {nativeEvent});
  expect(props.onMarkerPress).toHaveBeenCalledWith('box');
  expect(props.onPress).not.toHaveBeenCalled();
});

test('a new camera moves the map', async () => {
  const {props} = await renderMap();
  await screen.rerender(<MapView {...props} camera={{center, zoom: 12}} />);
  expect(mapMethods.animateCamera.mock.calls[0][0]).toMatchObject({
    center: nativeCenter,
    zoom: 12,
  });
});

test('a camera that the map reported does not move it again', async () => {
  const {map, props} = await renderMap();
  mapMethods.getCamera.mockResolvedValue({center: nativeCenter, zoom: 15});
  await fireEvent(map, 'regionChangeComplete');
  await waitFor(() =>
    expect(props.onCameraChange).toHaveBeenCalledWith({center, zoom: 15}),
  );
  await screen.rerender(
    <MapView {...props} camera={props.onCameraChange.mock.calls[0][0]} />,
  );
  expect(mapMethods.animateCamera).not.toHaveBeenCalled();
});
