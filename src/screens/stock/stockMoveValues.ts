import {splitSerials} from '../../../domain/stock/fields';
import type {Product, StockMoveType} from '../../../domain/stock/records';

export interface StockMoveValues {
  productId: string;
  type: StockMoveType;
  qty: number | null;
  /** One serial on each line. */
  serial: string;
  faulty: boolean;
  toGroupId: string | null;
  customerId: string | null;
  ticketId: string | null;
  note: string;
}

/** Drops the values of the fields that the form hides for this product and type. */
export function toStockMoveInput(
  {serial, ...values}: StockMoveValues,
  product: Product | undefined,
) {
  const {type} = values;
  const serials = product?.serialized ? splitSerials(serial) : [];
  const isQuantityTyped = !product?.serialized && type !== 'loan';
  return {
    ...values,
    serials,
    // At least 1, so that a missing serial is reported and not a quantity of 0.
    qty: isQuantityTyped ? values.qty : Math.max(1, serials.length),
    toGroupId: type === 'transfer' ? values.toGroupId : null,
    customerId: type === 'loan' ? values.customerId : null,
  };
}
