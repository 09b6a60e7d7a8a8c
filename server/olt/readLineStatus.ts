import type {AuthorizedOnu, OltDriver, OnuSignal} from './OltDriver';
import {OltError} from './OltError';

export interface LineStatus {
  onu: AuthorizedOnu;
  signalDbm: number | null;
  neighbors: OnuSignal[];
}

/** Returns the neighbors that were read before the OLT failed or time ran out. */
async function readNeighbors(
  driver: OltDriver,
  ponPort: string,
  serials: string[],
): Promise<OnuSignal[]> {
  const neighbors: OnuSignal[] = [];
  try {
    for await (const neighbor of driver.readSignals(ponPort, serials)) {
      neighbors.push(neighbor);
    }
  } catch (error) {
    if (!(error instanceof OltError)) {
      throw error;
    }
  }
  return neighbors;
}

/** Reads one ONU, then its neighbors, so a slow OLT still gives the line's own reading. */
export async function readLineStatus(
  driver: OltDriver,
  serial: string,
  neighborSerials: string[],
): Promise<LineStatus> {
  const onu = await driver.findOnu(serial);
  if (!onu) {
    throw new OltError('onu_not_authorized', serial);
  }
  const signalDbm =
    onu.onuState === 'online' ? await driver.readSignalDbm(onu) : null;
  const neighbors =
    neighborSerials.length > 0
      ? await readNeighbors(driver, onu.ponPort, neighborSerials)
      : [];
  return {onu, signalDbm, neighbors};
}
