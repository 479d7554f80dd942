import { readFileSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mail/mailer';
import { loadConfig } from '../../src/config';
import { freshEnvironment } from '../support/environment';
import { ServerProcess } from '../support/server-process';
import { useCertificates } from '../support/services/certificates';
import { MailServer } from '../support/services/smtp';

const { ca, cert, key } = useCertificates();
const tls = { cert: readFileSync(cert), key: readFileSync(key), disabledCommands: [] };

async function startMail(options: object) {
  const mail = await new MailServer(options).start();
  onTestFinished(async () => void (await mail.stop()));
  return mail;
}

/** The same server, by an address that the settings do not take for loopback. */
const asRemote = (mail: MailServer) => mail.url.replace('127.0.0.1', '0.0.0.0');

function sendThrough(url: string) {
  const mailer = createSmtpMailer(url, loadConfig({ APP_MODE: 'dev' }));
  return mailer
    .send({ to: 'a@example.com', subject: 'Code', text: '123456' })
    .finally(mailer.close);
}

it.each([
  ['smtps', true],
  ['smtp', false],
])('signs in over %s with TLS', async (scheme, secure) => {
  const mail = await startMail({ ...tls, secure });
  const server = await ServerProcess.forTest({
    ...(await freshEnvironment()),
    APP_MODE: undefined,
    PUBLIC_URL: 'https://night.example.com',
    SMTP_URL: asRemote(mail).replace('smtp', scheme),
    NODE_EXTRA_CA_CERTS: ca,
  });
  server.mail = mail;
  await server.signUp();
  expect(mail.inbox).toMatchObject([{ isSecure: true, greeting: 'night.example.com' }]);
});

it.each([
  ['offers no TLS', {}, '', /STARTTLS/],
  ['offers no TLS, whatever the URL says', {}, '?requireTLS=false&ignoreTLS=true', /STARTTLS/],
  ['has a certificate of an unknown authority', tls, '', /certificate/],
])('sends nothing to a server off loopback that %s', async (_, options, query, cause) => {
  const mail = await startMail(options);
  await expect(sendThrough(asRemote(mail) + query)).rejects.toThrow(cause);
  expect(mail.inbox).toEqual([]);
});
