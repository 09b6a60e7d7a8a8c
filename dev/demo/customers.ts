import {splitWords} from '../../domain/core/text';
import type {Customer, CustomerStatus} from '../../domain/customers/records';
import type {DemoContext} from './DemoContext';
import {
  FIRST_NAMES,
  LAST_NAMES,
  NAMED_CUSTOMERS,
  RARE_FIRST_NAMES,
  STREET_NAMES,
  STREET_TYPES,
} from './names';
import {locateCustomer, pickPositionInBlock} from './townGrid';

/** Monthly price in cents by plan. */
export const PLAN_PRICES: Record<string, number> = {
  'Fibre 100': 2900,
  'Fibre 300': 3900,
  'Fibre 600': 5400,
  'Fibre 1000': 7900,
};

/** A smaller provider repeats few first names, so it needs no rare ones. */
const RARE_NAME_START_INDEX = 200;

export function generateContact(demo: DemoContext, firstName?: string) {
  const lastNames = Array.from({length: demo.pickInteger(1, 2)}, () =>
    demo.pickItem(LAST_NAMES),
  );
  return {
    name: [firstName ?? demo.pickItem(FIRST_NAMES), ...new Set(lastNames)].join(
      ' ',
    ),
    phone: `(${demo.pickInteger(201, 989)}) 555-${demo.pickInteger(
      1000,
      9999,
    )}`,
    address: `${demo.pickInteger(1, 480)} ${demo.pickItem(
      STREET_NAMES,
    )} ${demo.pickItem(STREET_TYPES)}`,
  };
}

function pickStatus(demo: DemoContext): CustomerStatus {
  if (demo.pickBoolean(86)) {
    return 'active';
  }
  return demo.pickBoolean(58) ? 'suspended' : 'cancelled';
}

function generateService(
  demo: DemoContext,
  customer: Customer,
  login: string,
  isNamed: boolean,
): void {
  const awaitsInstallation = customer.name === 'Farid Haddad';
  demo.add('services', {
    customerId: customer.id,
    plan: isNamed ? 'Fibre 300' : demo.pickItem(Object.keys(PLAN_PRICES)),
    status: awaitsInstallation ? 'pending' : customer.status,
    pppoeUser: login,
    pppoePass: demo.pickDigits(10, 36),
    lat: customer.lat,
    lng: customer.lng,
  });
}

/** Adds customers with one service each, at the same index in both collections. */
export function generateCustomers(
  demo: DemoContext,
  customerCount: number,
): void {
  for (let index = 0; index < customerCount; index++) {
    const namedCustomer = NAMED_CUSTOMERS[index];
    const contact = namedCustomer ?? {
      ...generateContact(demo, RARE_FIRST_NAMES[index - RARE_NAME_START_INDEX]),
      status: pickStatus(demo),
    };
    const words = splitWords(contact.name);
    const login = `${words[0]?.[0]}.${words[words.length - 1]}${
      namedCustomer ? '' : index
    }`;
    const customer = demo.add('customers', {
      ...contact,
      document: `${demo.pickDigits(3)}.${demo.pickDigits(3)}.${demo.pickDigits(
        3,
      )}-${demo.pickDigits(2)}`,
      email: `${login}@mail.example`,
      ...pickPositionInBlock(demo, locateCustomer(index).blockIndex),
    });
    generateService(demo, customer, login, namedCustomer !== undefined);
  }
}
