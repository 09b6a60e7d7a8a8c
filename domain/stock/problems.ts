export const stockProblems = {};
