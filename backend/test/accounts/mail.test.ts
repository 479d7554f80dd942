import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { newEmail } from '../support/person';
import { useServer } from '../support/server';
import { MailServer } from '../support/services/smtp';

const mail = await new MailServer({ maxClients: 10 }).start();
const server = useServer({
  SMTP_URL: mail.url,
  PUBLIC_URL: 'https://night.example.com',
  LOG_LEVEL: 'silent',
});
afterAll(() => mail.stop());
beforeEach(() => void (mail.acknowledgement = 'sent'));

const ask = async (email: string) => (await server.nobody.post('/auth/email', { email })).status;
const submit = async (email: string, code: string) =>
  (await server.nobody.post('/auth/email', { email, code })).status;

it('sends 60 codes at once through a server that allows 10 connections', async () => {
  const emails = Array.from({ length: 60 }, newEmail);
  expect(await Promise.all(emails.map(ask))).toEqual(Array(60).fill(200));
  for (const email of emails) expect(await submit(email, mail.codeFor(email))).toBe(200);
});

it('greets with the host of PUBLIC_URL', async () => {
  await ask(newEmail());
  expect(mail.inbox.at(-1)!.greeting).toBe('night.example.com');
});

it('honours a code whose acknowledgement never came, and sends it once', async () => {
  const email = newEmail();
  mail.acknowledgement = 'lost';
  expect(await ask(email)).toBe(200);
  expect(mail.inbox.filter(({ to }) => to === email)).toHaveLength(1);
  expect(await submit(email, mail.codeFor(email))).toBe(200);
});

it.each([
  ['refused', 503, 200],
  ['lost', 200, 200],
  ['sent', 200, 422],
] as const)(
  'answers a resend whose acknowledgement is %s with %i, and the first code with %i',
  async (outcome, resent, first) => {
    const email = newEmail();
    await ask(email);
    const code = mail.codeFor(email);
    mail.acknowledgement = outcome;
    expect([await ask(email), await submit(email, code)]).toEqual([resent, first]);
  },
);

it('gives no extra guesses for a resend that fails', async () => {
  const email = newEmail();
  await ask(email);
  const code = mail.codeFor(email);
  mail.acknowledgement = 'refused';
  for (let guess = 0; guess < 5; guess++) {
    await submit(email, code === '000000' ? '000001' : '000000');
    await ask(email);
  }
  expect(await submit(email, code)).toBe(422);
});

it('counts a code that was guessed at while it failed to go out', async () => {
  const email = newEmail();
  const send = vi.spyOn(server.context.mailer, 'send').mockImplementation(async ({ text }) => {
    await submit(email, text.includes('000000') ? '000001' : '000000');
    throw new Error('Mail is down.');
  });
  for (let attempt = 0; attempt < 10; attempt++) expect(await ask(email)).toBe(503);
  send.mockRestore();
  expect(await ask(email)).toBe(429);
});

it('reaches an international domain, whose two spellings are one account', async () => {
  const person = await server.signUp({ email: 'A@Bücher.example' });
  expect(mail.inbox.at(-1)!.raw).toContain('To: a@xn--bcher-kva.example');
  expect((await person.call('GET /me')).email).toBe('a@bücher.example');
  expect((await server.signIn('a@xn--bcher-kva.example')).id).toBe(person.id);
  expect(await ask('a@пример.рф')).toBe(200);
  for (const email of ['a@bücher', 'a@bücher.example/x', 'a@bü cher.example']) {
    expect(await ask(email)).toBe(422);
  }
});
