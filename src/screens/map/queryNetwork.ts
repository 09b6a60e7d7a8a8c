import {weakMapMemoize} from '@reduxjs/toolkit';
import type {SummaryOf} from '../../../domain/core/collections';
import {forEachInSlices} from '../../store/forEachInSlices';
import type {LocalReader} from '../../sync/cache/LocalReader';
import {FeatureIndex, type FeatureSummary} from './FeatureIndex';

const getFeatureIndex = weakMapMemoize(
  (summaries: readonly FeatureSummary[]) => new FeatureIndex(summaries),
);

const countUsedPortsByBox = weakMapMemoize(
  async (lines: readonly SummaryOf<'ftth'>[]) => {
    const counts = new Map<string, number>();
    await forEachInSlices(lines, ({ctoId, port}) => {
      if (ctoId !== null && port !== null) {
        counts.set(ctoId, (counts.get(ctoId) ?? 0) + 1);
      }
    });
    return counts;
  },
);

/** Each part is memoized until its collection changes. */
export async function queryNetwork(reader: LocalReader) {
  const [features, lines] = await Promise.all([
    reader.listSummaries('map-features'),
    reader.listSummaries('ftth'),
  ]);
  return {
    usedPortCounts: await countUsedPortsByBox(lines),
    index: getFeatureIndex(features),
  };
}
