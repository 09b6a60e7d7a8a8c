import {Logger as JobLogger} from 'graphile-worker';
import type {Logger} from 'pino';

/** Forwards graphile-worker's messages, without the job payloads in their metadata. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(({taskIdentifier, jobId}) => (level, message) => {
    const method = level === 'warning' ? 'warn' : level;
    logger[method]({task: taskIdentifier, jobId}, message);
  });
}
