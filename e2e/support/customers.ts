import {getDemoOperatorId} from '../../dev/demo/admin';
import type {DemoRole} from '../../dev/demo/logins';
import type {RecordStore} from '../../server/database/recordStore';

interface RecordSource {
  context: {records: RecordStore};
}

/** The server's copy of a demo customer, with their service and its FTTH data. */
export async function findDemoCustomer(
  {context: {records}}: RecordSource,
  name: string,
) {
  const customers = await records.list('customers');
  const customer = customers.find(candidate => candidate.name === name)!;
  const services = await records.find('services', 'customerId', customer.id);
  const service = services[0]!;
  return {customer, service, ftth: (await records.get('ftth', service.id))!};
}

/** The server's copy of a product in the stock group of `role`, with its serials on hand. */
export async function findDemoProduct(
  {context: {records}}: RecordSource,
  role: DemoRole,
  sku: string,
) {
  const operator = await records.get('operators', getDemoOperatorId(role));
  const products = await records.find('products', 'sku', sku);
  const product = products.find(
    ({stockGroupId}) => stockGroupId === operator?.stockGroupId,
  )!;
  const units = await records.find('stock-units', 'productId', product.id);
  const unitsOnHand = units.filter(unit => unit.removedAt === null);
  return {...product, serials: unitsOnHand.map(unit => unit.serial).sort()};
}
