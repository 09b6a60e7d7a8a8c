/**
 * The only code that changes a quantity. It records a move with each change, so
 * a product's quantity always equals the sum of its moves.
 */
import type {Draft, WriteContext} from '../core/defineWrite';
import type {StockMove, StockUnit} from './records';
import {toSerialKey} from './serialKey';

/** What one move carries: one serialized unit, or a quantity in one condition. */
export interface StockItem {
  qty: number;
  faulty: boolean;
  serial: string | null;
  /** The record of a serialized item that is on hand. */
  unit?: StockUnit;
}

type MoveDetails = Partial<
  Pick<StockMove, 'note' | 'ticketId' | 'loanId' | 'toGroupId' | 'fromGroupId'>
>;

export function toStockItem(unit: StockUnit): StockItem {
  return {qty: 1, faulty: unit.faulty, serial: unit.serial, unit};
}

/** The change that `move` makes to its product's quantity. */
export function getSignedQuantity(move: Pick<StockMove, 'type' | 'qty'>) {
  return move.type === 'in' ? move.qty : -move.qty;
}

/** Collects the stock records that one write creates or changes. */
export class StockLedger {
  private readonly products = new Map<string, Draft<'products'>>();
  private readonly units: Draft<'stock-units'>[] = [];
  private readonly moves: Draft<'stock-moves'>[] = [];

  /** `firstMoveId` is for a write whose target is the move itself. */
  constructor(
    private readonly context: WriteContext,
    private readonly firstMoveId?: string,
  ) {}

  addItem(product: Draft<'products'>, item: StockItem, details: MoveDetails) {
    this.recordMove(product, item, 'in', details);
    if (item.serial) {
      const serialKey = toSerialKey(item.serial);
      this.units.push({
        id: this.context.deriveId(`stock-unit/${serialKey}`),
        productId: product.id,
        stockGroupId: product.stockGroupId,
        serial: item.serial,
        serialKey,
        faulty: item.faulty,
        removedAt: null,
      });
    }
  }

  removeItem(
    product: Draft<'products'>,
    item: StockItem,
    type: Exclude<StockMove['type'], 'in'>,
    details: MoveDetails,
  ) {
    this.recordMove(product, item, type, details);
    if (item.unit) {
      this.units.push({...item.unit, removedAt: this.context.receivedAt});
    }
  }

  transferItem(
    source: Draft<'products'>,
    destination: Draft<'products'>,
    item: StockItem,
    note: string,
  ) {
    this.removeItem(source, item, 'transfer', {
      note,
      toGroupId: destination.stockGroupId,
    });
    this.addItem(destination, item, {note, fromGroupId: source.stockGroupId});
  }

  getDrafts() {
    return {
      products: Array.from(this.products.values()),
      'stock-units': this.units,
      'stock-moves': this.moves,
    };
  }

  private createMoveId(): string {
    const index = this.moves.length;
    return index === 0 && this.firstMoveId
      ? this.firstMoveId
      : this.context.deriveId(`stock-move/${index}`);
  }

  private recordMove(
    product: Draft<'products'>,
    {qty, faulty, serial}: StockItem,
    type: StockMove['type'],
    details: MoveDetails,
  ) {
    const current = this.products.get(product.id) ?? product;
    const difference = getSignedQuantity({type, qty});
    this.products.set(product.id, {
      ...current,
      quantity: current.quantity + difference,
      faultyQuantity: current.faultyQuantity + (faulty ? difference : 0),
    });
    this.moves.push({
      id: this.createMoveId(),
      productId: product.id,
      stockGroupId: product.stockGroupId,
      qty,
      type,
      serial,
      serialKey: serial && toSerialKey(serial),
      faulty,
      toGroupId: null,
      fromGroupId: null,
      ticketId: null,
      loanId: null,
      note: '',
      operatorId: this.context.actor.operatorId,
      at: this.context.at,
      ...details,
    });
  }
}
