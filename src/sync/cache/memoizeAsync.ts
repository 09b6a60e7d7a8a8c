/** Calls `load` once and shares its result. A rejection is not cached. */
export function memoizeAsync<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => {
    result ??= load().catch(error => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
