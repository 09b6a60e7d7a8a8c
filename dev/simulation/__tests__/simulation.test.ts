/** Five devices and the real server under generated faults. docs/sync.md describes it. */
import fc from 'fast-check';
import {WRITES} from '../../../domain/core/writes';
import {checkEndConditions} from './support/endConditions';
import {runSchedule} from './support/runSchedule';
import {scheduleArbitrary, type Step} from './support/schedules';
import {startWorld, type World} from './support/startWorld';
import {EXEMPT_WRITES, WRITE_GENERATORS} from './support/writeGenerators';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 50);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

/** Leaves time to shrink a failing schedule. */
const TIMEOUT_MS = 300_000 + SCHEDULE_COUNT * 2000;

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
      action: {kind: 'save', writes, roundCount: 0},
      requestFaults: [],
      deviceFault: null,
    };
    const run = await runSchedule(world, [step]);

    expect(await checkEndConditions(run)).toContain('applied');
  },
);

test(
  `nothing is lost or doubled in ${SCHEDULE_COUNT} schedules from seed ${SEED}`,
  async () => {
    const fateCounts: Record<string, number> = {};
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async steps => {
        const run = await runSchedule(world, steps);
        for (const fate of await checkEndConditions(run)) {
          fateCounts[fate] = (fateCounts[fate] ?? 0) + 1;
        }
      }),
      {numRuns: SCHEDULE_COUNT, seed: SEED, includeErrorInReport: true},
    );

    if (process.env.SIMULATION_SCHEDULES) {
      console.log('Saved changes by fate:', fateCounts);
    }
  },
  TIMEOUT_MS,
);
