import {refuse, type Refusal} from './result';

/** Refuses a record that has only one of `lat` and `lng`. */
export function checkCoordinatePair({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Refusal | undefined {
  if ((lat === null) === (lng === null)) {
    return undefined;
  }
  return refuse('required', {field: lat === null ? 'lat' : 'lng'});
}
