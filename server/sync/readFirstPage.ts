/** The first page of a full pull: enough for the operator to start working. */
import {sql} from 'kysely';
import type {CollectionName, RecordSet} from '../../domain/core/collections';
import {matchAny, matchField, type Condition} from '../database/conditions';
import {encodeRecords} from './encodePage';
import type {PageContent, Pull} from './pull';
import {omitEmptyCollections, readChildRecords} from './workingSet';

/** These keep the page small. The later pages repeat it and add the rest. */
const MAX_WORK_ORDERS = 100;
const MAX_RELATED_ROWS = 500;

function readRelated<Name extends CollectionName>(
  {context, actor}: Pull,
  collection: Name,
  ...where: Condition[]
) {
  const query = {where, limit: MAX_RELATED_ROWS};
  return context.records.selectReadable(actor, collection, query);
}

async function readOrganization({context, actor}: Pull): Promise<RecordSet> {
  const collections = [
    'company',
    'permission-groups',
    'stock-groups',
    'operators',
    'olts',
  ] as const;
  const entries = collections.map(async collection => [
    collection,
    await context.records.selectReadable(actor, collection, {}),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function readOwnStock(pull: Pull): Promise<RecordSet> {
  const isOwn = matchField('stockGroupId', pull.actor.stockGroupId);
  const [products, units] = await Promise.all([
    readRelated(pull, 'products', isOwn),
    readRelated(pull, 'stock-units', isOwn, matchField('removedAt', null)),
  ]);
  return {products, 'stock-units': units};
}

async function readCustomerRecords(
  pull: Pull,
  customerIds: string[],
): Promise<RecordSet> {
  const [customers, services, loans] = await Promise.all([
    readRelated(pull, 'customers', matchAny('id', customerIds)),
    readRelated(pull, 'services', matchAny('customerId', customerIds)),
    readRelated(pull, 'loans', matchAny('customerId', customerIds)),
  ]);
  const serviceIds = services.map(service => service.id);
  const ftth = await readRelated(pull, 'ftth', matchAny('id', serviceIds));
  return {customers, services, loans, ftth};
}

async function readOwnWorkOrders(pull: Pull): Promise<RecordSet> {
  const {actor} = pull;
  const {records} = pull.context;
  const query = {
    where: [
      matchField('assigneeId', actor.operatorId),
      matchField('finishedAt', null),
    ],
    orderBy: sql`updated_at desc`,
    limit: MAX_WORK_ORDERS,
  };
  const [tickets, feasibilities] = await Promise.all([
    records.selectReadable(actor, 'tickets', query),
    records.selectReadable(actor, 'feasibilities', query),
  ]);
  const customerIds = tickets.map(ticket => ticket.customerId);
  const [children, customerRecords] = await Promise.all([
    readChildRecords(records, actor, [...tickets, ...feasibilities]),
    readCustomerRecords(pull, customerIds),
  ]);
  return {tickets, feasibilities, ...children, ...customerRecords};
}

export async function readFirstPage(pull: Pull): Promise<PageContent> {
  const [organization, workOrders, stock] = await Promise.all([
    readOrganization(pull),
    readOwnWorkOrders(pull),
    readOwnStock(pull),
  ]);
  return {
    position: {phase: 'full', from: pull.state.snapshot},
    hasMore: true,
    reset: true,
    progress: 0,
    changed: encodeRecords(
      omitEmptyCollections({...organization, ...workOrders, ...stock}),
    ),
    removed: {},
  };
}
