import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '../core/fields';
import type {Coordinates} from '../core/geo';

/** Requiring the decimals keeps a decimal comma apart from the comma between the two values. */
const DEGREES = String.raw`([+-]?\d{1,3}[.,]\d+)°?`;
const COORDINATE_PAIR = new RegExp(
  String.raw`^\(?${DEGREES}[\s,;]+${DEGREES}\)?$`,
);

const coordinatesSchema = z.object({lat: latitudeSchema, lng: longitudeSchema});

/** Parses "latitude, longitude" in decimal degrees. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATE_PAIR.exec(text.trim().replace(/\u2212/g, '-'));
  if (!match) {
    return null;
  }
  const [lat, lng] = match
    .slice(1)
    .map(degrees => Number(degrees.replace(',', '.')));
  return coordinatesSchema.safeParse({lat, lng}).data ?? null;
}
