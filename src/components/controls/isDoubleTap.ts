const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

export interface Tap {
  pageX: number;
  pageY: number;
  /** A phone's event time, in milliseconds. */
  timestamp?: number;
  /** A browser's count of consecutive clicks. */
  detail?: number;
}

/** True when `tap` is the second half of a double tap or double click. */
export function isDoubleTap(tap: Tap, previousTap: Tap | undefined): boolean {
  if (tap.timestamp === undefined || previousTap?.timestamp === undefined) {
    return (tap.detail ?? 1) > 1;
  }
  const distance = Math.hypot(
    tap.pageX - previousTap.pageX,
    tap.pageY - previousTap.pageY,
  );
  return (
    tap.timestamp - previousTap.timestamp < MAX_INTERVAL_MS &&
    distance < MAX_DISTANCE
  );
}
