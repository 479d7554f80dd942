export const radar = {} as const;
