import {
  startSimulatedOlt,
  type SimulatedOlt,
  type SimulatedOltOptions,
} from '../../../dev/olt/startSimulatedOlt';
import {connectToOlt, type OltSettings} from '../connectToOlt';
import type {OltDriver} from '../OltDriver';

const runningSimulators: SimulatedOlt[] = [];

afterEach(() =>
  Promise.all(runningSimulators.splice(0).map(olt => olt.stop())),
);

/** Starts a simulator that is stopped after the current test. */
export async function startTestOlt(options: SimulatedOltOptions) {
  const olt = await startSimulatedOlt(options);
  runningSimulators.push(olt);
  return olt;
}

export async function runWithDriver<Result>(
  settings: OltSettings,
  callDriver: (driver: OltDriver) => Promise<Result>,
  signal = new AbortController().signal,
): Promise<Result> {
  const {driver, close} = await connectToOlt(settings, signal);
  try {
    return await callDriver(driver);
  } finally {
    close();
  }
}
