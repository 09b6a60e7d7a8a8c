import {deriveId} from '../../domain/core/ids';
import type {Product, StockMove} from '../../domain/stock/records';
import {getDemoOperatorId} from './admin';
import {getItemAt, type DemoContext} from './DemoContext';

const PRODUCTS = [
  {
    name: 'GPON ONU',
    sku: 'ONU-G1',
    serialized: true,
    quantity: 4,
    serialPrefix: 'HWTC4F2F',
  },
  {
    name: 'Wi-Fi 6 router',
    sku: 'RTR-AX',
    serialized: true,
    quantity: 3,
    serialPrefix: 'RTAX27',
  },
  {name: 'Drop cable (m)', sku: 'CBL-DROP', serialized: false, quantity: 600},
  {name: 'SC/APC connector', sku: 'CON-SCAPC', serialized: false, quantity: 48},
  {name: 'Anchor clamp', sku: 'CLP-ANC', serialized: false, quantity: 25},
  {name: 'Power supply 12 V', sku: 'PSU-12', serialized: false, quantity: 2},
];

function addMove(
  demo: DemoContext,
  product: Product,
  fields: Partial<StockMove>,
): void {
  demo.add('stock-moves', {
    productId: product.id,
    stockGroupId: product.stockGroupId,
    qty: 1,
    type: 'in',
    toGroupId: null,
    fromGroupId: null,
    serial: null,
    serialKey: null,
    faulty: false,
    ticketId: null,
    loanId: null,
    note: 'Weekly restock',
    operatorId: getDemoOperatorId('supervisor'),
    at: demo.getInstant(-72),
    ...fields,
  });
}

/** Two moves that cancel out, too old for a device to hold. */
function addArchivedMoves(demo: DemoContext, product: Product): void {
  const moves = [
    {type: 'in', note: 'Opening stock', at: demo.getInstant(-120 * 24)},
    {type: 'out', note: 'Storm repairs', at: demo.getInstant(-90 * 24)},
  ] as const;
  for (const move of moves) {
    const id = deriveId(product.id, move.type);
    addMove(demo, product, {...move, id, qty: product.quantity});
  }
}

/** Gives every stock group the same products, each received in recorded moves. */
export function generateStock(demo: DemoContext): void {
  for (const {id: stockGroupId} of demo.list('stock-groups')) {
    for (const {serialPrefix, ...fields} of PRODUCTS) {
      const product = demo.add('products', {
        ...fields,
        stockGroupId,
        faultyQuantity: 0,
      });
      if (!product.serialized) {
        addArchivedMoves(demo, product);
        addMove(demo, product, {qty: product.quantity});
        continue;
      }
      for (let unitIndex = 0; unitIndex < product.quantity; unitIndex++) {
        const serial = `${serialPrefix}${
          1000 + demo.list('stock-units').length
        }`;
        demo.add('stock-units', {
          productId: product.id,
          stockGroupId,
          serial,
          serialKey: serial,
          faulty: false,
          removedAt: null,
        });
        addMove(demo, product, {serial, serialKey: serial});
      }
    }
  }
}

/** Records the ONU of each installed service as a loan. */
export function generateLoans(demo: DemoContext): void {
  const onuProduct = getItemAt(demo.list('products'), 0);
  demo.list('ftth').forEach(({onuSerial}, index) => {
    if (onuSerial) {
      demo.add('loans', {
        customerId: getItemAt(demo.list('customers'), index).id,
        productId: onuProduct.id,
        productName: onuProduct.name,
        sku: onuProduct.sku,
        serial: onuSerial,
        serialKey: onuSerial,
        faulty: false,
        state: 'loaned',
        loanedAt: demo.getInstant(-demo.pickInteger(2000, 20000)),
        returnedAt: null,
      });
    }
  });
}
