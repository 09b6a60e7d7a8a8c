export const documentProblems = {
  report_needs_closed_ticket: 'Only a closed ticket has a visit report.',
};
