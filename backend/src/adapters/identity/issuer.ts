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

export interface Issuer {
  id: string;
  name: string;
  signInUrl(handshake: Handshake, codeChallenge: string): Promise<string>;
  /** Rejects unless the answer proves who signed in. */
  identify(handshake: Handshake, answer: URLSearchParams, codeVerifier: string): Promise<Identity>;
}
