import {getVisibleBounds, STREET_ZOOM} from '../../../../domain/map/viewport';
import {
  FeatureIndex,
  MAX_MARKER_COUNT,
  type FeatureSummary,
} from '../FeatureIndex';

function buildPole(id: string, lat: number, lng: number): FeatureSummary {
  return {id, kind: 'pole', label: id, lat, lng, ports: null, removedAt: null};
}

/** 2,500 poles, 33 m apart. */
const grid = new FeatureIndex(
  Array.from({length: 2500}, (_, index) =>
    buildPole(
      String(index),
      Math.floor(index / 50) * 0.0003,
      (index % 50) * 0.0003,
    ),
  ),
);

function listItems(zoom: number, size = {width: 1280, height: 800}) {
  const bounds = getVisibleBounds(
    {center: {lat: 0.0075, lng: 0.0075}, zoom},
    size,
  );
  return {bounds, items: grid.listVisibleItems(bounds, zoom)};
}

test('clusters account for every feature when zoomed out', () => {
  const counts = listItems(13).items.map(item =>
    'features' in item ? item.features.length : 1,
  );
  expect(counts.reduce((sum, count) => sum + count)).toBe(2500);
});

test('each feature in view is its own marker when zoomed in', () => {
  const {bounds, items} = listItems(19);
  expect(items.filter(item => 'id' in item)).toHaveLength(
    grid.countByKind(bounds).pole,
  );
});

test('a dense street view is clustered down to the marker limit', () => {
  const {bounds, items} = listItems(STREET_ZOOM);
  expect(grid.countByKind(bounds).pole).toBeGreaterThan(MAX_MARKER_COUNT);
  expect(items.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});

test('the list is nearest first and omits removed features', () => {
  const index = new FeatureIndex([
    buildPole('far', 0, 0.02),
    {...buildPole('removed', 0, 0), removedAt: '2026-03-10T12:00:00.000Z'},
    buildPole('near', 0.01, 0),
  ]);
  expect(index.sortByDistance({lat: 0, lng: 0}).map(({id}) => id)).toEqual([
    'near',
    'far',
  ]);
});

test('the central feature is near the middle of the network', () => {
  expect(grid.findCentralFeature()).toMatchObject({
    lat: expect.closeTo(0.0075, 3),
    lng: expect.closeTo(0.0075, 3),
  });
});

test.each([
  ['900 m south', {lat: -0.0081, lng: 0}, true],
  ['1,100 m south', {lat: -0.0099, lng: 0}, false],
  ['1,100 m west', {lat: 0, lng: -0.0099}, false],
])('hasFeatureWithin 1,000 m from %s of the network', (_, origin, expected) => {
  expect(grid.hasFeatureWithin(1000, origin)).toBe(expected);
});
