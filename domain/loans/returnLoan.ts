import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';
import {moveNoteSchema} from '../stock/fields';
import {lockStockGroups} from '../stock/groupProducts';
import {StockLedger} from '../stock/StockLedger';
import {returnItem} from './loanItems';

export const returnLoan = defineWrite({
  name: 'returnLoan',
  route: 'POST /loans/:id/return',
  summary: "Take a loaned item back into the operator's stock",
  permission: 'loan.manage',
  collection: 'loans',
  operation: 'action',
  input: z.strictObject({
    id: idSchema,
    faulty: z.boolean().default(false),
    note: moveNoteSchema,
  }),
  async load(reader, {id}, {actor}) {
    const loan = await reader.getRequired('loans', id);
    await lockStockGroups(reader, [actor.stockGroupId]);
    const groupProducts = await reader.find(
      'products',
      'stockGroupId',
      actor.stockGroupId,
    );
    return {loan, groupProducts};
  },
  decide(records, {faulty, note}, context) {
    const ledger = new StockLedger(context);
    const loan = returnItem(ledger, context, {...records, faulty, note});
    return loan.ok
      ? accept({...ledger.getDrafts(), loans: [loan.value]})
      : loan;
  },
});
