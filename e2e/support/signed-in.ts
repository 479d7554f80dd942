import { Person } from '../../backend/test/support/person';

/** The browser storage of a device that has just signed in, with a session of its own. */
export async function storageOf(server: { url: string }, email: string) {
  const { accessToken, refreshToken } = await Person.signIn(server, email);
  const localStorage = [{ name: 'tokens', value: JSON.stringify({ accessToken, refreshToken }) }];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}
