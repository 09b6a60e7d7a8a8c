/** Decides which of a customer's services a row describes. */
import {foldText} from '../../../domain/core/text';
import {toPppoeUserKey} from '../../../domain/services/toPppoeUserKey';
import {type CustomerEntry, type ServiceEntry} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

/** What the whole file refers to, so that a row does not claim a later row's service. */
export class FileReferences {
  private readonly serviceKeys = new Set<string>();
  private readonly rowCounts = new Map<string, number>();

  addRow(row: CustomerRow): void {
    for (const key of [
      row.serviceId,
      toPppoeUserKey(row.pppoeUser),
      row.onuSerial,
    ]) {
      if (key) {
        this.serviceKeys.add(key);
      }
    }
    this.rowCounts.set(row.documentKey || row.nameKey, this.countRows(row) + 1);
  }

  /** Counts the rows with the document, or else the name, of `row`. */
  countRows(row: CustomerRow): number {
    return this.rowCounts.get(row.documentKey || row.nameKey) ?? 0;
  }

  hasService({service, ftth}: ServiceEntry): boolean {
    return [service.id, toPppoeUserKey(service.pppoeUser), ftth.onuSerial].some(
      key => this.serviceKeys.has(key),
    );
  }
}

function findByIdentifier(
  services: ServiceEntry[],
  {serviceId, pppoeUser, onuSerial}: CustomerRow,
) {
  const userKey = toPppoeUserKey(pppoeUser);
  return (
    services.find(({service}) => service.id === serviceId) ??
    services.find(
      ({service}) => userKey && toPppoeUserKey(service.pppoeUser) === userKey,
    ) ??
    services.find(({ftth}) => ftth.onuSerial === onuSerial)
  );
}

/** Returns undefined for a new service. `boxId` is the box that the row names. */
export function matchService(
  {services}: CustomerEntry,
  row: CustomerRow,
  boxId: string | undefined,
  references: FileReferences,
): ServiceEntry | undefined {
  const identified =
    findByIdentifier(services, row) ??
    services.find(({ftth}) => ftth.ctoId === boxId && ftth.port === row.port);
  if (identified) {
    return identified;
  }
  const candidates = services.filter(
    entry =>
      entry.rowNumber === null &&
      !(row.pppoeUser && entry.service.pppoeUser) &&
      !references.hasService(entry),
  );
  const samePlan = candidates.find(
    ({service}) => !row.plan || foldText(row.plan) === foldText(service.plan),
  );
  const isPlanChange =
    services.length === 1 &&
    references.countRows(row) === 1 &&
    !(row.onuSerial && candidates[0]?.ftth.onuSerial);
  return samePlan ?? (isPlanChange ? candidates[0] : undefined);
}
