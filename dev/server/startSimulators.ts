import type {ServerContext} from '../../server/context';
import {changeRecords} from '../../server/database/changeRecords';
import {DEMO_OLTS} from '../demo/ftth';
import {populateDemoPlant} from '../olt/populateDemoPlant';
import {startSimulatedOlt, type SimulatedOlt} from '../olt/startSimulatedOlt';

/** Slow enough to watch provisioning advance. */
const DEMO_BEHAVIOR = {replyDelayMs: 120, chunkLength: 200};

export interface Simulators {
  huawei: SimulatedOlt;
  zte: SimulatedOlt;
  close(): Promise<void>;
}

/** A simulator has a new port and host key at each start, so its OLT record is updated each time. */
async function attachSimulator(
  context: ServerContext,
  {id, vendor}: (typeof DEMO_OLTS)[number],
): Promise<SimulatedOlt> {
  const simulator = await startSimulatedOlt({vendor, behavior: DEMO_BEHAVIOR});
  await populateDemoPlant(simulator, context.records, id);
  await changeRecords(
    context,
    {action: 'updateOlt', operatorId: null},
    async reader => {
      const olt = await reader.getRequired('olts', id);
      return {olts: [{...olt, ...simulator.settings, writeEnabled: true}]};
    },
  );
  return simulator;
}

/** Starts the simulated OLTs of the demo provider in `context`'s database. */
export async function startSimulators(
  context: ServerContext,
): Promise<Simulators> {
  const [huaweiOlt, zteOlt] = DEMO_OLTS;
  const huawei = await attachSimulator(context, huaweiOlt);
  const zte = await attachSimulator(context, zteOlt);
  return {
    huawei,
    zte,
    async close() {
      await Promise.all([huawei.stop(), zte.stop()]);
    },
  };
}
