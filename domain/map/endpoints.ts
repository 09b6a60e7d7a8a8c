export const mapEndpoints = [] as const;
