import {
  fitCamera,
  getVisibleBounds,
  isInBounds,
  projectPosition,
  STREET_ZOOM,
} from '../viewport';

const size = {width: 390, height: 600};

test('latitude 0, longitude 0 is the center of the world at zoom 0', () => {
  expect(projectPosition({lat: 0, lng: 0}, 0)).toEqual({x: 128, y: 128});
});

test('a fitted camera shows every position, and a closer one does not', () => {
  const positions = [
    {lat: -23.5, lng: -46.6},
    {lat: -23.9, lng: -46.1},
  ];
  const camera = fitCamera(positions, size);
  const listVisible = (zoom: number) =>
    positions.filter(position =>
      isInBounds(position, getVisibleBounds({...camera, zoom}, size)),
    );
  expect(listVisible(camera.zoom)).toEqual(positions);
  expect(listVisible(camera.zoom + 1)).toEqual([]);
});

test('a single position is fitted at street zoom', () => {
  expect(fitCamera([{lat: 1, lng: 2}], size).zoom).toBe(STREET_ZOOM);
});

test('bounds across the antimeridian contain both of its sides', () => {
  const bounds = getVisibleBounds(
    {center: {lat: -17, lng: 180}, zoom: 10},
    size,
  );
  expect(
    [179.9, -179.9, 0].map(lng => isInBounds({lat: -17, lng}, bounds)),
  ).toEqual([true, true, false]);
});
