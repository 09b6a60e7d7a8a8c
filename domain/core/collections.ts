import type {z} from 'zod';
import {
  companyCollection,
  operatorCollection,
  permissionGroupCollection,
} from '../admin/records';
import {attachmentCollection} from '../attachments/records';
import {customerCollection} from '../customers/records';
import {contractCollection, emailCollection} from '../documents/records';
import {feasibilityCollection} from '../feasibility/records';
import {
  ftthCollection,
  oltCollection,
  readingCollection,
} from '../ftth/records';
import {historyCollection} from '../history/records';
import {invoiceCollection} from '../invoices/records';
import {loanCollection} from '../loans/records';
import {mapFeatureCollection} from '../map/records';
import {notificationCollection} from '../notifications/records';
import {routeCollection, routeSegmentCollection} from '../routes/records';
import {serviceCollection} from '../services/records';
import {
  productCollection,
  stockGroupCollection,
  stockMoveCollection,
  stockUnitCollection,
} from '../stock/records';
import {ticketCollection} from '../tickets/records';
import type {CollectionDefinition} from './defineCollection';

/** Every collection by its API name. A collection follows those it references. */
export const collections = {
  company: companyCollection,
  'permission-groups': permissionGroupCollection,
  'stock-groups': stockGroupCollection,
  operators: operatorCollection,
  olts: oltCollection,
  customers: customerCollection,
  services: serviceCollection,
  tickets: ticketCollection,
  feasibilities: feasibilityCollection,
  history: historyCollection,
  attachments: attachmentCollection,
  contracts: contractCollection,
  'map-features': mapFeatureCollection,
  ftth: ftthCollection,
  readings: readingCollection,
  products: productCollection,
  'stock-units': stockUnitCollection,
  loans: loanCollection,
  'stock-moves': stockMoveCollection,
  invoices: invoiceCollection,
  emails: emailCollection,
  routes: routeCollection,
  'route-segments': routeSegmentCollection,
  notifications: notificationCollection,
};

type Collections = typeof collections;

export type CollectionName = keyof Collections;

type RecordsByCollection = {
  [Name in CollectionName]: z.output<Collections[Name]['schema']>;
};

export type RecordOf<Name extends CollectionName> = RecordsByCollection[Name];

export type FilterFieldOf<Name extends CollectionName> = NonNullable<
  Collections[Name]['filterFields']
>[number] &
  keyof RecordOf<Name>;

type SummaryFieldOf<Name extends CollectionName> = NonNullable<
  Collections[Name]['summaryFields']
>[number] &
  keyof RecordOf<Name>;

/** The id, filter fields and summary fields of a record. */
export type SummaryOf<Name extends CollectionName> = Pick<
  RecordOf<Name>,
  'id' | FilterFieldOf<Name> | SummaryFieldOf<Name>
>;

/** A record of any collection, for code that treats all collections alike. */
export type AnyRecord = {
  id: string;
  updatedAt: string;
  [field: string]: unknown;
};

/** Records grouped by collection. */
export type RecordSet = {[Name in CollectionName]?: RecordOf<Name>[]};

export interface RecordEntry {
  collection: CollectionName;
  record: AnyRecord;
}

/** Identifies a record across collections: `<collection>/<id>`. */
export type RecordKey = `${CollectionName}/${string}`;

export const COLLECTION_NAMES = Object.keys(collections) as CollectionName[];

export function getCollection(name: CollectionName): CollectionDefinition {
  return collections[name] as CollectionDefinition;
}

export function toRecordKey(collection: CollectionName, id: string): RecordKey {
  return `${collection}/${id}`;
}

export function parseRecordKey(key: RecordKey) {
  const [collection, id] = key.split('/') as [CollectionName, string];
  return {collection, id};
}

/** Lists the records of `recordSet`, referenced collections first. */
export function flattenRecordSet(recordSet: RecordSet): RecordEntry[] {
  return COLLECTION_NAMES.flatMap(collection =>
    (recordSet[collection] ?? []).map(record => ({collection, record})),
  );
}

export function buildRecordSet(entries: readonly RecordEntry[]): RecordSet {
  const recordSet: Partial<Record<CollectionName, AnyRecord[]>> = {};
  for (const {collection, record} of entries) {
    (recordSet[collection] ??= []).push(record);
  }
  return recordSet as RecordSet;
}
