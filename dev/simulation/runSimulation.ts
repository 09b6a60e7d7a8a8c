/** Five devices and the real server under generated faults. docs/sync.md describes it. */
import fc from 'fast-check';
import {checkEndConditions} from './endConditions';
import {runSchedule} from './runSchedule';
import {scheduleArbitrary} from './schedules';
import type {Harness} from './startHarness';

/** Resolves to the number of saved changes by final state. Rejects with the smallest failing schedule. */
export async function runSimulation(
  harness: Harness,
  {scheduleCount, seed}: {scheduleCount: number; seed: number},
): Promise<Record<string, number>> {
  const stateCounts: Record<string, number> = {};
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async steps => {
      const run = await runSchedule(harness, steps);
      for (const state of await checkEndConditions(run)) {
        stateCounts[state] = (stateCounts[state] ?? 0) + 1;
      }
    }),
    {numRuns: scheduleCount, seed, includeErrorInReport: true},
  );
  return stateCounts;
}
