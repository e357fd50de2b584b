export const sadeSati = {} as const;
