export const routeProblems = {};
