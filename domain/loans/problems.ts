export const loanProblems = {};
