export const feasibilityWrites = [] as const;
