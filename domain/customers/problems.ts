export const customerProblems = {};
