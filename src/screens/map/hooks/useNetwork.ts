import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupUsedPorts} from '../../../../domain/map/ports';
import {usePermission, useRecordQuery} from '../../../store/hooks';
import {FeatureIndex, type FeatureSummary} from '../FeatureIndex';

export interface Network {
  index: FeatureIndex;
  /** Undefined for a group whose device holds no FTTH data. */
  countUsedPorts(boxId: string): number | undefined;
}

const getFeatureIndex = weakMapMemoize(
  (summaries: readonly FeatureSummary[]) => new FeatureIndex(summaries),
);
const getUsedPorts = weakMapMemoize(groupUsedPorts);

/** The map features and their occupancy as last synced. Undefined while loading. */
export function useNetwork(): Network | undefined {
  const hasFtthData = usePermission('customer.view');
  return useRecordQuery(
    async (reader): Promise<Network> => {
      const [features, lines] = await Promise.all([
        reader.listSummaries('map-features'),
        reader.listSummaries('ftth'),
      ]);
      const portsByBox = getUsedPorts(lines);
      return {
        index: getFeatureIndex(features),
        countUsedPorts: boxId =>
          hasFtthData ? portsByBox.get(boxId)?.length ?? 0 : undefined,
      };
    },
    [hasFtthData],
  ).data;
}
