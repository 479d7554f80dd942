/** The `error` that the app is sent back with when a visit to the issuer took too long. */
export const ATTEMPT_EXPIRED = 'social_expired';

export const MAX_ANSWER_LENGTH = 8000;
