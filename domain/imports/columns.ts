/** The values that a column of a customer spreadsheet can be mapped to. */
export const IMPORT_FIELDS = [
  'name',
  'lastName',
  'document',
  'phone',
  'secondPhone',
  'email',
  'address',
  'houseNumber',
  'addressDetail',
  'district',
  'city',
  'region',
  'postalCode',
  'lat',
  'lng',
  'coordinates',
  'status',
  'plan',
  'serviceStatus',
  'pppoeUser',
  'pppoePass',
  'serviceLat',
  'serviceLng',
  'onuSerial',
  'olt',
  'box',
  'port',
  'vlan',
  'customerId',
  'serviceId',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** A row can be matched to a customer only if one of these fields has a column. */
export function isIdentifyingField(field: ImportField | null): boolean {
  return field === 'name' || field === 'document' || field === 'customerId';
}
