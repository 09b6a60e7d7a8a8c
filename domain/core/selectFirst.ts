/** The first `limit` of `items` in the order of `compare`, without sorting all of them. */
export function selectFirst<Item extends object>(
  items: readonly Item[],
  limit: number,
  compare: (left: Item, right: Item) => number,
): Item[] {
  let candidates: Item[] = [];
  let lastCandidate: Item | undefined;
  for (const item of items) {
    if (!lastCandidate || compare(item, lastCandidate) < 0) {
      candidates.push(item);
    }
    if (candidates.length > 2 * limit) {
      candidates = candidates.sort(compare).slice(0, limit);
      lastCandidate = candidates[limit - 1];
    }
  }
  return candidates.sort(compare).slice(0, limit);
}
