import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { RETURN_PATH, type IssuerAnswer } from './issuer-answer';

export function returnAddress(): string {
  return createURL(RETURN_PATH);
}

/** Shows the issuer's page in the system's sign-in browser. Null means that the user closed it. */
export async function visitIssuer(url: string, codeVerifier: string): Promise<IssuerAnswer | null> {
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === 'success'
    ? { answer: result.url.split('#')[1] ?? '', codeVerifier }
    : null;
}

/** A phone keeps the app running during the visit, so no answer is ever left over. */
export function takeWaitingAnswer(): IssuerAnswer | null {
  return null;
}
