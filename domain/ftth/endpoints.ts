import {z} from 'zod';
import {defineEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';
import {ticketSchema} from '../tickets/records';
import {ftthSchema, readingSchema} from './records';
import {SIGNAL_GRADES} from './signalGrade';

/** Either FTTH permission allows reading from an OLT. */
export const OLT_READ_PERMISSIONS = ['ftth.edit', 'ftth.provision'] as const;

export const getFtth = defineEndpoint({
  name: 'getFtth',
  route: 'GET /services/:id/ftth',
  summary: "Get a service's FTTH data and provisioning progress",
  permission: 'customer.view',
  input: z.object({id: idSchema}),
  output: ftthSchema,
});

export const collectFtthInfo = defineEndpoint({
  name: 'collectFtthInfo',
  route: 'GET /services/:id/ftth/info',
  summary: 'Read an ONU and its neighbors from the OLT and store the reading',
  permission: OLT_READ_PERMISSIONS,
  readPermissions: ['customer.view'],
  input: z.object({id: idSchema, ticketId: idSchema.optional()}),
  output: readingSchema.extend({
    grade: z.enum(SIGNAL_GRADES),
    /** The other unfinished tickets on the splitter box. Empty without `ticket.view`. */
    openTickets: z.array(ticketSchema),
  }),
});

export const listUnauthorizedOnus = defineEndpoint({
  name: 'listUnauthorizedOnus',
  route: 'GET /olts/:id/unauthorized-onus',
  summary: 'List the ONUs that an OLT detects but has not authorized',
  permission: OLT_READ_PERMISSIONS,
  input: z.object({id: idSchema}),
  output: z.object({
    items: z.array(
      z.object({
        serial: z.string(),
        ponPort: z.string(),
        model: z.string().nullable(),
      }),
    ),
  }),
});

export const testOltConnection = defineEndpoint({
  name: 'testOltConnection',
  route: 'POST /olts/:id/test',
  summary: 'Log in to an OLT and run read-only commands',
  permission: 'admin.manage',
  input: z.object({id: idSchema}),
  output: z.object({
    unauthorizedOnuCount: z.int(),
    areProfilesVerified: z.boolean(),
  }),
});
