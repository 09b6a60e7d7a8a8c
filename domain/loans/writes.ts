export const loanWrites = [] as const;
