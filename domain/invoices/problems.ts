export const invoiceProblems = {};
