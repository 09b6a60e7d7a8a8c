import {utils, write, type BookType} from '@e965/xlsx';

/** A cell is a value, or a SheetJS cell object with a format or a formula. */
export function buildWorkbook(
  sheets: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, {type: 'buffer', bookType, compression: true});
}

export function buildKml(...children: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <kml xmlns="http://www.opengis.net/kml/2.2"><Document>${children.join(
      '',
    )}</Document></kml>`;
}

export function buildFolder(name: string, ...children: string[]): string {
  return `<Folder><name>${name}</name>${children.join('')}</Folder>`;
}

export function buildPoint(
  name: string,
  lat: number,
  lng: number,
  description = '',
): string {
  return `<Placemark><name>${name}</name><description>${description}</description>
    <Point><coordinates>${lng},${lat},0</coordinates></Point></Placemark>`;
}

export const CABLE_PLACEMARK = `<Placemark><name>Feeder</name>
  <LineString><coordinates>-46.6,-23.5 -46.7,-23.6</coordinates></LineString></Placemark>`;
