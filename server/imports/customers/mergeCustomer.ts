import {createId} from '../../../domain/core/ids';
import type {Customer, CustomerStatus} from '../../../domain/customers/records';
import {toDocumentKey} from '../../../domain/customers/search';
import type {RowProblem} from '../../../domain/imports/reports';
import {RowRefusedError} from '../RowRefusedError';
import type {CustomerEntry} from './CustomerIndex';
import type {CustomerRow} from './parseRow';

const TEXT_FIELDS = ['name', 'document', 'phone', 'email', 'address'] as const;
type TextField = (typeof TEXT_FIELDS)[number];

/** Ignores case, accents, punctuation and leading zeros, except in an e-mail address. */
export function isSameValue(field: TextField, left: string, right: string) {
  return (
    left === right ||
    (field !== 'email' && toDocumentKey(left) === toDocumentKey(right))
  );
}

function createCustomer({customerId, name}: CustomerRow): Customer {
  if (name === undefined) {
    throw new RowRefusedError('required', 'name');
  }
  return {
    id: customerId ?? createId(),
    // Stamped when the record is saved.
    updatedAt: '',
    name,
    document: '',
    phone: '',
    email: '',
    address: '',
    lat: null,
    lng: null,
    status: 'active',
  };
}

/** True if the row's value is a poorer form of `current`, which is then kept. */
function isPoorerValue(row: CustomerRow, field: TextField, current: string) {
  if (field === 'address') {
    return !row.hasStreet || current.startsWith(`${row.address}, `);
  }
  const isNumber = field === 'document' || field === 'phone';
  return isNumber && isSameValue(field, row[field] ?? '', current);
}

/** A customer is as active as the most active of its rows. */
function combineStatuses(rows: CustomerRow[]): CustomerStatus | undefined {
  const statuses = rows.map(({status}) =>
    status === 'pending' ? 'active' : status,
  );
  return (['active', 'suspended', 'cancelled'] as const).find(status =>
    statuses.includes(status),
  );
}

/** Applies `row` to a customer. Of several rows, the first that has a value sets it. */
export function mergeCustomer(
  entry: CustomerEntry | undefined,
  row: CustomerRow,
): Customer {
  const customer = entry ? {...entry.customer} : createCustomer(row);
  const earlierRows = entry?.rows ?? [];
  for (const field of TEXT_FIELDS) {
    const value = row[field];
    const current = customer[field];
    const isKept =
      earlierRows.some(earlierRow => earlierRow[field]) ||
      (current !== '' && isPoorerValue(row, field, current));
    if (value !== undefined && !isKept) {
      customer[field] = value;
    }
  }
  if (row.position && !earlierRows.some(({position}) => position)) {
    customer.lat = row.position.lat;
    customer.lng = row.position.lng;
  }
  customer.status = combineStatuses([...earlierRows, row]) ?? customer.status;
  return customer;
}

/** Names a value of `row` that is not used because an earlier row has another. */
export function findUnusedValue(
  earlierRows: CustomerRow[],
  row: CustomerRow,
): RowProblem | undefined {
  for (const field of [...TEXT_FIELDS].reverse()) {
    const value = row[field];
    const source = earlierRows.find(earlierRow => earlierRow[field]);
    if (value && source && !isSameValue(field, value, source[field] ?? '')) {
      return {
        code: 'details_differ',
        field,
        value,
        params: {row: source.number},
      };
    }
  }
  return undefined;
}
