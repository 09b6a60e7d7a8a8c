/** PostgreSQL snapshots in their text form, `xmin:xmax:xip,xip`. */

function parseSnapshot(snapshot: string) {
  const [, nextXid, runningXids] = snapshot.split(':');
  return {
    nextXid: Number(nextXid),
    runningXids: runningXids ? runningXids.split(',').map(Number) : [],
  };
}

/** Every transaction that is visible in `snapshot` has a lower id than this. */
export function getNextXid(snapshot: string): number {
  return parseSnapshot(snapshot).nextXid;
}

/** Every transaction with a lower id had ended when `snapshot` was taken. */
export function getOldestRunningXid(snapshot: string): number {
  const {nextXid, runningXids} = parseSnapshot(snapshot);
  return Math.min(nextXid, ...runningXids);
}

/**
 * The lowest transaction id that can be visible in `to` but not in `from`.
 * A transaction that is still running in `to` does not hold it back.
 */
export function getLowestNewXid(from: string, to: string): number {
  const {nextXid, runningXids} = parseSnapshot(from);
  const stillRunningXids = parseSnapshot(to).runningXids;
  return Math.min(
    nextXid,
    ...runningXids.filter(xid => !stillRunningXids.includes(xid)),
  );
}

/** The equivalent of `pg_visible_in_snapshot`. */
export function createVisibilityTest(snapshot: string) {
  const {nextXid, runningXids} = parseSnapshot(snapshot);
  return (xid: number): boolean => xid < nextXid && !runningXids.includes(xid);
}
