/** The two steps that loans, returns and swaps are made of. */
import type {Draft, WriteContext} from '../core/defineWrite';
import {accept, refuse, type Result} from '../core/result';
import {resolveGroupProduct} from '../stock/groupProducts';
import type {Product, StockUnit} from '../stock/records';
import {selectWorkingItems, type ItemRequest} from '../stock/selectItems';
import type {StockLedger} from '../stock/StockLedger';
import type {Loan} from './records';

interface LendOptions {
  loanId: string;
  customerId: string;
  product: Product;
  request: ItemRequest;
  unitsOnHand: readonly StockUnit[];
  note: string;
}

interface ReturnOptions {
  loan: Loan;
  /** The products of the actor's stock group. */
  groupProducts: readonly Product[];
  faulty: boolean;
  note: string;
}

export function createLoanRequest(serial: string | null): ItemRequest {
  return {qty: 1, faulty: false, serials: serial ? [serial] : []};
}

/** Takes one working item out of the actor's own stock and returns its loan. */
export function lendItem(
  ledger: StockLedger,
  {actor, at}: WriteContext,
  {loanId, customerId, product, request, unitsOnHand, note}: LendOptions,
): Result<Draft<'loans'>> {
  if (product.stockGroupId !== actor.stockGroupId) {
    return refuse('forbidden');
  }
  if (request.qty !== 1) {
    return refuse('loan_quantity_not_one', {field: 'qty'});
  }
  const items = selectWorkingItems(product, request, unitsOnHand);
  if (!items.ok) {
    return items;
  }
  for (const item of items.value) {
    ledger.removeItem(product, item, 'loan', {note, loanId});
  }
  const unit = items.value[0]?.unit;
  return accept({
    id: loanId,
    customerId,
    productId: product.id,
    productName: product.name,
    sku: product.sku,
    serial: unit?.serial ?? '',
    serialKey: unit?.serialKey ?? null,
    state: 'loaned',
    loanedAt: at,
    returnedAt: null,
    faulty: false,
  });
}

/** Puts a loaned item into the actor's stock, whoever lent it, and closes the loan. */
export function returnItem(
  ledger: StockLedger,
  {actor, at}: WriteContext,
  {loan, groupProducts, faulty, note}: ReturnOptions,
): Result<Draft<'loans'>> {
  if (loan.state === 'returned') {
    return refuse('loan_already_returned');
  }
  const serial = loan.serial || null;
  const product = resolveGroupProduct(actor.stockGroupId, groupProducts, {
    sku: loan.sku,
    name: loan.productName,
    serialized: serial !== null,
  });
  ledger.addItem(product, {qty: 1, faulty, serial}, {note, loanId: loan.id});
  return accept({...loan, state: 'returned', returnedAt: at, faulty});
}
