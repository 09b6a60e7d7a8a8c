export const routeWrites = [] as const;
