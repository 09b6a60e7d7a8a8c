import {EventEmitter} from 'node:events';
import {
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {createPool} from '../database/connection';
import {createJobLogger} from './createJobLogger';
import {
  MAINTENANCE_INTERVAL_MS,
  recordHeartbeat,
  runMaintenance,
} from './maintenance';
import type {Task} from './tasks';

const CONCURRENT_JOBS = 4;

export interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function buildTaskList(context: ServerContext, tasks: readonly Task[]) {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = (payload, {job, abortSignal}) =>
      task.run(task.payload.parse(payload), {
        context,
        isLastAttempt: job.attempts >= job.max_attempts,
        signal: abortSignal,
      });
  }
  return taskList;
}

/** Runs `tasks` and the periodic maintenance until it is stopped. */
export async function startJobRunner(
  context: ServerContext,
  tasks: readonly Task[],
): Promise<JobRunner> {
  const {database, logger, settings} = context;
  const pgPool = createPool(settings.databaseUrl, CONCURRENT_JOBS, logger);
  let runner: Runner | undefined;
  let runnerId = '';

  async function startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => {
      runnerId = workerPool.id;
    });
    const started = await run({
      pgPool,
      events,
      concurrency: CONCURRENT_JOBS,
      logger: createJobLogger(logger),
      noHandleSignals: true,
      // Without this, graphile-worker looks for a crontab file.
      parsedCronItems: [],
      // Only batched job results are awaited on stop and have their errors handled.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      taskList: buildTaskList(context, tasks),
    });
    const clearRunner = () => {
      runner = undefined;
    };
    started.promise.then(clearRunner, clearRunner);
    return started;
  }

  /** A database outage can end the runner, so each heartbeat restarts it if needed. */
  async function keepRunnerAlive() {
    runner ??= await startRunner();
    await recordHeartbeat(database, runnerId);
  }

  let hasLastRunFailed = false;
  async function runPeriodicWork() {
    try {
      await keepRunnerAlive();
      // After an outage, the other runners get one interval to show that they are alive.
      if (!hasLastRunFailed) {
        await runMaintenance(context);
      }
      hasLastRunFailed = false;
    } catch (err) {
      hasLastRunFailed = true;
      logger.warn({err}, 'Periodic maintenance failed');
    }
  }

  await keepRunnerAlive();
  let maintenance = Promise.resolve();
  const timer = setInterval(() => {
    maintenance = maintenance.then(runPeriodicWork);
  }, MAINTENANCE_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await maintenance;
      await runner?.stop();
      await pgPool.end();
    },
  };
}
