export const ftthWrites = [] as const;
