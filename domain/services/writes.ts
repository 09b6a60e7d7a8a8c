export const serviceWrites = [] as const;
