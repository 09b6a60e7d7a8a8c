import type {CustomerReport, RowProblem} from '../../../domain/imports/reports';
import type {RecordStore} from '../../database/recordStore';
import {forEachInSlices} from '../forEachInSlices';
import {RowLog} from '../RowLog';
import {getRowProblem, RowRefusedError} from '../RowRefusedError';
import type {ImportPlan} from '../runImport';
import type {SheetRow} from '../runWorker';
import {getImportText} from '../texts';
import {collectChanges} from './collectChanges';
import {
  CustomerPlanner,
  getFinalResult,
  type AppliedRow,
} from './CustomerPlanner';
import {isDataRow} from './isDataRow';
import {loadCustomerIndex} from './loadCustomerIndex';
import {FileReferences} from './matchService';
import {NetworkIndex} from './NetworkIndex';
import {parseRow, type CustomerRow} from './parseRow';
import type {Table} from './readTable';
import {RowCells} from './RowCells';

const MAX_QUOTED_LENGTH = 80;

function summarizeRow(row: CustomerRow): string {
  const boxPort = [row.box, row.port].filter(Boolean).join(' / ');
  return [
    row.document,
    row.phone,
    row.address,
    row.plan,
    row.pppoeUser,
    row.onuSerial,
    boxPort,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Works out what importing a table would change. It saves nothing. */
export async function planCustomerImport(
  {layout, rows, isDelimited}: Table,
  records: RecordStore,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ImportPlan<Omit<CustomerReport, 'dryRun'>>> {
  const headers = layout.columns.map(({header}) => header);
  const columnIndexes = new Map<string | null, number>(
    layout.columns.map(({field}, columnIndex) => [field, columnIndex]),
  );
  const log = new RowLog();
  const references = new FileReferences();
  const parsedRows: {source: SheetRow; row: CustomerRow}[] = [];

  function logRefusal({number, cells}: SheetRow, problem: RowProblem) {
    const quoteCell = (field = '') =>
      cells[columnIndexes.get(field) ?? -1]?.trim().slice(0, MAX_QUOTED_LENGTH);
    const value =
      problem.field === 'pppoePass' ? undefined : quoteCell(problem.field);
    const label = quoteCell('name') || quoteCell('document') || '';
    log.add({
      row: number,
      label,
      outcome: 'refused',
      problem: {...problem, value},
    });
  }

  function parseSourceRow(source: SheetRow) {
    const {number, cells} = source;
    if (!isDataRow(cells, headers)) {
      const label = cells.find(cell => cell.trim()) ?? '';
      const problem = {code: 'not_a_data_row'};
      log.add({row: number, label, outcome: 'skipped', problem});
      return;
    }
    try {
      if (
        isDelimited &&
        cells.slice(headers.length).some(cell => cell.trim())
      ) {
        throw new RowRefusedError('extra_cells');
      }
      const row = parseRow(number, new RowCells(cells, columnIndexes));
      references.addRow(row);
      parsedRows.push({source, row});
    } catch (error) {
      logRefusal(source, getRowProblem(error));
    }
  }

  await forEachInSlices(rows, parseSourceRow, fraction =>
    onProgress(fraction / 2),
  );

  const {language} = await records.getCompany();
  const validRows = parsedRows.map(({row}) => row);
  const network = await NetworkIndex.load(records, validRows);
  const index = await loadCustomerIndex(records, validRows, [
    ...network.boxesById.keys(),
  ]);
  await network.loadBoxes(records, index.listBoxIds());
  const planner = new CustomerPlanner(
    index,
    network,
    references,
    getImportText(language)('defaultPlan'),
  );
  const appliedRows: {row: CustomerRow; result: AppliedRow}[] = [];
  await forEachInSlices(
    parsedRows,
    ({source, row}) => {
      try {
        appliedRows.push({row, result: planner.applyRow(row)});
      } catch (error) {
        logRefusal(source, getRowProblem(error));
      }
    },
    fraction => onProgress((1 + fraction) / 2),
  );
  await forEachInSlices(appliedRows, ({row, result}) =>
    log.add({
      row: row.number,
      label: row.name ?? result.owner?.customer.name ?? '',
      summary: summarizeRow(row),
      ...getFinalResult(result),
    }),
  );

  const {changes, dependencies, recordCounts} = await collectChanges(
    planner,
    network,
  );
  const report = {...recordCounts, ...layout, ...log.toReport()};
  return {report, changes, dependencies};
}
