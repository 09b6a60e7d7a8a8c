import {PointSampler, type Fix} from '../PointSampler';
import type {RoutePoint} from '../records';
import {addToTotals, EMPTY_TOTALS} from '../totals';

const METERS_PER_DEGREE = 111_195.08;

function buildFix(
  seconds: number,
  northMeters: number,
  speed: number | null,
  accuracyMeters = 10,
): Fix {
  return {
    lat: northMeters / METERS_PER_DEGREE,
    lng: 0,
    accuracyMeters,
    speedMetersPerSecond: speed,
    timestamp: seconds * 1000,
  };
}

/** Records one fix a second. */
function recordFixes(
  durationSeconds: number,
  getFix: (seconds: number) => Fix,
): RoutePoint[] {
  const sampler = new PointSampler();
  const points = Array.from({length: durationSeconds + 1}, (_, seconds) =>
    sampler.addFix(getFix(seconds)),
  );
  return [...points, sampler.createFinalPoint()].filter(
    point => point !== null,
  );
}

function getDistance(points: RoutePoint[]): number {
  return addToTotals(EMPTY_TOTALS, points).distanceMeters;
}

function listSeconds(points: RoutePoint[]): number[] {
  return points.map(({at}) => Date.parse(at) / 1000);
}

test('at walking pace a point is due every 15 s', () => {
  const points = recordFixes(45, seconds => buildFix(seconds, seconds, 1));
  expect(listSeconds(points)).toEqual([0, 15, 30, 45]);
});

test('at driving speed a point is due every 50 m', () => {
  const points = recordFixes(12, seconds =>
    buildFix(seconds, seconds * 13, 13),
  );
  expect(listSeconds(points)).toEqual([0, 4, 8, 12]);
});

test.each([
  [10, 36],
  [0, 0],
  [-1, null],
  [null, null],
])('a speed of %s m/s is stored as %s km/h', (speed, speedKmh) => {
  expect(new PointSampler().addFix(buildFix(0, 0, speed))?.speedKmh).toBe(
    speedKmh,
  );
});

test.each([10, null])(
  'an impossible jump is no point (reported speed %s)',
  speed => {
    const points = recordFixes(60, seconds =>
      buildFix(
        seconds,
        seconds * 10 + (seconds >= 30 && seconds < 35 ? 3000 : 0),
        speed,
      ),
    );
    expect(getDistance(points)).toBeCloseTo(600, 0);
  },
);

test.each([0, null])(
  'a parked van keeps its position (reported speed %s)',
  speed => {
    const points = recordFixes(3600, seconds =>
      buildFix(seconds, 14 * Math.cos(seconds), speed, 15),
    );
    expect(points).toHaveLength(241);
    expect(getDistance(points)).toBe(0);
  },
);

test('a parked van is not moved by an occasional false speed', () => {
  const points = recordFixes(600, seconds =>
    buildFix(seconds, 8 * Math.cos(seconds), seconds % 5 === 0 ? 1 : 0),
  );
  expect(getDistance(points)).toBe(0);
});

test('a parked van is not moved by a single 80 m outlier', () => {
  const points = recordFixes(60, seconds =>
    buildFix(seconds, seconds === 20 ? 80 : 0, 0),
  );
  expect(getDistance(points)).toBe(0);
});

test.each([
  [1.4, 5],
  [1.4, 30],
  [null, 5],
  [null, 30],
  [0, 30],
])(
  'two minutes on foot count in full (reported speed %s, accuracy %s m)',
  (speed, accuracy) => {
    const points = recordFixes(120, seconds =>
      buildFix(seconds, seconds * 1.4, speed, accuracy),
    );
    expect(getDistance(points)).toBeCloseTo(168, 0);
  },
);

test('a fix that is worse than 100 m is no point', () => {
  expect(new PointSampler().addFix(buildFix(0, 0, 0, 101))).toBeNull();
});

test('a wrong first fix does not block the rest of the route', () => {
  const points = recordFixes(90, seconds =>
    buildFix(seconds, seconds === 0 ? 500_000 : 0, 0),
  );
  expect(points.at(-1)?.lat).toBe(0);
});

test('a stationary receiver that sends nothing still gives a point every 15 s', () => {
  const sampler = new PointSampler();
  const firstPoint = sampler.addFix(buildFix(0, 0, 0));
  expect(sampler.advanceTime(14_000)).toBeNull();
  expect(sampler.advanceTime(15_000)).toEqual({
    ...firstPoint,
    at: '1970-01-01T00:00:15.000Z',
  });
});

test('no point is invented for a van that drove into a tunnel', () => {
  const sampler = new PointSampler();
  sampler.addFix(buildFix(0, 0, 20));
  expect(sampler.advanceTime(60_000)).toBeNull();
});
