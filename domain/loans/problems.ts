export const loanProblems = {
  loan_quantity_not_one: 'The qty of a loan must be 1.',
  loan_already_returned: 'The loan has already been returned.',
  loan_of_other_customer: "loanId does not belong to the service's customer.",
  serial_not_onu: 'The new unit does not have a GPON serial.',
};
