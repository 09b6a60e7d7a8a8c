export const importProblems = {};
