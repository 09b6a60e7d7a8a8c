export const adminWrites = [] as const;
