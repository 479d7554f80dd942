import type { Issuer } from '../adapters/identity/issuer';
import type { Feature } from '../features/feature';
import { escapeHtml, sendPage } from '../routes/html-page';

const PAGE_PATH = '/dev/issuer';

/** Vouches for whatever address is typed, so that social sign-in works with no set-up. */
export const standInIssuer: Issuer = {
  id: 'stand-in',
  name: 'Test ID',
  signInUrl: async ({ state }) => `/api${PAGE_PATH}?${new URLSearchParams({ state })}`,
  async identify(_handshake, answer) {
    const email = answer.get('code');
    if (!email || !/^[!-~]{1,254}$/.test(email)) throw new Error('The answer names nobody.');
    return { subject: email.toLowerCase(), verifiedEmail: email };
  },
};

export const standInIssuerPage: Feature = {
  extendApi(api) {
    api.get<{ Querystring: { state?: unknown } }>(PAGE_PATH, (request, reply) =>
      sendPage(
        reply,
        standInIssuer.name,
        `<h1>${standInIssuer.name}</h1>
        <p>This page stands in for a sign-in provider in dev mode. Any address works.</p>
        <form action="/api/auth/social/callback">
          <input type="hidden" name="state" value="${escapeHtml(String(request.query.state))}">
          <input type="email" name="code" value="guest@example.com" aria-label="Email" required
            style="min-height: 44px; padding: 0 12px; font: inherit">
          <button>Continue</button>
        </form>`,
      ),
    );
  },
};
