import type {FeasibilityState} from '../../domain/feasibility/records';
import {getDemoOperatorId} from './admin';
import {generateContact} from './customers';
import {getItemAt, type DemoContext} from './DemoContext';
import {generateHistory} from './history';
import {pickPositionInBlock} from './townGrid';

const REQUESTS: {name: string; states: FeasibilityState[]}[] = [
  {name: 'Helena Brandt', states: ['open']},
  {name: 'Igor Petrov', states: ['open', 'in_progress']},
  {name: 'Joana Freitas', states: ['open', 'in_progress', 'feasible']},
  {name: 'Karim Mansour', states: ['open', 'in_progress', 'not_feasible']},
];

export function generateFeasibilities(demo: DemoContext): void {
  REQUESTS.forEach(({name, states}, index) => {
    const state = getItemAt(states, states.length - 1);
    const ageHours = 3 + index * 20;
    const isFinished = state === 'feasible' || state === 'not_feasible';
    const request = demo.add('feasibilities', {
      ...generateContact(demo),
      ...pickPositionInBlock(demo, index),
      name,
      state,
      assigneeId: state === 'open' ? null : getDemoOperatorId('technician'),
      customerId: null,
      createdAt: demo.getInstant(-ageHours),
      finishedAt: isFinished ? demo.getInstant(1 - ageHours) : null,
    });
    generateHistory(demo, 'feasibility', request, states);
  });
}
