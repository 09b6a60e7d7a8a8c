import {latitudeSchema, longitudeSchema} from '../core/fields';
import {customerFields} from '../customers/fields';

/** A request may become a customer, so its contact fields follow the customer's rules. */
export const feasibilityFields = {
  name: customerFields.name,
  phone: customerFields.phone,
  address: customerFields.address.min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
};
