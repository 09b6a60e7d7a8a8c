import {z} from 'zod';
import {defineEndpoint} from '../core/defineEndpoint';
import {idSchema, instantSchema} from '../core/fields';
import {pagingSchema} from '../core/paging';
import {notificationSchema} from './records';

export const listNotifications = defineEndpoint({
  name: 'listNotifications',
  route: 'GET /notifications',
  summary: "List the operator's own notifications in id order",
  permission: 'authenticated',
  input: pagingSchema.extend({
    /** Selects those created after this instant. */
    since: instantSchema.optional(),
    parentId: idSchema.optional(),
  }),
  output: z.object({
    items: z.array(notificationSchema),
    next: idSchema.nullable(),
  }),
});
