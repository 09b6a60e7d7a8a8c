export const stockEndpoints = [] as const;
