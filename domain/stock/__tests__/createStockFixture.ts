import {createRuleRunner} from '../../core/__tests__/createRuleRunner';
import {createId} from '../../core/ids';
import {DEFAULT_GROUP_PERMISSIONS, type Actor} from '../../core/permissions';
import {createCustomer} from '../../customers/createCustomer';
import {createService} from '../../services/createService';
import {createProduct} from '../productWrites';

export const FIRST_SERIAL = 'HWTC4F21A9C0';
export const SECOND_SERIAL = 'HWTC4F21A9C1';

/** A customer with a service, and a technician who holds two ONUs and two routers. */
export async function createStockFixture() {
  const runner = createRuleRunner();
  const owner = runner.addOperator('Olivia', DEFAULT_GROUP_PERMISSIONS.Owner);
  const {stockGroupId} = runner.technician;
  const customerId = createId();
  const serviceId = createId();
  const onuId = createId();
  const routerId = createId();
  await runner.runAccepted(owner, createCustomer, {
    id: customerId,
    name: 'Camila Núñez',
  });
  await runner.runAccepted(owner, createService, {
    id: serviceId,
    customerId,
    plan: 'Fibre 300',
  });
  await runner.runAccepted(owner, createProduct, {
    id: onuId,
    name: 'ONU',
    sku: 'ONU-1',
    stockGroupId,
    serialized: true,
    serials: [FIRST_SERIAL, SECOND_SERIAL],
  });
  await runner.runAccepted(owner, createProduct, {
    id: routerId,
    name: 'Router',
    sku: 'RTR-1',
    stockGroupId,
    quantity: 2,
  });

  function findProduct(actor: Actor, sku: string) {
    return runner
      .list('products')
      .find(
        product =>
          product.stockGroupId === actor.stockGroupId && product.sku === sku,
      );
  }

  function listSerialsOnHand(actor: Actor) {
    return runner
      .list('stock-units')
      .filter(
        unit => unit.stockGroupId === actor.stockGroupId && !unit.removedAt,
      )
      .map(unit => unit.serial)
      .sort();
  }

  return {
    ...runner,
    owner,
    customerId,
    serviceId,
    onuId,
    routerId,
    findProduct,
    listSerialsOnHand,
  };
}

export type StockFixture = Awaited<ReturnType<typeof createStockFixture>>;
