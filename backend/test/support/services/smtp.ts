import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { freePort } from './program';

/** A real mail server that wants a password and keeps what it is sent. */
export class MailServer {
  readonly inbox: { to: string; raw: string; isSecure: boolean; greeting: string }[] = [];
  /** What it does once it has a whole message. A `lost` acknowledgement still delivers. */
  acknowledgement: 'sent' | 'lost' | 'refused' = 'sent';
  private server: any;
  private port?: number;

  /** Options of `smtp-server`. */
  constructor(private readonly options: object = {}) {}

  get url() {
    return `smtp://mailer:p%40ss@127.0.0.1:${this.port}`;
  }

  async start() {
    this.port ??= await freePort();
    this.server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      closeTimeout: 1,
      onAuth: ({ password }: any, _session: any, done: any) =>
        password === 'p@ss' ? done(null, { user: 'mailer' }) : done(new Error('Wrong password')),
      onRcptTo: ({ address }: any, _session: any, done: any) =>
        done(address.startsWith('unknown') ? new Error(`<${address}>: no such user`) : undefined),
      onData: async (stream: any, session: any, done: any) => {
        const { id, envelope, secure: isSecure, hostNameAppearsAs: greeting } = session;
        const raw = await text(stream);
        if (this.acknowledgement === 'refused') return done(new Error('Try again later'));
        this.inbox.push({ to: envelope.rcptTo[0].address, raw, isSecure, greeting });
        if (this.acknowledgement === 'sent') return done();
        for (const connection of this.server.connections)
          if (connection.id === id) connection.close();
      },
      ...this.options,
    });
    // A client that distrusts the certificate hangs up halfway, which counts as an error here.
    this.server.on('error', () => {});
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
