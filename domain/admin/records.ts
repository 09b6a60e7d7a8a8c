import {z} from 'zod';
import {defineCollection} from '../core/defineCollection';
import {idSchema, recordShape} from '../core/fields';
import {PERMISSIONS, type Actor} from '../core/permissions';

/** A server holds one company, always under this id. */
export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';

export const MAX_CONTRACT_LENGTH = 50_000;

export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const companySchema = z.object({
  ...recordShape,
  name: z.string(),
  address: z.string(),
  logoKey: z.string().nullable(),
  /** ISO 4217 code. */
  currency: z.string(),
  /** IANA name. "Today", "overdue" and "this month" use it. */
  timeZone: z.string(),
  /** The language of PDFs and e-mails. */
  language: z.enum(LANGUAGES),
  /** BCP 47 tag that sets how amounts are typed and shown. */
  numberLocale: z.string(),
  paymentInstructions: z.string(),
  contractText: z.string(),
});
export type Company = z.output<typeof companySchema>;

export const companyCollection = defineCollection({
  schema: companySchema,
  getReadScope: () => 'all',
  machineFields: ['logoKey'],
});

export const permissionGroupSchema = z.object({
  ...recordShape,
  name: z.string(),
  perms: z.array(z.enum(PERMISSIONS)),
});
export type PermissionGroup = z.output<typeof permissionGroupSchema>;

export const permissionGroupCollection = defineCollection({
  schema: permissionGroupSchema,
  getReadScope: () => 'all',
});

export const operatorSchema = z.object({
  ...recordShape,
  email: z.string(),
  name: z.string(),
  groupId: idSchema,
  stockGroupId: idSchema,
  active: z.boolean(),
});
export type Operator = z.output<typeof operatorSchema>;

export const operatorCollection = defineCollection({
  schema: operatorSchema,
  getReadScope: () => 'all',
  filterFields: ['email', 'groupId', 'stockGroupId'],
});

export function createActor(operator: Operator, group: PermissionGroup): Actor {
  return {
    operatorId: operator.id,
    stockGroupId: operator.stockGroupId,
    permissions: group.perms,
  };
}
