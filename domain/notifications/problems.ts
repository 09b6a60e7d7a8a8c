export const notificationProblems = {};
