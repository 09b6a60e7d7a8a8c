/** Loads the stored customers that the rows of a file can match or collide with. */
import {sql} from 'kysely';
import type {CollectionName} from '../../../domain/core/collections';
import {matchAny, type Condition} from '../../database/conditions';
import type {RecordStore} from '../../database/recordStore';
import {indexById} from '../indexById';
import {matchLookupKeys} from '../lookupKeys';
import {readInBatches} from '../readInBatches';
import {CustomerIndex} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

type TextField =
  | 'name'
  | 'document'
  | 'pppoeUser'
  | 'onuSerial'
  | 'customerId'
  | 'serviceId';

function listValues(rows: readonly CustomerRow[], field: TextField): string[] {
  return rows.map(row => row[field]).filter(value => value !== undefined);
}

/** The services whose FTTH record meets `condition`. */
function matchLine(condition: Condition): Condition {
  return sql`id in (select id from ftth where ${condition})`;
}

async function findCustomerIds(
  records: RecordStore,
  rows: readonly CustomerRow[],
): Promise<string[]> {
  const findIds = (
    collection: CollectionName,
    field: string,
    ...where: Condition[]
  ) => records.selectDistinct(collection, field, where);
  const findCustomers = (...where: Condition[]) =>
    findIds('customers', 'id', ...where);
  const findOwners = (where: Condition) =>
    findIds('services', 'customerId', where);
  const documentedRows = rows.filter(row => row.document);
  const undocumentedRows = rows.filter(row => !row.document);
  return [
    await findCustomers(matchAny('id', listValues(rows, 'customerId'))),
    await findCustomers(
      matchLookupKeys('document', listValues(rows, 'document')),
    ),
    await findCustomers(
      matchLookupKeys('name', listValues(undocumentedRows, 'name')),
    ),
    // Another document rules a namesake out.
    await findCustomers(
      matchLookupKeys('name', listValues(documentedRows, 'name')),
      sql`document = ''`,
    ),
    await findOwners(matchAny('id', listValues(rows, 'serviceId'))),
    await findOwners(
      matchLookupKeys('pppoeUser', listValues(rows, 'pppoeUser')),
    ),
    await findOwners(
      matchLine(
        sql`onu_serial <> '' and ${matchAny(
          'onuSerial',
          listValues(rows, 'onuSerial'),
        )}`,
      ),
    ),
  ].flat();
}

/** Adds the customers of `ids` that `index` lacks, with all their services. */
async function addCustomers(
  index: CustomerIndex,
  records: RecordStore,
  ids: string[],
) {
  const newIds = ids.filter(id => !index.customersById.has(id));
  for await (const customers of readInBatches(records, 'customers', newIds)) {
    for (const customer of customers) {
      index.addCustomer({stored: customer, customer, services: [], rows: []});
    }
    const customerIds = customers.map(({id}) => id);
    const services = await records.select('services', {
      where: [matchAny('customerId', customerIds)],
    });
    const serviceIds = services.map(({id}) => id);
    const lines = indexById(await records.getMany('ftth', serviceIds));
    for (const service of services) {
      const ftth = lines.get(service.id);
      const owner = index.customersById.get(service.customerId);
      if (ftth && owner) {
        const stored = {service, ftth};
        index.addService({service, ftth, stored, owner, rowNumber: null});
      }
    }
  }
}

/** `namedBoxIds` are the splitter boxes that `rows` may name. */
export async function loadCustomerIndex(
  records: RecordStore,
  rows: readonly CustomerRow[],
  namedBoxIds: readonly string[],
): Promise<CustomerIndex> {
  const index = new CustomerIndex();
  await addCustomers(index, records, await findCustomerIds(records, rows));
  if (rows.some(row => row.port !== undefined)) {
    // A row without a box gives a port of the box that its service already uses.
    const boxIds = [...namedBoxIds, ...index.listBoxIds()];
    const portHolderIds = await records.selectDistinct(
      'services',
      'customerId',
      [matchLine(matchAny('ctoId', boxIds))],
    );
    await addCustomers(index, records, portHolderIds);
  }
  return index;
}
