export const notificationEndpoints = [] as const;
