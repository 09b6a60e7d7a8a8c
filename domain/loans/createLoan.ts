import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {moveNoteSchema, optionalSerialSchema} from '../stock/fields';
import {lockStockGroups} from '../stock/groupProducts';
import {listUnitKeys, loadSerialLocations} from '../stock/serialLocations';
import {StockLedger} from '../stock/StockLedger';
import {createLoanRequest, lendItem} from './loanItems';

export const createLoan = defineWrite({
  name: 'createLoan',
  route: 'POST /loans',
  summary: "Lend one item from the operator's stock to a customer",
  permission: 'loan.manage',
  collection: 'loans',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    customerId: idSchema,
    productId: idSchema,
    serial: optionalSerialSchema,
    note: moveNoteSchema,
  }),
  async load(reader, {customerId, productId, serial}, {actor}) {
    await reader.getRequired('customers', customerId);
    await lockStockGroups(reader, [actor.stockGroupId]);
    return {
      product: await reader.getRequired('products', productId),
      locations: await loadSerialLocations(reader, serial ? [serial] : []),
    };
  },
  listDependencies: ({locations}) => listUnitKeys(locations),
  decide({product, locations}, {id, customerId, serial, note}, context) {
    const ledger = new StockLedger(context);
    const loan = lendItem(ledger, context, {
      loanId: id,
      customerId,
      product,
      request: createLoanRequest(serial),
      unitsOnHand: locations.units,
      note,
    });
    return loan.ok
      ? accept({...ledger.getDrafts(), loans: [loan.value]})
      : loan;
  },
});
