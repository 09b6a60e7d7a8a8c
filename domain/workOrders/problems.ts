export const workOrderProblems = {
  wrong_state: 'The current state has no transition to the requested state.',
  already_finished: 'The record is in a final state and cannot be changed.',
  already_assigned: 'The record is assigned to another operator.',
  assignee_not_eligible:
    'assigneeId is not an active operator with the view and state permissions.',
};
