import type {AnyRecord} from '../../../domain/core/collections';
import {listChangedFields} from '../../../domain/core/recordChanges';
import type {Customer} from '../../../domain/customers/records';
import {IMPORT_FIELDS, type ImportField} from '../../../domain/imports/columns';
import {MAX_RELATED_ROWS} from '../../../domain/imports/limits';
import type {RowReport} from '../../../domain/imports/reports';
import {RowRefusedError} from '../RowRefusedError';
import type {
  CustomerEntry,
  CustomerIndex,
  ServiceEntry,
  ServiceRecords,
} from './CustomerIndex';
import {matchCustomer} from './matchCustomer';
import {matchService, type FileReferences} from './matchService';
import {findUnusedValue, mergeCustomer} from './mergeCustomer';
import {
  checkService,
  createServiceRecords,
  mergeFtth,
  mergeService,
} from './mergeService';
import type {NetworkIndex} from './NetworkIndex';
import {hasService, type CustomerRow} from './parseRow';

/** The service and FTTH fields whose import field has another name. */
const SERVICE_FIELD_NAMES: Record<string, ImportField> = {
  status: 'serviceStatus',
  lat: 'serviceLat',
  lng: 'serviceLng',
  ctoId: 'box',
};

type RowResult = Pick<RowReport, 'outcome' | 'changedFields' | 'problem'>;

export interface AppliedRow extends RowResult {
  /** Absent for a skipped row. */
  owner?: CustomerEntry;
}

interface PlannedService extends ServiceRecords {
  /** Undefined for a new service. */
  match: ServiceEntry | undefined;
}

function listChangedImportFields(
  previous: AnyRecord | undefined,
  record: AnyRecord | undefined,
  fieldNames: Record<string, ImportField> = {},
): ImportField[] {
  if (!previous || !record) {
    return [];
  }
  const names = listChangedFields(previous, record).map(
    name => fieldNames[name] ?? name,
  );
  return IMPORT_FIELDS.filter(field => names.includes(field));
}

function listServiceChanges({match, service, ftth}: PlannedService) {
  return [
    ...listChangedImportFields(match?.service, service, SERVICE_FIELD_NAMES),
    ...listChangedImportFields(match?.ftth, ftth, SERVICE_FIELD_NAMES),
  ];
}

/** Compares the name and the document by their keys, which ignore spelling. */
function isSameRow(left: CustomerRow, right: CustomerRow): boolean {
  const serializeRow = (row: CustomerRow) =>
    JSON.stringify({...row, number: 0, name: '', document: ''});
  return (
    left.pppoeUser === right.pppoeUser &&
    left.plan === right.plan &&
    serializeRow(left) === serializeRow(right)
  );
}

function skipRepeatedRow(earlierRowNumber: number): RowResult {
  const params = {row: earlierRowNumber};
  return {outcome: 'skipped', problem: {code: 'row_repeated', params}};
}

/** The result of a row once all are applied: a later row may restore the customer's status. */
export function getFinalResult({owner, ...result}: AppliedRow): RowResult {
  if (!owner || owner.stored?.status !== owner.customer.status) {
    return result;
  }
  const changedFields = result.changedFields?.filter(
    field => field !== 'status',
  );
  const isUnchanged = result.outcome === 'updated' && !changedFields?.length;
  return {
    ...result,
    changedFields,
    outcome: isUnchanged ? 'unchanged' : result.outcome,
  };
}

/** Applies rows to a `CustomerIndex` in file order. A refused row changes nothing. */
export class CustomerPlanner {
  /** The customers and services of the accepted rows, in file order. */
  readonly customers: CustomerEntry[] = [];
  readonly services: ServiceEntry[] = [];

  constructor(
    private readonly index: CustomerIndex,
    private readonly network: NetworkIndex,
    private readonly references: FileReferences,
    private readonly defaultPlan: string,
  ) {}

  /** Throws `RowRefusedError` if the row breaks a rule. */
  applyRow(row: CustomerRow): AppliedRow {
    const entry = matchCustomer(this.index, row);
    const earlierRows = entry?.rows ?? [];
    if (earlierRows.length >= MAX_RELATED_ROWS) {
      throw new RowRefusedError('too_many_related', 'document', {
        max: MAX_RELATED_ROWS,
      });
    }
    const original = earlierRows.find(earlier => isSameRow(earlier, row));
    if (original) {
      return skipRepeatedRow(original.number);
    }
    const customer = mergeCustomer(entry, row);
    const planned = hasService(row)
      ? this.planService(entry, row, customer)
      : undefined;
    const changedFields = [
      ...listChangedImportFields(entry?.customer, customer),
      ...(planned ? listServiceChanges(planned) : []),
    ];
    const problem = entry && findUnusedValue(earlierRows, row);
    const claimingRowNumber = planned?.match?.rowNumber;
    if (claimingRowNumber && changedFields.length === 0 && !problem) {
      return skipRepeatedRow(claimingRowNumber);
    }

    const owner = this.acceptCustomer(entry, customer, row);
    if (planned) {
      this.acceptService(owner, planned, row.number);
    }
    if (!entry || (planned && !planned.match)) {
      return {outcome: 'created', changedFields, problem, owner};
    }
    const outcome = changedFields.length > 0 ? 'updated' : 'unchanged';
    return {outcome, changedFields, problem, owner};
  }

  private planService(
    owner: CustomerEntry | undefined,
    row: CustomerRow,
    customer: Customer,
  ): PlannedService {
    const {index, network} = this;
    const box = network.findBox(row, owner);
    const match = owner && matchService(owner, row, box?.id, this.references);
    const isIdTaken = index.servicesById.has(row.serviceId ?? '');
    const newId = isIdTaken ? undefined : row.serviceId;
    const current =
      match ?? createServiceRecords(customer.id, this.defaultPlan, newId);
    const planned = {
      match,
      service: mergeService(current.service, row, customer),
      ftth: mergeFtth(current.ftth, row, box, network.resolveOlt(row)),
    };
    if (match?.rowNumber) {
      const [field] = listServiceChanges(planned);
      if (field) {
        throw new RowRefusedError('service_repeated', field, {
          row: match.rowNumber,
        });
      }
    }
    checkService(
      index,
      planned,
      network.boxesById.get(planned.ftth.ctoId ?? ''),
    );
    return planned;
  }

  private acceptCustomer(
    match: CustomerEntry | undefined,
    customer: Customer,
    row: CustomerRow,
  ): CustomerEntry {
    const entry = match ?? {stored: null, customer, services: [], rows: []};
    if (entry.rows.length === 0) {
      this.customers.push(entry);
    }
    entry.customer = customer;
    entry.rows = entry.rows.concat(row);
    this.index.addCustomer(entry);
    return entry;
  }

  private acceptService(
    owner: CustomerEntry,
    {match, service, ftth}: PlannedService,
    rowNumber: number,
  ): void {
    if (!match) {
      const entry = {service, ftth, stored: null, owner, rowNumber};
      this.index.addService(entry);
      this.services.push(entry);
    } else if (match.rowNumber === null) {
      match.rowNumber = rowNumber;
      this.index.updateService(match, {service, ftth});
      this.services.push(match);
    }
  }
}
