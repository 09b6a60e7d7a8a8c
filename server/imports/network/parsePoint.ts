import {portCountSchema} from '../../../domain/imports/endpoints';
import {mapFeatureFields} from '../../../domain/map/fields';
import type {MapFeature, MapFeatureKind} from '../../../domain/map/records';
import {parseRowValue, RowRefusedError} from '../RowRefusedError';
import type {Placemark} from '../runWorker';
import {toLabelKey} from '../toLabelKey';

/** "Portas: 16", "16 puertos" and the splitter ratio "1x16". */
const PORT_COUNT_PATTERNS = [
  /(?<!free |used )(?:ports|portas|puertos|capacity|capacidade?)[ :=]+(\d+)\b/i,
  /(?<![-\w])(\d+) ?(?:ports|portas|puertos)\b(?! (?:livres|libres|ocupad|usad|free|used))/i,
  /\b1 ?x ?(4|8|16|32|64)\b/i,
];

export interface Point
  extends Pick<MapFeature, 'kind' | 'lat' | 'lng' | 'label' | 'note'> {
  /** The 1-based index of the placemark. */
  number: number;
  /** Empty for an unnamed point. */
  labelKey: string;
  /** The port count that the placemark states. */
  ports: number | undefined;
}

function parsePortCount({attributeText, description, name}: Placemark) {
  const text = [attributeText, description, name].join('\n');
  const digits = PORT_COUNT_PATTERNS.map(
    pattern => pattern.exec(text)?.[1],
  ).find(Boolean);
  return digits
    ? parseRowValue('ports', portCountSchema, Number(digits))
    : undefined;
}

/** Throws `RowRefusedError` at the first invalid value. */
export function parsePoint(
  number: number,
  placemark: Placemark,
  kind: MapFeatureKind,
): Point {
  const [lng = NaN, lat = NaN, ...otherNumbers] = placemark.position ?? [];
  // Decimal commas split a position into more than its three numbers.
  if (otherNumbers.length > 1) {
    throw new RowRefusedError('invalid_coordinates', 'coordinates');
  }
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new RowRefusedError('coordinates_out_of_range', 'coordinates');
  }
  const label = parseRowValue('name', mapFeatureFields.label, placemark.name);
  return {
    number,
    kind,
    lat,
    lng,
    label,
    labelKey: toLabelKey(label),
    note: parseRowValue('note', mapFeatureFields.note, placemark.description),
    ports: kind === 'cto' ? parsePortCount(placemark) : undefined,
  };
}
