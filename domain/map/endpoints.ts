import {z} from 'zod';
import {defineEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';

const boxPortsSchema = z.object({
  id: idSchema,
  ports: z.int(),
  usedPorts: z.array(z.int()),
  /** One item for each port. The holder is null without `customer.view`. */
  items: z.array(
    z.object({
      port: z.int(),
      used: z.boolean(),
      serviceId: idSchema.nullable(),
      customerName: z.string().nullable(),
    }),
  ),
});
export type BoxPorts = z.output<typeof boxPortsSchema>;

export const getBoxPorts = defineEndpoint({
  name: 'getBoxPorts',
  route: 'GET /map-features/:id/ports',
  summary: 'List the ports of a splitter box and who holds each',
  permission: 'map.view',
  input: z.object({id: idSchema}),
  output: boxPortsSchema,
});
