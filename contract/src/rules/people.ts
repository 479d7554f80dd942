import { HOUR_MS } from '../limits';

/** A post reaches strangers' view of its author's profile only at this age. */
export const STRANGER_DELAY_MS = 6 * HOUR_MS;
export const MAX_WATCHED_PROFILES = 5;
