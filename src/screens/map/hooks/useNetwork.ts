import {usePermission, useRecordQuery} from '../../../store/hooks';
import type {FeatureIndex} from '../FeatureIndex';
import {queryNetwork} from '../queryNetwork';

export interface Network {
  index: FeatureIndex;
  /** Undefined for a group whose device holds no FTTH data. */
  countUsedPorts(boxId: string): number | undefined;
}

/** The map features and their occupancy as last synced. Undefined while loading. */
export function useNetwork(): Network | undefined {
  const hasFtthData = usePermission('customer.view');
  return useRecordQuery(
    async (reader): Promise<Network> => {
      const {index, usedPortCounts} = await queryNetwork(reader);
      return {
        index,
        countUsedPorts: boxId =>
          hasFtthData ? usedPortCounts.get(boxId) ?? 0 : undefined,
      };
    },
    [hasFtthData],
  ).data;
}
