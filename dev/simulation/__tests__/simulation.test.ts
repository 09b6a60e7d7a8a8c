import {WRITES} from '../../../domain/core/writes';
import {checkEndConditions} from '../endConditions';
import {runSchedule} from '../runSchedule';
import {runSimulation} from '../runSimulation';
import type {Step} from '../schedules';
import {startHarness, type Harness} from '../startHarness';
import {WRITE_GENERATORS} from '../writeGenerators';

/** Leaves time to shrink a failing schedule. */
const SIMULATION_TIMEOUT_MS = 400_000;

let harness: Harness;

beforeAll(async () => {
  harness = await startHarness();
}, 60_000);

afterAll(() => harness?.close());

test('every queued write has a generator', () => {
  const queuedNames = WRITES.filter(write => !write.requiresConnection).map(
    write => write.name,
  );

  expect(Object.keys(WRITE_GENERATORS).sort()).toEqual(queuedNames.sort());
});

test.each(Object.keys(WRITE_GENERATORS))(
  'the generator of %s yields input that the server applies',
  async writeName => {
    const writes = [1, 2, 3].map(seed => ({writeName, seed}));
    const step: Step = {
      role: 'owner',
      action: {kind: 'save', writes, roundCount: 0, resolution: null},
      requestFaults: [],
      deviceFault: null,
    };
    const run = await runSchedule(harness, [step]);

    expect(await checkEndConditions(run)).toContain('applied');
  },
);

test(
  'nothing is lost or doubled in 40 generated schedules',
  async () => {
    const stateCounts = await runSimulation(harness, {
      scheduleCount: 40,
      seed: 1,
    });

    expect(stateCounts.applied).toBeGreaterThan(0);
    expect(stateCounts.conflict).toBeGreaterThan(0);
  },
  SIMULATION_TIMEOUT_MS,
);
