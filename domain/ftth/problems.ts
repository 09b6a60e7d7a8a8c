export const ftthProblems = {};
