import { createTransport } from 'nodemailer';
import type { Config } from '../../config';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, config: Config): Mailer {
  const host = new URL(config.PUBLIC_URL ?? 'http://localhost').hostname;
  const transport = createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM ?? { name: 'Nightlife Live', address: `no-reply@${host}` } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
