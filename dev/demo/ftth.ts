import {createEmptyFtth} from '../../domain/ftth/records';
import {getItemAt, type DemoContext} from './DemoContext';
import {CUSTOMERS_PER_BLOCK} from './townGrid';

export function generateOlts(demo: DemoContext): void {
  const connection = {
    writeEnabled: true,
    host: '127.0.0.1',
    username: 'lastspan',
    password: 'simulator',
  };
  demo.add('olts', {
    ...connection,
    name: 'North MA5800',
    vendor: 'huawei',
    port: 2201,
  });
  demo.add('olts', {
    ...connection,
    name: 'South C320',
    vendor: 'zte',
    port: 2202,
  });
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
    const box = getItemAt(boxes, Math.floor(index / CUSTOMERS_PER_BLOCK));
    const onuSerial = `HWTC${demo.pickDigits(3, 16)}${index
      .toString(16)
      .padStart(5, '0')}`.toUpperCase();
    demo.add('ftth', {
      ...createEmptyFtth(service.id),
      olt: box.oltId ?? '',
      ctoId: box.id,
      port: (index % CUSTOMERS_PER_BLOCK) + 1,
      onuSerial,
      signalDbm: demo.pickInteger(-225, -185) / 10,
      vlan: 210,
      provisionState: 'ok',
      provisionedSerial: onuSerial,
    });
  });
}
