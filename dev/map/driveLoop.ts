import {getDistanceMeters} from '../../domain/core/geo';
import type {LocationFix} from '../../src/device/LocationService';
import {getItemAt} from '../demo/DemoContext';
import {offsetCoordinates, TOWN_CENTER} from '../demo/townGrid';

/** A closed loop from the town center, one compass direction for each block. */
const LOOP = 'EENENNWWWSWWSSSSEESENNWN';
const SECONDS_PER_BLOCK = 20;

function getPosition(blockCount: number) {
  const progress = blockCount % LOOP.length;
  const directions = [...LOOP];
  const completed = directions.slice(0, Math.floor(progress));
  const current = getItemAt(directions, completed.length);
  const countBlocks = (direction: string) =>
    completed.filter(item => item === direction).length +
    (current === direction ? progress % 1 : 0);
  return offsetCoordinates(
    TOWN_CENTER,
    countBlocks('N') - countBlocks('S'),
    countBlocks('E') - countBlocks('W'),
  );
}

/** The sine term varies the speed between about 15 and 45 km/h. */
function countDrivenBlocks(seconds: number): number {
  return (seconds + 8 * Math.sin(seconds / 16)) / SECONDS_PER_BLOCK;
}

const BLOCK_METERS = getDistanceMeters(
  TOWN_CENTER,
  offsetCoordinates(TOWN_CENTER, 0, 1),
);

/** The fix of a van that has driven the demo town's streets for `seconds`. */
export function getDriveFix(seconds: number, timestamp: number): LocationFix {
  const blockCount = countDrivenBlocks(seconds);
  return {
    ...getPosition(blockCount),
    accuracyMeters: 6,
    speedMetersPerSecond:
      (countDrivenBlocks(seconds + 1) - blockCount) * BLOCK_METERS,
    timestamp,
  };
}
