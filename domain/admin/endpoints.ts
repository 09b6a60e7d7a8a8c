export const adminEndpoints = [] as const;
