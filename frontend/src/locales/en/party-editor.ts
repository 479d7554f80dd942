export const partyEditor = {} as const;
