import {z} from 'zod';
import {defineCollection, RETENTION_DAYS} from '../core/defineCollection';
import {idSchema, instantSchema, recordShape} from '../core/fields';
import {PARENT_TYPES} from '../history/parents';
import {parentStateSchema} from '../history/records';

export const NOTIFICATION_KINDS = [
  'assigned',
  'reassigned',
  'state_changed',
  'feasibility_created',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = z.object({
  ...recordShape,
  /** The recipient. */
  operatorId: idSchema,
  /** The operator whose action caused the notification. */
  actorId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  parentType: z.enum(PARENT_TYPES),
  parentId: idSchema,
  /** Names the record, such as a ticket's category. */
  subject: z.string(),
  toState: parentStateSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationCollection = defineCollection({
  schema: notificationSchema,
  getReadScope: actor => ({field: 'operatorId', values: [actor.operatorId]}),
  filterFields: ['operatorId'],
  retention: {field: 'createdAt', days: RETENTION_DAYS},
});
