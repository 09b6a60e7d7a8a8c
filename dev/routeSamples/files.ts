import {PNG} from 'pngjs';
import type {UploadedFile} from '../../server/middleware/readRequest';
import {createMarker} from './Sample';

const IMAGE_CONTENT = PNG.sync.write(new PNG({width: 64, height: 32}));

export function createImageFile(): UploadedFile {
  return {name: 'image.png', content: IMAGE_CONTENT};
}

export function createCustomerFile(): UploadedFile {
  const marker = createMarker();
  const lines = [
    'Name,Document,Phone,Plan,PPPoE user,ONU serial',
    `${marker},${marker},555 0100,Fibre 300,${marker},${marker}`,
  ];
  return {name: 'customers.csv', content: Buffer.from(lines.join('\n'))};
}

export function createMapFile(): UploadedFile {
  const text = `<kml xmlns="http://www.opengis.net/kml/2.2"><Folder>
    <name>Poles</name>
    <Placemark>
      <name>${createMarker()}</name>
      <Point><coordinates>-46.63,-23.55</coordinates></Point>
    </Placemark>
  </Folder></kml>`;
  return {name: 'network.kml', content: Buffer.from(text)};
}
