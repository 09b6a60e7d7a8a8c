import {
  createLineSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../core/fields';

/** The fields that operators set when they create or edit a request. */
export const feasibilityFields = {
  name: createLineSchema().min(1),
  phone: createLineSchema(60),
  address: createTextSchema(500).min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
};
