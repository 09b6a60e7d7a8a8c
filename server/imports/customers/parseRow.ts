import {z} from 'zod';
import {createLineSchema, idSchema} from '../../../domain/core/fields';
import {foldIdentifier} from '../../../domain/core/text';
import {customerFields} from '../../../domain/customers/fields';
import {toDocumentKey} from '../../../domain/customers/search';
import {onuSerialSchema, vlanSchema} from '../../../domain/ftth/fields';
import {serviceFields} from '../../../domain/services/fields';
import {parseRowValue} from '../RowRefusedError';
import type {RowCells} from './RowCells';

/** Compiled, because they run for each cell of a large file. */
const TEXT_SCHEMAS = {
  name: z.compile(customerFields.name),
  document: z.compile(customerFields.document),
  phone: z.compile(customerFields.phone),
  email: z.compile(customerFields.email),
  address: z.compile(customerFields.address),
  plan: z.compile(serviceFields.plan),
  pppoeUser: z.compile(serviceFields.pppoeUser),
  pppoePass: z.compile(serviceFields.pppoePass),
  onuSerial: z.compile(onuSerialSchema),
  olt: z.compile(createLineSchema()),
  customerId: z.compile(idSchema),
  serviceId: z.compile(idSchema),
};
type TextField = keyof typeof TEXT_SCHEMAS;

const portSchema = z.int().min(1);

/** A document of zeros stands for an unknown one. */
const ZERO_DOCUMENT = /^[0\s./-]+$/;

/** The validated values of a row. Undefined means that the row says nothing. */
export type CustomerRow = ReturnType<typeof parseRow>;

function joinParts(parts: (string | undefined)[], separator: string) {
  return parts.filter(Boolean).join(separator) || undefined;
}

function readName(cells: RowCells) {
  return joinParts([cells.readText('name'), cells.readText('lastName')], ' ');
}

function readDocument(cells: RowCells) {
  const document = cells.readIdentifier('document');
  return document && ZERO_DOCUMENT.test(document) ? undefined : document;
}

function readPhones(cells: RowCells) {
  const first = cells.readIdentifier('phone');
  const second = cells.readIdentifier('secondPhone');
  return first === second ? first : joinParts([first, second], ' / ');
}

function readAddress(cells: RowCells) {
  const parts = [
    cells.readText('address'),
    cells.readIdentifier('houseNumber'),
    cells.readText('addressDetail'),
    cells.readText('district'),
    cells.readText('city'),
    cells.readText('region'),
    cells.readIdentifier('postalCode'),
  ];
  return joinParts(parts, ', ');
}

/** Throws `RowRefusedError` at the first invalid cell. */
export function parseRow(number: number, cells: RowCells) {
  const validate = (field: TextField, text: string | undefined) =>
    text === undefined
      ? undefined
      : parseRowValue(field, TEXT_SCHEMAS[field], text);
  const parseText = (field: TextField) =>
    validate(field, cells.readText(field));

  const name = validate('name', readName(cells));
  const document = validate('document', readDocument(cells));
  return {
    number,
    name,
    nameKey: foldIdentifier(name ?? ''),
    document,
    documentKey: toDocumentKey(document ?? ''),
    phone: validate('phone', readPhones(cells)),
    email: parseText('email'),
    address: validate('address', readAddress(cells)),
    hasStreet: cells.readText('address') !== undefined,
    position:
      cells.readPosition('lat', 'lng') ?? cells.readPosition('coordinates'),
    status: cells.readStatus('status'),
    plan: parseText('plan'),
    serviceStatus: cells.readStatus('serviceStatus'),
    pppoeUser: validate('pppoeUser', cells.readIdentifier('pppoeUser')),
    pppoePass: validate('pppoePass', cells.readPassword('pppoePass')),
    servicePosition: cells.readPosition('serviceLat', 'serviceLng'),
    onuSerial: validate('onuSerial', cells.readIdentifier('onuSerial')),
    olt: parseText('olt'),
    box: cells.readIdentifier('box'),
    port: cells.readInteger('port', portSchema),
    vlan: cells.readInteger('vlan', vlanSchema),
    customerId: parseText('customerId'),
    serviceId: parseText('serviceId'),
  };
}

export function hasService(row: CustomerRow): boolean {
  return [
    row.serviceId,
    row.plan,
    row.pppoeUser,
    row.pppoePass,
    row.onuSerial,
    row.olt,
    row.box,
    row.port,
    row.vlan,
  ].some(value => value !== undefined);
}
