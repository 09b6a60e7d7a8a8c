export const importEndpoints = [] as const;
