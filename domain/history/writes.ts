export const historyWrites = [] as const;
