export const adminProblems = {};
