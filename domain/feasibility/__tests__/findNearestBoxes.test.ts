import type {SummaryOf} from '../../core/collections';
import {findNearestBoxes} from '../findNearestBoxes';

type Feature = SummaryOf<'map-features'>;

function createFeature(
  label: string,
  lat: number,
  fields: Partial<Feature> = {},
): Feature {
  return {
    id: label,
    kind: 'cto',
    label,
    lat,
    lng: 0,
    ports: 8,
    removedAt: null,
    ...fields,
  };
}

function listNearestLabels(features: Feature[]) {
  return findNearestBoxes(features, {lat: 0, lng: 0}, 2).map(
    ({box}) => box.label,
  );
}

test('returns the closest boxes, nearest first', () => {
  const features = [
    createFeature('far', 0.03),
    createFeature('near', -0.001),
    createFeature('middle', 0.002),
  ];
  expect(listNearestLabels(features)).toEqual(['near', 'middle']);
});

test('ignores poles and removed boxes', () => {
  const features = [
    createFeature('pole', 0, {kind: 'pole'}),
    createFeature('removed', 0, {removedAt: '2026-03-01T00:00:00.000Z'}),
  ];
  expect(listNearestLabels(features)).toEqual([]);
});
