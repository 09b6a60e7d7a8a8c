/** Converts a rejection into `false`, for calls whose failure reason is irrelevant. */
export function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}
