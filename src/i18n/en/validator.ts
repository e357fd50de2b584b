export const validator = {} as const;
