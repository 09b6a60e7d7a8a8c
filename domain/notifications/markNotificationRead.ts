import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {idSchema} from '../core/fields';
import {accept} from '../core/result';

export const markNotificationRead = defineWrite({
  name: 'markNotificationRead',
  route: 'POST /notifications/:id/read',
  summary: 'Mark a notification as read, optionally with all older ones',
  permission: 'authenticated',
  collection: 'notifications',
  operation: 'action',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    includeOlder: z.boolean().default(false),
  }),
  async load(reader, {id, includeOlder}, {actor}) {
    const target = await reader.getRequired('notifications', id);
    return {
      target,
      candidates: includeOlder
        ? await reader.find('notifications', 'operatorId', actor.operatorId)
        : [target],
    };
  },
  decide({target, candidates}, _input, context) {
    return accept({
      notifications: candidates
        .filter(
          ({readAt, createdAt}) => !readAt && createdAt <= target.createdAt,
        )
        .map(notification => ({...notification, readAt: context.at})),
    });
  },
});
