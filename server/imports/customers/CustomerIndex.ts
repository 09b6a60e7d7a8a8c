import {foldIdentifier} from '../../../domain/core/text';
import type {Customer} from '../../../domain/customers/records';
import {toDocumentKey} from '../../../domain/customers/search';
import type {FtthData} from '../../../domain/ftth/records';
import type {Service} from '../../../domain/services/records';
import {toPppoeUserKey} from '../../../domain/services/toPppoeUserKey';
import {MultiMap} from '../MultiMap';
import type {CustomerRow} from './parseRow';

export interface CustomerEntry {
  /** Null for a customer that the import creates. */
  stored: Customer | null;
  customer: Customer;
  services: ServiceEntry[];
  /** The accepted rows of this customer so far. */
  rows: CustomerRow[];
}

export interface ServiceRecords {
  service: Service;
  ftth: FtthData;
}

export interface ServiceEntry extends ServiceRecords {
  stored: ServiceRecords | null;
  owner: CustomerEntry;
  /** The row that has claimed this service. */
  rowNumber: number | null;
}

export function toPortKey(ctoId?: string | null, port?: number | null) {
  return ctoId && port ? `${ctoId}/${port}` : '';
}

/** The stored customers and services that a file concerns, with the rows accepted so far applied. */
export class CustomerIndex {
  readonly customersById = new Map<string, CustomerEntry>();
  readonly customersByDocument = new MultiMap<CustomerEntry>();
  readonly customersByName = new MultiMap<CustomerEntry>();
  readonly undocumentedByName = new MultiMap<CustomerEntry>();
  readonly servicesById = new Map<string, ServiceEntry>();
  readonly servicesByUser = new MultiMap<ServiceEntry>();
  readonly servicesBySerial = new MultiMap<ServiceEntry>();
  readonly servicesByPort = new MultiMap<ServiceEntry>();

  /** The splitter boxes that the services use. */
  listBoxIds(): string[] {
    const ids = [...this.servicesById.values()].map(({ftth}) => ftth.ctoId);
    return [...new Set(ids)].filter(id => id !== null);
  }

  /** Adding an entry again makes it known under its new name and document too. */
  addCustomer(entry: CustomerEntry): void {
    const {id, document, name} = entry.customer;
    const nameKey = foldIdentifier(name);
    this.customersById.set(id, entry);
    this.customersByDocument.add(toDocumentKey(document), entry);
    this.customersByName.add(nameKey, entry);
    this.undocumentedByName[document ? 'remove' : 'add'](nameKey, entry);
  }

  addService(entry: ServiceEntry): void {
    entry.owner.services = entry.owner.services.concat(entry);
    this.servicesById.set(entry.service.id, entry);
    this.changeServiceKeys('add', entry);
  }

  updateService(entry: ServiceEntry, {service, ftth}: ServiceRecords): void {
    this.changeServiceKeys('remove', entry);
    entry.service = service;
    entry.ftth = ftth;
    this.changeServiceKeys('add', entry);
  }

  private changeServiceKeys(operation: 'add' | 'remove', entry: ServiceEntry) {
    const {service, ftth} = entry;
    this.servicesByUser[operation](toPppoeUserKey(service.pppoeUser), entry);
    this.servicesBySerial[operation](ftth.onuSerial, entry);
    this.servicesByPort[operation](toPortKey(ftth.ctoId, ftth.port), entry);
  }
}
