import fc from 'fast-check';
import {createLoan} from '../../loans/createLoan';
import {returnLoan} from '../../loans/returnLoan';
import {swapEquipment} from '../../loans/swapEquipment';
import {createStockMove} from '../createStockMove';
import {
  createStockFixture,
  FIRST_SERIAL,
  SECOND_SERIAL,
  type StockFixture,
} from './createStockFixture';

const SEED = 20260310;
const STEP_KINDS = [
  'in',
  'out',
  'transfer',
  'loan',
  'lend',
  'return',
  'swap',
] as const;

/** Three units, each with a second spelling. */
const UNIT_BY_SPELLING: Record<string, number> = {
  [FIRST_SERIAL]: 1,
  '485754434F21A9C0': 1,
  [SECOND_SERIAL]: 2,
  'hwtc-4f21a9c1': 2,
  ZTEGC0000003: 3,
  'ZTEG C000 0003': 3,
};

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  isOtherTechnician: fc.boolean(),
  serial: fc.option(fc.constantFrom(...Object.keys(UNIT_BY_SPELLING)), {
    freq: 3,
  }),
  qty: fc.integer({min: 1, max: 3}),
  faulty: fc.constantFrom(false, false, false, true),
  loanIndex: fc.nat(10),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Steps ignore what is on hand, so the rules refuse many of them. */
function runStep(fixture: StockFixture, step: Step) {
  const {kind, serial, faulty} = step;
  const {technician, otherTechnician, customerId, serviceId} = fixture;
  const actor = step.isOtherTechnician ? otherTechnician : technician;
  const colleague = step.isOtherTechnician ? technician : otherTechnician;
  const productId = fixture.findProduct(actor, serial ? 'ONU-1' : 'RTR-1')?.id;
  const loans = fixture.list('loans');
  const loanId = loans[step.loanIndex % loans.length]?.id ?? null;

  switch (kind) {
    case 'lend':
      return fixture.run(actor, createLoan, {customerId, productId, serial});
    case 'return':
      return fixture.run(actor, returnLoan, {id: loanId, faulty});
    case 'swap':
      return fixture.run(actor, swapEquipment, {
        id: serviceId,
        loanId,
        productId,
        serial,
        faulty,
      });
    default:
      return fixture.run(actor, createStockMove, {
        type: kind,
        productId,
        serial,
        faulty,
        qty: serial ? 1 : step.qty,
        toGroupId: kind === 'transfer' ? colleague.stockGroupId : null,
        customerId: kind === 'loan' ? customerId : null,
      });
  }
}

/** Runs `checkInvariant` after every step of many random sequences. */
async function checkAfterEachStep(
  checkInvariant: (fixture: StockFixture) => void,
) {
  const acceptedKinds = new Set<string>();
  const sequenceArbitrary = fc.array(stepArbitrary, {
    maxLength: 80,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async steps => {
      const fixture = await createStockFixture();
      for (const step of steps) {
        if ((await runStep(fixture, step)).ok) {
          acceptedKinds.add(step.kind);
          checkInvariant(fixture);
        }
      }
    }),
    {seed: SEED, numRuns: 40},
  );
  // Guards against sequences that the rules refuse entirely.
  expect(acceptedKinds).toEqual(new Set(STEP_KINDS));
}

function listUnitsOnHand(fixture: StockFixture) {
  return fixture.list('stock-units').filter(unit => unit.removedAt === null);
}

test('each quantity equals the sum of its moves', () =>
  checkAfterEachStep(fixture => {
    for (const product of fixture.list('products')) {
      const moveTotal = fixture
        .list('stock-moves')
        .filter(move => move.productId === product.id)
        .reduce(
          (total, {type, qty}) => total + (type === 'in' ? qty : -qty),
          0,
        );
      expect(product.quantity).toBe(moveTotal);
    }
  }));

test('no working or faulty quantity is negative', () =>
  checkAfterEachStep(fixture => {
    const quantities = fixture
      .list('products')
      .flatMap(({quantity, faultyQuantity}) => [
        faultyQuantity,
        quantity - faultyQuantity,
      ]);
    expect(Math.min(...quantities)).toBeGreaterThanOrEqual(0);
  }));

test('no serial is in two places', () =>
  checkAfterEachStep(fixture => {
    const openLoans = fixture
      .list('loans')
      .filter(loan => loan.state === 'loaned' && loan.serial !== '');
    const locatedUnits = [...listUnitsOnHand(fixture), ...openLoans].map(
      ({serial}) => UNIT_BY_SPELLING[serial],
    );
    expect(locatedUnits).toHaveLength(new Set(locatedUnits).size);
  }));

test("a serialized product's quantities count its units on hand", () =>
  checkAfterEachStep(fixture => {
    for (const product of fixture
      .list('products')
      .filter(({serialized}) => serialized)) {
      const units = listUnitsOnHand(fixture).filter(
        unit => unit.productId === product.id,
      );
      expect(product).toMatchObject({
        quantity: units.length,
        faultyQuantity: units.filter(unit => unit.faulty).length,
      });
    }
  }));
