import {z} from 'zod';
import {defineWrite, type Draft} from '../core/defineWrite';
import {createLineSchema, emailSchema, idSchema} from '../core/fields';
import {isNameTaken} from '../core/isNameTaken';
import type {RuleReader} from '../core/RecordReader';
import {accept, refuse, type Refusal} from '../core/result';
import type {StockGroup} from '../stock/records';
import {keepsAdministrator, loadStaff, type Staff} from './staff';

const nameSchema = createLineSchema(120).min(1);

async function requireGroups(
  reader: RuleReader,
  {groupId, stockGroupId}: {groupId?: string; stockGroupId?: string | null},
): Promise<void> {
  if (groupId) {
    await reader.getRequired('permission-groups', groupId);
  }
  if (stockGroupId) {
    await reader.getRequired('stock-groups', stockGroupId);
  }
}

function checkEmail(
  {operators}: Staff,
  {id, email}: Pick<Draft<'operators'>, 'id' | 'email'>,
): Refusal | undefined {
  return operators.some(other => other.id !== id && other.email === email)
    ? refuse('operator_email_taken', {field: 'email'})
    : undefined;
}

function getPersonalStockGroupName(
  stockGroups: readonly StockGroup[],
  {name, email}: {name: string; email: string},
): string {
  return isNameTaken(stockGroups, {name}) ? `${name} (${email})` : name;
}

export const createOperator = defineWrite({
  name: 'createOperator',
  route: 'POST /operators',
  summary: 'Add an operator. Without stockGroupId they get a new stock group',
  permission: 'admin.manage',
  collection: 'operators',
  operation: 'create',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema,
    email: emailSchema,
    groupId: idSchema,
    stockGroupId: idSchema.nullable().default(null),
  }),
  async load(reader, input) {
    const staff = await loadStaff(reader);
    await requireGroups(reader, input);
    return {staff, stockGroups: await reader.list('stock-groups')};
  },
  decide({staff, stockGroups}, input, context) {
    const stockGroupId = input.stockGroupId ?? context.deriveId('stock-group');
    const name = getPersonalStockGroupName(stockGroups, input);
    return (
      checkEmail(staff, input) ??
      accept({
        'stock-groups': input.stockGroupId ? [] : [{id: stockGroupId, name}],
        operators: [{...input, stockGroupId, active: true}],
      })
    );
  },
});

export const updateOperator = defineWrite({
  name: 'updateOperator',
  route: 'PATCH /operators/:id',
  summary: 'Edit an operator',
  permission: 'admin.manage',
  collection: 'operators',
  operation: 'update',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: nameSchema.optional(),
    email: emailSchema.optional(),
    groupId: idSchema.optional(),
    stockGroupId: idSchema.optional(),
  }),
  async load(reader, input) {
    const staff = await loadStaff(reader);
    await requireGroups(reader, input);
    return {staff, previous: await reader.getRequired('operators', input.id)};
  },
  decide({staff, previous}, input) {
    const operator = {...previous, ...input};
    if (!keepsAdministrator(staff, {operator})) {
      return refuse('last_administrator', {field: 'groupId'});
    }
    return checkEmail(staff, operator) ?? accept({operators: [operator]});
  },
});

export const reactivateOperator = defineWrite({
  name: 'reactivateOperator',
  route: 'POST /operators/:id/reactivation',
  summary: 'Let a deactivated operator sign in again',
  permission: 'admin.manage',
  collection: 'operators',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('operators', id),
  decide: operator => accept({operators: [{...operator, active: true}]}),
});
