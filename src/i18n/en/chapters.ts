export const chapters = {} as const;
