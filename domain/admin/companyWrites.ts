import {z} from 'zod';
import {isTimeZone} from '../core/dates';
import {defineWrite} from '../core/defineWrite';
import {createLineSchema, createTextSchema, idSchema} from '../core/fields';
import {accept} from '../core/result';
import {LANGUAGES, MAX_CONTRACT_LENGTH} from './records';

export const MAX_LOGO_BYTES = 1_000_000;

/** A language with an optional region, such as `es` or `pt-BR`. */
const NUMBER_LOCALE = /^[a-z]{2,3}(-([A-Z]{2}|\d{3}))?$/;

/** The server also refuses an unknown currency, and a new one once an invoice exists. */
export const updateCompany = defineWrite({
  name: 'updateCompany',
  route: 'PATCH /company/:id',
  summary: 'Edit the company profile or the contract text',
  permission: 'admin.manage',
  collection: 'company',
  operation: 'update',
  requiresConnection: true,
  input: z.strictObject({
    id: idSchema,
    name: createLineSchema().min(1).optional(),
    address: createTextSchema(500).optional(),
    currency: createLineSchema()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/)
      .optional(),
    timeZone: createLineSchema().refine(isTimeZone).optional(),
    language: z.enum(LANGUAGES).optional(),
    numberLocale: createLineSchema().regex(NUMBER_LOCALE).optional(),
    paymentInstructions: createTextSchema(2000).optional(),
    contractText: createTextSchema(MAX_CONTRACT_LENGTH).optional(),
  }),
  load: (reader, {id}) => reader.getRequired('company', id),
  decide: (company, input) => accept({company: [{...company, ...input}]}),
});

export const setCompanyLogo = defineWrite({
  name: 'setCompanyLogo',
  route: 'POST /company/:id/logo',
  summary: 'Replace the logo with a JPEG or PNG file',
  permission: 'admin.manage',
  collection: 'company',
  operation: 'action',
  requiresConnection: true,
  hasFile: true,
  input: z.strictObject({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('company', id),
  decide: (company, _input, context) =>
    accept({
      company: [{...company, logoKey: `logos/${context.deriveId('logo')}`}],
    }),
});

export const removeCompanyLogo = defineWrite({
  name: 'removeCompanyLogo',
  route: 'DELETE /company/:id/logo',
  summary: 'Remove the logo',
  permission: 'admin.manage',
  collection: 'company',
  operation: 'action',
  requiresConnection: true,
  input: z.strictObject({id: idSchema}),
  load: (reader, {id}) => reader.getRequired('company', id),
  decide: company => accept({company: [{...company, logoKey: null}]}),
});
