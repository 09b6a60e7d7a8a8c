import {z} from 'zod';
import {lockCompany} from '../admin/lockCompany';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, idSchema} from '../core/fields';
import {isNameTaken} from '../core/isNameTaken';
import type {RecordReader} from '../core/RecordReader';
import {accept, refuse} from '../core/result';
import type {StockGroup} from './records';

const inputSchema = z.strictObject({
  id: idSchema,
  name: createLineSchema().min(1),
});

async function loadStockGroups(reader: RecordReader) {
  await lockCompany(reader);
  return reader.list('stock-groups');
}

function decideStockGroup(
  stockGroups: StockGroup[],
  stockGroup: z.output<typeof inputSchema>,
) {
  return isNameTaken(stockGroups, stockGroup)
    ? refuse('stock_group_name_taken', {field: 'name'})
    : accept({'stock-groups': [stockGroup]});
}

export const createStockGroup = defineWrite({
  name: 'createStockGroup',
  route: 'POST /stock-groups',
  summary: 'Create a stock group',
  permission: 'admin.manage',
  collection: 'stock-groups',
  operation: 'create',
  requiresConnection: true,
  input: inputSchema,
  load: loadStockGroups,
  decide: decideStockGroup,
});

export const updateStockGroup = defineWrite({
  name: 'updateStockGroup',
  route: 'PATCH /stock-groups/:id',
  summary: 'Rename a stock group',
  permission: 'admin.manage',
  collection: 'stock-groups',
  operation: 'update',
  requiresConnection: true,
  input: inputSchema,
  load: loadStockGroups,
  decide: decideStockGroup,
});
