export const attachmentWrites = [] as const;
