export const ticketProblems = {
  service_of_other_customer: 'serviceId does not belong to customerId.',
  note_required: 'Cancelling a ticket needs a note.',
  resolution_required: 'Closing a ticket needs a resolution.',
  signature_required: 'Closing a ticket needs a customer signature.',
};
