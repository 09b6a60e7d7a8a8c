import {z} from 'zod';
import {defineEndpoint} from '../core/defineEndpoint';
import {idSchema, instantSchema} from '../core/fields';
import {notificationSchema} from './records';

export const listNotifications = defineEndpoint({
  name: 'listNotifications',
  route: 'GET /notifications',
  summary: "List the operator's own notifications in id order",
  permission: 'authenticated',
  input: z.object({
    /** Selects those created after this instant. */
    since: instantSchema.optional(),
    parentId: idSchema.optional(),
    updatedSince: instantSchema.optional(),
    after: idSchema.optional(),
    limit: z.int().min(1).max(5000).optional(),
  }),
  output: z.object({
    items: z.array(notificationSchema),
    next: idSchema.nullable(),
  }),
});

export const notificationEndpoints = [listNotifications] as const;
