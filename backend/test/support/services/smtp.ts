import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { freePort } from './program';

/** A real mail server that wants a password and keeps what it is sent. */
export class MailServer {
  readonly inbox: { to: string; raw: string }[] = [];
  private server: any;
  private port?: number;

  get url() {
    return `smtp://mailer:p%40ss@127.0.0.1:${this.port}`;
  }

  async start() {
    this.port ??= await freePort();
    this.server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth: ({ password }: any, _session: any, done: any) =>
        password === 'p@ss' ? done(null, { user: 'mailer' }) : done(new Error('Wrong password')),
      onRcptTo: ({ address }: any, _session: any, done: any) =>
        done(address.startsWith('unknown') ? new Error(`<${address}>: no such user`) : undefined),
      onData: async (stream: any, session: any, done: any) => {
        this.inbox.push({ to: session.envelope.rcptTo[0].address, raw: await text(stream) });
        done();
      },
    });
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    return this;
  }

  codeFor(email: string) {
    return /code is (\d{6})/.exec(this.inbox.findLast(({ to }) => to === email)!.raw)![1]!;
  }

  stop() {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
