import type {ServerContext} from '../../server/context';

export interface Simulators {
  close(): Promise<void>;
}

/** Starts the simulated equipment of the demo provider in `context`'s database. */
export async function startSimulators(
  _context: ServerContext,
): Promise<Simulators> {
  return {async close() {}};
}
