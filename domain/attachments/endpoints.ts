import {z} from 'zod';
import {defineFileEndpoint} from '../core/defineEndpoint';
import {idSchema} from '../core/fields';

export const getAttachmentFile = defineFileEndpoint({
  name: 'getAttachmentFile',
  route: 'GET /attachments/:id/file',
  summary: 'Download a photo or a signature',
  permission: ['ticket.view', 'feasibility.view'],
  input: z.object({id: idSchema}),
  contentType: 'image/*',
});
