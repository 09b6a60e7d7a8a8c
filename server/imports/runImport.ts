/**
 * Runs an import: read, plan, then save in one transaction.
 *
 * Imports take turns under an advisory lock, so each sees what the one before
 * it saved. Planning locks no rows, so other writes continue; the rows that
 * the plan relies on are then locked, and it is made again if one has changed.
 */
import {Mutex} from 'async-mutex';
import {sql} from 'kysely';
import {
  COLLECTION_NAMES,
  type RecordEntry,
} from '../../domain/core/collections';
import type {FieldError, ProblemCode} from '../../domain/core/problems';
import {
  listChangedFields,
  type RecordChange,
} from '../../domain/core/recordChanges';
import {
  accept,
  refuse,
  type Refusal,
  type Result,
} from '../../domain/core/result';
import {splitIntoBatches} from '../../domain/core/splitIntoBatches';
import type {ImportOptions} from '../../domain/imports/endpoints';
import type {ImportReport} from '../../domain/imports/reports';
import type {ServerContext} from '../context';
import type {ChangeOrigin} from '../database/audit';
import {matchAny} from '../database/conditions';
import type {RecordStore} from '../database/recordStore';
import {runTransaction} from '../database/transaction';
import {BATCH_SIZE} from '../database/writeRows';
import {
  createProgressReporter,
  deleteProgress,
  type ReportProgress,
} from './progress';
import {saveImport} from './saveImport';

const MAX_PLAN_ATTEMPTS = 5;

/** One file at a time bounds the memory that imports take in a process. */
const processMutex = new Mutex();

type PlanReport = Omit<ImportReport, 'dryRun'>;

export interface ImportPlan<Report extends PlanReport> {
  report: Report;
  changes: RecordChange[];
  /** Records that the plan does not edit but that must not change under it. */
  dependencies: RecordEntry[];
}

export interface ImportJob<Content, Report extends PlanReport> {
  origin: ChangeOrigin;
  options: ImportOptions;
  readFile(): Promise<Result<Content>>;
  planImport(
    content: Content,
    records: RecordStore,
    onProgress: (fraction: number) => Promise<void>,
  ): Promise<ImportPlan<Report>>;
}

/** Locks the stored rows of a plan, and returns whether all are as it read them. */
async function lockPlannedRecords(
  records: RecordStore,
  {changes, dependencies}: ImportPlan<PlanReport>,
): Promise<boolean> {
  const entries = changes
    .flatMap(({collection, previous}) =>
      previous ? [{collection, record: previous}] : [],
    )
    .concat(dependencies);
  let isCurrent = true;
  for (const collection of COLLECTION_NAMES) {
    const ownEntries = entries.filter(item => item.collection === collection);
    for (const batch of splitIntoBatches(ownEntries, BATCH_SIZE)) {
      const expected = new Map(batch.map(({record}) => [record.id, record]));
      const lockedRecords = await records.select(collection, {
        where: [matchAny('id', [...expected.keys()])],
        lock: 'wait',
      });
      isCurrent &&= lockedRecords.every(record => {
        const planned = expected.get(record.id);
        return planned && listChangedFields(planned, record).length === 0;
      });
    }
  }
  return isCurrent;
}

function refuseRows({counts, rows}: PlanReport): Refusal {
  const errors: Record<string, FieldError> = {};
  for (const {row, outcome, problem} of rows) {
    if (outcome === 'refused' && problem) {
      const path = ['rows', row, problem.field].filter(Boolean).join('.');
      errors[path] = {
        code: problem.code as ProblemCode,
        params: problem.params,
      };
    }
  }
  const params = {refusedCount: counts.refused};
  return {ok: false, problem: {code: 'rows_refused', params, errors}};
}

async function executeJob<Content, Report extends PlanReport>(
  context: ServerContext,
  {origin, options, readFile, planImport}: ImportJob<Content, Report>,
  reportProgress: ReportProgress,
): Promise<Result<Report>> {
  const content = await readFile();
  if (!content.ok) {
    return content;
  }
  const createPlan = (records: RecordStore) =>
    planImport(content.value, records, fraction =>
      reportProgress({phase: 'checking', fraction}),
    );
  if (options.dryRun) {
    return accept((await createPlan(context.records)).report);
  }
  return runTransaction<Result<Report>>(context, async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(
      transaction.database,
    );
    for (let attempt = 1; attempt <= MAX_PLAN_ATTEMPTS; attempt++) {
      const plan = await createPlan(transaction.records);
      if (plan.report.counts.refused > 0 && !options.skipRefused) {
        return refuseRows(plan.report);
      }
      if (await lockPlannedRecords(transaction.records, plan)) {
        await saveImport(transaction, plan.changes, origin, reportProgress);
        return accept(plan.report);
      }
    }
    return refuse('unavailable');
  });
}

export async function runImport<Content, Report extends PlanReport>(
  context: ServerContext,
  job: ImportJob<Content, Report>,
): Promise<Result<Report & {dryRun: boolean}>> {
  const {dryRun, progressId} = job.options;
  const reportProgress = createProgressReporter(context.database, progressId);
  try {
    await reportProgress({phase: 'reading', fraction: 0});
    const report = await processMutex.runExclusive(() =>
      executeJob(context, job, reportProgress),
    );
    return report.ok ? accept({dryRun, ...report.value}) : report;
  } finally {
    if (progressId) {
      await deleteProgress(context.database, progressId);
    }
  }
}
