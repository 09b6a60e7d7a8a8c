import {addMinutes} from 'date-fns/addMinutes';
import type {ParentType} from '../../domain/history/parents';
import type {HistoryEntry} from '../../domain/history/records';
import {getDemoOperatorId} from './admin';
import type {DemoContext} from './DemoContext';

const MINUTES_BETWEEN_ENTRIES = 17;
const OFFICE_ID = getDemoOperatorId('office');

/** Adds the entries of a parent that went through `states`, starting with `open`. */
export function generateHistory(
  demo: DemoContext,
  parentType: ParentType,
  parent: {id: string; assigneeId: string | null; createdAt: string},
  states: readonly HistoryEntry['toState'][],
): void {
  states.forEach((toState, index) => {
    const at = addMinutes(
      parent.createdAt,
      index * MINUTES_BETWEEN_ENTRIES,
    ).toISOString();
    const isOfficeStep = toState === 'open' || toState === 'assigned';
    demo.add('history', {
      parentType,
      parentId: parent.id,
      kind: index === 0 ? 'created' : 'transition',
      operatorId: (!isOfficeStep && parent.assigneeId) || OFFICE_ID,
      fromState: states[index - 1] ?? null,
      toState,
      assigneeId: toState === 'assigned' ? parent.assigneeId : null,
      material: null,
      note: '',
      at,
      receivedAt: at,
    });
  });
}
