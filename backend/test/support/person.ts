import { randomUUID } from 'node:crypto';
import type { ProfileInput, Tokens } from '@nightlife/contract/schemas/account';
import { decodeJwt } from 'jose';
import { Client } from './client';
import { LiveClient } from './live-client';

export type SignUpOptions = Partial<ProfileInput> & { email?: string };

/** A server with a `mail` of its own is in production mode, which has no dev mailbox. */
type Server = { url: string; mail?: { codeFor(email: string): string } };

export const newEmail = () => `${randomUUID()}@example.com`;

/** Someone who is signed in. Like the app, they refresh once on a 401, so the clock may move. */
export class Person extends Client {
  id = '';
  username = '';
  displayName = '';
  refreshToken: string;

  constructor(
    server: { url: string },
    readonly email: string,
    tokens: Tokens,
  ) {
    super(server);
    this.accessToken = tokens.accessToken;
    this.refreshToken = tokens.refreshToken;
  }

  get sessionId() {
    return decodeJwt<{ sid: string }>(this.accessToken!).sid;
  }

  /** Signs in by email, leaving the profile as it is. */
  static async signIn(server: Server, email = newEmail()) {
    const nobody = new Client(server);
    await nobody.call('POST /auth/email', { body: { email } });
    const code =
      server.mail?.codeFor(email) ??
      (await nobody.call('GET /dev/mail', { query: { to: email } })).code;
    const tokens = await nobody.call('POST /auth/email', { body: { email, code } });
    const person = new Person(server, email, tokens as Tokens);
    person.id = decodeJwt(tokens.accessToken!).sub!;
    return person;
  }

  static async signUp(server: Server, { email, ...profile }: SignUpOptions = {}) {
    const person = await Person.signIn(server, email);
    const me = await person.call('PUT /me', {
      body: { displayName: 'Test Person', birthDate: '1995-05-05', gender: 'woman', ...profile },
    });
    return Object.assign(person, { username: me.username, displayName: me.displayName! });
  }

  /** The same person, talking to another server of the same installation. */
  via(server: { url: string }) {
    const { id, username, displayName, refreshToken, accessToken = '' } = this;
    const twin = new Person(server, this.email, { accessToken, refreshToken });
    return Object.assign(twin, { id, username, displayName });
  }

  private async refresh() {
    const { refreshToken } = this;
    const { status, body } = await new Client(this.server).post('/auth/refresh', { refreshToken });
    if (status === 200) Object.assign(this, body);
    return status === 200;
  }

  override async request(...args: Parameters<Client['request']>) {
    const response = await super.request(...args);
    return response.status === 401 && (await this.refresh()) ? super.request(...args) : response;
  }

  /** The server closes it when its token expires, so connect again after moving the clock. */
  async connect(): Promise<LiveClient> {
    try {
      return await LiveClient.connect(this.server.url, this.accessToken);
    } catch (error: any) {
      if (error.data?.status !== 401 || !(await this.refresh())) throw error;
      return LiveClient.connect(this.server.url, this.accessToken);
    }
  }
}
