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

/** The parts that an import joins into other fields, and the password, which is never exported. */
const IMPORT_ONLY_FIELDS = [
  'lastName',
  'secondPhone',
  'houseNumber',
  'addressDetail',
  'district',
  'city',
  'region',
  'postalCode',
  'coordinates',
  'pppoePass',
] as const satisfies readonly ImportField[];

export type ExportField = Exclude<
  ImportField,
  (typeof IMPORT_ONLY_FIELDS)[number]
>;

/** The columns of the customer export. */
export const EXPORT_FIELDS = IMPORT_FIELDS.filter(
  (field): field is ExportField =>
    IMPORT_ONLY_FIELDS.every(name => name !== field),
);

/** A row can be matched to a customer only if one of these fields has a column. */
export function isIdentifyingField(field: ImportField | null): boolean {
  return field === 'name' || field === 'document' || field === 'customerId';
}
