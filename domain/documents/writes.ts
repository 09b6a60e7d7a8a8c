export const documentWrites = [] as const;
