export const routeEndpoints = [] as const;
