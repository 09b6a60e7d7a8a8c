import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {foldText} from '../core/text';
import type {StockGroup} from './records';

const inputSchema = z.strictObject({
  id: idSchema,
  name: createLineSchema().min(1),
});

function decideStockGroup(
  stockGroups: StockGroup[],
  stockGroup: z.output<typeof inputSchema>,
) {
  const isNameTaken = stockGroups.some(
    ({id, name}) =>
      id !== stockGroup.id && foldText(name) === foldText(stockGroup.name),
  );
  return isNameTaken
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
  load: reader => reader.list('stock-groups'),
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
  load: reader => reader.list('stock-groups'),
  decide: decideStockGroup,
});
