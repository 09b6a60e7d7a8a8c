/**
 * Resolves on SIGINT or SIGTERM. The listeners stay, because npm forwards a
 * terminal's signal and the repeat must not interrupt the shutdown.
 */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
