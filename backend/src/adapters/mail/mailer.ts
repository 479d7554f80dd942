import { isIP } from 'node:net';
import type { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { isLoopback, type Config } from '../../config';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** `unconfirmed`: the server took the whole message and then said nothing, so it may well arrive. */
type MailOutcome = 'accepted' | 'unconfirmed';

export interface Mailer {
  /** Rejects only if the mail was certainly not delivered. */
  send(mail: Mail): Promise<MailOutcome>;
  close(): void;
}

const SILENCE_MS = 10_000;
/** Includes the wait for a free connection. */
const DEADLINE_MS = 45_000;
/** Relays commonly allow a client ten. */
const MAX_CONNECTIONS = 5;

export function createSmtpMailer(url: string, config: Config): Mailer {
  const host = new URL(config.PUBLIC_URL ?? 'http://localhost').hostname;
  const transport = createTransport(
    {
      url,
      pool: true,
      maxConnections: MAX_CONNECTIONS,
      // Left to itself, nodemailer greets as [127.0.0.1] from a machine whose name has no dot.
      ...(host.includes('.') && !isIP(host) && { name: host }),
      requireTLS: !isLoopback(new URL(url).hostname),
      connectionTimeout: SILENCE_MS,
      greetingTimeout: SILENCE_MS,
      socketTimeout: SILENCE_MS,
    },
    { from: config.MAIL_FROM ?? { name: 'Nightlife Live', address: `no-reply@${host}` } },
  );

  // A timeout does not say at which step it struck. Whether the content was read does.
  const contents = new WeakMap<object, Readable>();
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((content) => {
      contents.set(data.signal!, content);
      return content;
    });
    done();
  });

  return {
    async send(mail) {
      const signal = AbortSignal.timeout(DEADLINE_MS);
      try {
        await transport.sendMail({ ...mail, signal });
        return 'accepted';
      } catch (error) {
        const wasRefused = error instanceof Error && 'responseCode' in error;
        if (wasRefused || !contents.get(signal)?.readableEnded) throw error;
        return 'unconfirmed';
      }
    },
    close: () => transport.close(),
  };
}
