export const stockWrites = [] as const;
