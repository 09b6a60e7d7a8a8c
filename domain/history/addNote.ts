import {z} from 'zod';
import {defineWrite} from '../core/defineWrite';
import {createTextSchema, idSchema} from '../core/fields';
import {accept, refuse} from '../core/result';
import {createHistoryEntry} from './createHistoryEntry';
import {
  canAnnotateParent,
  listAnnotationPermissions,
  PARENT_COLLECTIONS,
  PARENT_TYPES,
} from './parents';

export const addNote = defineWrite({
  name: 'addNote',
  route: 'POST /history',
  summary: 'Add a note to a ticket or a feasibility request, in any state',
  permission: PARENT_TYPES.flatMap(listAnnotationPermissions),
  collection: 'history',
  operation: 'create',
  dependsOnExistenceOnly: true,
  input: z.strictObject({
    id: idSchema,
    parentType: z.enum(PARENT_TYPES),
    parentId: idSchema,
    note: createTextSchema().min(1),
  }),
  load: (reader, {parentType, parentId}) =>
    reader.getRequired(PARENT_COLLECTIONS[parentType], parentId),
  decide(_parent, input, context) {
    if (!canAnnotateParent(context.actor, input.parentType)) {
      return refuse('forbidden');
    }
    return accept({
      history: [createHistoryEntry(context, {...input, kind: 'note'})],
    });
  },
});
