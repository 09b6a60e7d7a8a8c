/** Stock, FTTH, the map and routes. */
import {formatOwnerLabel} from '../../server/olt/provisionOnu';
import {createMarker, referTo, type Samples, type SampleSetup} from './Sample';

const VLAN = 210;
const POINT_COUNT = 20;
const POINT_INTERVAL_MS = 15000;

async function addSerializedUnit({applyWrite}: SampleSetup) {
  const serial = createMarker();
  const productId = await applyWrite('createProduct', {
    serialized: true,
    quantity: 1,
    serials: [serial],
  });
  return {productId, serial};
}

/** A line whose ONU is authorized on the simulated OLT. */
async function addInstalledLine(
  {applyWrite, olt}: SampleSetup,
  ctoId: string,
  port: number,
) {
  const serial = createMarker();
  const id = await applyWrite('updateFtth', {
    olt: olt.id,
    onuSerial: serial,
    ctoId,
    port,
  });
  const description = formatOwnerLabel(id);
  olt.plant.installOnu({serial, ponPort: '0/1/2', vlan: VLAN, description});
  return id;
}

function createPoints() {
  return Array.from({length: POINT_COUNT}, (_item, index) => ({
    lat: -23.55 + index / 1000,
    lng: -46.63,
    speedKmh: 27,
    at: new Date(
      Date.now() - (POINT_COUNT - index) * POINT_INTERVAL_MS,
    ).toISOString(),
  }));
}

export const fieldSamples: Samples = {
  createStockGroup: {name: createMarker},
  updateStockGroup: {id: referTo('createStockGroup'), name: createMarker},
  createProduct: {
    name: createMarker,
    sku: createMarker,
    stockGroupId: ({operator}) => operator.stockGroupId,
    quantity: 5,
  },
  updateProduct: {id: referTo('createProduct'), name: createMarker},
  createStockMove: {
    productId: referTo('createProduct'),
    type: 'transfer',
    qty: 1,
    toGroupId: referTo('createStockGroup'),
    note: createMarker,
  },
  createLoan: async setup => ({
    customerId: referTo('createCustomer'),
    ...(await addSerializedUnit(setup)),
  }),
  returnLoan: {id: referTo('createLoan')},
  swapEquipment: async setup => ({
    id: referTo('createService'),
    loanId: null,
    ...(await addSerializedUnit(setup)),
  }),

  // A manual OLT is never contacted.
  createOlt: {
    name: createMarker,
    vendor: 'manual',
    username: createMarker,
    password: createMarker,
  },
  updateOlt: {id: referTo('createOlt'), gemIndex: 2},
  resetOltHostKey: {id: referTo('createOlt')},
  testOltConnection: {id: ({olt}) => olt.id},
  listUnauthorizedOnus: {id: ({olt}) => olt.id},
  updateFtth: {
    id: referTo('createService'),
    ctoId: referTo('createMapFeature'),
    port: 1,
    onuSerial: createMarker,
    vlan: VLAN,
  },
  getFtth: {id: referTo('updateFtth')},
  recordMeterReading: {serviceId: referTo('createService'), signalDbm: -21.5},
  requestProvisioning: {id: referTo('updateFtth', {olt: referTo('createOlt')})},
  recordManualProvisioning: {id: referTo('requestProvisioning'), state: 'ok'},
  async collectFtthInfo(setup) {
    const ctoId = await setup.applyWrite('createMapFeature');
    await addInstalledLine(setup, ctoId, 1);
    return {id: await addInstalledLine(setup, ctoId, 2)};
  },

  createMapFeature: {
    kind: 'cto',
    lat: -23.55,
    lng: -46.63,
    label: createMarker,
    ports: 16,
  },
  updateMapFeature: {id: referTo('createMapFeature'), note: createMarker},
  removeMapFeature: {id: referTo('createMapFeature')},
  async getBoxPorts({applyWrite}) {
    const id = await applyWrite('createMapFeature');
    await applyWrite('updateFtth', {ctoId: id});
    return {id};
  },

  createRoute: {points: createPoints},
  appendRoutePoints: {
    id: referTo('createRoute', {points: []}),
    points: createPoints,
  },
  endRoute: {
    id: referTo('createRoute'),
    endedAt: () => new Date().toISOString(),
  },
  getRoute: {id: referTo('createRoute')},
};
