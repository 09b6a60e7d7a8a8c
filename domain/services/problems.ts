export const serviceProblems = {};
