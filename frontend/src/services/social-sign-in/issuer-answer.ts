/** The link that brings a phone back from the issuer. It leads to no screen. */
export const RETURN_PATH = 'social-sign-in';

export interface IssuerAnswer {
  answer: string;
  codeVerifier: string;
}
