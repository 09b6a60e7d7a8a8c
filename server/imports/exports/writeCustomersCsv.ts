import type {Readable} from 'node:stream';
import {NIL} from 'uuid';
import type {Company} from '../../../domain/admin/records';
import type {CustomerStatus} from '../../../domain/customers/records';
import {EXPORT_FIELDS, type ExportField} from '../../../domain/imports/columns';
import type {ServiceStatus} from '../../../domain/services/records';
import type {Database} from '../../database/tables';
import type {DatabaseAccess} from '../../database/transaction';
import {getImportText} from '../texts';
import {memoize} from './memoize';
import {readPages} from './readPages';
import {writeCsv, type CsvRow} from './writeCsv';

/** A plain join of `services` would scan that whole table for each page. */
const SELECT_PAGE = `
  select customer.name, document, phone, email, address,
    customer.lat, customer.lng, customer.status,
    plan, service.status as "serviceStatus", pppoe_user as "pppoeUser",
    service.lat as "serviceLat", service.lng as "serviceLng",
    onu_serial as "onuSerial", coalesce(olts.name, ftth.olt) as olt,
    (select label from map_features where id = cto_id) as box, ftth.port, vlan,
    customer.id as "customerId", service.id as "serviceId"
  from (
    select * from customers
    where id >= coalesce($1::uuid, '${NIL}') and id is distinct from $1
    order by id limit 1000
  ) as customer
  left join lateral (
    select * from services where customer_id = customer.id order by id
  ) as service on true
  left join ftth on ftth.id = service.id
  left join olts on olts.id::text = ftth.olt
  order by customer.id, service.id`;

type StoredRow = CsvRow<ExportField> & {
  customerId: string;
  status: CustomerStatus;
  serviceStatus: ServiceStatus | null;
};

async function* readRows(database: Database, {language}: Company) {
  const translate = memoize(getImportText(language));
  const getKey = (row: StoredRow) => row.customerId;
  for await (const rows of readPages(database, SELECT_PAGE, getKey)) {
    yield rows.map(row => ({
      ...row,
      status: translate(row.status),
      serviceStatus: row.serviceStatus && translate(row.serviceStatus),
    }));
  }
}

/** One row per service, and one for each customer that has none. */
export async function writeCustomersCsv({
  database,
  records,
}: DatabaseAccess): Promise<Readable> {
  const company = await records.getCompany();
  return writeCsv(company, EXPORT_FIELDS, readRows(database, company));
}
