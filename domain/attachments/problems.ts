export const attachmentProblems = {};
