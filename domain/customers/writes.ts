export const customerWrites = [] as const;
