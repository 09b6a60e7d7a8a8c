export const feasibilityProblems = {
  not_convertible: 'Only a request in the feasible state can be converted.',
  already_converted: 'The request has already been converted to a customer.',
};
