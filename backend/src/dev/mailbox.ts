import { LRUCache } from 'lru-cache';
import type { Mailer } from '../adapters/mail/mailer';
import type { Context } from '../context';
import { notFound } from '../errors';
import type { Feature } from '../features/feature';
import { route } from '../routes/route';
import { defineSignal } from '../services/plumbing/signals';

const codeMailed = defineSignal<{ to: string; code: string }>('dev.code-mailed');

/** Keeps each sign-in code for `GET /dev/mail`. With SMTP_URL set, the mail goes out as well. */
export function withDevMailbox(contextOf: () => Context, smtp: Mailer | null): Mailer {
  return {
    async send(mail) {
      const outcome = await smtp?.send(mail);
      codeMailed.send(contextOf(), { to: mail.to, code: /\d{6}/.exec(mail.text)?.[0] ?? '' });
      return outcome ?? 'accepted';
    },
    close: () => smtp?.close(),
  };
}

export function devMailbox(): Feature {
  const codes = new LRUCache<string, string>({ max: 50_000 });
  return {
    start: (context) => codeMailed.listen(context, ({ to, code }) => void codes.set(to, code)),
    routes: [
      route('GET /dev/mail', ({ query }) => {
        const code = codes.get(query.to);
        if (!code) throw notFound('No code was sent to that address.');
        return { code };
      }),
    ],
  };
}
