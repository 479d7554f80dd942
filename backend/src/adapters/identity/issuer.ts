/** What ties one sign-in's request to its answer. */
export interface Handshake {
  redirectUri: string;
  state: string;
  nonce: string;
}

export interface Identity {
  subject: string;
  /** Null unless the issuer has verified the address. */
  verifiedEmail: string | null;
}

/** The issuer said no. `code` is its OAuth error code, such as `invalid_client`. */
export class IssuerRefusal extends Error {
  constructor(readonly code: string) {
    super(`The issuer answered ${code}.`);
  }
}

export interface Issuer {
  id: string;
  name: string;
  signInUrl(handshake: Handshake, codeChallenge: string): Promise<string>;
  /** Rejects unless the answer proves who signed in. */
  identify(handshake: Handshake, answer: URLSearchParams, codeVerifier: string): Promise<Identity>;
}
