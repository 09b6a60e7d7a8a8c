import {z} from 'zod';
import {defineWrite, type Draft} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {hasPermission} from '../core/permissions';
import {accept, refuse} from '../core/result';
import {
  checkSerialIsFree,
  resetOutdatedProvisioning,
} from '../ftth/equipmentChange';
import {normalizeOnuSerial} from '../ftth/onuSerial';
import {moveNoteSchema, optionalSerialSchema} from '../stock/fields';
import {lockStockGroups} from '../stock/groupProducts';
import {toSerialKey} from '../stock/serialKey';
import {listUnitKeys, loadSerialLocations} from '../stock/serialLocations';
import {StockLedger} from '../stock/StockLedger';
import {createLoanRequest, lendItem, returnItem} from './loanItems';

/** The target is the service's FTTH record, so `baseUpdatedAt` is that record's version. */
export const swapEquipment = defineWrite({
  name: 'swapEquipment',
  route: 'POST /services/:id/swap',
  summary: "Take back a service's ONU, lend another and reset its provisioning",
  permission: 'loan.manage',
  collection: 'ftth',
  operation: 'update',
  input: z.strictObject({
    id: idSchema,
    /** Null when the old unit is not on loan, as after an import. */
    loanId: idSchema.nullable(),
    /** The condition of the old unit. */
    faulty: z.boolean().default(false),
    productId: idSchema,
    serial: optionalSerialSchema,
    note: moveNoteSchema,
  }),
  async load(reader, {id, loanId, productId, serial}, {actor}) {
    const onuSerial = normalizeOnuSerial(toSerialKey(serial ?? '')) ?? '';
    const ftth = await reader.getRequired('ftth', id);
    const service = await reader.getRequired('services', id);
    const oldLoan = loanId ? await reader.getRequired('loans', loanId) : null;
    await lockStockGroups(reader, [actor.stockGroupId]);
    return {
      onuSerial,
      ftth,
      service,
      oldLoan,
      product: await reader.getRequired('products', productId),
      groupProducts: await reader.find(
        'products',
        'stockGroupId',
        actor.stockGroupId,
      ),
      locations: await loadSerialLocations(reader, serial ? [serial] : []),
      serialRefusal: await checkSerialIsFree(reader, id, onuSerial, 'serial'),
    };
  },
  listDependencies: ({locations}) => listUnitKeys(locations),
  decide(records, {faulty, serial, note}, context) {
    const {onuSerial, ftth, service, oldLoan, groupProducts} = records;
    if (!hasPermission(context.actor, 'ftth.edit')) {
      return refuse('forbidden');
    }
    if (oldLoan && oldLoan.customerId !== service.customerId) {
      return refuse('loan_of_other_customer', {field: 'loanId'});
    }

    const ledger = new StockLedger(context);
    const returnedLoans: Draft<'loans'>[] = [];
    if (oldLoan) {
      const returnedLoan = returnItem(ledger, context, {
        loan: oldLoan,
        groupProducts,
        faulty,
        note,
      });
      if (!returnedLoan.ok) {
        return returnedLoan;
      }
      returnedLoans.push(returnedLoan.value);
    }
    const newLoan = lendItem(ledger, context, {
      loanId: context.deriveId('loan'),
      customerId: service.customerId,
      product: records.product,
      request: createLoanRequest(serial),
      unitsOnHand: records.locations.units,
      note,
    });
    if (!newLoan.ok) {
      return newLoan;
    }
    if (onuSerial === '') {
      return refuse('serial_not_onu', {field: 'serial'});
    }

    // The last signal reading came from the old unit.
    const editedFtth = {...ftth, onuSerial, signalDbm: null};
    return (
      records.serialRefusal ??
      accept({
        ...ledger.getDrafts(),
        loans: [...returnedLoans, newLoan.value],
        ftth: [resetOutdatedProvisioning(ftth, editedFtth)],
      })
    );
  },
});
