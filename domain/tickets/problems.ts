export const ticketProblems = {
  service_of_other_customer: 'serviceId does not belong to customerId.',
  wrong_state: 'The current state has no transition to the requested state.',
  already_finished: 'The record is in a final state and cannot be changed.',
  already_assigned: 'The record is assigned to another operator.',
  assignee_not_eligible:
    'assigneeId is not an active operator with the view and state permissions.',
  note_required: 'Cancelling a ticket needs a note.',
  resolution_required: 'Closing a ticket needs a resolution.',
  signature_required: 'Closing a ticket needs a customer signature.',
};
