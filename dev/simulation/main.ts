/** `npm run test:simulation -- [--schedules COUNT] [--seed SEED]` */
import {randomInt} from 'node:crypto';
import {parseArgs} from 'node:util';
import {runSimulation} from './runSimulation';
import {startHarness} from './startHarness';

function parsePositiveInteger(option: string, text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`--${option} must be from 1 to 999999999, not "${text}"`);
  }
  return Number(text);
}

async function runCommand(): Promise<void> {
  const {values} = parseArgs({
    options: {
      schedules: {type: 'string', default: '1000'},
      seed: {type: 'string', default: String(randomInt(1, 1_000_000))},
    },
  });
  const scheduleCount = parsePositiveInteger('schedules', values.schedules);
  const seed = parsePositiveInteger('seed', values.seed);
  console.log(`Running ${scheduleCount} schedules with seed ${seed}`);
  const harness = await startHarness();
  try {
    const startTime = performance.now();
    const stateCounts = await runSimulation(harness, {scheduleCount, seed});
    const seconds = Math.round((performance.now() - startTime) / 1000);
    console.log(`Passed in ${seconds} s. Saved changes:`, stateCounts);
  } finally {
    await harness.close();
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
