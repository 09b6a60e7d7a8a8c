export const routeProblems = {
  ends_before_start: 'endedAt is earlier than startedAt.',
};
