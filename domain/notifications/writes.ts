export const notificationWrites = [] as const;
