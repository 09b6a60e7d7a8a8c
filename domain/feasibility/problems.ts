export const feasibilityProblems = {};
