import type {Draft, WriteContext} from '../core/defineWrite';
import type {HistoryEntry} from './records';

type EntryFields = Pick<HistoryEntry, 'parentType' | 'parentId' | 'kind'> &
  Partial<Draft<'history'>>;

/** The history entry of the running write. Its id is unique per parent and kind. */
export function createHistoryEntry(
  context: WriteContext,
  fields: EntryFields,
): Draft<'history'> {
  return {
    id: context.deriveId(`history/${fields.parentId}/${fields.kind}`),
    operatorId: context.actor.operatorId,
    fromState: null,
    toState: null,
    assigneeId: null,
    material: null,
    note: '',
    at: context.at,
    receivedAt: context.receivedAt,
    ...fields,
  };
}
