import {deriveId} from '../../domain/core/ids';
import {OLT_DEFAULTS} from '../../domain/ftth/oltWrites';
import {METER_READING_FIELDS} from '../../domain/ftth/readings';
import {createEmptyFtth} from '../../domain/ftth/records';
import {getDemoOperatorId} from './admin';
import {getItemAt, type DemoContext} from './DemoContext';
import {NAMED_CUSTOMERS} from './names';
import {locateCustomer} from './townGrid';

export const DEMO_OLTS = [
  {id: deriveId('demo-olt', 'north'), name: 'North MA5800', vendor: 'huawei'},
  {id: deriveId('demo-olt', 'south'), name: 'South C320', vendor: 'zte'},
] as const;

export const DEMO_VLAN = 210;

/** The OLTs stay manual, and so contact nothing, until simulators are attached to them. */
export function generateOlts(demo: DemoContext): void {
  for (const {id, name} of DEMO_OLTS) {
    demo.add('olts', {...OLT_DEFAULTS, id, name, vendor: 'manual'});
  }
}

/** Gives each named customer's line the meter reading of an earlier visit. */
function generateReadings(demo: DemoContext): void {
  const lines = demo.list('ftth').slice(0, NAMED_CUSTOMERS.length);
  for (const {serviceId, ctoId, signalDbm} of lines) {
    if (signalDbm !== null) {
      demo.add('readings', {
        ...METER_READING_FIELDS,
        id: deriveId('demo-reading', serviceId),
        serviceId,
        ctoId,
        signalDbm,
        ticketId: null,
        operatorId: getDemoOperatorId('technician'),
        at: demo.getLocalInstant(-40, '10:20'),
      });
    }
  }
}

/** Connects each installed service to the splitter box of its block. */
export function generateFtth(demo: DemoContext): void {
  const boxes = demo
    .list('map-features')
    .filter(feature => feature.kind === 'cto');
  demo.list('services').forEach((service, index) => {
    if (service.status === 'pending') {
      demo.add('ftth', createEmptyFtth(service.id));
      return;
    }
    const box = getItemAt(boxes, locateCustomer(index).blockIndex);
    const onuSerial = `HWTC${demo.pickDigits(3, 16)}${index
      .toString(16)
      .padStart(5, '0')}`.toUpperCase();
    demo.add('ftth', {
      ...createEmptyFtth(service.id),
      olt: box.oltId ?? '',
      ctoId: box.id,
      port: locateCustomer(index).port,
      onuSerial,
      signalDbm: demo.pickInteger(-225, -185) / 10,
      vlan: DEMO_VLAN,
      provisionState: 'ok',
      provisionedSerial: onuSerial,
    });
  });
  generateReadings(demo);
}
