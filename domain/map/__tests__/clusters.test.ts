import {getCentroid, groupNearbyItems} from '../clusters';

const ZOOM = 15;
/** The width of one screen point at `ZOOM`. */
const POINT_DEGREES = 360 / (256 * 2 ** ZOOM);

const atOffset = (points: number) => ({lat: 0, lng: points * POINT_DEGREES});

test('items on both sides of a grid line join one group', () => {
  const items = [atOffset(-1), atOffset(1)];
  expect(groupNearbyItems(items, ZOOM)).toEqual([items]);
});

test('items that do not overlap stay apart', () => {
  const items = [atOffset(0), atOffset(100)];
  expect(groupNearbyItems(items, ZOOM)).toEqual([[items[0]], [items[1]]]);
});

test('zooming out one level joins items that were apart', () => {
  const items = [atOffset(0), atOffset(100)];
  expect(groupNearbyItems(items, ZOOM - 1)).toEqual([items]);
});

test('a centroid is the mean position', () => {
  const positions = [
    {lat: -10, lng: 20},
    {lat: -20, lng: 40},
  ];
  expect(getCentroid(positions)).toEqual({lat: -15, lng: 30});
});
