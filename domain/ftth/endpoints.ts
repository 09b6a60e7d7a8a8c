export const ftthEndpoints = [] as const;
