export const mapWrites = [] as const;
