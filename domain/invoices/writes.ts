export const invoiceWrites = [] as const;
