/** The queue outside a venue, from shortest to longest. */
export const QUEUES = ['none', 'short', 'long'] as const;
export type Queue = (typeof QUEUES)[number];
