export const ticketProblems = {
  service_of_other_customer: 'serviceId does not belong to customerId.',
};
