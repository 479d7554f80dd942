import { ATTEMPT_EXPIRED } from '@nightlife/contract/rules/social-sign-in';
import type { IssuerAnswer } from './issuer-answer';

const VERIFIER_KEY = 'social-sign-in-verifier';

/** The page in hand, so that a shared link still opens after signing in. */
export function returnAddress(): string {
  return location.pathname + location.search;
}

/** Leaves the app. The answer is waiting when the issuer sends the browser back. */
export async function visitIssuer(url: string, codeVerifier: string): Promise<IssuerAnswer | null> {
  sessionStorage.setItem(VERIFIER_KEY, codeVerifier);
  location.assign(url);
  return null;
}

export function takeWaitingAnswer(): IssuerAnswer | null {
  const codeVerifier = sessionStorage.getItem(VERIFIER_KEY) ?? '';
  const answer = location.hash.slice(1);
  // A page that was left open for long may come back in a tab that never asked.
  if (!answer || (!codeVerifier && answer !== `error=${ATTEMPT_EXPIRED}`)) return null;
  sessionStorage.removeItem(VERIFIER_KEY);
  history.replaceState(null, '', returnAddress());
  return { answer, codeVerifier };
}
