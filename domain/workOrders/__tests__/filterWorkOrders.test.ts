import {
  filterWorkOrders,
  type WorkOrderFilter,
  type WorkOrderSummary,
} from '../filterWorkOrders';

const OPERATOR_ID = 'operator';
const MORNING = '2026-03-10T09:00:00.000Z';
const AFTERNOON = '2026-03-10T15:00:00.000Z';

function createSummary(
  id: string,
  fields: Partial<WorkOrderSummary> = {},
): WorkOrderSummary {
  return {
    id,
    state: 'assigned',
    assigneeId: OPERATOR_ID,
    createdAt: MORNING,
    finishedAt: null,
    ...fields,
  };
}

function listIds(summaries: WorkOrderSummary[], filter: WorkOrderFilter) {
  return filterWorkOrders(summaries, filter).map(({id}) => id);
}

test('selects the unfinished work of one operator', () => {
  const summaries = [
    createSummary('own'),
    createSummary('other', {assigneeId: 'other'}),
    createSummary('closed', {state: 'closed', finishedAt: MORNING}),
  ];
  expect(
    listIds(summaries, {state: 'unfinished', assigneeId: OPERATOR_ID}),
  ).toEqual(['own']);
});

test('combines an assignee with a final state', () => {
  const closed = {state: 'closed', finishedAt: MORNING} as const;
  const summaries = [
    createSummary('unfinished'),
    createSummary('own', closed),
    createSummary('other', {...closed, assigneeId: 'other'}),
  ];
  expect(
    listIds(summaries, {state: 'closed', assigneeId: OPERATOR_ID}),
  ).toEqual(['own']);
});

test('orders by appointment, then unscheduled work by priority', () => {
  const summaries = [
    createSummary('low', {priority: 'low'}),
    createSummary('high', {priority: 'high'}),
    createSummary('afternoon', {appointmentAt: AFTERNOON}),
    createSummary('morning', {appointmentAt: MORNING}),
  ];
  expect(listIds(summaries, {state: 'unfinished'})).toEqual([
    'morning',
    'afternoon',
    'high',
    'low',
  ]);
});

test('orders finished work most recent first', () => {
  const summaries = [
    createSummary('earlier', {state: 'closed', finishedAt: MORNING}),
    createSummary('later', {state: 'closed', finishedAt: AFTERNOON}),
  ];
  expect(listIds(summaries, {state: 'closed'})).toEqual(['later', 'earlier']);
});
