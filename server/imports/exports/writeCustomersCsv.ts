import type {Readable} from 'node:stream';
import type {Company} from '../../../domain/admin/records';
import type {Customer} from '../../../domain/customers/records';
import {matchAny} from '../../database/conditions';
import type {RecordStore} from '../../database/recordStore';
import {indexById} from '../indexById';
import {MultiMap} from '../MultiMap';
import {readPages} from '../readPages';
import {getImportText} from '../texts';
import {writeCsv, type CsvRow} from './writeCsv';

/** PPPoE passwords are left out: they are never written to a file in clear text. */
const COLUMNS = [
  'name',
  'document',
  'phone',
  'email',
  'address',
  'lat',
  'lng',
  'status',
  'plan',
  'serviceStatus',
  'pppoeUser',
  'serviceLat',
  'serviceLng',
  'onuSerial',
  'olt',
  'box',
  'port',
  'vlan',
  'customerId',
  'serviceId',
] as const;

type Row = CsvRow<(typeof COLUMNS)[number]>;

async function* readRows(records: RecordStore, {language}: Company) {
  const translate = getImportText(language);
  const olts = indexById(await records.list('olts'));
  const boxes = indexById(await records.find('map-features', 'kind', 'cto'));

  async function loadServiceRows(customers: Customer[]) {
    const services = await records.select('services', {
      where: [
        matchAny(
          'customerId',
          customers.map(({id}) => id),
        ),
      ],
    });
    const lines = indexById(
      await records.getMany(
        'ftth',
        services.map(({id}) => id),
      ),
    );
    const rowsByCustomerId = new MultiMap<Row>();
    for (const service of services) {
      const line = lines.get(service.id);
      rowsByCustomerId.add(service.customerId, {
        plan: service.plan,
        serviceStatus: translate(service.status),
        pppoeUser: service.pppoeUser,
        serviceLat: service.lat,
        serviceLng: service.lng,
        onuSerial: line?.onuSerial,
        olt: olts.get(line?.olt ?? '')?.name ?? line?.olt,
        box: boxes.get(line?.ctoId ?? '')?.label,
        port: line?.port,
        vlan: line?.vlan,
        serviceId: service.id,
      });
    }
    return rowsByCustomerId;
  }

  for await (const customers of readPages(records, 'customers')) {
    const rowsByCustomerId = await loadServiceRows(customers);
    yield customers.flatMap(({id, status, ...details}): Row[] => {
      const customerRow = {
        ...details,
        status: translate(status),
        customerId: id,
      };
      const serviceRows = rowsByCustomerId.get(id);
      return serviceRows.length > 0
        ? serviceRows.map(serviceRow => ({...customerRow, ...serviceRow}))
        : [customerRow];
    });
  }
}

/** One row per service, and one for each customer that has none. */
export async function writeCustomersCsv(
  records: RecordStore,
): Promise<Readable> {
  const company = await records.getCompany();
  return writeCsv(company, COLUMNS, readRows(records, company));
}
