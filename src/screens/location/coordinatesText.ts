import {getCoordinates} from '../../../domain/core/geo';
import {parseCoordinates} from '../../../domain/core/parseCoordinates';

interface CoordinateFields {
  lat: number | null;
  lng: number | null;
}

/** Six decimals resolve about 10 cm. */
const DECIMAL_COUNT = 6;

export function toCoordinatesText(
  record: CoordinateFields | undefined,
): string {
  const coordinates = record && getCoordinates(record);
  return coordinates
    ? [coordinates.lat, coordinates.lng]
        .map(degrees => degrees.toFixed(DECIMAL_COUNT))
        .join(', ')
    : '';
}

export function toCoordinateFields(text: string): CoordinateFields {
  const parsed = parseCoordinates(text);
  return parsed.ok ? parsed.value : {lat: null, lng: null};
}
