import type {Product} from '../../domain/stock/records';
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

function addIncomingMove(
  demo: DemoContext,
  product: Product,
  qty: number,
  serial: string | null,
): void {
  demo.add('stock-moves', {
    productId: product.id,
    stockGroupId: product.stockGroupId,
    qty,
    type: 'in',
    toGroupId: null,
    fromGroupId: null,
    serial,
    serialKey: serial,
    faulty: false,
    ticketId: null,
    loanId: null,
    note: 'Weekly restock',
    operatorId: getDemoOperatorId('supervisor'),
    at: demo.getInstant(-72),
  });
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
        addIncomingMove(demo, product, product.quantity, null);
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
        addIncomingMove(demo, product, 1, serial);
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
