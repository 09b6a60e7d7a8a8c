import {WRITES} from '../../../domain/core/writes';
import {checkEndConditions} from '../endConditions';
import {runSchedule} from '../runSchedule';
import {runSimulation} from '../runSimulation';
import type {Step} from '../schedules';
import {startWorld, type World} from '../startWorld';
import {EXEMPT_WRITES, WRITE_GENERATORS} from '../writeGenerators';

/** Leaves time to shrink a failing schedule. */
const SIMULATION_TIMEOUT_MS = 400_000;

let world: World;

beforeAll(async () => {
  world = await startWorld();
}, 60_000);

afterAll(() => world?.close());

test('every queued write has a generator or a stated exemption', () => {
  const queuedNames = WRITES.filter(write => !write.requiresConnection).map(
    write => write.name,
  );

  expect(Object.keys({...WRITE_GENERATORS, ...EXEMPT_WRITES}).sort()).toEqual(
    queuedNames.sort(),
  );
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
    const run = await runSchedule(world, [step]);

    expect(await checkEndConditions(run)).toContain('applied');
  },
);

test(
  'nothing is lost or doubled in 40 generated schedules',
  async () => {
    const stateCounts = await runSimulation(world, {
      scheduleCount: 40,
      seed: 1,
    });

    expect(stateCounts.applied).toBeGreaterThan(0);
    expect(stateCounts.conflict).toBeGreaterThan(0);
  },
  SIMULATION_TIMEOUT_MS,
);
